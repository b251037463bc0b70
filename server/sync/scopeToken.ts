import { createHash } from 'node:crypto';
import type { Reader } from '@carreta/domain/database/store';
import {
  selectSellerCustomerIds,
  selectSellerRouteIds,
  selectSellerTruckIds,
} from '@carreta/domain/queries/sellerScope';
import type { Caller } from '../auth/authentication';

/**
 * Changes whenever existing rows enter or leave the caller's scope, which only a new snapshot can deliver.
 * A customer that the seller creates has no older rows, so it changes the token only when it leaves.
 */
export async function calculateScopeToken(reader: Reader, { role, userId }: Caller): Promise<string> {
  if (role === 'admin') {
    return 'admin';
  }
  const customerIds = selectSellerCustomerIds(reader, userId);
  const assignedCustomers = customerIds.where('createdBy', '!=', userId);
  const reassignedOwnCustomers = reader
    .selectFrom('customers')
    .select('id')
    .where('createdBy', '=', userId)
    .where('id', 'not in', customerIds);
  const rows = await selectSellerRouteIds(reader, userId)
    .unionAll(selectSellerTruckIds(reader, userId))
    .unionAll(assignedCustomers)
    .unionAll(reassignedOwnCustomers)
    .execute();
  const sortedIds = rows.map((row) => row.id).sort();
  return createHash('sha256').update(sortedIds.join()).digest('base64url').slice(0, 16);
}
