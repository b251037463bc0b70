import { z } from 'zod';
import type { CountryCode } from '../countries/countries';

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_COLUMNS = 100;

export const importKindSchema = z.enum(['customers', 'products', 'stock', 'balances']);
export type ImportKind = z.infer<typeof importKindSchema>;

const FIELDS_BY_KIND = {
  customers: [
    'name',
    'legalName',
    'taxId',
    'taxIdType',
    'phone',
    'email',
    'address',
    'activityCode',
    'creditLimit',
    'creditDays',
    'priceList',
    'route',
  ],
  products: [
    'name',
    'sku',
    'barcode',
    'category',
    'unit',
    'price',
    'priceWithTax',
    'taxPercent',
    'unitCost',
    'cabys',
    'caseSize',
    'caseBarcode',
    'minimumQuantity',
  ],
  stock: ['sku', 'product', 'barcode', 'quantity', 'unitCost', 'warehouse'],
  balances: ['customer', 'taxId', 'reference', 'issueDate', 'dueDate', 'amount'],
} as const;

export const importFieldSchema = z.enum(Object.values(FIELDS_BY_KIND).flat());
export type ImportField = z.infer<typeof importFieldSchema>;

/** A file needs a column for at least one field of each group. */
const REQUIRED_FIELD_GROUPS: Record<ImportKind, [ImportField, ...ImportField[]][]> = {
  customers: [['name']],
  products: [['name', 'sku', 'barcode']],
  stock: [['product', 'sku', 'barcode'], ['quantity']],
  balances: [['customer', 'taxId'], ['amount']],
};

export function getImportFields(kind: ImportKind, country: CountryCode): ImportField[] {
  return FIELDS_BY_KIND[kind].filter(
    (field) => country === 'CR' || (field !== 'cabys' && field !== 'activityCode'),
  );
}

export function listMissingFields(
  kind: ImportKind,
  mappedFields: readonly (ImportField | null)[],
): ImportField[] {
  return REQUIRED_FIELD_GROUPS[kind]
    .filter((group) => !group.some((field) => mappedFields.includes(field)))
    .map(([field]) => field);
}

/** The non-empty cells of a row in canonical form: "1000.99" for a number, "2027-01-31" for a date. */
export const importValuesSchema = z.partialRecord(importFieldSchema, z.string());
export type ImportValues = z.infer<typeof importValuesSchema>;

export const decimalMarkSchema = z.enum(['point', 'comma']);
export type DecimalMark = z.infer<typeof decimalMarkSchema>;

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

export function getDefaultDateOrder(country: CountryCode): DateOrder {
  return country === 'US' ? 'monthFirst' : 'dayFirst';
}

/** The error codes with which the server refuses a whole file. */
export const FILE_REFUSAL_CODES = [
  'request_too_large',
  'too_many_rows',
  'too_many_columns',
  'unsupported_file',
  'unbalanced_quotes',
  'empty_file',
] as const;
export type FileRefusalCode = (typeof FILE_REFUSAL_CODES)[number];

/** Why a row, or the header, cannot be imported. */
export const importIssueSchema = z.object({
  code: z.enum([
    'missing_column',
    'duplicate_column',
    'extra_cells',
    'required',
    'formula_error',
    'damaged_text',
    'too_long',
    'invalid_value',
    'invalid_unit',
    'invalid_number',
    'ambiguous_number',
    'negative_number',
    'too_many_decimals',
    'out_of_range',
    'wrong_currency',
    'scientific_notation',
    'missing_leading_zero',
    'invalid_cabys',
    'invalid_tax_id',
    'invalid_tax_rate',
    'ambiguous_tax_rate',
    'invalid_date',
    'ambiguous_date',
    'future_date',
    'due_before_issue',
    'price_mismatch',
    'credit_days_required',
    'duplicate_row',
    'duplicate_code',
    'duplicate_name',
    'not_found',
    'ambiguous_match',
    'conflicting_match',
    'archived',
    'route_full',
    'stock_exists',
    'balance_exists',
  ]),
  field: importFieldSchema.optional(),
  /** The offending text. */
  value: z.string().optional(),
  /** What the value conflicts with, such as another row's number or a product's name. */
  conflict: z.string().optional(),
});
export type ImportIssue = z.infer<typeof importIssueSchema>;
export type ImportIssueCode = ImportIssue['code'];

/** Starts the id of a stock receipt made by an import, so that a later import recognizes its moves. */
export const OPENING_STOCK_ID_PREFIX = 'opening-stock:';
