import { allocateCustomerCredit, changeCustomerBalance } from './receivables';
import { markPaymentReversed, reopenInvoices, reversalPayloadSchema } from './reversals';
import { listNetAllocations, type NetAllocation } from '../../queries/receivables';
import { isReversiblePayment } from '../../rules/reversals';
import { CommandRejectedError, defineCommand } from '../command';

export const reversePaymentCommand = defineCommand({
  type: 'reversePayment',
  roles: ['admin'],
  payloadSchema: reversalPayloadSchema,
  async apply(context, { id, reason }) {
    const payment = await context.store.getRow('payments', id);
    if (payment.reversedAt !== null) {
      return;
    }
    if (!isReversiblePayment(payment)) {
      throw new CommandRejectedError('malformed', `payment "${id}" is a refund or has no customerId`);
    }
    const { customerId, documentId, amountCents } = payment;
    // A tender belongs wholly to its invoice. On a cash invoice it has no allocation row to look up.
    const allocations: NetAllocation[] =
      documentId === null
        ? await listNetAllocations(context.store, 'sourceId', id)
        : [{ sourceType: 'payment', sourceId: id, orderId: documentId, customerId, amountCents }];
    await markPaymentReversed(context, payment, reason);
    await reopenInvoices(context, allocations);
    await changeCustomerBalance(context, customerId, amountCents);
    await allocateCustomerCredit(context, customerId);
  },
});
