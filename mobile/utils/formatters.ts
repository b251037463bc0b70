import type { Language } from '@carreta/domain/api/auth';
import { CURRENCY_SYMBOLS, type CountryCode, type CurrencyCode } from '@carreta/domain/countries/countries';
import {
  QUANTITY_SCALE,
  type BusinessDate,
  type Decimal,
  type Instant,
  type Quantity,
} from '@carreta/domain/models/primitives';
import type { DateRange } from '@carreta/domain/reports/reportRequest';
import { getBusinessDate } from '@carreta/domain/utils/dates';
import { convertCentsToDecimal, roundToCents } from '@carreta/domain/rules/money';
import dayjs from 'dayjs';
import 'dayjs/locale/es';

const LONG_DATE_PATTERNS: Record<Language, string> = { es: 'dddd D [de] MMMM', en: 'dddd, D MMMM' };
const COMPACT_SCALES = [
  { size: 1_000_000, suffix: 'M' },
  { size: 1000, suffix: 'K' },
];

interface FormatSettings {
  language: Language;
  country: CountryCode;
  currency: CurrencyCode;
  timeZone: string;
  today: BusinessDate;
}

export interface Formatters {
  currencySymbol: string;
  /** ₡1,250.00 */
  formatMoney(cents: number): string;
  /** ₡1,250 or ₡1,250.50: zero cents are left out, and nothing is rounded. */
  formatShortMoney(cents: number): string;
  /** 1,250.00 */
  formatAmount(cents: number): string;
  /** 500K or 1.2M, for the axis of a chart. */
  formatCompactAmount(cents: number): string;
  formatUnitPrice(price: Decimal): string;
  formatQuantity(quantity: Quantity): string;
  formatNumber(value: number): string;
  /** 350 m or 12.4 km */
  formatDistance(meters: number): string;
  formatPercent(percent: Decimal | number): string;
  /** A decimal as the text of an input field, which parseDecimalInput reads back unchanged. */
  formatInput(value: Decimal): string;
  formatCentsInput(cents: number): string;
  /** 12 Jan, with the year when it is not the current one. */
  formatDate(date: BusinessDate): string;
  /** 12 Jan 2027 */
  formatFullDate(date: BusinessDate): string;
  /** Tuesday, 12 January */
  formatLongDate(date: BusinessDate): string;
  /** January 2027, from YYYY-MM. */
  formatMonth(month: string): string;
  formatWeekday(date: BusinessDate): string;
  /** 5 Jan – 12 Jan, or one date for a single day. */
  formatDateRange(range: DateRange): string;
  formatTime(instant: Instant): string;
  /** The time alone for today, otherwise the date and time. */
  formatDateTime(instant: Instant): string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Spanish-speaking countries differ in their separators: 1 250,50 in Costa Rica is 1,250.50 in Mexico. */
function getLocale(language: Language, country: CountryCode): string {
  return language === 'es' ? `es-${country}` : 'en-US';
}

export function getDecimalMark(language: Language, country: CountryCode): string {
  return new Intl.NumberFormat(getLocale(language, country)).format(0.5).charAt(1);
}

function createFormatters({ language, country, currency, timeZone, today }: FormatSettings): Formatters {
  const locale = getLocale(language, country);
  const currencySymbol = CURRENCY_SYMBOLS[currency];
  const moneyFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone });
  const decimalMark = getDecimalMark(language, country);

  function formatCents(cents: number, format: Intl.NumberFormat): string {
    return `${cents < 0 ? '−' : ''}${currencySymbol}${format.format(Math.abs(cents) / 100)}`;
  }

  // Hermes does not support Intl's compact notation on every platform.
  function formatCompactAmount(cents: number): string {
    const amount = Math.abs(cents) / 100;
    const { size, suffix } = COMPACT_SCALES.find((scale) => amount >= scale.size) ?? { size: 1, suffix: '' };
    return `${cents < 0 ? '−' : ''}${numberFormat.format(amount / size)}${suffix}`;
  }

  function formatDate(date: BusinessDate): string {
    return dayjs(date)
      .locale(language)
      .format(dayjs(date).isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
  }

  function formatInput(value: Decimal): string {
    // A trailing zero completes the cents, and keeps three decimals from reading as a thousands group.
    const text = value.replace(/\.0+$/, '').replace(/\.(\d|\d{3})$/, '$&0');
    return text.replace('.', decimalMark);
  }

  function formatTime(instant: Instant): string {
    return timeFormat.format(new Date(instant));
  }

  return {
    currencySymbol,
    formatDate,
    formatTime,
    formatCompactAmount,
    formatWeekday: (date) => dayjs(date).locale(language).format('dddd'),
    formatDateRange: ({ startDate, endDate }) =>
      startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`,
    formatMoney: (cents) => formatCents(cents, moneyFormat),
    formatShortMoney: (cents) => formatCents(cents, cents % 100 === 0 ? numberFormat : moneyFormat),
    formatAmount: (cents) => moneyFormat.format(cents / 100).replace('-', '−'),
    formatFullDate: (date) => dayjs(date).locale(language).format('D MMM YYYY'),
    formatUnitPrice: (price) => formatCents(roundToCents(price), moneyFormat),
    formatQuantity: (quantity) => numberFormat.format(quantity / QUANTITY_SCALE).replace('-', '−'),
    formatNumber: (value) => numberFormat.format(value),
    formatDistance(meters) {
      const roundedMeters = Math.round(meters / 10) * 10;
      return roundedMeters < 1000
        ? `${roundedMeters} m`
        : `${numberFormat.format(Math.round(meters / 100) / 10)} km`;
    },
    formatPercent: (percent) => `${numberFormat.format(Number(percent))}%`,
    formatInput,
    formatCentsInput: (cents) => formatInput(convertCentsToDecimal(cents)),
    formatLongDate: (date) =>
      capitalizeText(dayjs(date).locale(language).format(LONG_DATE_PATTERNS[language])),
    formatMonth: (month) => capitalizeText(dayjs(month).locale(language).format('MMMM YYYY')),
    formatDateTime(instant) {
      const date = getBusinessDate(instant, timeZone);
      return date === today ? formatTime(instant) : `${formatDate(date)}, ${formatTime(instant)}`;
    },
  };
}

const formattersBySettings = new Map<string, Formatters>();

/** Cached, because every list row asks and constructing an Intl format is slow on Hermes. */
export function getFormatters(settings: FormatSettings): Formatters {
  const key = Object.values(settings).join();
  const formatters = formattersBySettings.get(key) ?? createFormatters(settings);
  formattersBySettings.set(key, formatters);
  return formatters;
}
