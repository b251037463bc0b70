import type { CreditNote, CreditNoteLine } from '@carreta/domain/models/creditNote';
import type { Order, OrderLine } from '@carreta/domain/models/order';
import type { Payment } from '@carreta/domain/models/payment';
import { listCreditNoteLines, listDocumentPayments, listOrderLines } from '@carreta/domain/queries/orders';
import { listNetAllocations, listOpenInvoices } from '@carreta/domain/queries/receivables';
import { sumBy } from '@carreta/domain/utils/collections';
import { selectOrders, type ListedOrder, type SalesDocument } from './salesListQueries';
import type { Session } from '../session/session';

/** A related document with the amount that it shares with the one being shown. */
export interface LinkedDocument {
  document: SalesDocument;
  /** Without it, the document's own amount applies. */
  amountCents?: number;
}

async function getUserName({ reader }: Session, userId: string): Promise<string> {
  return (await reader.getRow('users', userId)).name;
}

/** Empty when the order is older than this phone's history. */
async function listLinkedOrders(
  session: Session,
  column: 'id' | 'preorderId',
  id: string | null,
): Promise<LinkedDocument[]> {
  const orders = id === null ? [] : await selectOrders(session).where(column, '=', id).execute();
  return orders.map((document) => ({ document }));
}

async function listAllocatedInvoices(session: Session, sourceId: string): Promise<LinkedDocument[]> {
  const invoices: LinkedDocument[] = [];
  for (const { orderId, amountCents } of await listNetAllocations(session.reader, 'sourceId', sourceId)) {
    const links = await listLinkedOrders(session, 'id', orderId);
    invoices.push(...links.map((link) => ({ ...link, amountCents })));
  }
  return invoices;
}

/** The tenders at the sale, then the collections and credit notes applied later. */
async function listInvoiceSettlements(
  { reader }: Session,
  orderId: string,
  tenders: readonly Payment[],
): Promise<LinkedDocument[]> {
  const settlements: LinkedDocument[] = tenders.map((document) => ({ document }));
  for (const { sourceType, sourceId, amountCents } of await listNetAllocations(reader, 'orderId', orderId)) {
    const document = await reader.findRow(sourceType === 'payment' ? 'payments' : 'creditNotes', sourceId);
    if (document && document.kind !== 'sale') {
      settlements.push({ document, amountCents });
    }
  }
  return settlements;
}

export interface OrderDetail {
  order: ListedOrder;
  lines: OrderLine[];
  sellerName: string;
  tenders: Payment[];
  changeCents: number;
  settlements: LinkedDocument[];
  creditNotes: CreditNote[];
  /** An invoice's pre-order, or a pre-order's invoice. */
  conversions: LinkedDocument[];
  creditOverride: { administratorName: string; amountCents: number; reason: string } | null;
  /** True when the customer has left this phone, so that no new document can be made for them. */
  isCustomerReassigned: boolean;
}

export async function getOrderDetail(session: Session, orderId: string): Promise<OrderDetail> {
  const { reader } = session;
  const order = await reader.getRow('orders', orderId);
  const tenders = await listDocumentPayments(reader, orderId);
  const creditOverride = await reader
    .selectFrom('creditOverrides')
    .innerJoin('users', 'users.id', 'creditOverrides.decidedBy')
    .select(['users.name as administratorName', 'amountCents', 'reason'])
    .where('orderId', '=', orderId)
    .executeTakeFirst();
  return {
    order: await selectOrders(session).where('id', '=', orderId).executeTakeFirstOrThrow(),
    lines: await listOrderLines(reader, orderId),
    sellerName: await getUserName(session, order.sellerId),
    tenders,
    changeCents: sumBy(tenders, (tender) => tender.changeCents),
    settlements: await listInvoiceSettlements(session, orderId, tenders),
    creditNotes: await reader
      .selectFrom('creditNotes')
      .selectAll()
      .where('orderId', '=', orderId)
      .orderBy('occurredAt')
      .execute(),
    conversions: await (order.kind === 'preorder'
      ? listLinkedOrders(session, 'preorderId', orderId)
      : listLinkedOrders(session, 'id', order.preorderId)),
    creditOverride: creditOverride ?? null,
    isCustomerReassigned:
      order.customerId !== null && (await reader.findRow('customers', order.customerId)) === null,
  };
}

export interface PaymentDetail {
  payment: Payment;
  sellerName: string;
  /** The invoices that it paid, or the credit note that it refunded. */
  appliedTo: LinkedDocument[];
  /** Null for a walk-in customer, or one who is no longer on this phone. */
  customerBalanceCents: number | null;
}

async function listPaymentTargets(
  session: Session,
  { id, kind, documentId }: Payment,
): Promise<LinkedDocument[]> {
  if (documentId === null) {
    return listAllocatedInvoices(session, id);
  }
  if (kind === 'sale') {
    return listLinkedOrders(session, 'id', documentId);
  }
  const creditNote = await session.reader.findRow('creditNotes', documentId);
  return creditNote ? [{ document: creditNote }] : [];
}

export async function getPaymentDetail(session: Session, paymentId: string): Promise<PaymentDetail> {
  const payment = await session.reader.getRow('payments', paymentId);
  const customer =
    payment.customerId === null ? null : await session.reader.findRow('customers', payment.customerId);
  return {
    payment,
    sellerName: await getUserName(session, payment.sellerId),
    appliedTo: await listPaymentTargets(session, payment),
    customerBalanceCents: customer?.balanceCents ?? null,
  };
}

export interface CreditNoteDetail {
  creditNote: CreditNote;
  lines: CreditNoteLine[];
  sellerName: string;
  sourceInvoices: LinkedDocument[];
  /** The invoices that it was applied to, and its refunds. */
  uses: LinkedDocument[];
  /** The invoices that it can be applied to, oldest first. */
  openInvoices: Order[];
}

export async function getCreditNoteDetail(session: Session, creditNoteId: string): Promise<CreditNoteDetail> {
  const { reader } = session;
  const creditNote = await reader.getRow('creditNotes', creditNoteId);
  const refunds = await listDocumentPayments(reader, creditNoteId);
  return {
    creditNote,
    lines: await listCreditNoteLines(reader, creditNoteId),
    sellerName: await getUserName(session, creditNote.sellerId),
    sourceInvoices: await listLinkedOrders(session, 'id', creditNote.orderId),
    uses: [
      ...(await listAllocatedInvoices(session, creditNoteId)),
      ...refunds.map((document) => ({ document })),
    ],
    openInvoices: creditNote.customerId === null ? [] : await listOpenInvoices(reader, creditNote.customerId),
  };
}
