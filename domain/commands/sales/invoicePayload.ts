import { z } from 'zod';
import { orderDocumentSchema } from './orderDocument';
import { documentOriginSchema } from '../../models/document';
import { fiscalIdentitySchema } from '../../models/fiscalDocument';
import { termsSchema } from '../../models/order';
import { tenderSchema, type Tender } from '../../models/payment';
import { idSchema } from '../../models/primitives';
import { sumBy } from '../../utils/collections';

/** Hacienda's limit of payment methods on one receipt. */
export const MAX_TENDERS_PER_INVOICE = 4;

/** The part of the total that is not paid at the sale. */
export function calculateFinancedCents(invoice: {
  lines: readonly { totalCents: number }[];
  tenders: readonly Tender[];
}): number {
  return (
    sumBy(invoice.lines, (line) => line.totalCents) - sumBy(invoice.tenders, (tender) => tender.amountCents)
  );
}

export const invoicePayloadSchema = orderDocumentSchema
  .extend({
    origin: documentOriginSchema.extend({ truckId: idSchema }),
    terms: termsSchema,
    creditDays: z.int().min(0).max(365),
    /** The whole total of a cash invoice, or the down payment of a credit invoice. */
    tenders: z.array(tenderSchema).max(MAX_TENDERS_PER_INVOICE),
    creditOverrideId: idSchema.nullable(),
    preorderId: idSchema.nullable(),
    fiscalIdentity: fiscalIdentitySchema.optional(),
  })
  .refine(
    (invoice) =>
      invoice.terms === 'cash'
        ? calculateFinancedCents(invoice) === 0
        : calculateFinancedCents(invoice) > 0 && invoice.customerId !== null,
    'tenders must equal the total of a cash invoice; a credit invoice needs a customerId and a financed amount',
  );
export type InvoicePayload = z.infer<typeof invoicePayloadSchema>;
