import { signInOnNewDevice, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect } from 'vitest';
import { updateCustomer } from './customerService';
import { listPriceLists } from '../queries/priceListQueries';
import { createPriceList, setPriceOverride, updatePriceList } from './priceListService';

/** The scenario's customer pays 8 instead of 10. */
async function createPriceListScenario(server) {
  const scenario = await createRouteScenario(server);
  const { admin, customerId, productId } = scenario;
  const priceListId = await createPriceList(admin, 'Mayoreo');
  await setPriceOverride(admin, { priceListId, productId, price: '8' });
  await updateCustomer(admin, customerId, { priceListId });
  await synchronizeSessions(admin);
  return { ...scenario, priceListId };
}

async function invoiceOneUnit(scenario) {
  const { admin, seller } = scenario;
  await synchronizeSessions(admin, seller);
  return seller.reader.getRow('orders', await sellUnits(seller, scenario, 1));
}

test("invoices at the price of the customer's list", async ({ server }) => {
  const scenario = await createPriceListScenario(server);

  expect((await invoiceOneUnit(scenario)).totalCents).toBe(8_00);
});

test('invoices at the base price after the override is removed', async ({ server }) => {
  const scenario = await createPriceListScenario(server);
  const { admin, priceListId, productId } = scenario;
  server.clock.advanceTime(60_000);

  await setPriceOverride(admin, { priceListId, productId, price: null });

  expect((await invoiceOneUnit(scenario)).totalCents).toBe(10_00);
});

test('invoices at the base price while the list is archived', async ({ server }) => {
  const scenario = await createPriceListScenario(server);

  await updatePriceList(scenario.admin, scenario.priceListId, { archivedAt: '2027-01-12T15:00:00.000Z' });

  expect((await invoiceOneUnit(scenario)).totalCents).toBe(10_00);
});

test('keeps the later override when the earlier one syncs last', async ({ server }) => {
  const scenario = await createPriceListScenario(server);
  const { admin, priceListId, productId } = scenario;
  const secondDevice = await signInOnNewDevice(server, admin.email);
  await setPriceOverride(admin, { priceListId, productId, price: '7' });
  server.clock.advanceTime(60_000);
  await setPriceOverride(secondDevice, { priceListId, productId, price: '9' });

  await synchronizeSessions(secondDevice, admin);

  expect((await invoiceOneUnit(scenario)).totalCents).toBe(9_00);
});

test('counts the overrides of a list beside its customers', async ({ server }) => {
  const { admin } = await createPriceListScenario(server);

  expect(await listPriceLists(admin)).toMatchObject([{ overrideCount: 1, customerCount: 1 }]);
});

test("rejects a seller's new price list", async ({ server }) => {
  const { seller } = await createRouteScenario(server);

  const outcome = await pushRawCommand(seller, 'createPriceList', {
    id: 'new',
    fields: { name: 'Amigos', archivedAt: null },
  });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test("rejects a seller's edit of a price list", async ({ server }) => {
  const { seller, priceListId } = await createPriceListScenario(server);

  const outcome = await pushRawCommand(seller, 'updatePriceList', {
    id: priceListId,
    changes: { name: 'Amigos' },
  });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test("rejects a seller's price override", async ({ server }) => {
  const { seller, priceListId, productId } = await createPriceListScenario(server);

  const outcome = await pushRawCommand(seller, 'setPriceOverride', { priceListId, productId, price: '1' });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});
