import { expect, test } from 'vitest';
import { allocateOldestFirst, checkPaymentAmount } from './allocation';

test('pays the oldest invoice first', () => {
  const invoices = [
    { id: 'older', balanceDueCents: 40_00 },
    { id: 'newer', balanceDueCents: 60_00 },
  ];

  expect(allocateOldestFirst(invoices, 50_00)).toEqual([
    { orderId: 'older', amountCents: 40_00 },
    { orderId: 'newer', amountCents: 10_00 },
  ]);
});

test('refuses a payment above the balance', () => {
  expect(checkPaymentAmount(100_00, 100_01)).toEqual({
    code: 'payment_exceeds_balance',
    balanceCents: 100_00,
  });
});
