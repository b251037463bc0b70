import { addTestUser, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { preorderUnits, returnUnits } from '@carreta/dev/testing/salesActions';
import { expect } from 'vitest';

const FORBIDDEN = { status: 'rejected', reason: 'forbidden' };

function buildCreditNotePayload(
  { truckId },
  orderId,
  { kind = 'return', orderLineId = `${orderId}:0`, totalCents = 10_00 } = {},
) {
  const amounts = { grossCents: totalCents, discountCents: 0, netCents: totalCents, taxCents: 0, totalCents };
  return {
    id: 'note',
    number: 'NC02-000001',
    kind,
    orderId,
    origin: { truckId, routeId: null, routeRunId: null },
    lines: [{ orderLineId, condition: 'resaleable', quantity: 1000, ...amounts }],
    reason: null,
  };
}

test.for(['reversePayment', 'grantCreditOverride', 'decideCreditOverride'])(
  "rejects a seller's %s",
  async (type, { server }) => {
    const { seller } = await createRouteScenario(server);

    expect(await pushRawCommand(seller, type, {})).toMatchObject(FORBIDDEN);
  },
);

test("rejects a seller's void of another user's invoice", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const id = await sellUnits(scenario.admin, scenario, 1);
  await synchronizeSessions(scenario.admin);

  const outcome = await pushRawCommand(scenario.seller, 'voidInvoice', { id, reason: 'Mistake' });

  expect(outcome).toMatchObject(FORBIDDEN);
});

test("rejects a seller's void on the next day", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const id = await sellUnits(scenario.seller, scenario, 1);
  await synchronizeSessions(scenario.seller);
  server.clock.setTime('2027-01-13T15:00:00Z');

  const outcome = await pushRawCommand(scenario.seller, 'voidInvoice', { id, reason: 'Mistake' });

  expect(outcome).toMatchObject(FORBIDDEN);
});

test("rejects a seller's cancellation of another user's invoice", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(scenario.admin, scenario, 1);
  await synchronizeSessions(scenario.admin);
  const payload = buildCreditNotePayload(scenario, orderId, { kind: 'cancellation' });

  expect(await pushRawCommand(scenario.seller, 'issueCreditNote', payload)).toMatchObject(FORBIDDEN);
});

test("rejects a seller's void of another user's credit note", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller } = scenario;
  const id = await returnUnits(admin, await sellUnits(admin, scenario, 1), 1);
  await synchronizeSessions(admin);

  expect(await pushRawCommand(seller, 'voidCreditNote', { id, reason: 'Mistake' })).toMatchObject(FORBIDDEN);
});

test("rejects the cancellation of another seller's pre-order", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const id = await preorderUnits(scenario.seller, scenario, 1);
  await synchronizeSessions(scenario.seller);
  const otherSeller = await addTestUser(server, scenario.admin);

  const outcome = await pushRawCommand(otherSeller, 'cancelPreorder', { id, reason: 'Mistake' });

  expect(outcome).toMatchObject(FORBIDDEN);
});

test("rejects an override request for another seller's customer", async ({ server }) => {
  const { admin, customerId } = await createRouteScenario(server);
  const otherSeller = await addTestUser(server, admin);
  const payload = { id: 'override', customerId, amountCents: 10_00, reason: 'Holiday order' };

  expect(await pushRawCommand(otherSeller, 'requestCreditOverride', payload)).toMatchObject(FORBIDDEN);
});

test("rejects a credit note for another invoice's line", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  const orderId = await sellUnits(seller, scenario, 1);
  const orderLineId = `${await sellUnits(seller, scenario, 1)}:0`;
  await synchronizeSessions(seller);

  const outcome = await pushRawCommand(
    seller,
    'issueCreditNote',
    buildCreditNotePayload(scenario, orderId, { orderLineId }),
  );

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'malformed' });
});

test('flags a credit note above the invoiced price', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(scenario.seller, scenario, 2);
  await synchronizeSessions(scenario.seller);
  const payload = buildCreditNotePayload(scenario, orderId, { totalCents: 15_00 });

  expect((await pushRawCommand(scenario.seller, 'issueCreditNote', payload)).status).toBe('flagged');
});
