import { expect, test } from 'vitest';
import { calculateUnitMargin } from './unitMargin';

test('states the margin as a share of the price', () => {
  expect(calculateUnitMargin('450', '310')).toEqual({ marginCents: 140_00, marginPercent: 31 });
});

test('has no percentage for a price of 0', () => {
  expect(calculateUnitMargin('0', '4')).toEqual({ marginCents: -4_00, marginPercent: null });
});
