import { z } from 'zod';
import { environmentSchema } from './eBillingSettings';
import { orderLineFieldsSchema } from './order';
import { partySchema } from './party';
import { idSchema, type BusinessDate, type Instant } from './primitives';

/** A cancelled document was withdrawn before it reached Hacienda. */
export const fiscalStatusSchema = z.enum(['queued', 'sent', 'accepted', 'rejected', 'cancelled']);
export type FiscalStatus = z.infer<typeof fiscalStatusSchema>;

export const fiscalReasonSchema = z.enum([
  // Why a document is still pending.
  'unreachable',
  'sign_in_failed',
  'certificate_expired',
  'awaiting_invoice',
  // Why Hacienda rejected it.
  'receiver_id',
  'receiver_activity',
  'cabys',
  'duplicate_number',
  'issuer_activity',
  'issuer_registration',
  'credentials_owner',
  'issue_date',
  'other',
]);
export type FiscalReason = z.infer<typeof fiscalReasonSchema>;

/** The invoice or credit note that a fiscal document reports. */
export const fiscalSourceSchema = z.strictObject({
  sourceType: z.enum(['invoice', 'credit_note']),
  sourceId: idSchema,
});
export type FiscalSource = z.infer<typeof fiscalSourceSchema>;

/** What the phone assigns offline and prints. It never changes. */
export const fiscalIdentitySchema = z.strictObject({
  id: idSchema,
  /** Factura, tiquete or nota de crédito. */
  type: z.enum(['invoice', 'ticket', 'credit_note']),
  environment: environmentSchema,
  clave: z.string().regex(/^506\d{6}[A-Z0-9]{12}\d{29}$/),
});
export type FiscalIdentity = z.infer<typeof fiscalIdentitySchema>;
export type FiscalDocumentType = FiscalIdentity['type'];

/** The data that a later document reports in place of its invoice's. Amounts cannot be corrected. */
export const fiscalCorrectionSchema = z.strictObject({
  issuer: partySchema,
  receiver: partySchema.nullable(),
  productsById: z.record(idSchema, orderLineFieldsSchema.pick({ productName: true, cabys: true })),
});
export type FiscalCorrection = z.infer<typeof fiscalCorrectionSchema>;

/** An electronic receipt. A source has several when Hacienda rejects one. */
export interface FiscalDocument extends FiscalIdentity, FiscalSource {
  sourceNumber: string;
  /** The invoice itself, or the invoice that the credit note corrects. */
  orderId: string;
  /** The index among the source's documents, in the order of their arrival at the server. */
  position: number;
  customerId: string | null;
  customerName: string | null;
  sellerId: string;
  totalCents: number;
  /** A FiscalCorrection as JSON, or null for a document that was issued together with its source. */
  correction: string | null;
  status: FiscalStatus;
  reason: FiscalReason | null;
  /** Hacienda's original text. An accepted document can carry warnings. */
  haciendaMessage: string | null;
  issuedAt: Instant;
  businessDate: BusinessDate;
  /** From this instant on, the document may have reached Hacienda. */
  signedAt: Instant | null;
  mailedTo: string | null;
  /** Set once the document is accepted or replaced, or its source is voided. */
  resolvedAt: Instant | null;
}
