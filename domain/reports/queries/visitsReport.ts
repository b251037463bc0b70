import { sql } from 'kysely';
import type { Reader } from '../../database/store';
import { getHeaderGroupings, selectCreditNotes, selectInvoices } from '../documentFacts';
import { buildCount, buildEquality, createFactSource } from '../factSource';
import { calculatePercent } from '../figures';
import { buildPeriodReport } from '../periodReport';
import type { Report } from '../report';
import type { ReportRequest } from '../reportRequest';

/** The outcomes of the stops of route runs, broken down by no-sale reason. */
export function getVisitsReport(reader: Reader, request: ReportRequest): Promise<Report> {
  const stops = reader.selectFrom('routeRuns').innerJoin('visits', 'visits.routeRunId', 'routeRuns.id');
  const customerId = sql.ref<string>('visits.customerId');
  const cancellations = selectCreditNotes(reader)
    .select('creditNotes.id')
    .where('creditNotes.orderId', '=', sql.ref<string>('orders.id'))
    .where('creditNotes.kind', '=', 'cancellation');
  const stopInvoices = selectInvoices(reader)
    .select('orders.kind')
    .where('orders.routeRunId', '=', sql.ref<string>('visits.routeRunId'))
    .where('orders.customerId', '=', customerId)
    .where((eb) => eb.not(eb.exists(cancellations)));
  const isNoSale = buildEquality('visits.status', 'no_sale');

  const visits = createFactSource(stops, {
    groupings: { ...getHeaderGroupings('routeRuns'), document: 'visits.id', customer: 'visits.customerId' },
    breakdown: sql`case when ${isNoSale} then visits.reason end`,
    measures: {
      plannedCount: buildCount(sql`visits.position is not null`),
      unplannedCount: buildCount(sql`visits.position is null`),
      visitedCount: buildCount(sql`visits.status in ('visited', 'no_sale')`),
      soldCount: buildCount(sql`visits.status = 'visited' and exists ${stopInvoices}`),
      noSaleCount: buildCount(isNoSale),
      skippedCount: buildCount(buildEquality('visits.status', 'skipped')),
      pendingCount: buildCount(buildEquality('visits.status', 'pending')),
    },
    documentType: 'visit',
    document: {
      targetId: 'visits.customerId',
      reference: 'visits.reason',
      name: reader.selectFrom('customers').select('name').where('customers.id', '=', customerId),
      occurredAt: sql`coalesce(visits.occurred_at, route_runs.started_at)`,
    },
  });
  return buildPeriodReport(reader, request, {
    sources: [visits],
    deriveFigures: ({ visitedCount = 0, soldCount = 0, noSaleCount = 0 }) => ({
      otherVisitCount: visitedCount - soldCount - noSaleCount,
      effectivenessPercent: calculatePercent(soldCount, visitedCount),
    }),
    sortMeasure: 'visitedCount',
  });
}
