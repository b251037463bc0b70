import type { DocumentOrigin } from '@carreta/domain/models/document';
import type { ExpenseCategory } from '@carreta/domain/models/expense';
import { addDays } from '@carreta/domain/utils/dates';
import type { UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '../../context/SessionContext';
import {
  getExpenseDetails,
  getExpenseOrigin,
  listExpenses,
  sumExpensesSince,
  type ExpenseDetails,
  type ExpenseFilter,
  type ExpenseListItem,
} from '../../services/queries/expenseQueries';
import type { Breakdown } from '../../services/queries/summaryQueries';
import { recordExpense, voidExpense } from '../../services/entities/expenseService';
import { useLocalQuery, usePagedQuery, type PagedQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';
import { useDocumentQuery } from '../sync/useHistory';

export const EXPENSE_TOTAL_DAY_COUNT = 30;

export function useExpenseList(filter: ExpenseFilter): PagedQuery<ExpenseListItem> {
  return usePagedQuery(['expenses', filter], (session, limit) => listExpenses(session, filter, limit));
}

export function useRecentExpenseTotal(filter: ExpenseFilter): UseQueryResult<Breakdown<ExpenseCategory>> {
  const startDate = addDays(useProfile().today, 1 - EXPENSE_TOTAL_DAY_COUNT);
  return useLocalQuery(['expenseTotal', filter, startDate], (session) =>
    sumExpensesSince(session, filter, startDate),
  );
}

export function useExpenseDetails(expenseId: string): UseQueryResult<ExpenseDetails> {
  const { today } = useProfile();
  return useDocumentQuery('expenses', expenseId, (session) => getExpenseDetails(session, expenseId, today));
}

/** The truck, route and run that a new expense starts with. */
export function useExpenseOrigin(): UseQueryResult<DocumentOrigin> {
  return useLocalQuery(['expenseOrigin'], getExpenseOrigin);
}

export function useRecordExpense(): SessionAction<typeof recordExpense> {
  return useSessionAction(recordExpense);
}

export function useVoidExpense(): SessionAction<typeof voidExpense> {
  return useSessionAction(voidExpense);
}
