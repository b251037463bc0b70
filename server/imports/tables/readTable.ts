import type { ImportOptions, ImportPreview } from '@carreta/domain/api/imports';
import type { Company } from '@carreta/domain/models/company';
import { listMissingFields, MAX_IMPORT_ROWS } from '@carreta/domain/models/import';
import {
  createHeaderContext,
  findHeader,
  recognizeColumns,
  type ColumnMapping,
  type HeaderContext,
} from './headers';
import { readCsv } from './readCsv';
import { isZipArchive, readWorkbook } from './readWorkbook';
import { assertRowCount, listFilledCells, type Sheet, type SheetRow } from './sheet';
import { HttpError } from '../../http/errors';
import { FileRefusedError, type RowIssue } from '../importErrors';

/** Matches "Total:" and "Total de clientes: 12", but not a name such as "Total Fitness" or "Total 12". */
const TOTAL_LABEL_PATTERN =
  /^(sub ?|grand? |suma )?(total(es|s)?|suma?)( general)?( (de )?(clientes|productos|customers|products))?( ?:[\d\s.,]*)?$/i;

interface Table extends Pick<
  ImportPreview,
  'sheetName' | 'sheetNames' | 'headerRowNumber' | 'columns' | 'skippedRowNumbers'
> {
  dataRows: SheetRow[];
  headerIssues: RowIssue[];
}

async function readSheets(bytes: Buffer, context: HeaderContext): Promise<Sheet[]> {
  if (bytes.length === 0) {
    return [];
  }
  const sheets = isZipArchive(bytes) ? await readWorkbook(bytes) : [readCsv(bytes, context)];
  return sheets.filter((sheet) => sheet.rows.length > 0);
}

function parseColumnsOption(
  columns: string,
  header: SheetRow,
  { namesByField }: HeaderContext,
): ColumnMapping {
  const allowedFields = [...namesByField.keys()];
  const fields = columns.split(',').map((name, index, names) => {
    const field = allowedFields.find((allowedField) => allowedField === name);
    if (name !== '' && (!field || names.indexOf(name) !== index)) {
      throw new HttpError(400, 'invalid_request', `columns has an unknown or repeated field "${name}"`);
    }
    return field;
  });
  return { fields: header.cells.map((_cell, index) => fields[index] ?? null), issues: [] };
}

/** The single-cell rows that follow an empty row at the end of a wider table, such as "Printed on 12 January". */
function listFooterRows(rows: readonly SheetRow[]): SheetRow[] {
  const lastWideIndex = rows.map((row) => listFilledCells(row).length > 1).lastIndexOf(true);
  const footerIndex = rows.findIndex(
    (row, index) => index > lastWideIndex && rows[index - 1]?.rowNumber !== row.rowNumber - 1,
  );
  return lastWideIndex === -1 || footerIndex === -1 ? [] : rows.slice(footerIndex);
}

function isDataRow(row: SheetRow, header: SheetRow): boolean {
  const [label = '', ...otherTexts] = listFilledCells(row).map((cell) => cell.text);
  const isComment = otherTexts.length === 0 && label.startsWith('# ');
  const isSeparator = !row.cells.some((cell) => /[\p{L}\p{N}]/u.test(cell.text));
  const isRepeatedHeader = header.cells.every((cell, index) => cell.text === row.cells[index]?.text);
  return !isComment && !isSeparator && !isRepeatedHeader && !TOTAL_LABEL_PATTERN.test(label);
}

/** Locates the table in a CSV or XLSX file and maps its columns. Throws FileRefusedError. */
export async function readTable(bytes: Buffer, options: ImportOptions, company: Company): Promise<Table> {
  const context = createHeaderContext(options.kind, company);
  const sheets = await readSheets(bytes, context);
  const match = findHeader(
    sheets.filter((sheet) => options.sheet === undefined || sheet.name === options.sheet),
    context,
  );
  if (!match) {
    throw new FileRefusedError('empty_file', 'the file or the requested sheet has no rows');
  }

  const { sheet, row: header } = match;
  const bodyRows = sheet.rows.filter((row) => row.rowNumber > header.rowNumber);
  const footerRows = new Set(listFooterRows(bodyRows));
  const skippedRows = new Set(bodyRows.filter((row) => footerRows.has(row) || !isDataRow(row, header)));
  const dataRows = bodyRows.filter((row) => !skippedRows.has(row));
  assertRowCount(dataRows.length, MAX_IMPORT_ROWS);
  if (dataRows.length === 0) {
    throw new FileRefusedError(
      'empty_file',
      `the file has no rows below the header in row ${header.rowNumber}`,
    );
  }

  const { fields, issues } =
    options.columns === undefined
      ? recognizeColumns(header, context)
      : parseColumnsOption(options.columns, header, context);
  for (const field of listMissingFields(options.kind, fields)) {
    issues.push({ code: 'missing_column', field });
  }
  return {
    sheetName: sheet.name,
    sheetNames: sheets.map(({ name }) => name),
    headerRowNumber: header.rowNumber,
    columns: header.cells.map((cell, index) => ({
      header: cell.text,
      sample: dataRows.find((row) => row.cells[index]?.text)?.cells[index]?.text ?? '',
      field: fields[index] ?? null,
    })),
    skippedRowNumbers: [...skippedRows].map((row) => row.rowNumber),
    dataRows,
    headerIssues: issues.map((issue) => ({ ...issue, rowNumber: header.rowNumber })),
  };
}
