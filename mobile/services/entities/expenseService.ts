import { recordExpenseCommand } from '@carreta/domain/commands/expenses/recordExpense';
import { voidExpenseCommand } from '@carreta/domain/commands/expenses/voidExpense';
import type { Expense, ExpenseFields } from '@carreta/domain/models/expense';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { findOpenRouteRun } from '../queries/documentOrigin';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export type ExpenseInput = ExpenseFields & Pick<Expense, 'truckId' | 'routeId'>;

type ExpenseResult = Result<string, { code: 'no_open_route_run' }>;

/** Returns the expense's id. It belongs to the user's open run when it uses that run's cash or truck. */
export function recordExpense(
  session: Session,
  { truckId, routeId, ...fields }: ExpenseInput,
): Promise<ExpenseResult> {
  return runTransaction(session, async (transaction): Promise<ExpenseResult> => {
    const run = await findOpenRouteRun(transaction.reader, session.userId);
    const usesRouteCash = fields.paidFrom === 'route_cash';
    if (usesRouteCash && !run) {
      return createFailure({ code: 'no_open_route_run' });
    }
    const routeRunId = run && (usesRouteCash || run.truckId === truckId) ? run.id : null;
    const id = transaction.createId();
    await submitCommand(
      transaction,
      recordExpenseCommand,
      { id, ...fields, origin: { truckId, routeId, routeRunId } },
      { subject: 'expense', name: fields.note, amountCents: fields.amountCents },
    );
    return createSuccess(id);
  });
}

export function voidExpense(session: Session, id: string): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const { note, amountCents } = await transaction.reader.getRow('expenses', id);
    await submitCommand(
      transaction,
      voidExpenseCommand,
      { id },
      { subject: 'void', name: note, amountCents },
    );
  });
}
