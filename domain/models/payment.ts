import { z } from 'zod';
import type { DocumentHeader } from './document';
import {
  centsSchema,
  createTextSchema,
  idSchema,
  positiveCentsSchema,
  signedCentsSchema,
  type BusinessDate,
  type Instant,
} from './primitives';

export const paymentMethodSchema = z.enum(['cash', 'sinpe', 'transfer', 'card', 'cheque']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** An amount handed over in one payment method. */
export const tenderSchema = z.strictObject({
  method: paymentMethodSchema,
  amountCents: positiveCentsSchema,
  reference: createTextSchema(60).nullable(),
  /** Cash that changed hands less amountCents, after rounding to the smallest coin. */
  roundingCents: signedCentsSchema,
  changeCents: centsSchema,
});
export type Tender = z.infer<typeof tenderSchema>;

export interface Payment extends DocumentHeader, Tender {
  id: string;
  number: string;
  /** "sale" is paid with its invoice, "collection" later, and "refund" is paid out on a credit note. */
  kind: 'sale' | 'collection' | 'refund';
  /** The invoice of a sale or the credit note of a refund. */
  documentId: string | null;
  customerId: string | null;
  customerName: string | null;
  /** The part that no invoice has absorbed: credit in the customer's favor. */
  unallocatedCents: number;
  reversedAt: Instant | null;
  reversalDate: BusinessDate | null;
  reversalReason: string | null;
}

export const invoiceAllocationSchema = z.strictObject({
  orderId: idSchema,
  amountCents: positiveCentsSchema,
});
export type InvoiceAllocation = z.infer<typeof invoiceAllocationSchema>;

/** Part of a payment or credit note applied to an invoice. A reversal has a negative amount. */
export interface Allocation extends InvoiceAllocation {
  id: string;
  sourceType: 'payment' | 'credit_note';
  sourceId: string;
  customerId: string;
  occurredAt: Instant;
  businessDate: BusinessDate;
}
