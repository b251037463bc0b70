import { sql, type AliasedExpression, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import type { Reader } from '../../database/store';
import type { BusinessDate } from '../../models/primitives';
import { groupBy } from '../../utils/collections';
import { addDays, countDaysBetween } from '../../utils/dates';
import { getHeaderGroupings } from '../documentFacts';
import { buildColumn, buildCount, buildFilterCondition, buildSum } from '../factSource';
import { sumFigures, type Figures } from '../figures';
import type { Report, ReportRow } from '../report';
import { NULL_ROW_ID, type Grouping, type ReportRequest } from '../reportRequest';
import { addRowNames, sortRows } from '../reportRows';

const SUMMED_MEASURES = [
  'invoiceCount',
  'dueCents',
  'notDueCents',
  'overdueCents',
  'overdueUpTo30Cents',
  'overdueUpTo60Cents',
  'overdueUpTo90Cents',
  'overdueOver90Cents',
] as const;

const COLUMNS: Partial<Record<Grouping, string>> = {
  ...getHeaderGroupings('orders'),
  customer: 'orders.customerId',
};

/** What one customer owes within one row. The document fields matter only in the "document" grouping. */
interface Debt extends Figures {
  rowId: string | null;
  customerId: string | null;
  oldestDueDate: BusinessDate;
  customerName: string | null;
  reference: string;
  businessDate: BusinessDate;
  occurredAt: string;
}

/** Works back from the current amounts due, because a phone lacks the early history. */
function selectBalances(
  reader: Reader,
  date: BusinessDate,
): AliasedExpression<{ orderId: string; amountCents: number }, 'balances'> {
  const parts = reader
    .selectFrom('orders')
    .select(['id as orderId', 'balanceDueCents as amountCents'])
    .where('status', '=', 'open')
    .unionAll(
      reader.selectFrom('allocations').select(['orderId', 'amountCents']).where('businessDate', '>', date),
    );
  return reader
    .selectFrom(parts.as('parts'))
    .select((eb) => ['orderId', eb.fn.sum<number>('amountCents').as('amountCents')])
    .groupBy('orderId')
    .as('balances');
}

function buildAgeingSums(date: BusinessDate): AliasedRawBuilder<number, (typeof SUMMED_MEASURES)[number]>[] {
  const amount = 'balances.amountCents';
  const sumOverdue = (minimumDays: number, maximumDays: number): RawBuilder<number> =>
    buildSum(amount, sql`due_date between ${addDays(date, -maximumDays)} and ${addDays(date, -minimumDays)}`);
  return [
    buildCount().as('invoiceCount'),
    buildSum(amount).as('dueCents'),
    buildSum(amount, sql`due_date >= ${date}`).as('notDueCents'),
    buildSum(amount, sql`due_date < ${date}`).as('overdueCents'),
    sumOverdue(1, 30).as('overdueUpTo30Cents'),
    sumOverdue(31, 60).as('overdueUpTo60Cents'),
    sumOverdue(61, 90).as('overdueUpTo90Cents'),
    buildSum(amount, sql`due_date < ${addDays(date, -90)}`).as('overdueOver90Cents'),
  ];
}

function listDebts(reader: Reader, { endDate, grouping, filters }: ReportRequest): Promise<Debt[]> {
  return reader
    .selectFrom(selectBalances(reader, endDate))
    .innerJoin('orders', 'orders.id', 'balances.orderId')
    .select(({ fn }) => [
      buildColumn(COLUMNS[grouping]).as('rowId'),
      'customerId',
      fn.min<BusinessDate>('dueDate').as('oldestDueDate'),
      fn.max('customerName').as('customerName'),
      fn.max('number').as('reference'),
      fn.max('businessDate').as('businessDate'),
      fn.max('occurredAt').as('occurredAt'),
    ])
    .select(buildAgeingSums(endDate))
    .where('balances.amountCents', '>', 0)
    .where('status', '!=', 'voided')
    .where('businessDate', '<=', endDate)
    .where(buildFilterCondition(COLUMNS, filters))
    .groupBy(['rowId', 'customerId'])
    .execute();
}

function buildRow(id: string | null, debts: Debt[], { endDate, grouping }: ReportRequest): ReportRow {
  const oldestDebt = debts.reduce((oldest, debt) =>
    debt.oldestDueDate < oldest.oldestDueDate ? debt : oldest,
  );
  const { oldestDueDate, customerName, reference, businessDate, occurredAt } = oldestDebt;
  const overdueDayCount = oldestDueDate < endDate ? countDaysBetween(oldestDueDate, endDate) : 0;
  const row = {
    id: id ?? NULL_ROW_ID,
    name: null,
    figures: { ...sumFigures(debts, SUMMED_MEASURES), overdueDayCount },
  };
  if (grouping !== 'document') {
    return row;
  }
  return {
    ...row,
    name: customerName,
    document: { type: 'invoice', targetId: row.id, reference, businessDate, occurredAt },
  };
}

function countCustomers(debts: readonly Debt[]): number {
  return new Set(debts.map((debt) => debt.customerId)).size;
}

/** The amounts due on invoices and opening balances at the end of endDate, most overdue first. */
export async function getReceivablesReport(reader: Reader, request: ReportRequest): Promise<Report> {
  const { grouping, documentLimit } = request;
  const debts = await listDebts(reader, request);
  const groups = [...groupBy(debts, (debt) => debt.rowId)].map(([id, group]) => buildRow(id, group, request));
  const rows = sortRows(await addRowNames(reader, grouping, groups), 'overdueDayCount', 'dueCents');
  const rowLimit = grouping === 'document' ? documentLimit : rows.length;
  return {
    totals: {
      ...sumFigures(debts, SUMMED_MEASURES),
      customerCount: countCustomers(debts),
      overdueCustomerCount: countCustomers(debts.filter((debt) => debt.overdueCents !== 0)),
    },
    breakdown: [],
    rows: rows.slice(0, rowLimit),
    hasMoreRows: rows.length > rowLimit,
  };
}

/** False when an invoice that was settled after date is too old to be on this phone. */
export async function hasAllReceivables(reader: Reader, date: BusinessDate): Promise<boolean> {
  const orphanedAllocation = await reader
    .selectFrom('allocations')
    .leftJoin('orders', 'orders.id', 'allocations.orderId')
    .select('allocations.id')
    .where('allocations.businessDate', '>', date)
    .where('orders.id', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return orphanedAllocation === undefined;
}
