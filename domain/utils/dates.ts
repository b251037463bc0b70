import dayjs from 'dayjs';
import type { BusinessDate, Instant } from '../models/primitives';

const dateFormats = new Map<string, Intl.DateTimeFormat>();

// Constructing a format costs far more than using it.
function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  const dateFormat =
    dateFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  dateFormats.set(timeZone, dateFormat);
  return dateFormat;
}

export function getBusinessDate(instant: Instant | Date, timeZone: string): BusinessDate {
  const [month, day, year] = getDateFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: BusinessDate, dayCount: number): BusinessDate {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Negative when endDate is before startDate. */
export function countDaysBetween(startDate: BusinessDate, endDate: BusinessDate): number {
  return dayjs(endDate).diff(startDate, 'day');
}

/** 0 is Sunday. */
export function getWeekday(date: BusinessDate): number {
  return dayjs(date).day();
}
