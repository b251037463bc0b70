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

/** The fields besides the name that identify a person. */
export const EMPTY_PERSONAL_FIELDS = {
  legalName: null,
  taxIdType: null,
  taxIdNumber: null,
  phone: null,
  email: null,
  address: null,
  postalCode: null,
  activityCode: null,
  latitude: null,
  longitude: null,
};

export const EMPTY_CUSTOMER_FIELDS: CustomerFields = {
  name: '',
  ...EMPTY_PERSONAL_FIELDS,
  creditLimitCents: 0,
  creditDays: 0,
  priceListId: null,
  archivedAt: null,
};

export interface Customer extends CustomerFields, EditableRow {
  /** Amounts due on invoices less unallocated payments. Negative is credit in the customer's favor. */
  balanceCents: number;
  createdBy: string;
  searchText: string;
}
