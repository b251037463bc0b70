import { z } from 'zod';
import { reorderRouteStops, stopChangesSchema } from './routeStops';
import { idSchema } from '../../models/primitives';
import { routeFieldsSchema, type RouteFields } from '../../models/route';
import { defineCommand, type CommandContext } from '../command';
import { applyFieldChanges } from '../fieldChanges';

async function requireAssignees({ store }: CommandContext, fields: Partial<RouteFields>): Promise<void> {
  await store.getRows('users', [fields.sellerId ?? null]);
  await store.getRows('trucks', [fields.truckId ?? null]);
}

export const createRouteCommand = defineCommand({
  type: 'createRoute',
  roles: ['admin'],
  payloadSchema: z.strictObject({
    id: idSchema,
    fields: routeFieldsSchema,
    customerIds: stopChangesSchema.shape.customerIds,
  }),
  async apply(context, { id, fields, customerIds }) {
    await requireAssignees(context, fields);
    await context.store.insertRows('routes', [{ id, ...fields, fieldTimestamps: '{}' }]);
    await reorderRouteStops(context, id, { customerIds, removedCustomerIds: [] });
  },
});

export const updateRouteCommand = defineCommand({
  type: 'updateRoute',
  roles: ['admin'],
  payloadSchema: z.strictObject({
    id: idSchema,
    changes: routeFieldsSchema.partial(),
    stops: stopChangesSchema.optional(),
  }),
  async apply(context, { id, changes, stops }) {
    await requireAssignees(context, changes);
    await applyFieldChanges(context, 'routes', { id, changes });
    if (stops) {
      await reorderRouteStops(context, id, stops);
    }
  },
});
