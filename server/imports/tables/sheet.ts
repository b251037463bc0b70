import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@carreta/domain/models/import';
import { FileRefusedError } from '../importErrors';

/** Parsing stops here. The margin above MAX_IMPORT_ROWS is for titles, totals and empty rows. */
export const MAX_SHEET_ROWS = 3 * MAX_IMPORT_ROWS;

export const EXCEL_SIGNIFICANT_DIGITS = 15;

export interface Cell {
  text: string;
  /** True for a numeric XLSX cell, whose text has a decimal point and no grouping. */
  isNumber: boolean;
}

export interface SheetRow {
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Without the empty rows. */
  rows: SheetRow[];
}

/** Collapses white space and unwraps '0123 and ="0123", the two ways to keep a spreadsheet from converting text. */
export function createTextCell(rawText: string): Cell {
  const text = rawText
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^'(?=[\d=+@-])/, '')
    .replace(/^="(.*)"$/, '$1');
  return { text, isNumber: false };
}

export function hasLostDigits({ text, isNumber }: Cell): boolean {
  // Without a separator or a sign, "12E3" is an ordinary code.
  return /^\d+([.,]\d+e\+?|e\+)\d+$/i.test(text) || (isNumber && text.length > EXCEL_SIGNIFICANT_DIGITS);
}

export function listFilledCells({ cells }: SheetRow): Cell[] {
  return cells.filter((cell) => cell.text !== '');
}

export function assertRowCount(rowCount: number, maxRowCount: number): void {
  if (rowCount > maxRowCount) {
    throw new FileRefusedError('too_many_rows', `the file has more than ${MAX_IMPORT_ROWS} rows`);
  }
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_IMPORT_COLUMNS) {
    throw new FileRefusedError('too_many_columns', `the file has more than ${MAX_IMPORT_COLUMNS} columns`);
  }
}
