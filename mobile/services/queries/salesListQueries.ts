import type { TableQuery } from '@carreta/domain/database/tables';
import type { CreditNote } from '@carreta/domain/models/creditNote';
import type { Order, OrderLine } from '@carreta/domain/models/order';
import type { Payment } from '@carreta/domain/models/payment';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import { buildSearchFilter } from '@carreta/domain/queries/searchFilter';
import { getDayRange } from '@carreta/domain/reports/dateRanges';
import { buildReportRequest } from '@carreta/domain/reports/reportRequest';
import { runReport } from '@carreta/domain/reports/runReport';
import { splitSearchTerms } from '@carreta/domain/utils/search';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Session } from '../session/session';

/** Any part of a document number such as F03-000503, in lower case. */
const NUMBER_PART_PATTERN = /^[a-z]{0,2}[\d-]*$/;

export interface ListedOrder extends Order {
  /** The credit note that cancelled the whole invoice. */
  cancellationId: string | null;
}

/** The three types have no kind in common, so kind discriminates them. */
export type SalesDocument = ListedOrder | Payment | CreditNote;

export interface DocumentFilter<Status extends string> {
  query: string;
  status: Status | 'all';
  routeId: string | null;
}

export type InvoiceStatusFilter = 'today' | 'unpaid' | 'overdue' | 'voided';
const PREORDER_STATUSES = ['open', 'converted', 'voided'] as const;
export type PreorderStatusFilter = (typeof PREORDER_STATUSES)[number];
export type PaymentStatusFilter = 'today' | 'refund' | 'reversed';

export function selectOrders({ reader }: Session): TableQuery<'orders', ListedOrder> {
  return reader
    .selectFrom('orders')
    .selectAll('orders')
    .select((eb) =>
      eb
        .selectFrom('creditNotes')
        .select('creditNotes.id')
        .whereRef('creditNotes.orderId', '=', 'orders.id')
        .where('creditNotes.kind', '=', 'cancellation')
        .where('creditNotes.status', '!=', 'voided')
        .limit(1)
        .as('cancellationId'),
    );
}

/** Matches the route, and the query against the number or the customer, who may have left this phone. */
function buildDocumentFilter(
  { reader }: Session,
  { query, routeId }: DocumentFilter<string>,
): RawBuilder<SqlBool> {
  const customerIds = reader
    .selectFrom('customers')
    .select('id')
    .where(buildSearchFilter('searchText', query));
  // EXISTS is evaluated once, and saves a lookup per document when no customer matches.
  const matchesCustomer = sql`(exists ${customerIds} and customer_id in ${customerIds})`;
  const canMatchNumber = splitSearchTerms(query).every((term) => NUMBER_PART_PATTERN.test(term));
  const matchesNumber = canMatchNumber ? buildSearchFilter('number', query) : sql`false`;
  const matchesQuery = sql`(${matchesNumber} or ${buildSearchFilter('customerName', query)} or ${matchesCustomer})`;
  return routeId === null ? sql`${matchesQuery}` : sql`${matchesQuery} and route_id = ${routeId}`;
}

export function listInvoices(
  session: Session,
  filter: DocumentFilter<InvoiceStatusFilter>,
  today: BusinessDate,
  limit: number,
): Promise<ListedOrder[]> {
  const { status } = filter;
  return selectOrders(session)
    .where('kind', '!=', 'preorder')
    .where(buildDocumentFilter(session, filter))
    .$if(status === 'today', (orders) => orders.where('businessDate', '=', today))
    .$if(status === 'unpaid', (orders) => orders.where('status', '=', 'open'))
    .$if(status === 'overdue', (orders) => orders.where('status', '=', 'open').where('dueDate', '<', today))
    .$if(status === 'voided', (orders) => orders.where('status', '=', 'voided'))
    .orderBy('businessDate', 'desc')
    .orderBy('occurredAt', 'desc')
    .limit(limit)
    .execute();
}

/** Open pre-orders come first, by delivery date. */
export function listPreorders(
  session: Session,
  filter: DocumentFilter<PreorderStatusFilter>,
  limit: number,
): Promise<ListedOrder[]> {
  // Naming the statuses lets an index skip the paid invoices.
  return selectOrders(session)
    .where('kind', '=', 'preorder')
    .where(buildDocumentFilter(session, filter))
    .where('status', 'in', filter.status === 'all' ? PREORDER_STATUSES : [filter.status])
    .orderBy(sql`case when status = 'open' then delivery_date end nulls last`)
    .orderBy('occurredAt', 'desc')
    .limit(limit)
    .execute();
}

