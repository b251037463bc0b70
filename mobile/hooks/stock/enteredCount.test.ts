import { expect, test } from 'vitest';
import { buildCountLine } from './enteredCount';

const COUNT = {
  productId: 'water',
  countedQuantity: 18_000,
  quantityChange: -2000,
  entryTime: new Date('2027-01-12T15:00:00Z'),
};

test('states how long before saving a count was entered', () => {
  expect(buildCountLine(COUNT, new Date('2027-01-12T15:01:00Z')).countAgeMs).toBe(60_000);
});

test('dates a count at saving when the clock was set back', () => {
  expect(buildCountLine(COUNT, new Date('2027-01-12T14:00:00Z')).countAgeMs).toBe(0);
});
