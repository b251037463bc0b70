import type { Reader } from '../../database/store';
import type { TableQuery } from '../../database/tables';
import { getHeaderGroupings } from '../documentFacts';
import { buildCount, buildEquality, buildSum, createFactSource } from '../factSource';
import { buildPeriodReport } from '../periodReport';
import type { Report } from '../report';
import type { ReportRequest } from '../reportRequest';

export const EXPENSE_COLUMNS = {
  groupings: { ...getHeaderGroupings('expenses'), category: 'category' },
  documentType: 'expense',
  document: { targetId: 'id', reference: 'category', name: 'note', occurredAt: 'occurredAt' },
} as const;

export function selectExpenses(reader: Reader): TableQuery<'expenses'> {
  return reader.selectFrom('expenses').where('voidedAt', 'is', null);
}

/** Expenses, broken down by category. */
export function getExpensesReport(reader: Reader, request: ReportRequest): Promise<Report> {
  const expenses = createFactSource(selectExpenses(reader), {
    ...EXPENSE_COLUMNS,
    breakdown: 'category',
    measures: {
      expenseCount: buildCount(),
      expenseCents: buildSum('amountCents'),
      routeCashCents: buildSum('amountCents', buildEquality('paidFrom', 'route_cash')),
    },
  });
  return buildPeriodReport(reader, request, { sources: [expenses], sortMeasure: 'expenseCents' });
}
