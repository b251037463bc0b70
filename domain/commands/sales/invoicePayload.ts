import { z } from 'zod';
import { documentOriginSchema } from '../../models/document';
import { orderLineFieldsSchema, termsSchema } from '../../models/order';
import { partySchema } from '../../models/party';
import { tenderSchema, type Tender } from '../../models/payment';
import { documentNumberSchema, idSchema, MAX_LINES_PER_DOCUMENT, noteSchema } from '../../models/primitives';
import { sumBy } from '../../rules/collections';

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

export const invoicePayloadSchema = z
  .strictObject({
    id: idSchema,
    number: documentNumberSchema,
    customerId: idSchema.nullable(),
    origin: documentOriginSchema.extend({ truckId: idSchema }),
    issuer: partySchema,
    receiver: partySchema.nullable(),
    terms: termsSchema,
    creditDays: z.int().min(0).max(365),
    lines: z.array(orderLineFieldsSchema).min(1).max(MAX_LINES_PER_DOCUMENT),
    /** The whole total of a cash invoice, or the down payment of a credit invoice. */
    tenders: z.array(tenderSchema).max(MAX_TENDERS_PER_INVOICE),
    note: noteSchema.nullable(),
  })
  .refine(
    (invoice) =>
      invoice.terms === 'cash'
        ? calculateFinancedCents(invoice) === 0
        : calculateFinancedCents(invoice) > 0 && invoice.customerId !== null,
    'tenders must equal the total of a cash invoice; a credit invoice needs a customerId and a financed amount',
  );
export type InvoicePayload = z.infer<typeof invoicePayloadSchema>;
