import type { Reader } from '../../database/store';
import { getDocumentColumns, getHeaderGroupings } from '../documentFacts';
import { buildCount, buildEquality, buildSum, createFactSource } from '../factSource';
import { buildPeriodReport } from '../periodReport';
import type { Report } from '../report';
import type { ReportRequest } from '../reportRequest';

/** Money received at a sale or on account, less refunds, broken down by payment method. */
export function getCollectionsReport(reader: Reader, request: ReportRequest): Promise<Report> {
  const payments = createFactSource(reader.selectFrom('payments').where('reversedAt', 'is', null), {
    groupings: { ...getHeaderGroupings('payments'), customer: 'customerId', method: 'method' },
    breakdown: 'method',
    measures: {
      paymentCount: buildCount(),
      paidAtSaleCents: buildSum('amountCents', buildEquality('kind', 'sale')),
      paidOnAccountCents: buildSum('amountCents', buildEquality('kind', 'collection')),
      refundedCents: buildSum('amountCents', buildEquality('kind', 'refund')),
    },
    documentType: 'payment',
    document: getDocumentColumns('payments'),
  });
  return buildPeriodReport(reader, request, {
    sources: [payments],
    deriveFigures: ({ paidAtSaleCents = 0, paidOnAccountCents = 0, refundedCents = 0 }) => ({
      collectedCents: paidAtSaleCents + paidOnAccountCents - refundedCents,
    }),
    sortMeasure: 'collectedCents',
  });
}
