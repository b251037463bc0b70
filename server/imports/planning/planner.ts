import type { ImportOptions, ImportRow } from '@carreta/domain/api/imports';
import type { Reader } from '@carreta/domain/database/store';
import type { Company } from '@carreta/domain/models/company';
import {
  importFieldSchema,
  type ImportField,
  type ImportIssue,
  type ImportValues,
} from '@carreta/domain/models/import';
import type { BusinessDate, Instant } from '@carreta/domain/models/primitives';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { groupBy } from '@carreta/domain/utils/collections';
import { splitSearchTerms } from '@carreta/domain/utils/search';

export interface PlanContext {
  reader: Reader;
  company: Company;
  today: BusinessDate;
  options: ImportOptions;
}

export interface RowPlan extends Omit<ImportRow, 'rowNumber'> {
  /** What identifies the row's record. Two rows of a file must not share a key. */
  keys: string[];
}

/** Compares one row with the company's data. */
export type Planner = (values: ImportValues) => Result<RowPlan, ImportIssue>;

export type Lookup<Row> = (text: string | undefined) => Row[];

export function normalizeName(name: string): string {
  return splitSearchTerms(name).join(' ');
}

export function createLookup<Row>(
  rows: readonly Row[],
  getText: (row: Row) => string | null,
  normalizeText = normalizeName,
): Lookup<Row> {
  const groups = groupBy(rows, (row) => normalizeText(getText(row) ?? ''));
  return (text) => (text === undefined ? [] : (groups.get(normalizeText(text)) ?? []));
}

/** The only active row among the matches of a field's value. */
export function selectMatch<Row extends { archivedAt: Instant | null }>(
  matches: readonly Row[],
  field: ImportField,
  values: ImportValues,
): Result<Row, ImportIssue> {
  const value = values[field];
  const [match, otherMatch] = matches.filter((row) => row.archivedAt === null);
  if (match && !otherMatch) {
    return createSuccess(match);
  }
  if (value === undefined) {
    return createFailure({ code: 'required', field });
  }
  if (otherMatch) {
    return createFailure({ code: 'ambiguous_match', field, value });
  }
  return createFailure({ code: matches.length === 0 ? 'not_found' : 'archived', field, value });
}

/** The current value of each field for which the row has another one. */
export function pickPreviousValues(
  currentValues: Partial<Record<ImportField, string | null>>,
  values: ImportValues,
): ImportValues {
  const changedFields = importFieldSchema.options.filter(
    (field) => values[field] !== undefined && values[field] !== currentValues[field],
  );
  return Object.fromEntries(changedFields.map((field) => [field, currentValues[field] ?? '']));
}
