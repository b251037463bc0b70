import { getVisitId, type Visit } from '../../models/visit';
import type { CommandContext } from '../command';

type VisitOutcome = Pick<Visit, 'routeRunId' | 'customerId' | 'status' | 'reason' | 'note'>;

/** A customer who is not among the run's stops becomes an unplanned stop. */
export async function recordVisitOutcome(context: CommandContext, outcome: VisitOutcome): Promise<void> {
  const { store, user, occurredAt, businessDate } = context;
  const id = getVisitId(outcome.routeRunId, outcome.customerId);
  const visit = (await store.findRow('visits', id)) ?? {
    id,
    sellerId: user.id,
    position: null,
    businessDate,
  };
  await store.upsertRows('visits', [{ ...visit, ...outcome, occurredAt }]);
}

/** Marks the stop of a document as visited. Walk-in sales and documents outside a run have no stop. */
export async function markStopVisited(
  context: CommandContext,
  routeRunId: string | null,
  customerId: string | null,
): Promise<void> {
  if (routeRunId !== null && customerId !== null) {
    await recordVisitOutcome(context, {
      routeRunId,
      customerId,
      status: 'visited',
      reason: null,
      note: null,
    });
  }
}

/** A stop that already has an outcome, perhaps from another phone, keeps it. */
export async function skipPendingStop(
  context: CommandContext,
  outcome: Omit<VisitOutcome, 'status'>,
): Promise<void> {
  const visit = await context.store.findRow('visits', getVisitId(outcome.routeRunId, outcome.customerId));
  if (visit === null || visit.status === 'pending') {
    await recordVisitOutcome(context, { ...outcome, status: 'skipped' });
  }
}
