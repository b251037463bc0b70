import { expect, test } from 'vitest';
import { getFormatters } from './formatters';
import { createQuantityFormatters } from './quantityFormatters';
import { createTranslator } from '../locales/createTranslator';

const { formatProductQuantity, formatTotalQuantity } = createQuantityFormatters(
  createTranslator('en').t,
  getFormatters({
    language: 'en',
    country: 'CR',
    currency: 'CRC',
    timeZone: 'America/Costa_Rica',
    today: '2027-01-12',
  }),
);

test.each([
  [53_000, '2 cases + 5'],
  [24_000, '1 case'],
  [23_000, '23 units'],
  [1_000, '1 unit'],
  [-30_000, '−30 units'],
])('formats %i thousandths in cases of 24 as "%s"', (quantity, expectedText) => {
  expect(formatProductQuantity(quantity, { unit: 'unit', caseSize: 24 })).toBe(expectedText);
});

test('formats a weight with its decimals', () => {
  expect(formatProductQuantity(2_500, { unit: 'kg', caseSize: null })).toBe('2.5 kg');
});

test('totals weights apart from counted goods', () => {
  const items = [
    { quantity: 3_000, unit: 'unit' },
    { quantity: 6_250, unit: 'kg' },
    { quantity: 2_000, unit: 'pack' },
  ];

  expect(formatTotalQuantity(items)).toBe('5 units · 6.25 kg');
});
