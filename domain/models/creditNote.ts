import type { DocumentHeader } from './document';
import type { OrderLineFields, OrderTotals } from './order';
import type { Instant } from './primitives';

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

export type ReturnCondition = 'resaleable' | 'damaged';

export interface CreditNoteLine extends OrderLineFields {
  id: string;
  creditNoteId: string;
  orderLineId: string;
  position: number;
  condition: ReturnCondition;
}
