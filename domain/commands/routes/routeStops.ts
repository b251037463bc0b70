import { z } from 'zod';
import type { Reader } from '../../database/store';
import { idSchema } from '../../models/primitives';
import { getRouteStopId, type RouteStop } from '../../models/route';
import type { CommandContext } from '../command';

export const MAX_STOPS_PER_ROUTE = 1000;

export const stopChangesSchema = z.strictObject({
  /** The stops that the editor knew, in their new order. */
  customerIds: z.array(idSchema).max(MAX_STOPS_PER_ROUTE),
  removedCustomerIds: z.array(idSchema).max(MAX_STOPS_PER_ROUTE),
});
export type StopChanges = z.infer<typeof stopChangesSchema>;

export function listRouteStops(reader: Reader, routeId: string): Promise<RouteStop[]> {
  return reader
    .selectFrom('routeStops')
    .selectAll()
    .where('routeId', '=', routeId)
    .where('removedAt', 'is', null)
    .orderBy('position')
    .execute();
}

function buildStop(routeId: string, customerId: string, position: number): RouteStop {
  return { id: getRouteStopId(routeId, customerId), routeId, customerId, position, removedAt: null };
}

/** A stop in neither list was added on another phone in the meantime, and stays at the end. */
export async function reorderRouteStops(
  { store, occurredAt }: CommandContext,
  routeId: string,
  { customerIds, removedCustomerIds }: StopChanges,
): Promise<void> {
  await store.getRows('customers', customerIds);
  const currentStops = await listRouteStops(store, routeId);
  const orderedIds = new Set([...customerIds, ...currentStops.map((stop) => stop.customerId)]);
  const removedIds = new Set(removedCustomerIds);
  await store.upsertRows(
    'routeStops',
    [...orderedIds].map((customerId, position) => ({
      ...buildStop(routeId, customerId, position),
      removedAt: removedIds.has(customerId) ? occurredAt : null,
    })),
  );
}

export async function appendRouteStop(
  { store }: CommandContext,
  routeId: string,
  customerId: string,
): Promise<void> {
  const lastStop = (await listRouteStops(store, routeId)).at(-1);
  await store.upsertRows('routeStops', [
    buildStop(routeId, customerId, lastStop ? lastStop.position + 1 : 0),
  ]);
}
