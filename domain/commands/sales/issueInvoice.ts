import { findUsableOverride } from './creditOverrides';
import { calculateFinancedCents, invoicePayloadSchema, type InvoicePayload } from './invoicePayload';
import { buildOrderLineRows, buildOrderRow } from './orderDocument';
import { allocateCustomerCredit, allocateToInvoices, changeCustomerBalance } from './receivables';
import { verifyInvoice } from './verifyInvoice';
import type { Reader } from '../../database/store';
import type { Order } from '../../models/order';
import type { Payment } from '../../models/payment';
import { getStockLevelId } from '../../models/stock';
import { addDays } from '../../utils/dates';
import { calculateTotals } from '../../rules/lineAmounts';
import { defineCommand, type CommandContext } from '../command';
import { buildDocumentHeader } from '../documentOrigin';
import { recordFiscalDocument } from '../ebilling/fiscalDocuments';
import { markStopVisited } from '../routeRuns/visits';
import { recordMoveCostsAtAverage } from '../stock/costs';
import { recordStockMoves, type StockMoveInput } from '../stock/stockMoves';

function buildOrder(context: CommandContext, invoice: InvoicePayload): Order {
  const isCredit = invoice.terms === 'credit';
  return buildOrderRow(context, invoice, {
    kind: 'invoice',
    status: isCredit ? 'open' : 'paid',
    terms: invoice.terms,
    balanceDueCents: isCredit ? calculateTotals(invoice.lines).totalCents : 0,
    creditDays: invoice.creditDays,
    dueDate: addDays(context.businessDate, invoice.creditDays),
    deliveryDate: null,
    preorderId: invoice.preorderId,
  });
}

function buildSaleMoves(invoice: InvoicePayload): StockMoveInput[] {
  return buildOrderLineRows(invoice).map(({ id, productId, quantity }) => ({
    id,
    kind: 'sale',
    productId,
    fromLocationId: invoice.origin.truckId,
    toLocationId: null,
    quantity,
  }));
}

function buildPayments(context: CommandContext, invoice: InvoicePayload, order: Order): Payment[] {
  return invoice.tenders.map((tender, index) => ({
    id: `${order.id}:tender:${index}`,
    number: order.number,
    kind: 'sale',
    documentId: order.id,
    customerId: order.customerId,
    customerName: order.customerName,
    ...buildDocumentHeader(context, invoice.origin),
    ...tender,
    unallocatedCents: 0,
    reversedAt: null,
    reversalDate: null,
    reversalReason: null,
  }));
}

async function applyInvoice(context: CommandContext, invoice: InvoicePayload): Promise<void> {
  const { id: orderId, number, customerId } = invoice;
  const order = buildOrder(context, invoice);
  const payments = buildPayments(context, invoice, order);
  await context.store.insertRows('orders', [order]);
  await context.store.insertRows('orderLines', buildOrderLineRows(invoice));
  await context.store.insertRows('payments', payments);
  await recordFiscalDocument(context, { ...order, orderId }, invoice.fiscalIdentity);
  await recordStockMoves(
    context,
    { referenceId: orderId, referenceNumber: number, reason: null },
    buildSaleMoves(invoice),
  );
  await markStopVisited(context, invoice.origin.routeRunId, customerId);
  if (invoice.preorderId !== null) {
    await context.store.updateRow('orders', invoice.preorderId, {
      status: 'converted',
      voidedAt: null,
      voidReason: null,
    });
  }
  const override = await findUsableOverride(context, invoice);
  if (override) {
    await context.store.updateRow('creditOverrides', override.id, { status: 'used', orderId });
  }

  // A cash invoice never enters the receivables, so its payments have no allocations.
  if (invoice.terms === 'credit' && customerId !== null) {
    for (const { id: sourceId, amountCents } of payments) {
      await allocateToInvoices(context, { sourceType: 'payment', sourceId, customerId }, [
        { orderId, amountCents },
      ]);
    }
    await changeCustomerBalance(context, customerId, calculateFinancedCents(invoice));
    await allocateCustomerCredit(context, customerId);
  }
}

async function preloadInvoiceRows(reader: Reader, invoices: InvoicePayload[]): Promise<void> {
  const lines = invoices.flatMap(({ lines, origin }) =>
    lines.map(({ productId }) => ({ ...origin, productId })),
  );
  await reader.findRows(
    'customers',
    invoices.flatMap((invoice) => invoice.customerId ?? []),
  );
  await reader.findRows(
    'products',
    lines.map((line) => line.productId),
  );
  await reader.findRows(
    'stockLevels',
    lines.map((line) => getStockLevelId(line.truckId, line.productId)),
  );
}

export const issueInvoiceCommand = defineCommand({
  type: 'issueInvoice',
  roles: ['admin', 'seller'],
  payloadSchema: invoicePayloadSchema,
  preload: preloadInvoiceRows,
  verify: verifyInvoice,
  apply: applyInvoice,
  applyCosts: (context, invoice) => recordMoveCostsAtAverage(context, buildSaleMoves(invoice)),
});
