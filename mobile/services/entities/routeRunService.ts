import { recordVisitCommand, type RecordVisitPayload } from '@carreta/domain/commands/routeRuns/recordVisit';
import { startRouteRunCommand } from '@carreta/domain/commands/routeRuns/startRouteRun';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { getExpectedStock } from '@carreta/domain/queries/routeRuns';
import {
  buildStockCountLines,
  calculateCountDifference,
  type CountedQuantities,
} from '@carreta/domain/rules/stockCounts';
import { getAssignmentNames } from '../queries/assignmentNames';
import { findOpenRouteRun } from '../queries/documentOrigin';
import { listRouteCustomers } from '../queries/routeQueries';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export interface RouteRunInput {
  /** Null for a day without a planned route. */
  routeId: string | null;
  truckId: string;
  openingCashCents: number;
  countedQuantities?: CountedQuantities;
}

type StartResult = Result<string, { code: 'route_run_open' }>;

/** Returns the run's id. */
export function startRouteRun(
  session: Session,
  { countedQuantities = {}, ...fields }: RouteRunInput,
): Promise<StartResult> {
  return runTransaction(session, async (transaction): Promise<StartResult> => {
    const { reader, user } = transaction;
    if (await findOpenRouteRun(reader, user.id)) {
      return createFailure({ code: 'route_run_open' });
    }
    const customers = await listRouteCustomers(reader, fields.routeId);
    const lines = buildStockCountLines(await getExpectedStock(reader, fields.truckId), countedQuantities);
    const id = transaction.createId();
    await submitCommand(
      transaction,
      startRouteRunCommand,
      {
        id,
        ...fields,
        customerIds: customers.map((customer) => customer.id),
        counts: lines.filter(
          (line) => line.productId in countedQuantities && calculateCountDifference(line) !== 0,
        ),
      },
      { subject: 'routeRun', name: (await getAssignmentNames(reader, fields)).routeName },
    );
    return createSuccess(id);
  });
}

export function recordVisit(session: Session, outcome: RecordVisitPayload): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const { name } = await transaction.reader.getRow('customers', outcome.customerId);
    await submitCommand(transaction, recordVisitCommand, outcome, { subject: 'visit', name });
  });
}
