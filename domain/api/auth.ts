import { z } from 'zod';
import { defineEndpoint, emptyObjectSchema } from './endpoint';
import { countryCodeSchema, currencyCodeSchema } from '../countries/countries';
import { isValidTaxId, normalizeTaxId } from '../countries/taxId';
import { taxIdSchema, taxIdTypeSchema } from '../models/party';
import { emailSchema, nameSchema } from '../models/primitives';

export const newPasswordSchema = z.string().min(8).max(200);
export const passwordSchema = z.string().min(1).max(200);

export const ACCESS_CODE_LENGTH = 6;

/** An invite or password reset code, as typed. */
export const accessCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .length(ACCESS_CODE_LENGTH);

export const languageSchema = z.enum(['es', 'en']);
export type Language = z.infer<typeof languageSchema>;

export const credentialsSchema = z.object({ token: z.string(), userId: z.string(), email: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

export const signInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/signin',
  summary: 'Exchange an email and password for a bearer token',
  access: 'public',
  rateLimit: { maxCount: 10, counts: 'failures' },
  input: z.object({ email: emailSchema, password: passwordSchema }),
  output: credentialsSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/signout',
  summary: 'Revoke the bearer token',
  access: 'session',
  input: emptyObjectSchema,
  output: emptyObjectSchema,
});

const newCompanySchema = z
  .object({
    name: nameSchema,
    country: countryCodeSchema,
    currency: currencyCodeSchema,
    taxIdType: taxIdTypeSchema,
    taxId: z.string().overwrite(normalizeTaxId).pipe(taxIdSchema),
    userName: nameSchema,
    email: emailSchema,
    password: newPasswordSchema,
  })
  .refine((company) => isValidTaxId(company.country, company.taxIdType, company.taxId), {
    path: ['taxId'],
    params: { code: 'invalid_tax_id' },
  });
export type NewCompany = z.infer<typeof newCompanySchema>;

export const createCompanyEndpoint = defineEndpoint({
  method: 'POST',
  path: '/companies',
  summary: 'Create a company and its first administrator',
  access: 'public',
  rateLimit: { maxCount: 5, counts: 'requests' },
  input: newCompanySchema,
  output: credentialsSchema,
});
