import type { Order } from '@carreta/domain/models/order';
import { parseParty } from '@carreta/domain/models/party';
import { listDocumentPayments, listOrderLines } from '@carreta/domain/queries/orders';
import { addFiscalDetails } from './addFiscalDetails';
import {
  describeAmounts,
  describeLines,
  describeOrigin,
  describeParty,
  describePromotions,
  describeTender,
  describeTotals,
  type DocumentContext,
} from './documentParts';
import type { LabelledValue, PrintDocument } from './printDocument';

function describeTerms({ t, formatters }: DocumentContext, order: Order): LabelledValue[] {
  if (order.kind === 'preorder' && order.deliveryDate !== null) {
    return [{ label: t('printing.deliveryDate'), value: formatters.formatFullDate(order.deliveryDate) }];
  }
  if (order.terms === 'cash' || order.dueDate === null) {
    return [{ label: t('printing.terms'), value: t('printing.cashTerms') }];
  }
  return [
    { label: t('printing.terms'), value: t('printing.creditTerms', { count: order.creditDays }) },
    { label: t('printing.columns.dueDate'), value: formatters.formatFullDate(order.dueDate) },
  ];
}

export function describeOrderParties(
  context: DocumentContext,
  order: Order,
): Pick<PrintDocument, 'issuer' | 'receiver'> {
  return {
    issuer: describeParty(context, parseParty(order.issuer)),
    receiver: order.receiver === null ? null : describeParty(context, parseParty(order.receiver)),
  };
}

/** An invoice or a pre-order. */
export async function describeOrder(context: DocumentContext, orderId: string): Promise<PrintDocument> {
  const { reader, t, formatters } = context;
  const order = await reader.getRow('orders', orderId);
  const lines = await listOrderLines(reader, orderId);
  const payments = await listDocumentPayments(reader, orderId);
  const isPreorder = order.kind === 'preorder';
  const notes = [
    order.note,
    ...describePromotions(context, lines),
    order.discountCents > 0
      ? t('printing.discountNote', { amount: formatters.formatAmount(order.discountCents) })
      : null,
    isPreorder ? t('printing.preorderNote') : null,
  ];
  return addFiscalDetails(context, orderId, {
    title: isPreorder ? t('printing.titles.preorder') : t('printing.titles.invoice'),
    number: order.number,
    marks: order.status === 'voided' ? [t('printing.voidMark')] : [],
    ...describeOrderParties(context, order),
    facts: [...(await describeOrigin(context, order)), ...describeTerms(context, order)],
    tables: [describeLines(context, lines)],
    totals: [
      ...describeTotals(context, order, lines),
      ...payments
        .filter((payment) => payment.reversedAt === null)
        .flatMap((payment) => describeTender(context, payment)),
      ...describeAmounts(context, [[t('printing.columns.balanceDue'), order.balanceDueCents]]),
    ],
    notes: notes.filter((note) => note !== null),
    signatureLabel: order.terms === 'credit' && !isPreorder ? t('printing.customerSignature') : null,
  });
}
