import { expect, test } from 'vitest';
import { buildSuggestedLoad } from './suggestedLoad';

function suggestUnits({ sold = 0, runCount = 1, preordered = 0, truckStock = 0, warehouseStock = 1000 }) {
  const createMap = (unitCount) => new Map([['water', unitCount * 1000]]);
  return buildSuggestedLoad({
    sold: createMap(sold),
    runCount,
    preordered: createMap(preordered),
    truckStock: createMap(truckStock),
    warehouseStock: createMap(warehouseStock),
  }).map((line) => line.quantity / 1000);
}

test('rounds the average sales of a run up to whole units', () => {
  expect(suggestUnits({ sold: 50, runCount: 4 })).toEqual([13]);
});

test('adds the pre-orders', () => {
  expect(suggestUnits({ sold: 10, preordered: 24 })).toEqual([34]);
});

test("subtracts the truck's stock", () => {
  expect(suggestUnits({ sold: 10, truckStock: 4 })).toEqual([6]);
});

test('stays within the warehouse stock', () => {
  expect(suggestUnits({ sold: 10, warehouseStock: 7 })).toEqual([7]);
});

test('leaves out a product that the truck has enough of', () => {
  expect(suggestUnits({ sold: 10, truckStock: 10 })).toEqual([]);
});
