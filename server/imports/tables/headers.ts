import { CURRENCY_SYMBOLS, type CurrencyCode } from '@carreta/domain/countries/countries';
import type { Company } from '@carreta/domain/models/company';
import {
  getImportFields,
  type ImportField,
  type ImportIssue,
  type ImportKind,
} from '@carreta/domain/models/import';
import { normalizeSearchText } from '@carreta/domain/utils/search';
import { getHeaderNames } from './headerNames';
import { listFilledCells, type SheetRow } from './sheet';

export const HEADER_SEARCH_ROW_COUNT = 30;

const IGNORED_WORDS = ['de', 'del', 'la', 'en', 'of'];

export interface HeaderContext {
  currency: CurrencyCode;
  /** The normalized headers of each field that the file may have, best first. */
  namesByField: Map<ImportField, string[]>;
}

/** Drops the company's currency and keeps any other, so that "Precio ($)" is not read as colones. */
function normalizeHeader(text: string, currency: CurrencyCode): string {
  const currencyWords = currency === 'CRC' ? ['crc', 'colones'] : [currency.toLowerCase()];
  return normalizeSearchText(text.replace(`(${CURRENCY_SYMBOLS[currency]})`, ''))
    .split(/[^a-z\d$€]+/)
    .filter((word) => ![...IGNORED_WORDS, ...currencyWords, CURRENCY_SYMBOLS[currency]].includes(word))
    .join('');
}

export function createHeaderContext(kind: ImportKind, { country, currency }: Company): HeaderContext {
  const listNames = (field: ImportField): string[] =>
    getHeaderNames(kind, field).map((name) => normalizeHeader(name, currency));
  return {
    currency,
    namesByField: new Map(getImportFields(kind, country).map((field) => [field, listNames(field)])),
  };
}

export interface ColumnMapping {
  /** The field of each column, or null for a column that is ignored. */
  fields: (ImportField | null)[];
  issues: ImportIssue[];
}

export function recognizeColumns(
  { cells }: SheetRow,
  { currency, namesByField }: HeaderContext,
): ColumnMapping {
  const headers = cells.map((cell) => normalizeHeader(cell.text, currency));
  const mapping: ColumnMapping = { fields: cells.map(() => null), issues: [] };
  for (const [field, names] of namesByField) {
    const name = names.find((candidate) => mapping.fields[headers.indexOf(candidate)] === null);
    if (name === undefined) {
      continue;
    }
    const index = headers.indexOf(name);
    mapping.fields[index] = field;
    if (headers.lastIndexOf(name) !== index) {
      mapping.issues.push({ code: 'duplicate_column', field, value: cells[index]?.text });
    }
  }
  return mapping;
}

/** Among the first rows of all sheets: the one with the most recognized headers, then the widest, then the first. */
export function findHeader<Source extends { rows: SheetRow[] }>(
  sheets: readonly Source[],
  context: HeaderContext,
): { sheet: Source; row: SheetRow } | undefined {
  const candidates = sheets.flatMap((sheet) =>
    sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => ({
      sheet,
      row,
      fieldCount: recognizeColumns(row, context).fields.filter(Boolean).length,
      // A data row that a wrong delimiter splits at its decimal commas must not count as wider.
      labelCount: listFilledCells(row).filter((cell) => !/^\d/.test(cell.text)).length,
    })),
  );
  return candidates.sort(
    (first, second) => second.fieldCount - first.fieldCount || second.labelCount - first.labelCount,
  )[0];
}
