import { getPriceOverrides } from './prices';
import { listRunningPromotions } from './promotions';
import type { Reader } from '../database/store';
import type { CreditNote, CreditNoteLine } from '../models/creditNote';
import type { Customer } from '../models/customer';
import type { OrderLine } from '../models/order';
import type { Payment } from '../models/payment';
import type { BusinessDate } from '../models/primitives';
import { indexQuotedLines, type OrderPricing } from '../rules/orderPricing';

/** Leaves out the lines that an edit removed from a pre-order, which remain as rows with a quantity of 0. */
export function listOrderLines(reader: Reader, orderId: string): Promise<OrderLine[]> {
  return reader
    .selectFrom('orderLines')
    .selectAll()
    .where('orderId', '=', orderId)
    .where('quantity', '>', 0)
    .orderBy('position')
    .execute();
}

export function listCreditNoteLines(reader: Reader, creditNoteId: string): Promise<CreditNoteLine[]> {
  return reader
    .selectFrom('creditNoteLines')
    .selectAll()
    .where('creditNoteId', '=', creditNoteId)
    .orderBy('position')
    .execute();
}

/** The credit notes issued against an invoice that are not voided. */
export function listActiveCreditNotes(reader: Reader, orderId: string): Promise<CreditNote[]> {
  return reader
    .selectFrom('creditNotes')
    .selectAll()
    .where('orderId', '=', orderId)
    .where('status', '!=', 'voided')
    .orderBy('occurredAt')
    .execute();
}

/** The tenders of an invoice or the refunds of a credit note. */
export function listDocumentPayments(reader: Reader, documentId: string): Promise<Payment[]> {
  return reader
    .selectFrom('payments')
    .selectAll()
    .where('documentId', '=', documentId)
    .orderBy('occurredAt')
    .orderBy('id')
    .execute();
}

interface PricingSource extends Pick<OrderPricing, 'products' | 'stock'> {
  customer: Customer | null;
  preorderId: string | null;
  businessDate: BusinessDate;
}

export async function getOrderPricing(
  reader: Reader,
  { products, customer, preorderId, stock, businessDate }: PricingSource,
): Promise<OrderPricing> {
  const quotedLines = preorderId === null ? [] : await listOrderLines(reader, preorderId);
  return {
    products,
    priceOverrides: await getPriceOverrides(reader, customer?.priceListId ?? null),
    quotedLines: indexQuotedLines(quotedLines),
    promotions: await listRunningPromotions(reader, businessDate),
    stock,
  };
}