/** Collections and refunds. What is paid at a sale appears on its invoice. */
export function listPayments(
  session: Session,
  filter: DocumentFilter<PaymentStatusFilter>,
  today: BusinessDate,
  limit: number,
): Promise<Payment[]> {
  const { status } = filter;
  return session.reader
    .selectFrom('payments')
    .selectAll()
    .where('kind', '!=', 'sale')
    .where(buildDocumentFilter(session, filter))
    .$if(status === 'today', (payments) => payments.where('businessDate', '=', today))
    .$if(status === 'refund', (payments) => payments.where('kind', '=', 'refund'))
    .$if(status === 'reversed', (payments) => payments.where('reversedAt', 'is not', null))
    .orderBy('businessDate', 'desc')
    .orderBy('occurredAt', 'desc')
    .limit(limit)
    .execute();
}

export function listCreditNotes(
  session: Session,
  filter: DocumentFilter<CreditNote['status']>,
  limit: number,
): Promise<CreditNote[]> {
  const creditNotes = session.reader
    .selectFrom('creditNotes')
    .selectAll()
    .where(buildDocumentFilter(session, filter));
  return (filter.status === 'all' ? creditNotes : creditNotes.where('status', '=', filter.status))
    .orderBy('businessDate', 'desc')
    .orderBy('occurredAt', 'desc')
    .limit(limit)
    .execute();
}

/** Every document of a customer, newest first. */
export async function listCustomerHistory(
  session: Session,
  customerId: string,
  limit: number,
): Promise<SalesDocument[]> {
  const { reader } = session;
  const orders = await selectOrders(session)
    .where('customerId', '=', customerId)
    .orderBy('occurredAt', 'desc')
    .limit(limit)
    .execute();
  const payments = await reader
    .selectFrom('payments')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('kind', '!=', 'sale')
    .orderBy('occurredAt', 'desc')
    .limit(limit)
    .execute();
  const creditNotes = await reader
    .selectFrom('creditNotes')
    .selectAll()
    .where('customerId', '=', customerId)
    .orderBy('occurredAt', 'desc')
    .limit(limit)
    .execute();
  return [...orders, ...payments, ...creditNotes]
    .sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt))
    .slice(0, limit);
}

/** A customer's undelivered pre-orders and unspent credit notes. */
export async function listPendingDocuments(session: Session, customerId: string): Promise<SalesDocument[]> {
  const preorders = await selectOrders(session)
    .where('status', '=', 'open')
    .where('customerId', '=', customerId)
    .where('kind', '=', 'preorder')
    .orderBy('deliveryDate')
    .execute();
  const creditNotes = await session.reader
    .selectFrom('creditNotes')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('status', '=', 'open')
    .orderBy('occurredAt')
    .execute();
  return [...preorders, ...creditNotes];
}

export interface InvoicedTotal {
  invoiceCount: number;
  totalCents: number;
}

/** totalCents is net of the date's credit notes, as in the sales report. A null sellerId covers every seller. */
export async function getInvoicedTotal(
  { reader }: Session,
  date: BusinessDate,
  sellerId: string | null,
): Promise<InvoicedTotal> {
  const request = buildReportRequest('sales', getDayRange(date));
  const { totals } = await runReport(reader, {
    ...request,
    filters: sellerId === null ? {} : { seller: sellerId },
  });
  return { invoiceCount: totals.invoiceCount ?? 0, totalCents: totals.salesCents ?? 0 };
}

export interface ReturnSearch {
  /** Null searches the walk-in sales. */
  customerId: string | null;
  query: string;
}

export function listReturnableInvoices(
  session: Session,
  { customerId, query }: ReturnSearch,
  limit: number,
): Promise<ListedOrder[]> {
  return selectOrders(session)
    .where('customerId', customerId === null ? 'is' : '=', customerId)
    .where('kind', '=', 'invoice')
    .where('status', '!=', 'voided')
    .where(buildSearchFilter('number', query))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('orderLines')
          .select('orderLines.id')
          .whereRef('orderId', '=', 'orders.id')
          .whereRef('returnedQuantity', '<', 'quantity'),
      ),
    )
    .orderBy('occurredAt', 'desc')
    .limit(limit)
    .execute();
}

export type ReturnableLine = OrderLine & Pick<Order, 'number' | 'businessDate'>;

/** Sold lines that can still be returned, from the newest invoice first. */
export function listReturnableLines(
  { reader }: Session,
  { customerId, query }: ReturnSearch,
  limit: number,
): Promise<ReturnableLine[]> {
  return reader
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .innerJoin('products', 'products.id', 'orderLines.productId')
    .selectAll('orderLines')
    .select(['number', 'businessDate'])
    .where('customerId', customerId === null ? 'is' : '=', customerId)
    .where('kind', '=', 'invoice')
    .where('status', '!=', 'voided')
    .whereRef('returnedQuantity', '<', 'quantity')
    .where(buildSearchFilter('products.searchText', query))
    .orderBy('occurredAt', 'desc')
    .orderBy('position')
    .limit(limit)
    .execute();
}
