import { MAX_IMPORT_COLUMNS } from '@carreta/domain/models/import';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { findHeader, HEADER_SEARCH_ROW_COUNT, type HeaderContext } from './headers';
import {
  assertColumnCount,
  assertRowCount,
  createTextCell,
  listFilledCells,
  MAX_SHEET_ROWS,
  type Sheet,
  type SheetRow,
} from './sheet';
import { FileRefusedError } from '../importErrors';

const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252'];
const DELIMITERS = [';', '\t', ',', '|'];

function decodeText(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  if (encoding === null) {
    throw new FileRefusedError('unsupported_file', 'the file is neither CSV text nor an XLSX workbook');
  }
  return iconv.decode(bytes, encoding);
}

/** Decimal commas and title rows mislead a guess from cell counts, so the header decides. */
function chooseDelimiter(text: string, context: HeaderContext): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.trimStart(), { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return { delimiter, rows: data.map((texts, index) => buildRow(texts, index + 1)) };
  });
  return findHeader(candidates, context)?.sheet.delimiter;
}

function buildRow(texts: readonly string[], rowNumber: number): SheetRow {
  return { rowNumber, cells: texts.slice(0, MAX_IMPORT_COLUMNS).map(createTextCell) };
}

export function readCsv(bytes: Buffer, context: HeaderContext): Sheet {
  const text = decodeText(bytes).replace(/\r*\n|\r/g, '\n');
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text, context),
    step({ data: texts, errors }) {
      rowNumber += 1;
      if (errors.some((error) => error.type === 'Quotes')) {
        throw new FileRefusedError('unbalanced_quotes', `row ${rowNumber} has an unbalanced quotation mark`);
      }
      assertColumnCount(texts.map((cellText) => cellText !== '').lastIndexOf(true) + 1);
      const row = buildRow(texts, rowNumber);
      if (listFilledCells(row).length > 0) {
        rows.push(row);
        assertRowCount(rows.length, MAX_SHEET_ROWS);
      }
    },
  });
  return { name: '', rows };
}
