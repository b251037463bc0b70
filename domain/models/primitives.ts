import { z } from 'zod';

/** Integer thousandths of the product's unit: 2.5 kg is 2500. */
export type Quantity = number;
/** A non-negative decimal number with a point, such as "442.47788". */
export type Decimal = string;
/** An ISO 8601 timestamp in UTC with milliseconds. Instants sort as text. */
export type Instant = string;
/** A calendar day (YYYY-MM-DD) in the company's time zone. */
export type BusinessDate = string;

export const QUANTITY_SCALE = 1000;
export const MAX_LINES_PER_DOCUMENT = 500;
export const MAX_QUANTITY = 1_000_000 * QUANTITY_SCALE;
export const MAX_CENTS = 99_999_999_999_99;

export const idSchema = z.string().regex(/^[\w:-]{1,160}$/);
export const instantSchema = z.iso.datetime({ precision: 3 });
export const businessDateSchema = z.iso.date();
export const centsSchema = z.int().min(0).max(MAX_CENTS);
export const positiveCentsSchema = z.int().positive().max(MAX_CENTS);
export const signedCentsSchema = z.int().min(-MAX_CENTS).max(MAX_CENTS);
export const quantitySchema = z.int().min(0).max(MAX_QUANTITY);
export const positiveQuantitySchema = z.int().positive().max(MAX_QUANTITY);
export const unitAmountSchema = z.string().regex(/^\d{1,9}(\.\d{1,5})?$/);
export const percentSchema = z.string().regex(/^(100|\d{1,2}(\.\d{1,2})?)$/);
export const documentNumberSchema = z.string().regex(/^[A-Z]{1,2}\d{2,5}-\d{6,10}$/);
export const emailSchema = z.string().trim().toLowerCase().min(1).max(160).pipe(z.email());

/** Trimmed text without NUL characters, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', ''))
    .trim()
    .min(1)
    .max(maxLength);
}

export const nameSchema = createTextSchema(100);
export const noteSchema = createTextSchema(250);

/** A row that several devices can edit. */
export interface EditableRow {
  id: string;
  /** JSON object with the instant of each field's latest edit. See applyFieldChanges. */
  fieldTimestamps: string;
}
