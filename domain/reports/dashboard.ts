import { fillDailyValues, getDayRange, type DailyValue } from './dateRanges';
import { selectCreditNotes, selectInvoices } from './documentFacts';
import type { Figures } from './figures';
import { countTrucksOnRoute } from './queries/reconciliationReport';
import type { Report } from './report';
import { buildReportRequest, type DateRange, type ReportKind } from './reportRequest';
import { runReport } from './runReport';
import type { Reader } from '../database/store';
import type { BusinessDate, Instant } from '../models/primitives';
import { addDays } from '../utils/dates';
import { roundDecimal } from '../rules/money';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** The Figures are the totals of today's reports. */
export interface Dashboard {
  sales: Figures;
  /** Against the same weekday of last week, up to the same time. Null unless both days have sales. */
  salesChangePercent: number | null;
  collections: Figures;
  collectedCashCents: number;
  receivables: Figures;
  trucks: Figures;
  stopCount: number;
  completedStopCount: number;
  lowStock: Figures;
}

/** The sales report's total per day. It reads only document headers, which is several times faster. */
async function sumSalesByDate(
  reader: Reader,
  { startDate, endDate }: DateRange,
  latestTime?: Instant,
): Promise<Map<BusinessDate, number>> {
  const salesByDate = new Map<BusinessDate, number>();
  const columns = ['businessDate', 'occurredAt', 'totalCents'] as const;
  const sources = [
    { sign: 1, documents: selectInvoices(reader).select(columns).as('documents') },
    { sign: -1, documents: selectCreditNotes(reader).select(columns).as('documents') },
  ];
  for (const { sign, documents } of sources) {
    const days = reader
      .selectFrom(documents)
      .select(({ fn }) => ['businessDate', fn.sum<number>('totalCents').as('totalCents')])
      .where('businessDate', '>=', startDate)
      .where('businessDate', '<=', endDate)
      .groupBy('businessDate');
    const sums = await (latestTime ? days.where('occurredAt', '<=', latestTime) : days).execute();
    for (const { businessDate, totalCents } of sums) {
      salesByDate.set(businessDate, (salesByDate.get(businessDate) ?? 0) + sign * totalCents);
    }
  }
  return salesByDate;
}

export async function listDailySales(reader: Reader, range: DateRange): Promise<DailyValue[]> {
  return fillDailyValues(range, await sumSalesByDate(reader, range));
}

async function getSalesChangePercent(
  reader: Reader,
  salesCents: number,
  today: BusinessDate,
  now: Date,
): Promise<number | null> {
  const date = addDays(today, -7);
  const latestTime = new Date(now.getTime() - WEEK_MS).toISOString();
  const earlierCents = (await sumSalesByDate(reader, getDayRange(date), latestTime)).get(date) ?? 0;
  if (salesCents <= 0 || earlierCents <= 0) {
    return null;
  }
  return roundDecimal(((salesCents - earlierCents) * 100) / earlierCents, 0).toNumber();
}

export async function getDashboard(reader: Reader, today: BusinessDate, now: Date): Promise<Dashboard> {
  const range = getDayRange(today);
  const runTodayReport = (kind: ReportKind): Promise<Report> =>
    runReport(reader, buildReportRequest(kind, range));
  const sales = await runTodayReport('sales');
  const collections = await runTodayReport('collections');
  const { plannedCount = 0, unplannedCount = 0, pendingCount = 0 } = (await runTodayReport('visits')).totals;
  return {
    sales: sales.totals,
    salesChangePercent: await getSalesChangePercent(reader, sales.totals.salesCents ?? 0, today, now),
    collections: collections.totals,
    collectedCashCents: collections.breakdown.find(({ id }) => id === 'cash')?.figures.collectedCents ?? 0,
    receivables: (await runTodayReport('receivables')).totals,
    trucks: await countTrucksOnRoute(reader, buildReportRequest('reconciliation', range)),
    stopCount: plannedCount + unplannedCount,
    completedStopCount: plannedCount + unplannedCount - pendingCount,
    lowStock: (await runTodayReport('lowStock')).totals,
  };
}
