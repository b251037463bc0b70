import type { BusinessDate, Instant } from './primitives';

/** An administrator's permission to exceed a customer's credit limit once, by up to amountCents. */
export interface CreditOverride {
  id: string;
  customerId: string;
  amountCents: number;
  reason: string;
  status: 'requested' | 'granted' | 'denied' | 'used';
  requestedBy: string;
  decidedBy: string | null;
  orderId: string | null;
  occurredAt: Instant;
  businessDate: BusinessDate;
}
