import { approveSettlementCommand } from '@carreta/domain/commands/routeRuns/approveSettlement';
import { closeRouteRunCommand } from '@carreta/domain/commands/routeRuns/closeRouteRun';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import type { BankDeposit } from '@carreta/domain/models/routeSettlement';
import type { VisitReason } from '@carreta/domain/models/visit';
import { getExpectedStock, getRunCashFlow } from '@carreta/domain/queries/routeRuns';
import { calculateCashDifference, calculateExpectedCash, sumAmounts } from '@carreta/domain/rules/routeCash';
import { buildStockCountLines, type CountedQuantities } from '@carreta/domain/rules/stockCounts';
import { mapInSequence } from '@carreta/domain/utils/collections';
import { getSettlementDraftKey } from './settlementDraft';
import { listRunStops } from '../queries/stopQueries';
import { takeDocumentNumber } from '../commands/documentNumbers';
import { runTransaction, submitCommand, type Transaction } from '../commands/transaction';
import { deleteDraft } from '../database/drafts';
import type { Session } from '../session/session';

export interface SettlementInput {
  routeRunId: string;
  countedCashCents: number;
  /** Required when the counted cash differs from the expected cash. */
  note?: string | null;
  deposits?: BankDeposit[];
  countedQuantities?: CountedQuantities;
  unloadWarehouseId?: string | null;
  /** Recorded on the stops that are still pending. */
  skipReason?: VisitReason;
}

type ClosingResult = Result<
  null,
  { code: 'route_run_closed' } | { code: 'note_required'; differenceCents: number }
>;

async function submitApproval(transaction: Transaction, id: string): Promise<void> {
  const { number } = await transaction.reader.getRow('routeSettlements', id);
  await submitCommand(transaction, approveSettlementCommand, { id }, { subject: 'approval', number });
}

/** The settlement takes the run's id. An administrator's settlement is approved in the same transaction. */
export function closeRouteRun(session: Session, input: SettlementInput): Promise<ClosingResult> {
  const { routeRunId, countedCashCents, note = null, deposits = [], countedQuantities = {} } = input;
  return runTransaction(session, async (transaction): Promise<ClosingResult> => {
    const { reader, database, user } = transaction;
    const run = await reader.getRow('routeRuns', routeRunId);
    if (run.closedAt !== null) {
      return createFailure({ code: 'route_run_closed' });
    }
    const cashFlow = await getRunCashFlow(reader, run);
    const expectedCashCents = calculateExpectedCash(cashFlow, sumAmounts(deposits));
    const differenceCents = calculateCashDifference({ expectedCashCents, countedCashCents });
    if (differenceCents !== 0 && note === null) {
      return createFailure({ code: 'note_required', differenceCents });
    }

    const stops = await listRunStops(reader, run);
    const number = await takeDocumentNumber(transaction, 'routeSettlement');
    await submitCommand(
      transaction,
      closeRouteRunCommand,
      {
        routeRunId,
        number,
        skippedCustomerIds: stops.filter((stop) => stop.status === 'pending').map((stop) => stop.id),
        skipReason: input.skipReason ?? 'no_time',
        counts: buildStockCountLines(await getExpectedStock(reader, run.truckId), countedQuantities),
        unloadWarehouseId: input.unloadWarehouseId ?? null,
        cashFlow,
        deposits,
        countedCashCents,
        note,
      },
      { subject: 'routeSettlement', number, amountCents: countedCashCents },
    );
    if (user.role === 'admin') {
      await submitApproval(transaction, routeRunId);
    }
    await deleteDraft(database, getSettlementDraftKey(routeRunId));
    return createSuccess(null);
  });
}

export function approveSettlement(session: Session, id: string): Promise<void> {
  return runTransaction(session, (transaction) => submitApproval(transaction, id));
}

export async function approveSettlements(session: Session, ids: readonly string[]): Promise<void> {
  await runTransaction(session, (transaction) => mapInSequence(ids, (id) => submitApproval(transaction, id)));
}
