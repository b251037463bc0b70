import { sumBy } from '../utils/collections';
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

/** The part of creditCents that the invoices can absorb. */
export function calculateApplicableCents(
  invoices: readonly Pick<Order, 'balanceDueCents'>[],
  creditCents: number,
): number {
  return Math.min(
    creditCents,
    sumBy(invoices, (invoice) => invoice.balanceDueCents),
  );
}

export type AllocationError =
  | { code: 'allocation_exceeds_due'; orderId: string; balanceDueCents: number }
  | { code: 'allocation_mismatch'; allocatedCents: number };

/** Manual allocations stay within each invoice's amount due and add up to amountCents. */
export function checkAllocations(
  invoices: readonly Pick<Order, 'id' | 'balanceDueCents'>[],
  allocations: readonly InvoiceAllocation[],
  amountCents: number,
): AllocationError | null {
  const dueCentsById = new Map(invoices.map((invoice) => [invoice.id, invoice.balanceDueCents]));
  for (const allocation of allocations) {
    const balanceDueCents = dueCentsById.get(allocation.orderId) ?? 0;
    if (allocation.amountCents > balanceDueCents) {
      return { code: 'allocation_exceeds_due', orderId: allocation.orderId, balanceDueCents };
    }
    dueCentsById.set(allocation.orderId, balanceDueCents - allocation.amountCents);
  }
  const allocatedCents = sumBy(allocations, (allocation) => allocation.amountCents);
  return allocatedCents === amountCents ? null : { code: 'allocation_mismatch', allocatedCents };
}
