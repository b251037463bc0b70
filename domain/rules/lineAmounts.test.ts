import { expect, test } from 'vitest';
import { calculateLineAmounts } from './lineAmounts';
import { removeTax, roundToCents } from './money';

const line = { discountPercent: '0', taxPercent: '0' };

test('rounds 10 × 1.01 less 5% to 9.60', () => {
  const amounts = calculateLineAmounts({
    ...line,
    quantity: 10_000,
    unitPrice: '1.01',
    discountPercent: '5',
  });

  expect(amounts.totalCents).toBe(9_60);
});

test('splits a discounted, taxed line into exact parts', () => {
  const amounts = calculateLineAmounts({
    quantity: 3_000,
    unitPrice: '1234.56',
    discountPercent: '7.5',
    taxPercent: '13',
  });

  expect(amounts).toEqual({
    grossCents: 3703_68,
    discountCents: 277_78,
    netCents: 3425_90,
    taxCents: 445_37,
    totalCents: 3871_27,
  });
});

test('keeps a tax-inclusive price of 500 exact over 24 units', () => {
  const amounts = calculateLineAmounts({
    ...line,
    quantity: 24_000,
    unitPrice: removeTax('500', '13'),
    taxPercent: '13',
  });

  expect(amounts.totalCents).toBe(12_000_00);
});

test.each([
  ['12.345', 12_35],
  ['-12.345', -12_35],
])('rounds %s half away from zero', (amount, expectedCents) => {
  expect(roundToCents(amount)).toBe(expectedCents);
});
