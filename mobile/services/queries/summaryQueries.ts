import type { PaymentMethod } from '@carreta/domain/models/payment';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import { selectCreditNotes, selectInvoices } from '@carreta/domain/reports/documentFacts';
import { calculateCashDifference } from '@carreta/domain/rules/routeCash';
import { sumBy } from '@carreta/domain/utils/collections';
import { sql } from 'kysely';
import type { Session } from '../session/session';

export interface Subtotal<Key> {
  key: Key;
  totalCents: number;
}

export interface Breakdown<Key> {
  totalCents: number;
  subtotals: Subtotal<Key>[];
}

export function buildBreakdown<Key>(subtotals: Subtotal<Key>[]): Breakdown<Key> {
  return { totalCents: sumBy(subtotals, (subtotal) => subtotal.totalCents), subtotals };
}

/** Leaves out reversed payments, refunds and what was paid at a sale. */
export async function sumCollectionsByMethod(
  { reader }: Session,
  startDate: BusinessDate,
): Promise<Breakdown<PaymentMethod>> {
  const subtotals = await reader
    .selectFrom('payments')
    .select(({ fn }) => ['method as key', fn.sum<number>('amountCents').as('totalCents')])
    .where('businessDate', '>=', startDate)
    .where('kind', '=', 'collection')
    .where('reversedAt', 'is', null)
    .groupBy('method')
    .orderBy('totalCents', 'desc')
    .execute();
  return buildBreakdown(subtotals);
}

export type DeliveryPeriod = 'late' | 'today' | 'upcoming';

export async function sumOpenPreorders(
  { reader }: Session,
  today: BusinessDate,
): Promise<Breakdown<DeliveryPeriod>> {
  const period = sql<DeliveryPeriod>`case when delivery_date < ${today} then 'late' when delivery_date > ${today} then 'upcoming' else 'today' end`;
  const subtotals = await reader
    .selectFrom('orders')
    .select(({ fn }) => [period.as('key'), fn.sum<number>('totalCents').as('totalCents')])
    .where('status', '=', 'open')
    .where('kind', '=', 'preorder')
    .groupBy('key')
    .orderBy(({ fn }) => fn.min('deliveryDate'))
    .execute();
  return buildBreakdown(subtotals);
}

export async function sumUnappliedCredit({ reader }: Session): Promise<number> {
  const { cents } = await reader
    .selectFrom('creditNotes')
    .select(({ fn }) => fn.sum<number | null>('remainingCents').as('cents'))
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return cents ?? 0;
}

export interface SalesSubject {
  dimension: 'customer' | 'route';
  id: string;
}

export interface SalesTotal {
  invoiceCount: number;
  /** Net of credit notes, as in the sales report. */
  totalCents: number;
}

export async function getSalesSince(
  { reader }: Session,
  { dimension, id }: SalesSubject,
  startDate: BusinessDate,
): Promise<SalesTotal> {
  const invoices = await selectInvoices(reader)
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.sum<number | null>('totalCents').as('cents')])
    .where(`${dimension}Id`, '=', id)
    .where('businessDate', '>=', startDate)
    .executeTakeFirstOrThrow();
  const creditNotes = await selectCreditNotes(reader)
    .select(({ fn }) => fn.sum<number | null>('totalCents').as('cents'))
    .where(`${dimension}Id`, '=', id)
    .where('businessDate', '>=', startDate)
    .executeTakeFirstOrThrow();
  return { invoiceCount: invoices.count, totalCents: (invoices.cents ?? 0) - (creditNotes.cents ?? 0) };
}

export interface UnapprovedCash {
  settlementCount: number;
  countedCents: number;
  /** Kept apart from overageCents, so that one seller's surplus does not hide another's shortage. */
  shortageCents: number;
  overageCents: number;
}

export async function sumUnapprovedCash({ reader }: Session): Promise<UnapprovedCash> {
  const settlements = await reader
    .selectFrom('routeSettlements')
    .select(['expectedCashCents', 'countedCashCents'])
    .where('approvedAt', 'is', null)
    .execute();
  const differences = settlements.map(calculateCashDifference);
  return {
    settlementCount: settlements.length,
    countedCents: sumBy(settlements, (settlement) => settlement.countedCashCents),
    shortageCents: sumBy(differences, (cents) => Math.max(0, -cents)),
    overageCents: sumBy(differences, (cents) => Math.max(0, cents)),
  };
}
