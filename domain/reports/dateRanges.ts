import type { DateRange } from './reportRequest';
import type { BusinessDate } from '../models/primitives';
import { addDays, countDaysBetween } from '../utils/dates';

export type DatePreset =
  | 'today'
  | 'yesterday'
  | 'last7Days'
  | 'last14Days'
  | 'last30Days'
  | 'thisMonth'
  | 'lastMonth'
  | 'lastMonthEnd';

export interface DailyValue {
  date: BusinessDate;
  value: number;
}

export function getDayRange(date: BusinessDate): DateRange {
  return { startDate: date, endDate: date };
}

function getMonthStart(date: BusinessDate): BusinessDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

export function getPresetRange(preset: DatePreset, today: BusinessDate): DateRange {
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  switch (preset) {
    case 'today':
      return getDayRange(today);
    case 'yesterday':
      return getDayRange(addDays(today, -1));
    case 'last7Days':
      return { startDate: addDays(today, -6), endDate: today };
    case 'last14Days':
      return { startDate: addDays(today, -13), endDate: today };
    case 'last30Days':
      return { startDate: addDays(today, -29), endDate: today };
    case 'thisMonth':
      return { startDate: getMonthStart(today), endDate: today };
    case 'lastMonth':
      return { startDate: getMonthStart(lastMonthEnd), endDate: lastMonthEnd };
    case 'lastMonthEnd':
      return getDayRange(lastMonthEnd);
  }
}

/** One value per day of the range, oldest first. A day that valueByDate lacks is 0. */
export function fillDailyValues(
  { startDate, endDate }: DateRange,
  valueByDate: ReadonlyMap<BusinessDate, number | undefined>,
): DailyValue[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) => {
    const date = addDays(startDate, index);
    return { date, value: valueByDate.get(date) ?? 0 };
  });
}
