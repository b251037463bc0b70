import { z } from 'zod';
import type { DocumentHeader } from '../../models/document';
import type { Allocation, Payment } from '../../models/payment';
import { idSchema, noteSchema } from '../../models/primitives';
import { listDocumentPayments } from '../../queries/orders';
import type { NetAllocation } from '../../queries/receivables';
import { canVoidDocument } from '../../rules/reversals';
import { CommandRejectedError, type CommandContext } from '../command';

export const reversalPayloadSchema = z.strictObject({ id: idSchema, reason: noteSchema });

export function verifyVoidPermission(
  { user, businessDate }: CommandContext,
  document: DocumentHeader & { id: string },
): void {
  if (!canVoidDocument(user, document, businessDate)) {
    throw new CommandRejectedError(
      'forbidden',
      `user "${user.id}" may not void document "${document.id}" on ${businessDate}`,
    );
  }
}

export function markPaymentReversed(
  { store, occurredAt, businessDate }: CommandContext,
  payment: Payment,
  reason: string,
): Promise<void> {
  return store.updateRow('payments', payment.id, {
    unallocatedCents: 0,
    reversedAt: occurredAt,
    reversalDate: businessDate,
    reversalReason: reason,
  });
}

/** Reverses the tenders of an invoice or the refunds of a credit note. */
export async function reverseDocumentPayments(
  context: CommandContext,
  documentId: string,
  reason: string,
): Promise<void> {
  for (const payment of await listDocumentPayments(context.store, documentId)) {
    if (payment.reversedAt === null) {
      await markPaymentReversed(context, payment, reason);
    }
  }
}

export function insertReversingAllocations(
  { store, commandId, occurredAt, businessDate }: CommandContext,
  allocations: readonly NetAllocation[],
): Promise<void> {
  return store.insertRows(
    'allocations',
    allocations.map((allocation): Allocation => ({
      ...allocation,
      id: `${commandId}:reversal:${allocation.sourceId}:${allocation.orderId}`,
      amountCents: -allocation.amountCents,
      occurredAt,
      businessDate,
    })),
  );
}

/** Gives an invoice's lines and allocations new versions, so that phones whose history lacks them receive them. */
async function rewriteInvoiceRows({ store }: CommandContext, orderId: string): Promise<void> {
  for (const table of ['orderLines', 'allocations'] as const) {
    for (const { id } of await store
      .selectFrom(table)
      .select('id')
      .where('orderId', '=', orderId)
      .execute()) {
      await store.updateRow(table, id, { orderId });
    }
  }
}

/** Reverses allocations and makes their amounts due again. The caller changes the customer's balance. */
export async function reopenInvoices(
  context: CommandContext,
  allocations: readonly NetAllocation[],
): Promise<void> {
  await insertReversingAllocations(context, allocations);
  for (const { orderId, amountCents } of allocations) {
    // A phone lacks a paid invoice from before its history. It receives the reopened one from the server.
    const invoice = await context.store.findRow('orders', orderId);
    if (invoice) {
      await context.store.updateRow('orders', orderId, {
        status: 'open',
        balanceDueCents: invoice.balanceDueCents + amountCents,
      });
      await rewriteInvoiceRows(context, orderId);
    }
  }
}
