import Papa from 'papaparse';

export const LINE_BREAK = '\r\n';

/** Without it Excel reads the file in the system's legacy code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate. A plain negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

/** Where the decimal mark is a comma, Excel expects semicolons between cells. */
export function formatCsvRows(rows: unknown[][], decimalMark: string): string {
  const delimiter = decimalMark === ',' ? ';' : ',';
  return Papa.unparse(rows, { delimiter, newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}
