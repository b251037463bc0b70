import type { Reader } from '../database/store';
import type { SyncedTableName, TableQuery } from '../database/tables';
import type { User } from '../models/user';

type IdQuery<Table extends SyncedTableName> = TableQuery<Table, { id: string }>;

export function selectSellerRouteIds(reader: Reader, sellerId: string): IdQuery<'routes'> {
  return reader
    .selectFrom('routes')
    .select('id')
    .where('sellerId', '=', sellerId)
    .where('archivedAt', 'is', null);
}

/** The trucks assigned to the seller, directly or through a route. */
export function selectSellerTruckIds(reader: Reader, sellerId: string): IdQuery<'trucks'> {
  const routeTruckIds = selectSellerRouteIds(reader, sellerId).clearSelect().select('truckId');
  return reader
    .selectFrom('trucks')
    .select('id')
    .where((eb) => eb.or([eb('sellerId', '=', sellerId), eb('id', 'in', routeTruckIds)]));
}

/** The customers on the seller's routes, and those that the seller added and that are on no route. */
export function selectSellerCustomerIds(reader: Reader, sellerId: string): IdQuery<'customers'> {
  const routedCustomerIds = reader
    .selectFrom('routeStops')
    .select('customerId')
    .where('removedAt', 'is', null)
    .where('routeId', 'in', selectSellerRouteIds(reader, sellerId));
  const unroutedOwnCustomerIds = reader
    .selectFrom('customers')
    .leftJoin('routeStops', (join) =>
      join.onRef('routeStops.customerId', '=', 'customers.id').on('routeStops.removedAt', 'is', null),
    )
    .select('customers.id as customerId')
    .where('createdBy', '=', sellerId)
    .where('routeStops.customerId', 'is', null);
  // Unlike an OR of two conditions, a union lets both databases use their indexes.
  return reader
    .selectFrom('customers')
    .select('id')
    .where('id', 'in', routedCustomerIds.unionAll(unroutedOwnCustomerIds));
}

export async function canAccessCustomer(reader: Reader, user: User, customerId: string): Promise<boolean> {
  if (user.role === 'admin') {
    return true;
  }
  const query = selectSellerCustomerIds(reader, user.id).where('id', '=', customerId);
  return (await query.executeTakeFirst()) !== undefined;
}

export async function canAccessTruck(reader: Reader, user: User, truckId: string): Promise<boolean> {
  if (user.role === 'admin') {
    return true;
  }
  const query = selectSellerTruckIds(reader, user.id).where('id', '=', truckId);
  return (await query.executeTakeFirst()) !== undefined;
}
