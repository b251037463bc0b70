import type { CountryCode } from './countries';
import type { TaxIdType } from '../models/party';

const GENERIC_PATTERN = /^[A-Z0-9&Ñ]{4,20}$/;

const COSTA_RICA_PATTERNS: Record<TaxIdType, RegExp> = {
  physical: /^[1-9]\d{8}$/,
  legal: /^[A-Z0-9]{10}$/,
  dimex: /^[1-9]\d{10,11}$/,
  nite: /^\d{10}$/,
  foreign: /^[A-Z0-9]{1,20}$/,
};

/** Removes the separators that people type: "3-101-123456" becomes "3101123456". */
export function normalizeTaxId(text: string): string {
  return text.replace(/[\s.-]/g, '').toUpperCase();
}

export function isValidTaxId(country: CountryCode, type: TaxIdType, normalizedTaxId: string): boolean {
  const pattern = country === 'CR' ? COSTA_RICA_PATTERNS[type] : GENERIC_PATTERN;
  return pattern.test(normalizedTaxId);
}
