import { z } from 'zod';
import { allocateCustomerCredit, allocateToInvoices, changeCustomerBalance } from './receivables';
import { documentOriginSchema } from '../../models/document';
import { invoiceAllocationSchema, tenderSchema } from '../../models/payment';
import { documentNumberSchema, idSchema, MAX_LINES_PER_DOCUMENT, nameSchema } from '../../models/primitives';
import { sumBy } from '../../utils/collections';
import { defineCommand, type CommandContext } from '../command';
import { buildDocumentHeader, verifyDocumentOrigin } from '../documentOrigin';
import { markStopVisited } from '../routeRuns/visits';

const payloadSchema = z
  .strictObject({
    id: idSchema,
    number: documentNumberSchema,
    customerId: idSchema,
    customerName: nameSchema,
    origin: documentOriginSchema,
    tender: tenderSchema,
    allocations: z.array(invoiceAllocationSchema).max(MAX_LINES_PER_DOCUMENT),
  })
  .refine(
    ({ tender, allocations }) =>
      sumBy(allocations, (allocation) => allocation.amountCents) <= tender.amountCents,
    'the sum of allocations must not exceed tender.amountCents',
  );
export type RecordPaymentPayload = z.infer<typeof payloadSchema>;

async function applyPayment(context: CommandContext, payload: RecordPaymentPayload): Promise<void> {
  const { id, number, customerId, customerName, origin, tender, allocations } = payload;
  const allocatedCents = await allocateToInvoices(
    context,
    { sourceType: 'payment', sourceId: id, customerId },
    allocations,
  );
  const unallocatedCents = tender.amountCents - allocatedCents;
  await context.store.insertRows('payments', [
    {
      id,
      number,
      kind: 'collection',
      documentId: null,
      customerId,
      customerName,
      ...buildDocumentHeader(context, origin),
      ...tender,
      unallocatedCents,
      reversedAt: null,
      reversalDate: null,
      reversalReason: null,
    },
  ]);
  await changeCustomerBalance(context, customerId, -tender.amountCents);
  await markStopVisited(context, origin.routeRunId, customerId);
  if (unallocatedCents > 0) {
    await allocateCustomerCredit(context, customerId);
    context.flagForReview({
      kind: 'double_payment',
      referenceId: id,
      referenceNumber: number,
      customerId,
      amountCents: unallocatedCents,
    });
  }
}

export const recordPaymentCommand = defineCommand({
  type: 'recordPayment',
  roles: ['admin', 'seller'],
  payloadSchema,
  verify: verifyDocumentOrigin,
  apply: applyPayment,
});
