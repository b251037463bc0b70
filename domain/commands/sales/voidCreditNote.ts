import { buildReturnMove } from './issueCreditNote';
import { getReversalMoveId, recordReversalCosts } from './originalCosts';
import { allocateCustomerCredit, changeCustomerBalance } from './receivables';
import {
  reopenInvoices,
  reversalPayloadSchema,
  reverseDocumentPayments,
  verifyVoidPermission,
} from './reversals';
import type { CreditNote } from '../../models/creditNote';
import { listCreditNoteLines } from '../../queries/orders';
import { listNetAllocations } from '../../queries/receivables';
import { sumBy } from '../../utils/collections';
import { addReturnToLine } from '../../rules/returns';
import { defineCommand, type CommandContext } from '../command';
import { withdrawFiscalDocuments } from '../ebilling/fiscalDocuments';
import { recordStockMoves } from '../stock/stockMoves';

async function reverseReturnedLines(
  context: CommandContext,
  creditNote: CreditNote,
  reason: string,
): Promise<void> {
  const { store } = context;
  const lines = await listCreditNoteLines(store, creditNote.id);
  for (const line of lines) {
    // The invoice may be older than this phone's history.
    const invoiceLine = await store.findRow('orderLines', line.orderLineId);
    if (invoiceLine) {
      const { returnedQuantity, creditedCents } = addReturnToLine(
        invoiceLine,
        -line.quantity,
        -line.totalCents,
      );
      await store.updateRow('orderLines', invoiceLine.id, { returnedQuantity, creditedCents });
    }
  }
  await recordStockMoves(
    context,
    { referenceId: creditNote.id, referenceNumber: creditNote.number, reason },
    lines.map((line) => ({
      ...buildReturnMove(line, creditNote.truckId),
      id: getReversalMoveId(line.id),
      quantity: -line.quantity,
    })),
  );
}

export const voidCreditNoteCommand = defineCommand({
  type: 'voidCreditNote',
  roles: ['admin', 'seller'],
  payloadSchema: reversalPayloadSchema,
  async verify(context, { id }) {
    verifyVoidPermission(context, await context.store.getRow('creditNotes', id));
  },
  async apply(context, { id, reason }) {
    const creditNote = await context.store.getRow('creditNotes', id);
    if (creditNote.status === 'voided') {
      return;
    }
    await withdrawFiscalDocuments(context, id);
    await context.store.updateRow('creditNotes', id, {
      status: 'voided',
      remainingCents: 0,
      voidedAt: context.occurredAt,
      voidReason: reason,
    });
    await reverseReturnedLines(context, creditNote, reason);
    await reverseDocumentPayments(context, id, reason);
    const allocations = await listNetAllocations(context.store, 'sourceId', id);
    if (creditNote.customerId !== null && allocations.length > 0) {
      await reopenInvoices(context, allocations);
      await changeCustomerBalance(
        context,
        creditNote.customerId,
        sumBy(allocations, (allocation) => allocation.amountCents),
      );
      await allocateCustomerCredit(context, creditNote.customerId);
    }
  },
  applyCosts: async (context, { id }) =>
    recordReversalCosts(context, await listCreditNoteLines(context.store, id)),
});
