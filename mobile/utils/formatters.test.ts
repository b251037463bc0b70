import { expect, test } from 'vitest';
import { getFormatters } from './formatters';

function getSpanishFormatters(country, currency) {
  return getFormatters({ language: 'es', country, currency, timeZone: 'UTC', today: '2027-01-12' });
}

test.each([
  ['CR', 'CRC', '₡12\u00a0500,50'],
  ['MX', 'MXN', '$12,500.50'],
  ['CO', 'COP', '$12.500,50'],
])('formats money with the separators of %s', (country, currency, expectedText) => {
  expect(getSpanishFormatters(country, currency).formatMoney(12_500_50)).toBe(expectedText);
});

test.each([
  ['CR', 'CRC', '12500,50'],
  ['MX', 'MXN', '12500.50'],
])('fills an input with the decimal mark of %s', (country, currency, expectedText) => {
  expect(getSpanishFormatters(country, currency).formatCentsInput(12_500_50)).toBe(expectedText);
});
