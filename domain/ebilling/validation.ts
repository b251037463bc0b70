import { z } from 'zod';
import { getIvaRateId, IVA_RATES } from '../countries/ivaRates';
import { isValidTaxId } from '../countries/taxId';
import type { Company } from '../models/company';
import type { Customer } from '../models/customer';
import type { OrderLineFields, Terms } from '../models/order';
import { taxIdSchema, taxIdTypeSchema, type Party } from '../models/party';
import { emailSchema, nameSchema, noteSchema } from '../models/primitives';
import { indexById } from '../utils/collections';

export const MIN_NAME_LENGTH = 3;
export const ACTIVITY_CODE_PATTERN = /^\d{4}\.\d$/;

/** Replaces line breaks, and the characters that XML forbids or parsers rewrite, with single spaces. */
export function normalizeFiscalText(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}\s\uFFFE\uFFFF]+/gu, ' ').trim();
}

export const activityCodeSchema = z
  .string()
  .trim()
  .refine((code) => ACTIVITY_CODE_PATTERN.test(code), { params: { code: 'invalid_activity_code' } });

/** The company fields that Hacienda requires of an issuer. */
export const issuerFieldsSchema = z
  .object({
    legalName: nameSchema.overwrite(normalizeFiscalText).min(5),
    taxIdType: taxIdTypeSchema.exclude(['foreign']),
    taxId: taxIdSchema,
    activityCode: activityCodeSchema,
    postalCode: z
      .string()
      .trim()
      .refine((code) => /^[1-7](?!00)\d\d(?!00)\d\d$/.test(code), {
        params: { code: 'invalid_postal_code' },
      }),
    address: noteSchema.overwrite(normalizeFiscalText).min(5),
    email: emailSchema,
  })
  .refine(({ taxIdType, taxId }) => isValidTaxId('CR', taxIdType, taxId), {
    path: ['taxId'],
    params: { code: 'invalid_tax_id' },
  });

/** Data that would make Hacienda reject a document. */
export interface FiscalIssue {
  code:
    | 'issuer_incomplete'
    | 'invalid_tax_id'
    | 'short_name'
    | 'no_credit_days'
    | 'missing_cabys'
    | 'unknown_tax_rate'
    | 'zero_price';
  subject: 'company' | 'customer' | 'product';
  /** The id and name of the row to correct. */
  id: string;
  name: string;
}

export interface FiscalValidationError {
  code: 'invalid_fiscal_data';
  issues: FiscalIssue[];
}

type CheckedLine = Pick<
  OrderLineFields,
  'productId' | 'productName' | 'cabys' | 'unitPrice' | 'taxPercent' | 'taxRateCode' | 'factoryTaxCode'
>;

export function supportsEBilling({ country, currency }: Company): boolean {
  return country === 'CR' && currency === 'CRC';
}

/** A factura needs a receiver with a Costa Rican ID. Everyone else gets a tiquete. */
export function getInvoiceDocumentType(
  receiver: Pick<Party, 'taxIdType' | 'taxIdNumber'> | null,
): 'invoice' | 'ticket' {
  return receiver?.taxIdNumber && receiver.taxIdType !== 'foreign' ? 'invoice' : 'ticket';
}

function findIssuerIssue(company: Company): FiscalIssue | null {
  const { id, name } = company;
  const { success } = issuerFieldsSchema.safeParse({ ...company, legalName: company.legalName ?? name });
  return success ? null : { code: 'issuer_incomplete', subject: 'company', id, name };
}

export function findCustomerIssue(customer: Customer, terms: Terms = 'cash'): FiscalIssue | null {
  const { id, name, legalName, taxIdType, taxIdNumber } = customer;
  const row = { subject: 'customer', id, name } as const;
  if (taxIdNumber !== null && (taxIdType === null || !isValidTaxId('CR', taxIdType, taxIdNumber))) {
    return { code: 'invalid_tax_id', ...row };
  }
  if (taxIdNumber !== null && normalizeFiscalText(legalName ?? name).length < MIN_NAME_LENGTH) {
    return { code: 'short_name', ...row };
  }
  return terms === 'credit' && customer.creditDays === 0 ? { code: 'no_credit_days', ...row } : null;
}

export function findLineIssue(line: CheckedLine): FiscalIssue | null {
  const row = { subject: 'product', id: line.productId, name: line.productName } as const;
  if (line.cabys === null) {
    return { code: 'missing_cabys', ...row };
  }
  if (normalizeFiscalText(line.productName).length < MIN_NAME_LENGTH) {
    return { code: 'short_name', ...row };
  }
  if (Number(IVA_RATES[getIvaRateId(line)].taxPercent) !== Number(line.taxPercent)) {
    return { code: 'unknown_tax_rate', ...row };
  }
  return Number(line.unitPrice) === 0 ? { code: 'zero_price', ...row } : null;
}

interface CheckedSale {
  company: Company;
  customer: Customer | null;
  lines: readonly CheckedLine[];
  terms?: Terms;
}

/** Returns at most one issue per row, and none while e-billing is off. */
export function listFiscalIssues({ company, customer, lines, terms }: CheckedSale): FiscalIssue[] {
  if (company.eBillingEnabledAt === null) {
    return [];
  }
  const issues = [
    findIssuerIssue(company),
    customer && findCustomerIssue(customer, terms),
    ...lines.map(findLineIssue),
  ];
  return [...indexById(issues.filter((issue) => issue !== null)).values()];
}
