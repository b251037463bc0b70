import { expect, test } from 'vitest';
import { checkStock } from './stockCheck';

const line = { productId: 'water', quantity: 3_000 };

test('sums all lines of a product', () => {
  const error = checkStock([line, line], new Map([['water', 5_000]]));

  expect(error?.shortages).toEqual([{ productId: 'water', availableQuantity: 5_000 }]);
});

test('accepts the whole stock', () => {
  expect(checkStock([line], new Map([['water', 3_000]]))).toBeNull();
});

test('reports negative stock as none available', () => {
  const error = checkStock([line], new Map([['water', -2_000]]));

  expect(error?.shortages).toEqual([{ productId: 'water', availableQuantity: 0 }]);
});
