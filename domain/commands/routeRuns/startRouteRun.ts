import { z } from 'zod';
import { centsSchema, idSchema } from '../../models/primitives';
import { getVisitId } from '../../models/visit';
import { defineCommand } from '../command';
import { MAX_STOPS_PER_ROUTE } from '../routes/routeStops';

export const startRouteRunCommand = defineCommand({
  type: 'startRouteRun',
  roles: ['admin', 'seller'],
  payloadSchema: z.strictObject({
    id: idSchema,
    routeId: idSchema.nullable(),
    truckId: idSchema,
    openingCashCents: centsSchema,
    customerIds: z.array(idSchema).max(MAX_STOPS_PER_ROUTE),
  }),
  async apply({ store, user, occurredAt, businessDate }, { customerIds, ...run }) {
    await store.getRows('routes', [run.routeId]);
    await store.getRow('trucks', run.truckId);
    await store.insertRows('routeRuns', [
      { ...run, sellerId: user.id, startedAt: occurredAt, closedAt: null, businessDate },
    ]);
    await store.insertRows(
      'visits',
      customerIds.map((customerId, position) => ({
        id: getVisitId(run.id, customerId),
        routeRunId: run.id,
        customerId,
        sellerId: user.id,
        position,
        status: 'pending',
        reason: null,
        note: null,
        occurredAt: null,
        businessDate,
      })),
    );
  },
});
