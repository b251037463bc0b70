import { expect, test } from 'vitest';
import { calculateAverageCost } from './averageCost';

test('weights the cost by quantity', () => {
  const unitCost = calculateAverageCost({
    onHandQuantity: 10_000,
    currentUnitCost: '10',
    receivedQuantity: 10_000,
    receivedUnitCost: '20',
  });

  expect(unitCost).toBe('15');
});

test('takes the received cost when the stock is negative', () => {
  const unitCost = calculateAverageCost({
    onHandQuantity: -2_000,
    currentUnitCost: '9',
    receivedQuantity: 20_000,
    receivedUnitCost: '3.30',
  });

  expect(unitCost).toBe('3.3');
});
