import {
  addTestUser,
  createTestCompany,
  signInOnNewDevice,
  synchronizeSessions,
} from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { collectCents, getDueCents, returnUnits } from '@carreta/dev/testing/salesActions';
import { historyEndpoint } from '@carreta/domain/api/sync';
import { expect } from 'vitest';
import { downloadHistory } from './downloadHistory';

async function createOldSale(server, terms = 'cash') {
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(scenario.seller, scenario, 3, terms);
  await synchronizeSessions(scenario.seller);
  server.clock.setTime('2027-03-01T15:00:00Z');
  return { ...scenario, orderId, newPhone: await signInOnNewDevice(server, scenario.admin.email) };
}

test("adds a customer's invoice from before the phone's history", async ({ server }) => {
  const { newPhone, customerId, orderId } = await createOldSale(server);

  await downloadHistory(newPhone, customerId);

  expect(await newPhone.reader.findRow('orders', orderId)).toMatchObject({ totalCents: 30_00 });
});

test('lets a downloaded invoice be returned', async ({ server }) => {
  const { newPhone, orderId } = await createOldSale(server);
  await downloadHistory(newPhone, orderId);

  const creditNoteId = await returnUnits(newPhone, orderId, 1);

  await synchronizeSessions(newPhone);
  expect(await newPhone.reader.findRow('creditNotes', creditNoteId)).toMatchObject({ totalCents: 10_00 });
});

test('keeps the effect of a pending command', async ({ server }) => {
  const sale = await createOldSale(server, 'credit');
  await collectCents(sale.newPhone, sale, 10_00);

  await downloadHistory(sale.newPhone, sale.customerId);

  expect(await getDueCents(sale.newPhone, sale.orderId)).toBe(20_00);
});

test("sends nothing of another seller's customer", async ({ server }) => {
  const { admin, customerId } = await createOldSale(server);
  const otherSeller = await addTestUser(server, admin);

  expect(await otherSeller.api.sendRequest(historyEndpoint, { id: customerId })).toEqual([]);
});

test("sends nothing of another company's invoice", async ({ server }) => {
  const { orderId } = await createOldSale(server);
  const otherAdmin = await createTestCompany(server);

  expect(await otherAdmin.api.sendRequest(historyEndpoint, { id: orderId })).toEqual([]);
});
