import type { Allocation, InvoiceAllocation } from '../../models/payment';
import { listOpenInvoices } from '../../queries/receivables';
import { allocateOldestFirst } from '../../rules/allocation';
import type { CommandContext } from '../command';

type AllocationSource = Pick<Allocation, 'sourceType' | 'sourceId' | 'customerId'>;

export async function changeCustomerBalance(
  { store }: CommandContext,
  customerId: string,
  changeCents: number,
): Promise<void> {
  const customer = await store.getRow('customers', customerId);
  await store.updateRow('customers', customerId, { balanceCents: customer.balanceCents + changeCents });
}

/**
 * Reduces each invoice's amount due, never below zero: another phone may have collected it first.
 * Returns the total that was allocated.
 */
export async function allocateToInvoices(
  { store, commandId, occurredAt, businessDate }: CommandContext,
  source: AllocationSource,
  allocations: readonly InvoiceAllocation[],
): Promise<number> {
  let allocatedCents = 0;
  for (const { orderId, amountCents: requestedCents } of allocations) {
    const invoice = await store.getRow('orders', orderId);
    const amountCents =
      invoice.customerId === source.customerId ? Math.min(requestedCents, invoice.balanceDueCents) : 0;
    if (amountCents === 0) {
      continue;
    }
    const balanceDueCents = invoice.balanceDueCents - amountCents;
    await store.updateRow('orders', orderId, {
      balanceDueCents,
      status: balanceDueCents === 0 ? 'paid' : 'open',
    });
    const id = `${commandId}:${source.sourceId}:${orderId}`;
    const earlierCents = (await store.findRow('allocations', id))?.amountCents ?? 0;
    await store.upsertRows('allocations', [
      { id, ...source, orderId, amountCents: earlierCents + amountCents, occurredAt, businessDate },
    ]);
    allocatedCents += amountCents;
  }
  return allocatedCents;
}

/**
 * Applies credit in the customer's favor to their open invoices, oldest first, so that a customer
 * never has both. The balance does not change.
 */
export async function allocateCustomerCredit(context: CommandContext, customerId: string): Promise<void> {
  const payments = await context.store
    .selectFrom('payments')
    .select(['id', 'unallocatedCents'])
    .where('customerId', '=', customerId)
    .where('unallocatedCents', '>', 0)
    .orderBy('occurredAt')
    .execute();
  for (const { id, unallocatedCents } of payments) {
    const allocations = allocateOldestFirst(
      await listOpenInvoices(context.store, customerId),
      unallocatedCents,
    );
    const allocatedCents = await allocateToInvoices(
      context,
      { sourceType: 'payment', sourceId: id, customerId },
      allocations,
    );
    await context.store.updateRow('payments', id, { unallocatedCents: unallocatedCents - allocatedCents });
  }
}
