import { getOrderOfKind } from './orderDocument';
import { getReversalMoveId, recordReversalCosts } from './originalCosts';
import { allocateCustomerCredit, changeCustomerBalance } from './receivables';
import {
  insertReversingAllocations,
  reversalPayloadSchema,
  reverseDocumentPayments,
  verifyVoidPermission,
} from './reversals';
import { changeRemainingCredit } from './settleCreditNote';
import type { Order } from '../../models/order';
import { listActiveCreditNotes, listOrderLines } from '../../queries/orders';
import { listNetAllocations } from '../../queries/receivables';
import { defineCommand, type CommandContext } from '../command';
import { withdrawFiscalDocuments } from '../ebilling/fiscalDocuments';
import { recordStockMoves } from '../stock/stockMoves';

/**
 * Gives back what was applied to an invoice: a credit note reopens, and a collection becomes credit in
 * the customer's favor. Returns the sum of those collections.
 */
async function releaseAllocations(context: CommandContext, orderId: string): Promise<number> {
  const { store } = context;
  const allocations = await listNetAllocations(store, 'orderId', orderId);
  await insertReversingAllocations(context, allocations);
  let collectedCents = 0;
  for (const { sourceId, amountCents } of allocations) {
    const creditNote = await store.findRow('creditNotes', sourceId);
    const payment = await store.findRow('payments', sourceId);
    if (creditNote) {
      await changeRemainingCredit(context, creditNote, amountCents);
    } else if (payment?.kind === 'collection') {
      await store.updateRow('payments', sourceId, {
        unallocatedCents: payment.unallocatedCents + amountCents,
      });
      collectedCents += amountCents;
    }
  }
  return collectedCents;
}

async function reverseSaleMoves(context: CommandContext, invoice: Order, reason: string): Promise<void> {
  const lines = await listOrderLines(context.store, invoice.id);
  await recordStockMoves(
    context,
    { referenceId: invoice.id, referenceNumber: invoice.number, reason },
    lines.map(({ id, productId, quantity }) => ({
      id: getReversalMoveId(id),
      kind: 'sale',
      productId,
      fromLocationId: invoice.truckId,
      toLocationId: null,
      quantity: -quantity,
    })),
  );
}

export const voidInvoiceCommand = defineCommand({
  type: 'voidInvoice',
  roles: ['admin', 'seller'],
  payloadSchema: reversalPayloadSchema,
  async verify(context, { id }) {
    const invoice = await getOrderOfKind(context, id, ['invoice', 'opening_balance']);
    verifyVoidPermission(context, invoice);
    // Another phone took goods back before it knew of the void, so they are now credited twice.
    const creditNotes = invoice.status === 'voided' ? [] : await listActiveCreditNotes(context.store, id);
    for (const { id: referenceId, number: referenceNumber, customerId, totalCents } of creditNotes) {
      context.flagForReview({
        kind: 'excess_return',
        referenceId,
        referenceNumber,
        customerId,
        amountCents: totalCents,
      });
    }
  },
  async apply(context, { id, reason }) {
    const invoice = await context.store.getRow('orders', id);
    if (invoice.status === 'voided') {
      return;
    }
    await withdrawFiscalDocuments(context, id);
    await context.store.updateRow('orders', id, {
      status: 'voided',
      balanceDueCents: 0,
      voidedAt: context.occurredAt,
      voidReason: reason,
    });
    await reverseSaleMoves(context, invoice, reason);
    await reverseDocumentPayments(context, id, reason);
    const collectedCents = await releaseAllocations(context, id);
    const balanceChangeCents = -(invoice.balanceDueCents + collectedCents);
    if (invoice.customerId !== null && balanceChangeCents !== 0) {
      await changeCustomerBalance(context, invoice.customerId, balanceChangeCents);
      await allocateCustomerCredit(context, invoice.customerId);
    }
  },
  applyCosts: async (context, { id }) =>
    recordReversalCosts(context, await listOrderLines(context.store, id)),
});
