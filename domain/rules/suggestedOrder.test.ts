import { buildProductFields } from '@carreta/dev/testing/builders';
import { buildPromotionFields } from '@carreta/dev/testing/promotions';
import { expect, test } from 'vitest';
import { buildSuggestedOrder } from './suggestedOrder';

/** Each of unitCounts is one invoice. A count of 0 is an invoice without the product. */
function suggestUnits(unitCounts, { stockUnits = 100, promotions = [], archivedAt = null } = {}) {
  const lines = buildSuggestedOrder({
    invoices: unitCounts.map((count) =>
      count === 0 ? [] : [{ productId: 'water', quantity: count * 1000 }],
    ),
    pricing: {
      products: new Map([['water', { id: 'water', ...buildProductFields({ archivedAt }) }]]),
      priceOverrides: new Map(),
      quotedLines: new Map(),
      promotions,
      stock: stockUnits === null ? null : new Map([['water', stockUnits * 1000]]),
    },
  });
  return lines.map((line) => line.quantity / 1000);
}

test('suggests nothing without invoices', () => {
  expect(suggestUnits([])).toEqual([]);
});

test('repeats a single invoice', () => {
  expect(suggestUnits([7])).toEqual([7]);
});

test('ignores one unusually large quantity', () => {
  expect(suggestUnits([96, 24, 12, 24, 24])).toEqual([24]);
});

test('includes a product that is on three of five invoices', () => {
  expect(suggestUnits([6, 0, 6, 0, 12])).toEqual([6]);
});

test('leaves out a product that is on two of five invoices', () => {
  expect(suggestUnits([6, 0, 6, 0, 0])).toEqual([]);
});

test('leaves out an archived product', () => {
  expect(suggestUnits([6], { archivedAt: '2027-01-01T00:00:00.000Z' })).toEqual([]);
});

test.for([
  { stockUnits: 5, expectedUnits: 5 },
  { stockUnits: -3, expectedUnits: 0 },
  { stockUnits: null, expectedUnits: 24 },
])('suggests $expectedUnits of 24 with a stock of $stockUnits', ({ stockUnits, expectedUnits }) => {
  expect(suggestUnits([24], { stockUnits })).toEqual([expectedUnits]);
});

test('leaves stock for the free goods', () => {
  const promotions = [{ id: 'bonus', ...buildPromotionFields('water') }];

  expect(suggestUnits([24], { stockUnits: 9, promotions })).toEqual([6]);
});
