import type { Language } from '@carreta/domain/api/auth';
import Papa from 'papaparse';

export const LINE_BREAK = '\r\n';

/** Without it Excel reads the file in the system's legacy code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate. A plain negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

export const CSV_FORMATS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  es: { delimiter: ';', decimalMark: ',' },
};

export function formatCsvRows(rows: unknown[][], language: Language): string {
  const { delimiter } = CSV_FORMATS[language];
  return Papa.unparse(rows, { delimiter, newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}
