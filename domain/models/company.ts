import { z } from 'zod';
import { contactFields, taxIdSchema, taxIdTypeSchema } from './party';
import { nameSchema, percentSchema, type EditableRow, type Instant } from './primitives';
import type { CountryCode, CurrencyCode } from '../countries/countries';

export const companyFieldsSchema = z.strictObject({
  name: nameSchema,
  legalName: nameSchema.nullable(),
  taxIdType: taxIdTypeSchema,
  taxId: taxIdSchema,
  ...contactFields,
  defaultTaxPercent: percentSchema,
  /** The smallest coin. Cash payments are rounded to a multiple of it. */
  cashRoundingCents: z.int().min(1).max(1000_00),
});
export type CompanyFields = z.infer<typeof companyFieldsSchema>;

export interface Company extends CompanyFields, EditableRow {
  country: CountryCode;
  currency: CurrencyCode;
  timeZone: string;
  eBillingEnabledAt: Instant | null;
}
