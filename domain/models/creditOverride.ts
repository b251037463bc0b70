import { z } from 'zod';
import { idSchema, noteSchema, positiveCentsSchema, type BusinessDate, type Instant } from './primitives';

export const creditOverrideFieldsSchema = z.strictObject({
  customerId: idSchema,
  amountCents: positiveCentsSchema,
  reason: noteSchema,
});
export type CreditOverrideFields = z.infer<typeof creditOverrideFieldsSchema>;

/** An administrator's permission to exceed a customer's credit limit once, by up to amountCents. */
export interface CreditOverride extends CreditOverrideFields {
  id: string;
  status: 'requested' | 'granted' | 'denied' | 'used';
  requestedBy: string;
  decidedBy: string | null;
  orderId: string | null;
  occurredAt: Instant;
  businessDate: BusinessDate;
}
