import { z } from 'zod';
import { contactFields, taxIdSchema, taxIdTypeSchema } from './party';
import { centsSchema, idSchema, instantSchema, nameSchema, type EditableRow } from './primitives';

export const customerFieldsSchema = z.strictObject({
  name: nameSchema,
  /** The name registered with the tax ID, where it differs from the shop's name. */
  legalName: nameSchema.nullable(),
  taxIdType: taxIdTypeSchema.nullable(),
  taxIdNumber: taxIdSchema.nullable(),
  ...contactFields,
  latitude: z.number().min(-90).max(90).nullable(),
  longitude: z.number().min(-180).max(180).nullable(),
  /** 0 means cash only. */
  creditLimitCents: centsSchema,
  creditDays: z.int().min(0).max(365),
  priceListId: idSchema.nullable(),
  archivedAt: instantSchema.nullable(),
});
export type CustomerFields = z.infer<typeof customerFieldsSchema>;

export interface Customer extends CustomerFields, EditableRow {
  /** Amounts due on invoices less unallocated payments. Negative is credit in the customer's favor. */
  balanceCents: number;
  createdBy: string;
  searchText: string;
}
