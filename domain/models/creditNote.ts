import { z } from 'zod';
import type { DocumentHeader } from './document';
import { orderLineFieldsSchema, type OrderLineFields, type OrderTotals } from './order';
import { idSchema, type Instant } from './primitives';

/** The record of a return and the credit that it gives. */
export interface CreditNote extends DocumentHeader, OrderTotals {
  id: string;
  number: string;
  /** A cancellation reverses a whole invoice whose electronic receipt prevents voiding. */
  kind: 'return' | 'cancellation';
  status: 'open' | 'applied' | 'voided';
  orderId: string;
  orderNumber: string;
  customerId: string | null;
  customerName: string | null;
  /** The part that is neither applied nor refunded. */
  remainingCents: number;
  reason: string | null;
  voidedAt: Instant | null;
  voidReason: string | null;
}

export const RETURN_CONDITIONS = ['resaleable', 'damaged'] as const;
export type ReturnCondition = (typeof RETURN_CONDITIONS)[number];

/** A returned part of an invoice line, with the amounts credited for it. */
export const returnLineSchema = orderLineFieldsSchema
  .pick({
    quantity: true,
    grossCents: true,
    discountCents: true,
    netCents: true,
    taxCents: true,
    totalCents: true,
  })
  .extend({ orderLineId: idSchema, condition: z.enum(RETURN_CONDITIONS) });
export type ReturnLine = z.infer<typeof returnLineSchema>;

export interface CreditNoteLine extends OrderLineFields {
  id: string;
  creditNoteId: string;
  orderLineId: string;
  position: number;
  condition: ReturnCondition;
}
