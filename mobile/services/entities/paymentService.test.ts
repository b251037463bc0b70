import { signInOnNewDevice, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { collectCents, getBalanceCents, getDueCents } from '@carreta/dev/testing/salesActions';
import { listOrderLines } from '@carreta/domain/queries/orders';
import { expect } from 'vitest';
import { recordPayment, reversePayment } from './paymentService';

const REASON = 'Bounced cheque';

/** Open invoices of 40 (older) and 60. */
async function createDebtScenario(server) {
  const scenario = await createRouteScenario(server);
  const olderId = await sellUnits(scenario.seller, scenario, 4, 'credit');
  const newerId = await sellUnits(scenario.seller, scenario, 6, 'credit');
  const payFifty = (allocations) =>
    recordPayment(scenario.seller, {
      customerId: scenario.customerId,
      method: 'cash',
      amountCents: 50_00,
      allocations,
    });
  return { ...scenario, olderId, newerId, payFifty };
}

test('applies a payment to the oldest invoice first', async ({ server }) => {
  const { seller, olderId, newerId, payFifty } = await createDebtScenario(server);

  await payFifty();

  expect([await getDueCents(seller, olderId), await getDueCents(seller, newerId)]).toEqual([0, 50_00]);
});

test('follows a manual allocation', async ({ server }) => {
  const { seller, olderId, newerId, payFifty } = await createDebtScenario(server);

  await payFifty([{ orderId: newerId, amountCents: 50_00 }]);

  expect([await getDueCents(seller, olderId), await getDueCents(seller, newerId)]).toEqual([40_00, 10_00]);
});

test('refuses an allocation above the amount due', async ({ server }) => {
  const { olderId, payFifty } = await createDebtScenario(server);

  const result = await payFifty([{ orderId: olderId, amountCents: 50_00 }]);

  expect(result.error).toEqual({ code: 'allocation_exceeds_due', orderId: olderId, balanceDueCents: 40_00 });
});

test('refuses allocations that do not add up to the payment', async ({ server }) => {
  const { olderId, payFifty } = await createDebtScenario(server);

  const result = await payFifty([{ orderId: olderId, amountCents: 30_00 }]);

  expect(result.error).toEqual({ code: 'allocation_mismatch', allocatedCents: 30_00 });
});

test('refuses a payment above the balance', async ({ server }) => {
  const { seller, customerId } = await createDebtScenario(server);

  const result = await recordPayment(seller, { customerId, method: 'cash', amountCents: 100_01 });

  expect(result.error).toEqual({ code: 'payment_exceeds_balance', balanceCents: 100_00 });
});

test("keeps money collected by two offline phones in the customer's favor", async ({ server }) => {
  const scenario = await createDebtScenario(server);
  const { admin, seller } = scenario;
  await synchronizeSessions(seller, admin);
  await collectCents(seller, scenario, 100_00);
  await collectCents(admin, scenario, 100_00);

  await synchronizeSessions(seller, admin);

  expect(await getBalanceCents(admin, scenario)).toBe(-100_00);
});

test('makes only the reversed payment due again', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin } = scenario;
  const orderId = await sellUnits(admin, scenario, 20, 'credit');
  const paymentId = await collectCents(admin, scenario, 55_00);
  await collectCents(admin, scenario, 35_00);
  expect(await getDueCents(admin, orderId)).toBe(110_00);

  await reversePayment(admin, paymentId, REASON);

  expect(await getDueCents(admin, orderId)).toBe(165_00);
});

test('changes nothing on a repeated reversal', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin } = scenario;
  await sellUnits(admin, scenario, 10, 'credit');
  const paymentId = await collectCents(admin, scenario, 55_00);
  await reversePayment(admin, paymentId, REASON);

  await reversePayment(admin, paymentId, REASON);

  expect(await getBalanceCents(admin, scenario)).toBe(100_00);
});

test('reopens a cash invoice whose payment is reversed', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(scenario.admin, scenario, 10);

  await reversePayment(scenario.admin, `${orderId}:tender:0`, REASON);

  expect(await scenario.admin.reader.getRow('orders', orderId)).toMatchObject({
    status: 'open',
    balanceDueCents: 100_00,
  });
});

test("sends a reopened invoice's lines to a phone whose history lacks them", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin } = scenario;
  const orderId = await sellUnits(admin, scenario, 10, 'credit');
  const paymentId = await collectCents(admin, scenario, 100_00);
  await synchronizeSessions(admin);
  server.clock.setTime('2027-02-20T15:00:00Z');
  const newPhone = await signInOnNewDevice(server, scenario.seller.email);
  expect(await listOrderLines(newPhone.reader, orderId)).toHaveLength(0);

  await reversePayment(admin, paymentId, REASON);
  await synchronizeSessions(admin, newPhone);

  expect(await listOrderLines(newPhone.reader, orderId)).toHaveLength(1);
});
