import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import {
  assertColumnCount,
  assertRowCount,
  createTextCell,
  EXCEL_SIGNIFICANT_DIGITS,
  listFilledCells,
  MAX_SHEET_ROWS,
  type Cell,
  type Sheet,
} from './sheet';
import { FileRefusedError } from '../importErrors';

const MAX_DECOMPRESSED_BYTES = 40 * 1024 * 1024;
const MAX_SHEET_COUNT = 20;
const EXCEL_MAX_ROWS = 1_048_576;

const ROW_NUMBER_PATTERN = /<(?:\w+:)?row\s[^<>]*?\br\s*=\s*["']([^"']+)/g;
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br\s*=\s*["']([A-Z]+)(\d+)["'][^<>/]*>/g;

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.toString('hex', 0, 4) === '504b0304';
}

/** fflate allocates the size that an entry declares, so a false declaration cannot exceed the limit. */
function extractXmlEntries(bytes: Buffer): Unzipped {
  let decompressedBytes = 0;
  let sheetCount = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      const isXml = /\.(xml|rels)$/.test(name);
      decompressedBytes += isXml ? Math.max(size, originalSize) : 0;
      sheetCount += /worksheets\/[^/]+\.xml$/.test(name) ? 1 : 0;
      if (decompressedBytes > MAX_DECOMPRESSED_BYTES || sheetCount > MAX_SHEET_COUNT) {
        throw new FileRefusedError(
          'request_too_large',
          `the workbook exceeds ${MAX_DECOMPRESSED_BYTES} decompressed bytes or ${MAX_SHEET_COUNT} sheets`,
        );
      }
      return isXml;
    },
  });
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

/** The parser allocates the whole grid, so one stray cell at XFD1048576 would exhaust the memory. */
function assertGridSize(xml: string): void {
  for (const [, rowNumber] of xml.matchAll(ROW_NUMBER_PATTERN)) {
    assertRowCount(Number(rowNumber), EXCEL_MAX_ROWS);
  }
  for (const [, columnLetters = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
    assertRowCount(Number(rowNumber), MAX_SHEET_ROWS);
    assertColumnCount(parseColumnNumber(columnLetters));
  }
}

/** The parser returns an error cell as an empty one, which would import a cost of #N/A as 0. */
function convertErrorCellsToText(xml: string): string {
  return xml.replaceAll(' t="e"', ' t="str"');
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'number') {
    return { text: String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS))), isNumber: true };
  }
  return createTextCell(value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? ''));
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const entries = extractXmlEntries(bytes);
    for (const [name, entry] of Object.entries(entries)) {
      const xml = strFromU8(entry);
      assertGridSize(xml);
      entries[name] = strToU8(convertErrorCellsToText(xml));
    }
    // The parser has no size limit, so it receives only the entries that were checked.
    const sheets = await readExcelFile(Buffer.from(zipSync(entries, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ rowNumber: index + 1, cells: values.map(convertCell) }))
        .filter((row) => listFilledCells(row).length > 0),
    }));
  } catch (error) {
    if (error instanceof FileRefusedError) {
      throw error;
    }
    throw new FileRefusedError(
      'unsupported_file',
      `the file is not a readable XLSX workbook: ${String(error)}`,
    );
  }
}
