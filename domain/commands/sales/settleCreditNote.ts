import { z } from 'zod';
import { allocateToInvoices, changeCustomerBalance } from './receivables';
import type { CreditNote } from '../../models/creditNote';
import { documentOriginSchema } from '../../models/document';
import { invoiceAllocationSchema, tenderSchema, type InvoiceAllocation } from '../../models/payment';
import { documentNumberSchema, idSchema, MAX_LINES_PER_DOCUMENT } from '../../models/primitives';
import { defineCommand, type CommandContext } from '../command';
import { buildDocumentHeader, verifyDocumentOrigin } from '../documentOrigin';

/** Keeps the status in step with remainingCents. A voided credit note stays voided. */
export async function changeRemainingCredit(
  { store }: CommandContext,
  creditNote: CreditNote,
  changeCents: number,
): Promise<void> {
  if (creditNote.status !== 'voided') {
    const remainingCents = Math.max(0, creditNote.remainingCents + changeCents);
    await store.updateRow('creditNotes', creditNote.id, {
      remainingCents,
      status: remainingCents === 0 ? 'applied' : 'open',
    });
  }
}

/** Allocates no more than the credit note has left: another phone may have used it first. */
export async function allocateCreditNote(
  context: CommandContext,
  creditNote: CreditNote,
  allocations: readonly InvoiceAllocation[],
): Promise<void> {
  const { id: sourceId, customerId, remainingCents } = creditNote;
  if (customerId === null) {
    return;
  }
  let allocatedCents = 0;
  for (const { orderId, amountCents } of allocations) {
    allocatedCents += await allocateToInvoices(context, { sourceType: 'credit_note', sourceId, customerId }, [
      { orderId, amountCents: Math.min(amountCents, remainingCents - allocatedCents) },
    ]);
  }
  await changeRemainingCredit(context, creditNote, -allocatedCents);
  await changeCustomerBalance(context, customerId, -allocatedCents);
}

export const applyCreditNoteCommand = defineCommand({
  type: 'applyCreditNote',
  roles: ['admin', 'seller'],
  payloadSchema: z.strictObject({
    id: idSchema,
    allocations: z.array(invoiceAllocationSchema).min(1).max(MAX_LINES_PER_DOCUMENT),
  }),
  async verify(context, { id }) {
    const origin = { truckId: null, routeId: null, routeRunId: null };
    await verifyDocumentOrigin(context, { ...(await context.store.getRow('creditNotes', id)), origin });
  },
  async apply(context, { id, allocations }) {
    await allocateCreditNote(context, await context.store.getRow('creditNotes', id), allocations);
  },
});

export const refundCreditNoteCommand = defineCommand({
  type: 'refundCreditNote',
  roles: ['admin', 'seller'],
  payloadSchema: z.strictObject({
    id: idSchema,
    number: documentNumberSchema,
    creditNoteId: idSchema,
    origin: documentOriginSchema,
    tender: tenderSchema,
  }),
  async verify(context, refund) {
    const { id, number, customerId, remainingCents } = await context.store.getRow(
      'creditNotes',
      refund.creditNoteId,
    );
    await verifyDocumentOrigin(context, { ...refund, customerId });
    // The cash has already left the truck, so the refund is recorded even if the credit was spent elsewhere.
    const excessCents = refund.tender.amountCents - remainingCents;
    if (excessCents > 0) {
      context.flagForReview({
        kind: 'excess_return',
        referenceId: id,
        referenceNumber: number,
        customerId,
        amountCents: excessCents,
      });
    }
  },
  async apply(context, { id, number, creditNoteId, origin, tender }) {
    const creditNote = await context.store.getRow('creditNotes', creditNoteId);
    await context.store.insertRows('payments', [
      {
        id,
        number,
        kind: 'refund',
        documentId: creditNoteId,
        customerId: creditNote.customerId,
        customerName: creditNote.customerName,
        ...buildDocumentHeader(context, origin),
        ...tender,
        unallocatedCents: 0,
        reversedAt: null,
        reversalDate: null,
        reversalReason: null,
      },
    ]);
    await changeRemainingCredit(context, creditNote, -tender.amountCents);
  },
});
