import { z } from 'zod';
import type { TaxIdType } from '../models/party';
import type { PaymentMethod } from '../models/payment';
import type { Decimal } from '../models/primitives';

export const countryCodeSchema = z.enum([
  'CR',
  'CO',
  'DO',
  'EC',
  'ES',
  'GT',
  'HN',
  'MX',
  'NI',
  'PA',
  'PE',
  'SV',
  'US',
]);
export type CountryCode = z.infer<typeof countryCodeSchema>;

export const currencyCodeSchema = z.enum([
  'CRC',
  'COP',
  'DOP',
  'EUR',
  'GTQ',
  'HNL',
  'MXN',
  'NIO',
  'PEN',
  'USD',
]);
export type CurrencyCode = z.infer<typeof currencyCodeSchema>;

export const CURRENCY_SYMBOLS: Record<CurrencyCode, string> = {
  CRC: '₡',
  COP: '$',
  DOP: 'RD$',
  EUR: '€',
  GTQ: 'Q',
  HNL: 'L',
  MXN: '$',
  NIO: 'C$',
  PEN: 'S/',
  USD: '$',
};

interface CountryDefaults {
  currency: CurrencyCode;
  timeZone: string;
  taxPercent: Decimal;
}

export const COUNTRY_DEFAULTS: Record<CountryCode, CountryDefaults> = {
  CR: { currency: 'CRC', timeZone: 'America/Costa_Rica', taxPercent: '13' },
  CO: { currency: 'COP', timeZone: 'America/Bogota', taxPercent: '19' },
  DO: { currency: 'DOP', timeZone: 'America/Santo_Domingo', taxPercent: '18' },
  EC: { currency: 'USD', timeZone: 'America/Guayaquil', taxPercent: '15' },
  ES: { currency: 'EUR', timeZone: 'Europe/Madrid', taxPercent: '21' },
  GT: { currency: 'GTQ', timeZone: 'America/Guatemala', taxPercent: '12' },
  HN: { currency: 'HNL', timeZone: 'America/Tegucigalpa', taxPercent: '15' },
  MX: { currency: 'MXN', timeZone: 'America/Mexico_City', taxPercent: '16' },
  NI: { currency: 'NIO', timeZone: 'America/Managua', taxPercent: '15' },
  PA: { currency: 'USD', timeZone: 'America/Panama', taxPercent: '7' },
  PE: { currency: 'PEN', timeZone: 'America/Lima', taxPercent: '18' },
  SV: { currency: 'USD', timeZone: 'America/El_Salvador', taxPercent: '13' },
  US: { currency: 'USD', timeZone: 'America/Chicago', taxPercent: '0' },
};

const OTHER_TIME_ZONES: Partial<Record<CountryCode, string[]>> = {
  ES: ['Atlantic/Canary'],
  MX: ['America/Cancun', 'America/Hermosillo', 'America/Tijuana'],
  US: ['America/New_York', 'America/Denver', 'America/Phoenix', 'America/Los_Angeles'],
};

/** The default comes first. */
export function getTimeZones(country: CountryCode): string[] {
  return [COUNTRY_DEFAULTS[country].timeZone, ...(OTHER_TIME_ZONES[country] ?? [])];
}

export const timeZoneSchema = z.enum(countryCodeSchema.options.flatMap(getTimeZones));

export function getTaxIdTypes(country: CountryCode): TaxIdType[] {
  return country === 'CR'
    ? ['physical', 'legal', 'dimex', 'nite', 'foreign']
    : ['physical', 'legal', 'foreign'];
}

/** Only a customer can be foreign. */
export function getCompanyTaxIdTypes(country: CountryCode): TaxIdType[] {
  return getTaxIdTypes(country).filter((type) => type !== 'foreign');
}

export function getPaymentMethods(country: CountryCode): PaymentMethod[] {
  return country === 'CR'
    ? ['cash', 'sinpe', 'transfer', 'card', 'cheque']
    : ['cash', 'transfer', 'card', 'cheque'];
}
