import { canVoidExpense } from '@carreta/domain/commands/expenses/voidExpense';
import type { TableQuery } from '@carreta/domain/database/tables';
import type { DocumentOrigin } from '@carreta/domain/models/document';
import type { Expense, ExpenseCategory } from '@carreta/domain/models/expense';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import { addAssignmentNames, getAssignmentNames, type AssignmentNames } from './assignmentNames';
import { getCurrentOrigin } from './documentOrigin';
import { listNamedRows } from './namedRows';
import { buildBreakdown, type Breakdown } from './summaryQueries';
import type { Session } from '../session/session';

export interface ExpenseFilter {
  category: ExpenseCategory | null;
  truckId: string | null;
  routeId: string | null;
}

function selectExpenses(
  { reader }: Session,
  { category, truckId, routeId }: ExpenseFilter,
): TableQuery<'expenses'> {
  return reader
    .selectFrom('expenses')
    .$if(category !== null, (expenses) => expenses.where('category', '=', category))
    .$if(truckId !== null, (expenses) => expenses.where('truckId', '=', truckId))
    .$if(routeId !== null, (expenses) => expenses.where('routeId', '=', routeId));
}

export type ExpenseListItem = Expense & AssignmentNames;

export async function listExpenses(
  session: Session,
  filter: ExpenseFilter,
  limit: number,
): Promise<ExpenseListItem[]> {
  const expenses = await selectExpenses(session, filter)
    .selectAll()
    .orderBy('businessDate', 'desc')
    .orderBy('occurredAt', 'desc')
    .limit(limit)
    .execute();
  return addAssignmentNames(session.reader, expenses);
}

/** Voided expenses are left out. */
export async function sumExpensesSince(
  session: Session,
  filter: ExpenseFilter,
  startDate: BusinessDate,
): Promise<Breakdown<ExpenseCategory>> {
  const subtotals = await selectExpenses(session, filter)
    .select(({ fn }) => ['category as key', fn.sum<number>('amountCents').as('totalCents')])
    .where('businessDate', '>=', startDate)
    .where('voidedAt', 'is', null)
    .groupBy('category')
    .orderBy('totalCents', 'desc')
    .execute();
  return buildBreakdown(subtotals);
}

export interface ExpenseDetails extends ExpenseListItem {
  canVoid: boolean;
  /** Whether a settlement has already deducted the expense from its expected cash. */
  isSettled: boolean;
}

export async function getExpenseDetails(
  { reader, userId }: Session,
  id: string,
  today: BusinessDate,
): Promise<ExpenseDetails> {
  const expense = await reader.getRow('expenses', id);
  const settlement =
    expense.routeRunId === null ? null : await reader.findRow('routeSettlements', expense.routeRunId);
  return {
    ...expense,
    ...(await getAssignmentNames(reader, expense)),
    canVoid:
      expense.voidedAt === null &&
      (await canVoidExpense(reader, await reader.getRow('users', userId), expense, today)),
    isSettled: expense.paidFrom === 'route_cash' && settlement !== null,
  };
}

/** A user without a truck of their own gets the company's truck, if it has only one. */
export async function getExpenseOrigin(session: Session): Promise<DocumentOrigin> {
  const origin = await getCurrentOrigin(session.reader, session.userId);
  const [firstTruck, ...otherTrucks] = await listNamedRows(session, 'trucks');
  const onlyTruckId = firstTruck && otherTrucks.length === 0 ? firstTruck.id : null;
  return { ...origin, truckId: origin.truckId ?? onlyTruckId };
}
