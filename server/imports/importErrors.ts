import type { ImportError } from '@carreta/domain/api/imports';
import type { FileRefusalCode, ImportIssueCode } from '@carreta/domain/models/import';
import { HttpError } from '../http/errors';

export type RowIssue = Omit<ImportError, 'message'>;

/** For API clients. The app translates the code instead. */
const CAUSES: Record<ImportIssueCode, string> = {
  missing_column: 'has no column with a recognized header; map one with the columns parameter',
  duplicate_column: 'is the header of several columns; choose one with the columns parameter',
  extra_cells: 'has more cells than the header; quote values that contain the delimiter',
  required: 'is required',
  formula_error: 'is a formula error',
  damaged_text: 'has characters that were lost in an encoding conversion',
  too_long: 'exceeds the maximum length',
  invalid_value: 'is not a valid value',
  invalid_unit: 'is not one of unit, pack, box, dozen, kg, lb and liter',
  invalid_number: 'is not a number',
  ambiguous_number: 'has an ambiguous separator (thousands or decimal); set the decimalMark parameter',
  negative_number: 'must not be negative',
  too_many_decimals: 'has too many decimals',
  out_of_range: 'is out of range',
  wrong_currency: "is not in the company's currency",
  scientific_notation: 'lost digits to scientific notation; format the column as text',
  missing_leading_zero: 'is a UPC-A without its leading zero; format the column as text',
  invalid_cabys: 'must have 13 digits',
  invalid_tax_id: 'does not have the format of its ID type',
  invalid_tax_rate: "is not a tax rate of the company's country",
  ambiguous_tax_rate: 'is ambiguous (fraction or percentage); write it with a percent sign',
  invalid_date: 'is not a date',
  ambiguous_date: 'is ambiguous, because the column mixes day-first and month-first dates',
  future_date: 'is in the future',
  due_before_issue: 'is before issueDate',
  price_mismatch: 'does not equal price plus tax',
  credit_days_required: 'must be positive when creditLimit is',
  duplicate_row: 'describes the same record as another row',
  duplicate_code: 'is already a code of a product',
  duplicate_name: 'belongs to a product with another code',
  not_found: 'matches no existing record',
  ambiguous_match: 'matches several records',
  conflicting_match: 'belongs to another record than the rest of the row',
  archived: 'matches an archived record',
  route_full: 'has the maximum number of stops',
  stock_exists: 'cannot be opening stock, because the product already has moves in the warehouse',
  balance_exists: 'was already imported with another amount or date',
};

export function buildImportError(issue: RowIssue): ImportError {
  const { rowNumber, code, field, value, conflict } = issue;
  const parts = [
    `row ${rowNumber}:`,
    field,
    value && `"${value}"`,
    CAUSES[code],
    conflict && `(${conflict})`,
  ];
  return { ...issue, message: parts.filter(Boolean).join(' ') };
}

export class FileRefusedError extends HttpError {
  constructor(code: FileRefusalCode, message: string) {
    super(code === 'request_too_large' ? 413 : 422, code, message);
  }
}
