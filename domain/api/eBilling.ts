import { z } from 'zod';
import { defineEndpoint, emptyObjectSchema } from './endpoint';
import { ivaRateIdSchema } from '../countries/ivaRates';
import { issuerFieldsSchema } from '../ebilling/validation';
import { eBillingSettingsFieldsSchema } from '../models/eBillingSettings';
import { fiscalReasonSchema, fiscalStatusSchema } from '../models/fiscalDocument';
import { taxIdTypeSchema } from '../models/party';
import { createTextSchema, idSchema } from '../models/primitives';

export const MAX_CERTIFICATE_BYTES = 48_000;
export const MIN_CABYS_QUERY_LENGTH = 3;

export const haciendaCredentialsSchema = z.object({
  username: createTextSchema(200),
  password: z.string().min(1).max(200),
  certificateBase64: z
    .base64()
    .min(1)
    .max((MAX_CERTIFICATE_BYTES / 3) * 4),
  pin: z.string().min(1).max(200),
});
export type HaciendaCredentials = z.infer<typeof haciendaCredentialsSchema>;

const setupSchema = z.object({
  issuer: issuerFieldsSchema,
  settings: eBillingSettingsFieldsSchema,
  /** An omitted secret keeps the value that is stored for the environment. */
  credentials: haciendaCredentialsSchema.partial(),
});
export type EBillingSetup = z.infer<typeof setupSchema>;

export const SETUP_ERROR_CODES = [
  'credentials_required',
  'invalid_certificate',
  'wrong_pin',
  'wrong_certificate_owner',
  'certificate_expired',
  'sign_in_failed',
  'terminal_in_use',
  'hacienda_unreachable',
] as const;
export type SetupErrorCode = (typeof SETUP_ERROR_CODES)[number];

export const saveEBillingSetupEndpoint = defineEndpoint({
  method: 'POST',
  path: '/ebilling/setup',
  summary: 'Check the certificate and the sign-in at Hacienda, store them, and turn e-billing on',
  access: 'admin',
  input: setupSchema,
  output: emptyObjectSchema,
});

export const disableEBillingEndpoint = defineEndpoint({
  method: 'POST',
  path: '/ebilling/disable',
  summary: 'Turn e-billing off. Queued receipts are still sent',
  access: 'admin',
  input: emptyObjectSchema,
  output: emptyObjectSchema,
});

const sourceInputSchema = z.object({ id: idSchema.describe('The id of an invoice or credit note') });

const statusResponseSchema = z.object({
  eStatus: z.enum(['none', ...fiscalStatusSchema.options]),
  eKey: z.string().nullable(),
  reason: fiscalReasonSchema.nullable(),
  haciendaMessage: z.string().nullable(),
});
export type FiscalStatusResponse = z.infer<typeof statusResponseSchema>;

export const sendFiscalDocumentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/ebilling/send',
  summary: 'Send a queued receipt now and return its status',
  access: 'member',
  input: sourceInputSchema,
  output: statusResponseSchema,
});

export const fiscalStatusEndpoint = defineEndpoint({
  method: 'GET',
  path: '/ebilling/status/:id',
  summary: 'Read the status of a receipt',
  access: 'member',
  input: sourceInputSchema,
  output: statusResponseSchema,
});

export const cancelFiscalDocumentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/ebilling/cancel',
  summary: 'Withdraw the unsent receipt of a credit note, so that the note can be voided',
  access: 'member',
  input: sourceInputSchema,
  output: emptyObjectSchema,
});

const cabysEntrySchema = z.object({
  code: z.string(),
  description: z.string(),
  ivaRateId: ivaRateIdSchema.nullable(),
});
export type CabysEntry = z.infer<typeof cabysEntrySchema>;

export const searchCabysEndpoint = defineEndpoint({
  method: 'GET',
  path: '/ebilling/cabys',
  summary: "Search Hacienda's catalog of goods and services by words",
  access: 'admin',
  input: z.object({ query: createTextSchema(100).min(MIN_CABYS_QUERY_LENGTH) }),
  output: z.array(cabysEntrySchema),
});

const taxpayerSchema = z.object({
  name: z.string(),
  taxIdType: taxIdTypeSchema.exclude(['foreign']).nullable(),
  activities: z.array(z.object({ code: z.string(), description: z.string() })),
});
export type Taxpayer = z.infer<typeof taxpayerSchema>;

export const findTaxpayerEndpoint = defineEndpoint({
  method: 'GET',
  path: '/ebilling/taxpayers/:taxId',
  summary: "Read a taxpayer's name and activities from Hacienda's register",
  access: 'member',
  input: z.object({ taxId: z.string().regex(/^[A-Z0-9]{9,12}$/) }),
  output: z.object({ taxpayer: taxpayerSchema.nullable() }),
});

export const archivePageSchema = z.object({
  files: z.array(z.object({ path: z.string(), base64: z.string() })),
  /** Null on the last page. */
  nextCursor: z.string().nullable(),
});
export type ArchivePage = z.infer<typeof archivePageSchema>;

export const readArchiveEndpoint = defineEndpoint({
  method: 'GET',
  path: '/ebilling/archive',
  summary: "Read a page of one month's signed receipts and Hacienda's replies",
  access: 'admin',
  input: z.object({ month: z.string().regex(/^\d{4}-\d{2}$/), cursor: idSchema.optional() }),
  output: archivePageSchema,
});
