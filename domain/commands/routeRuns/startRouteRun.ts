import { z } from 'zod';
import { recordStockCounts, stockCountLinesSchema } from './stockCounts';
import { centsSchema, idSchema } from '../../models/primitives';
import { getVisitId } from '../../models/visit';
import { canAccessTruck } from '../../queries/sellerScope';
import { defineCommand, type CommandContext } from '../command';
import { MAX_STOPS_PER_ROUTE } from '../routes/routeStops';

const payloadSchema = z.strictObject({
  id: idSchema,
  routeId: idSchema.nullable(),
  truckId: idSchema,
  openingCashCents: centsSchema,
  customerIds: z.array(idSchema).max(MAX_STOPS_PER_ROUTE),
  /** The differences from the expected load. Absent or empty when the load was confirmed. */
  counts: stockCountLinesSchema.optional(),
});
type StartRouteRunPayload = z.infer<typeof payloadSchema>;

/** Rejecting a run would hold back the whole day's sales, so another seller's route or truck is only flagged. */
async function verifyStart(
  { store, user, flagForReview }: CommandContext,
  { id, routeId, truckId, customerIds }: StartRouteRunPayload,
): Promise<void> {
  await store.getRows('customers', customerIds);
  const route = routeId === null ? null : await store.getRow('routes', routeId);
  if (route && user.role !== 'admin' && route.sellerId !== user.id) {
    flagForReview({ kind: 'reassigned_route', referenceId: route.id, referenceNumber: null });
  } else if (!(await canAccessTruck(store, user, truckId))) {
    flagForReview({ kind: 'reassigned_truck', referenceId: id, referenceNumber: null, locationId: truckId });
  }
}

async function applyStart(
  context: CommandContext,
  { customerIds, counts = [], ...fields }: StartRouteRunPayload,
): Promise<void> {
  const { store, user, occurredAt, businessDate } = context;
  await store.getRows('routes', [fields.routeId]);
  await store.getRow('trucks', fields.truckId);
  const run = {
    ...fields,
    sellerId: user.id,
    startedAt: occurredAt,
    closedAt: null,
    trackingState: null,
    businessDate,
  };
  await store.insertRows('routeRuns', [run]);
  await store.insertRows(
    'visits',
    [...new Set(customerIds)].map((customerId, position) => ({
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
  await recordStockCounts(context, run, 'opening', counts);
}

export const startRouteRunCommand = defineCommand({
  type: 'startRouteRun',
  roles: ['admin', 'seller'],
  payloadSchema,
  verify: verifyStart,
  apply: applyStart,
});
