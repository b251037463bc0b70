import { buildIssuer } from '@carreta/domain/rules/parties';
import {
  describeAmounts,
  describeGrandTotal,
  describeOrigin,
  describeParty,
  describeTender,
  type DocumentContext,
} from './documentParts';
import type { PrintDocument } from './printDocument';

export async function describePayment(context: DocumentContext, paymentId: string): Promise<PrintDocument> {
  const { reader, company, today, t, formatters } = context;
  const { formatAmount, formatFullDate } = formatters;
  const payment = await reader.getRow('payments', paymentId);
  const customer = payment.customerId === null ? null : await reader.findRow('customers', payment.customerId);
  const allocations = await reader
    .selectFrom('allocations')
    .innerJoin('orders', 'orders.id', 'allocations.orderId')
    .select(({ fn }) => [
      'orders.number',
      'orders.businessDate',
      fn.sum<number>('allocations.amountCents').as('amountCents'),
    ])
    .where('sourceId', '=', paymentId)
    .groupBy('orders.id')
    .orderBy('orders.occurredAt')
    .execute();
  const rows = allocations
    .filter(({ amountCents }) => amountCents > 0)
    .map(({ number, businessDate, amountCents }) => ({
      cells: [number, formatFullDate(businessDate), formatAmount(amountCents)],
      compactDetail: formatFullDate(businessDate),
    }));
  return {
    title: payment.kind === 'refund' ? t('printing.titles.refund') : t('printing.titles.payment'),
    number: payment.number,
    marks: payment.reversedAt === null ? [] : [t('printing.voidMark')],
    issuer: describeParty(context, buildIssuer(company)),
    receiver: payment.customerName === null ? null : { name: payment.customerName, details: [] },
    facts: await describeOrigin(context, payment),
    tables: [
      { columns: [t('printing.titles.invoice'), t('printing.date'), t('printing.columns.applied')], rows },
    ],
    totals: [
      describeGrandTotal(context, t('printing.total'), payment.amountCents),
      ...describeTender(context, payment),
      ...describeAmounts(context, [[t('customers.balanceInFavor'), payment.unallocatedCents]]),
    ],
    notes: customer
      ? [
          t('printing.balanceNote', {
            date: formatFullDate(today),
            amount: formatAmount(customer.balanceCents),
          }),
        ]
      : [],
    signatureLabel: t('printing.sellerSignature'),
  };
}
