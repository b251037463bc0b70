import { expect, test } from 'vitest';
import { buildTender, suggestTenderedAmounts } from './tender';

test('gives change on the amount rounded to the smallest coin', () => {
  const tender = buildTender({ method: 'cash', amountCents: 37_572_50, tenderedCents: 40_000_00 }, 10_00);

  expect(tender.value).toMatchObject({ amountCents: 37_572_50, roundingCents: -2_50, changeCents: 2_430_00 });
});

test('refuses cash below the rounded amount', () => {
  const tender = buildTender({ method: 'cash', amountCents: 37_572_50, tenderedCents: 37_560_00 }, 10_00);

  expect(tender.error).toEqual({ code: 'insufficient_tender', cashDueCents: 37_570_00 });
});

test('does not round a card payment', () => {
  expect(buildTender({ method: 'card', amountCents: 37_572_50 }, 10_00).value.roundingCents).toBe(0);
});

test('suggests the next round amounts above the cash due', () => {
  expect(suggestTenderedAmounts(37_570_00)).toEqual([38_000_00, 40_000_00, 50_000_00]);
});

test('suggests a larger bill for an amount that is already round', () => {
  expect(suggestTenderedAmounts(5_000_00)).toEqual([10_000_00]);
});
