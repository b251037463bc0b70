import { createHash } from 'node:crypto';
import type { Reader } from '@carreta/domain/database/store';
import type { SyncedTableName } from '@carreta/domain/database/tables';
import {
  selectSellerCustomerIds,
  selectSellerRouteIds,
  selectSellerTruckIds,
} from '@carreta/domain/queries/sellerScope';
import type { RawBuilder, SqlBool } from 'kysely';
import { buildSellerFilters } from './sellerFilters';
import type { Caller } from '../auth/authentication';

/** A table without a filter is taken whole. */
export type RowFilters = Partial<Record<SyncedTableName, RawBuilder<SqlBool>>>;

interface CallerScope {
  /** Changes whenever existing rows enter or leave the scope, which only a new snapshot can deliver. */
  token: string;
  filters: RowFilters;
}

function listIds(rows: readonly { id: string }[]): string[] {
  return rows.map((row) => row.id);
}

export async function getCallerScope(
  reader: Reader,
  { role, userId }: Pick<Caller, 'role' | 'userId'>,
): Promise<CallerScope> {
  if (role === 'admin') {
    return { token: 'admin', filters: {} };
  }
  const routeIds = listIds(await selectSellerRouteIds(reader, userId).execute());
  const truckIds = listIds(await selectSellerTruckIds(reader, userId).execute());
  const customerIds = new Set(listIds(await selectSellerCustomerIds(reader, userId).execute()));
  const ownCustomerIds = new Set(
    listIds(await reader.selectFrom('customers').select('id').where('createdBy', '=', userId).execute()),
  );

  // A customer that the seller creates has no older rows, so it changes the token only when it leaves.
  const assignedIds = [...customerIds].filter((id) => !ownCustomerIds.has(id));
  const reassignedOwnIds = [...ownCustomerIds].filter((id) => !customerIds.has(id));
  const sortedIds = [...routeIds, ...truckIds, ...assignedIds, ...reassignedOwnIds].sort();
  return {
    token: createHash('sha256').update(sortedIds.join()).digest('base64url').slice(0, 16),
    filters: buildSellerFilters({ sellerId: userId, routeIds, truckIds, customerIds: [...customerIds] }),
  };
}
