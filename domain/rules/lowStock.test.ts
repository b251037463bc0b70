import { expect, test } from 'vitest';
import { isLowStock } from './lowStock';

test('reports stock that has fallen to its minimum', () => {
  expect(isLowStock({ quantity: 10_000, minimumQuantity: 10_000 })).toBe(true);
});

test('does not report stock above its minimum', () => {
  expect(isLowStock({ quantity: 10_001, minimumQuantity: 10_000 })).toBe(false);
});

test('does not report a product without a minimum', () => {
  expect(isLowStock({ quantity: 0, minimumQuantity: 0 })).toBe(false);
});
