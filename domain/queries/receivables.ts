import type { Reader } from '../database/store';
import type { Order } from '../models/order';
import type { Allocation } from '../models/payment';

/** A customer's invoices and opening balances with an amount due, oldest first. */
export function listOpenInvoices(reader: Reader, customerId: string): Promise<Order[]> {
  return reader
    .selectFrom('orders')
    .selectAll()
    .where('status', '=', 'open')
    .where('customerId', '=', customerId)
    .where('kind', '!=', 'preorder')
    .orderBy('businessDate')
    .orderBy('occurredAt')
    .orderBy('number')
    .execute();
}

/** What a payment or credit note currently contributes to an invoice, after reversals. */
export type NetAllocation = Pick<
  Allocation,
  'sourceType' | 'sourceId' | 'orderId' | 'customerId' | 'amountCents'
>;

/** The net allocations of one invoice (orderId) or of one payment or credit note (sourceId), oldest first. */
export async function listNetAllocations(
  reader: Reader,
  column: 'orderId' | 'sourceId',
  id: string,
): Promise<NetAllocation[]> {
  const allocations = await reader
    .selectFrom('allocations')
    .select(['sourceType', 'sourceId', 'orderId', 'customerId', 'amountCents'])
    .where(column, '=', id)
    .orderBy('occurredAt')
    .execute();
  const netAllocations = new Map<string, NetAllocation>();
  for (const allocation of allocations) {
    const key = `${allocation.sourceId}:${allocation.orderId}`;
    const earlierCents = netAllocations.get(key)?.amountCents ?? 0;
    netAllocations.set(key, { ...allocation, amountCents: earlierCents + allocation.amountCents });
  }
  return [...netAllocations.values()].filter((allocation) => allocation.amountCents !== 0);
}
