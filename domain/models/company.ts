import { z } from 'zod';
import { contactFields, taxIdSchema, taxIdTypeSchema } from './party';
import { nameSchema, percentSchema, type EditableRow, type Instant } from './primitives';
import { timeZoneSchema, type CountryCode, type CurrencyCode } from '../countries/countries';

export const companyFieldsSchema = z.strictObject({
  name: nameSchema,
  legalName: nameSchema.nullable(),
  taxIdType: taxIdTypeSchema,
  taxId: taxIdSchema,
  ...contactFields,
  timeZone: timeZoneSchema,
  defaultTaxPercent: percentSchema,
  /** The smallest coin. Cash payments are rounded to a multiple of it. */
  cashRoundingCents: z.int().positive().max(1000_00),
});
export type CompanyFields = z.infer<typeof companyFieldsSchema>;

export interface Company extends CompanyFields, EditableRow {
  country: CountryCode;
  currency: CurrencyCode;
  eBillingEnabledAt: Instant | null;
}
