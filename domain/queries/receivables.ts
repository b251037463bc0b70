import type { Reader } from '../database/store';
import type { Order } from '../models/order';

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
