import { z } from 'zod';
import { languageSchema, passwordSchema } from './auth';
import { archivePageSchema } from './eBilling';
import { defineEndpoint, emptyObjectSchema } from './endpoint';
import { idSchema } from '../models/primitives';

export const deleteAccountEndpoint = defineEndpoint({
  method: 'POST',
  path: '/account/delete',
  summary:
    "Delete the caller's account and personal data. The last administrator must also close the company",
  access: 'session',
  rateLimit: { maxCount: 5, counts: 'failures' },
  input: z.object({
    password: passwordSchema,
    closesCompany: z.boolean().default(false),
    language: languageSchema.default('es'),
  }),
  output: emptyObjectSchema,
});
export type AccountDeletion = z.infer<typeof deleteAccountEndpoint.input>;

export const anonymizeCustomerEndpoint = defineEndpoint({
  method: 'POST',
  path: '/customers/anonymize',
  summary: "Remove a customer's personal data from their record and documents",
  access: 'admin',
  input: z.object({ customerId: idSchema, language: languageSchema }),
  output: emptyObjectSchema,
});
export type CustomerAnonymization = z.infer<typeof anonymizeCustomerEndpoint.input>;

export const exportCompanyEndpoint = defineEndpoint({
  method: 'GET',
  path: '/company/export',
  summary: "Read a page of all the company's data: tables as CSV, photos and signed receipts",
  access: 'admin',
  input: z.object({
    cursor: z
      .string()
      .regex(/^\d{1,3}:[\w:-]{0,160}$/)
      .optional(),
  }),
  output: archivePageSchema,
});
