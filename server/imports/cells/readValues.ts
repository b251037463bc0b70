import type { ImportOptions, ImportPreview } from '@carreta/domain/api/imports';
import type { Company } from '@carreta/domain/models/company';
import {
  getDefaultDateOrder,
  type ImportField,
  type ImportIssue,
  type ImportValues,
} from '@carreta/domain/models/import';
import { createFailure } from '@carreta/domain/models/result';
import type { CellResult, ColumnFormat } from './cellReader';
import { detectDateOrder, isAmbiguousDate } from './dateCells';
import { FIELD_READERS } from './fieldReaders';
import { detectDecimalMark, isAmbiguousNumber } from './numberCells';
import type { RowIssue } from '../importErrors';
import type { Cell, SheetRow } from '../tables/sheet';

const EMPTY_PATTERN = /^([-–—]*|n\/?a|n\/d|null|none|no tiene)$/i;
const FORMULA_ERROR_PATTERN = /^#(#+|N\/[AD]|[¡¿]?[A-Z/0]+[!?])$/;
/** The replacement character, or UTF-8 that an earlier program read as Windows-1252 ("CafÃ©"). */
const DAMAGED_TEXT_PATTERN = /\uFFFD|Ã[\u00A1-\u00BF]/;
const MAX_QUOTED_LENGTH = 60;

type Ambiguities = Pick<ImportPreview, 'ambiguousNumber' | 'ambiguousDate'>;

interface ReadContext {
  company: Company;
  options: ImportOptions;
}

interface Column extends ColumnFormat, Ambiguities {
  field: ImportField;
  index: number;
}

export interface ValueRow {
  rowNumber: number;
  values: ImportValues;
}

export function getRowName(values: ImportValues): string | undefined {
  return values.name ?? values.customer ?? values.product ?? values.sku ?? values.barcode ?? values.taxId;
}

function hasValue(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && !EMPTY_PATTERN.test(cell.text);
}

function listDistinct<Value>(values: readonly (Value | undefined)[]): Value[] {
  return [...new Set(values)].filter((value) => value !== undefined);
}

/** A column's own values settle its format. The options apply only where they do not. */
function detectFormat(
  field: ImportField,
  cells: readonly Cell[],
  { company, options }: ReadContext,
): Omit<ColumnFormat, 'company'> & Ambiguities {
  switch (FIELD_READERS[field].type) {
    case 'text':
      return {};
    case 'number': {
      const marks = listDistinct(cells.map(detectDecimalMark));
      return marks.length === 1
        ? { decimalMark: marks[0] }
        : { decimalMark: options.decimalMark, ambiguousNumber: cells.find(isAmbiguousNumber)?.text };
    }
    case 'date': {
      const orders = listDistinct(cells.map(detectDateOrder));
      if (orders.length > 0) {
        return { dateOrder: orders.length === 1 ? orders[0] : undefined };
      }
      return {
        dateOrder: options.dateOrder ?? getDefaultDateOrder(company.country),
        ambiguousDate: cells.find(isAmbiguousDate)?.text,
      };
    }
  }
}

function readCell(cell: Cell, column: Column): CellResult {
  if (FORMULA_ERROR_PATTERN.test(cell.text)) {
    return createFailure('formula_error');
  }
  if (DAMAGED_TEXT_PATTERN.test(cell.text)) {
    return createFailure('damaged_text');
  }
  return FIELD_READERS[column.field].readCell(cell, column);
}

function readRow(
  { cells }: SheetRow,
  columns: readonly Column[],
): { values: ImportValues; issues: ImportIssue[] } {
  const values: ImportValues = {};
  const issues: ImportIssue[] = [];
  for (const column of columns) {
    const cell = cells[column.index];
    if (!hasValue(cell)) {
      continue;
    }
    const result = readCell(cell, column);
    if (result.ok) {
      values[column.field] = result.value;
    } else {
      issues.push({ code: result.error, field: column.field, value: cell.text.slice(0, MAX_QUOTED_LENGTH) });
    }
  }
  return { values, issues };
}

/** Converts the mapped cells to canonical values. A row with an issue is left out of valueRows. */
export function readValues(
  rows: readonly SheetRow[],
  tableColumns: ImportPreview['columns'],
  context: ReadContext,
): Ambiguities & { valueRows: ValueRow[]; cellIssues: RowIssue[] } {
  const columns = tableColumns.flatMap(({ field }, index): Column[] => {
    const cells = rows.map((row) => row.cells[index]).filter(hasValue);
    return field ? [{ field, index, company: context.company, ...detectFormat(field, cells, context) }] : [];
  });

  // An unquoted delimiter shifts the cells after it. A trailing delimiter on every row shifts nothing.
  const maxCellCount = Math.max(tableColumns.length, Math.min(...rows.map((row) => row.cells.length)));
  const isShifted = ({ cells }: SheetRow): boolean =>
    cells.length > maxCellCount || cells.slice(tableColumns.length).some(hasValue);

  const valueRows: ValueRow[] = [];
  const cellIssues: RowIssue[] = [];
  for (const row of rows) {
    const { values, issues } = readRow(row, columns);
    const location = { rowNumber: row.rowNumber, name: getRowName(values) };
    if (isShifted(row)) {
      cellIssues.push({ ...location, code: 'extra_cells' });
    } else if (issues.length > 0) {
      cellIssues.push(...issues.map((issue) => ({ ...location, ...issue })));
    } else if (row.cells.some(hasValue)) {
      valueRows.push({ rowNumber: row.rowNumber, values });
    }
  }
  return {
    valueRows,
    cellIssues,
    ambiguousNumber: columns.find((column) => column.ambiguousNumber)?.ambiguousNumber,
    ambiguousDate: columns.find((column) => column.ambiguousDate)?.ambiguousDate,
  };
}
