import type { Reader } from '@carreta/domain/database/store';
import type { Customer } from '@carreta/domain/models/customer';
import type { Route } from '@carreta/domain/models/route';
import { getRequiredValue, indexById } from '@carreta/domain/utils/collections';
import { orderStopsByPins, type OrderedStops } from '@carreta/domain/rules/orderStopsByPins';
import { addAssignmentNames, getAssignmentNames, type AssignmentNames } from './assignmentNames';
import type { Session } from '../session/session';

export type StopCustomer = Pick<Customer, 'id' | 'name' | 'address'>;
export type LocatedStopCustomer = StopCustomer & Pick<Customer, 'latitude' | 'longitude'>;

/** A route's customers in visiting order, without the archived ones. A null routeId has none. */
export async function listRouteCustomers(
  reader: Reader,
  routeId: string | null,
): Promise<LocatedStopCustomer[]> {
  if (routeId === null) {
    return [];
  }
  return reader
    .selectFrom('routeStops')
    .innerJoin('customers', 'customers.id', 'routeStops.customerId')
    .select([
      'customers.id',
      'customers.name',
      'customers.address',
      'customers.latitude',
      'customers.longitude',
    ])
    .where('routeStops.routeId', '=', routeId)
    .where('routeStops.removedAt', 'is', null)
    .where('customers.archivedAt', 'is', null)
    .orderBy('routeStops.position')
    .execute();
}

export interface RouteListItem extends Route, AssignmentNames {
  stopCount: number;
}

/** Every route on the phone by name, archived ones included. */
export async function listRoutes({ reader }: Session): Promise<RouteListItem[]> {
  const routes = await reader.selectFrom('routes').selectAll().orderBy('name').execute();
  const stopCounts = await reader
    .selectFrom('routeStops')
    .innerJoin('customers', 'customers.id', 'routeStops.customerId')
    .select((eb) => ['routeStops.routeId as id', eb.fn.countAll<number>().as('count')])
    .where('routeStops.removedAt', 'is', null)
    .where('customers.archivedAt', 'is', null)
    .groupBy('routeStops.routeId')
    .execute();
  const stopCountsByRouteId = indexById(stopCounts);
  return addAssignmentNames(
    reader,
    routes.map((route) => ({ ...route, stopCount: stopCountsByRouteId.get(route.id)?.count ?? 0 })),
  );
}

export interface RouteWithStops extends Route, AssignmentNames {
  hasActiveSeller: boolean;
  customers: StopCustomer[];
}

export async function getRouteWithStops({ reader }: Session, routeId: string): Promise<RouteWithStops> {
  const route = await reader.getRow('routes', routeId);
  const seller = route.sellerId === null ? null : await reader.findRow('users', route.sellerId);
  return {
    ...route,
    ...(await getAssignmentNames(reader, route)),
    hasActiveSeller: seller !== null && seller.deactivatedAt === null,
    customers: await listRouteCustomers(reader, routeId),
  };
}

export async function orderStops(
  { reader }: Session,
  customerIds: readonly string[],
): Promise<OrderedStops<Customer> | null> {
  const customers = await reader.getRows('customers', customerIds);
  return orderStopsByPins(customerIds.map((id) => getRequiredValue(customers, id)));
}
