import { expect, test } from 'vitest';
import { calculateStockChange } from './stockChange';

const load = { fromLocationId: 'warehouse', toLocationId: 'truck', quantity: 20_000 };

test('subtracts a load from its source', () => {
  expect(calculateStockChange(load, 'warehouse')).toBe(-20_000);
});

test("leaves the company's stock unchanged by a load", () => {
  expect(calculateStockChange(load, null)).toBe(0);
});

test('adds a reversed sale back', () => {
  expect(calculateStockChange({ fromLocationId: 'truck', toLocationId: null, quantity: -3_000 }, null)).toBe(
    3_000,
  );
});
