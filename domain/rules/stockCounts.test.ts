import { expect, test } from 'vitest';
import { buildStockCountLines, sumCountDifferences } from './stockCounts';

test('accepts the expected quantity of a product that was not counted', () => {
  expect(buildStockCountLines(new Map([['water', 5000]]), {})).toEqual([
    { productId: 'water', expectedQuantity: 5000, countedQuantity: 5000 },
  ]);
});

test('counts a negative stock level as zero by default', () => {
  expect(buildStockCountLines(new Map([['water', -3000]]), {})).toEqual([
    { productId: 'water', expectedQuantity: -3000, countedQuantity: 0 },
  ]);
});

test('includes a product that was found without being expected', () => {
  expect(buildStockCountLines(new Map(), { water: 2000 })).toEqual([
    { productId: 'water', expectedQuantity: 0, countedQuantity: 2000 },
  ]);
});

test('omits a product whose differences cancel out', () => {
  const lines = [
    { productId: 'water', expectedQuantity: 20_000, countedQuantity: 18_000 },
    { productId: 'water', expectedQuantity: 18_000, countedQuantity: 20_000 },
  ];

  expect(sumCountDifferences(lines)).toEqual([]);
});
