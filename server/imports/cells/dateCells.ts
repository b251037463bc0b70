import type { DateOrder } from '@carreta/domain/models/import';
import { businessDateSchema, type BusinessDate } from '@carreta/domain/models/primitives';
import { createFailure, createSuccess } from '@carreta/domain/models/result';
import { addDays } from '@carreta/domain/utils/dates';
import type { CellReader } from './cellReader';
import type { Cell } from '../tables/sheet';

const MONTH_PATTERNS = [
  /^(ene|jan)/,
  /^feb/,
  /^mar/,
  /^a[bp]r/,
  /^may/,
  /^jun/,
  /^jul/,
  /^(ago|aug)/,
  /^se[pt]/,
  /^oct/,
  /^nov/,
  /^d[ie]c/,
];
const TIME_SUFFIX_PATTERN = /[ t]\d{1,2}:\d{2}.*$/;
/** The day that a spreadsheet's serial numbers count from. */
const SERIAL_EPOCH = '1899-12-30';
const MIN_DATE = '1990-01-01';
const MAX_DATE = '2069-12-31';

/** Returns the year, month and day as they are written. */
function splitDate(text: string, order: DateOrder): string[] {
  const parts = text.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3').split(/ del? |[-/., ]+/);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) {
    return [];
  }
  if (/^\d{4}$/.test(first)) {
    return parts;
  }
  const isMonthFirst = /^[a-z]/.test(first) || (order === 'monthFirst' && /^\d/.test(second));
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

function convertToIsoText(text: string, order: DateOrder): string {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return addDays(SERIAL_EPOCH, Number.parseInt(text, 10));
  }
  const [year = '', month = '', day = ''] = splitDate(text, order);
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(month));
  const monthNumber = monthIndex === -1 ? month : String(monthIndex + 1);
  return `${year.length === 2 ? `20${year}` : year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function parseDate({ text }: Cell, order: DateOrder): BusinessDate | null {
  const date = convertToIsoText(text.toLowerCase().replace(TIME_SUFFIX_PATTERN, ''), order);
  return businessDateSchema.safeParse(date).success && date >= MIN_DATE && date <= MAX_DATE ? date : null;
}

function listReadings(cell: Cell): BusinessDate[] {
  return [...new Set([parseDate(cell, 'dayFirst'), parseDate(cell, 'monthFirst')])].filter(
    (date) => date !== null,
  );
}

export function isAmbiguousDate(cell: Cell): boolean {
  return listReadings(cell).length > 1;
}

/** The order that a value proves: day first for "31/01/2027", none for "01/02/2027". */
export function detectDateOrder(cell: Cell): DateOrder | undefined {
  const canBeDayFirst = parseDate(cell, 'dayFirst') !== null;
  const canBeMonthFirst = parseDate(cell, 'monthFirst') !== null;
  if (canBeDayFirst === canBeMonthFirst) {
    return undefined;
  }
  return canBeDayFirst ? 'dayFirst' : 'monthFirst';
}

export const readDate: CellReader = (cell, { dateOrder }) => {
  const [date, otherDate] = dateOrder ? [parseDate(cell, dateOrder)] : listReadings(cell);
  if (otherDate) {
    return createFailure('ambiguous_date');
  }
  return date ? createSuccess(date) : createFailure('invalid_date');
};
