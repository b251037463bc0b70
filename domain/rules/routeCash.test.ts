import { expect, test } from 'vitest';
import {
  calculateCashDifference,
  calculateCashFlow,
  calculateExpectedCash,
  sumDenominations,
} from './routeCash';

function buildPayment(overrides) {
  return {
    kind: 'sale',
    method: 'cash',
    amountCents: 100_00,
    roundingCents: 0,
    reversedAt: null,
    ...overrides,
  };
}

function buildExpense(overrides) {
  return { amountCents: 100_00, paidFrom: 'route_cash', voidedAt: null, ...overrides };
}

test('derives the expected cash from every cash movement of the day', () => {
  const payments = [
    buildPayment({ kind: 'sale', amountCents: 185_400_00 }),
    buildPayment({ kind: 'collection', amountCents: 62_000_00 }),
    buildPayment({ kind: 'refund', amountCents: 3_500_00 }),
  ];

  const cashFlow = calculateCashFlow(20_000_00, payments, [buildExpense({ amountCents: 15_000_00 })]);

  expect(calculateExpectedCash(cashFlow, 0)).toBe(248_900_00);
});

test('reports a shortage as a negative difference', () => {
  expect(calculateCashDifference({ expectedCashCents: 248_900_00, countedCashCents: 248_000_00 })).toBe(
    -900_00,
  );
});

test('subtracts bank deposits from the expected cash', () => {
  expect(calculateExpectedCash(calculateCashFlow(20_000_00, [], []), 15_000_00)).toBe(5_000_00);
});

test('counts cash after rounding to the smallest coin', () => {
  const payment = buildPayment({ amountCents: 37_572_50, roundingCents: -2_50 });

  expect(calculateCashFlow(0, [payment], []).cashSalesCents).toBe(37_570_00);
});

test.each([
  ['a transfer', { method: 'transfer' }],
  ['a reversed payment', { reversedAt: '2027-01-12T16:00:00.000Z' }],
])('excludes %s from cash sales', (_description, overrides) => {
  expect(calculateCashFlow(0, [buildPayment(overrides)], []).cashSalesCents).toBe(0);
});

test.each([
  ['an expense paid by the company', { paidFrom: 'company' }],
  ['a voided expense', { voidedAt: '2027-01-12T16:00:00.000Z' }],
])('excludes %s from cash expenses', (_description, overrides) => {
  expect(calculateCashFlow(0, [], [buildExpense(overrides)]).cashExpensesCents).toBe(0);
});

test('totals a count by denomination', () => {
  expect(sumDenominations({ [10_000_00]: 3, [500_00]: 5 })).toBe(32_500_00);
});
