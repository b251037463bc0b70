import type { Order } from '../models/order';
import type { InvoiceAllocation } from '../models/payment';

/** Spreads amountCents over invoices, which are ordered oldest first. An excess stays unallocated. */
export function allocateOldestFirst(
  invoices: readonly Pick<Order, 'id' | 'balanceDueCents'>[],
  amountCents: number,
): InvoiceAllocation[] {
  const allocations: InvoiceAllocation[] = [];
  let remainingCents = amountCents;
  for (const invoice of invoices) {
    const allocatedCents = Math.min(remainingCents, invoice.balanceDueCents);
    if (allocatedCents > 0) {
      allocations.push({ orderId: invoice.id, amountCents: allocatedCents });
      remainingCents -= allocatedCents;
    }
  }
  return allocations;
}

export interface ExcessPaymentError {
  code: 'payment_exceeds_balance';
  balanceCents: number;
}

export function checkPaymentAmount(balanceCents: number, amountCents: number): ExcessPaymentError | null {
  return amountCents <= balanceCents ? null : { code: 'payment_exceeds_balance', balanceCents };
}
