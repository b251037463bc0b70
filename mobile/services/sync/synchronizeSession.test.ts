import { addTestUser, signInOnNewDevice, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildCustomerFields } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario, getStockUnits, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect, vi } from 'vitest';
import { listUnsyncedChanges } from './outbox';
import { pullChanges } from './pullChanges';
import { synchronizeSession } from './synchronizeSession';
import { updateSyncState } from '../database/syncState';
import { createCustomer, updateCustomer } from '../entities/customerService';
import { updateRoute } from '../entities/routeService';
import { transferStock } from '../entities/stockService';

function listRows(session, table) {
  return session.reader.selectFrom(table).selectAll().execute();
}

/** The truck holds 5 units, and two offline phones sell 4 each. */
async function oversellFromTwoPhones(server) {
  const scenario = await createRouteScenario(server, { truckUnits: 5 });
  await sellUnits(scenario.seller, scenario, 4);
  await sellUnits(scenario.admin, scenario, 4);
  await synchronizeSessions(scenario.seller, scenario.admin);
  return scenario;
}

function loadTruck({ admin, warehouseId, truckId, productId }, quantity) {
  return transferStock(admin, {
    fromLocationId: warehouseId,
    toLocationId: truckId,
    lines: [{ productId, quantity }],
  });
}

test('keeps both sales of the same goods', async ({ server }) => {
  const { admin } = await oversellFromTwoPhones(server);

  expect(await listRows(admin, 'orders')).toHaveLength(2);
  expect(await listUnsyncedChanges(admin)).toEqual([]);
});

test('creates one review item for oversold stock', async ({ server }) => {
  const { admin } = await oversellFromTwoPhones(server);

  expect(await listRows(admin, 'reviewItems')).toMatchObject([
    { kind: 'negative_stock', quantity: -3_000, resolvedAt: null },
  ]);
});

test('resolves oversold stock when a late load arrives', async ({ server }) => {
  const scenario = await oversellFromTwoPhones(server);
  const { admin, truckId, productId } = scenario;

  await loadTruck(scenario, 10_000);
  await synchronizeSession(admin);

  expect(await getStockUnits(admin, truckId, productId)).toBe(7);
  expect(await listRows(admin, 'reviewItems')).toMatchObject([{ resolvedAt: expect.any(String) }]);
});

test('undoes the local effect of a rejected command', async ({ server }) => {
  const { seller, customerId } = await createRouteScenario(server, {
    customer: { creditLimitCents: 100_00 },
  });
  await updateCustomer(seller, customerId, { creditLimitCents: 9999_00 });

  await synchronizeSession(seller);

  expect((await seller.reader.getRow('customers', customerId)).creditLimitCents).toBe(100_00);
});

test('needs no snapshot after a flagged sale', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 5 });
  await sellUnits(scenario.admin, scenario, 4);
  await synchronizeSession(scenario.admin);
  await sellUnits(scenario.seller, scenario, 4);
  const sendRequest = vi.spyOn(scenario.seller.api, 'sendRequest');

  await synchronizeSession(scenario.seller);

  expect(sendRequest.mock.settledResults).toMatchObject([{ value: { page: { snapshot: null } } }]);
});

test("receives another phone's change in the response to its push", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller, customerId } = scenario;
  await updateCustomer(admin, customerId, { phone: '8888 0000' });
  await synchronizeSession(admin);
  await sellUnits(seller, scenario, 1);
  const sendRequest = vi.spyOn(seller.api, 'sendRequest');

  await synchronizeSession(seller);

  expect(sendRequest).toHaveBeenCalledOnce();
  expect((await seller.reader.getRow('customers', customerId)).phone).toBe('8888 0000');
});

test('syncs the valid invoices behind a rejected command', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller, customerId } = scenario;
  await updateCustomer(seller, customerId, { creditLimitCents: 9999_00 });
  await sellUnits(seller, scenario, 1);
  await sellUnits(seller, scenario, 1);

  await synchronizeSession(seller);

  expect(await listRows(seller, 'orders')).toHaveLength(2);
  expect(await listUnsyncedChanges(seller)).toMatchObject([
    { subject: 'customer', status: 'rejected', reason: 'forbidden' },
  ]);
});

test('does not publish pulled rows over a pending command', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const { admin, seller, truckId, productId } = scenario;
  await loadTruck(scenario, 10_000);
  await synchronizeSession(admin);
  await sellUnits(seller, scenario, 3);

  await pullChanges(seller, () => {});

  expect(await getStockUnits(seller, truckId, productId)).toBe(17);
});

test('publishes staged rows once the pending command is pushed', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller, customerId } = scenario;
  await updateCustomer(admin, customerId, { phone: '8888 0000' });
  await synchronizeSession(admin);
  await sellUnits(seller, scenario, 3);
  await pullChanges(seller, () => {});

  await synchronizeSession(seller);

  expect((await seller.reader.getRow('customers', customerId)).phone).toBe('8888 0000');
});

test("moves a reassigned route's customers off the former seller's phone", async ({ server }) => {
  const { admin, seller, routeId } = await createRouteScenario(server);

  await updateRoute(admin, routeId, { sellerId: admin.userId });
  await synchronizeSessions(admin, seller);

  expect(await listRows(seller, 'customers')).toEqual([]);
});

test("delivers a reassigned route's open invoices to the new seller", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller, routeId } = scenario;
  const orderId = await sellUnits(seller, scenario, 2, 'credit');
  await synchronizeSession(seller);
  const newSeller = await addTestUser(server, admin);

  await updateRoute(admin, routeId, { sellerId: newSeller.userId });
  await synchronizeSessions(admin, newSeller);

  expect(await listRows(newSeller, 'orders')).toMatchObject([{ id: orderId, balanceDueCents: 20_00 }]);
});

test('needs no snapshot after a seller adds a customer', async ({ server }) => {
  const { seller, routeId } = await createRouteScenario(server);
  await createCustomer(seller, buildCustomerFields(), routeId);
  const sendRequest = vi.spyOn(seller.api, 'sendRequest');

  await synchronizeSession(seller);

  expect(sendRequest.mock.settledResults).toMatchObject([{ value: { page: { snapshot: null } } }]);
});

test('takes only the open invoices from beyond the history window', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 1, 'cash');
  const openOrderId = await sellUnits(scenario.seller, scenario, 1, 'credit');
  await synchronizeSession(scenario.seller);
  server.clock.setTime('2027-03-01T15:00:00Z');

  const newPhone = await signInOnNewDevice(server, scenario.seller.email);

  expect(await listRows(newPhone, 'orderLines')).toMatchObject([{ orderId: openOrderId }]);
});

test('resends acknowledged commands to a server that does not know its history token', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  await sellUnits(seller, scenario, 1);
  await synchronizeSession(seller);
  await updateSyncState(seller.database, { historyToken: '999:lost' });
  const sendRequest = vi.spyOn(seller.api, 'sendRequest');

  await synchronizeSession(seller);

  expect(sendRequest.mock.calls.flatMap(([, input]) => input.commands ?? [])).toMatchObject([
    { type: 'issueInvoice' },
  ]);
});
