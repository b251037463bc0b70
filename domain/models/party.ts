import { z } from 'zod';
import { createTextSchema, emailSchema, nameSchema, noteSchema } from './primitives';

export const taxIdTypeSchema = z.enum(['physical', 'legal', 'dimex', 'nite', 'foreign']);
export type TaxIdType = z.infer<typeof taxIdTypeSchema>;

export const taxIdSchema = createTextSchema(20);

/** Fields that a company and a customer both have. */
export const contactFields = {
  phone: createTextSchema(25).nullable(),
  email: emailSchema.nullable(),
  address: noteSchema.nullable(),
  /** In Costa Rica, its five digits are the province, canton and district codes. */
  postalCode: createTextSchema(10).nullable(),
  /** Costa Rica's economic activity code, such as "4630.4". */
  activityCode: createTextSchema(6).nullable(),
};

/** The issuer or receiver of a document, as they were when it was issued. */
export const partySchema = z.strictObject({
  name: nameSchema,
  tradeName: nameSchema.nullable(),
  taxIdType: taxIdTypeSchema.nullable(),
  taxIdNumber: taxIdSchema.nullable(),
  ...contactFields,
});
export type Party = z.infer<typeof partySchema>;

export function parseParty(json: string): Party {
  return partySchema.parse(JSON.parse(json));
}
