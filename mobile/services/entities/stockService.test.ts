import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { createRouteScenario, getStockUnits, sellUnits } from '@carreta/dev/testing/routeScenario';
import { summarizeStock } from '@carreta/domain/rules/stockSummary';
import { expect } from 'vitest';
import { listStockedProducts } from '../queries/productListQueries';
import { adjustStock, receiveStock, transferStock } from './stockService';
import { createTruck } from './truckService';

function receiveUnits({ admin, warehouseId, productId }, unitCount, unitCost) {
  return receiveStock(admin, {
    warehouseId,
    supplierReference: null,
    lines: [{ productId, quantity: unitCount * 1000, unitCost }],
  });
}

function buildTruckAdjustment({ truckId, productId }, unitChange) {
  return {
    locationId: truckId,
    reason: 'Stock count',
    lines: [{ productId, quantityChange: unitChange * 1000 }],
  };
}

function getMove(session, kind) {
  return session.reader
    .selectFrom('stockMoves')
    .selectAll()
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
}

async function getUnitCost({ admin, productId }) {
  await synchronizeSessions(admin);
  return (await admin.reader.getRow('productCosts', productId)).unitCost;
}

test('includes the stock on trucks in the average cost', async ({ server }) => {
  const scenario = await createRouteScenario(server, { unitCost: '10', warehouseUnits: 0, truckUnits: 10 });

  await receiveUnits(scenario, 10, '20');

  expect(await getUnitCost(scenario)).toBe('15');
});

test('values the stock left after a sale at the average cost', async ({ server }) => {
  const scenario = await createRouteScenario(server, { unitCost: '10', warehouseUnits: 0, truckUnits: 10 });
  const { admin, warehouseId, truckId, productId } = scenario;
  await receiveUnits(scenario, 10, '20');
  await transferStock(admin, {
    fromLocationId: warehouseId,
    toLocationId: truckId,
    lines: [{ productId, quantity: 10_000 }],
  });

  await sellUnits(admin, scenario, 15);

  expect(
    summarizeStock(await listStockedProducts(admin, { scope: 'all', locationId: null })).valueCents,
  ).toBe(75_00);
});

test('takes the received cost after the stock was oversold', async ({ server }) => {
  const scenario = await createRouteScenario(server, { warehouseUnits: 0, truckUnits: 2 });
  await sellUnits(scenario.seller, scenario, 2);
  await sellUnits(scenario.admin, scenario, 2);
  await synchronizeSessions(scenario.seller, scenario.admin);

  await receiveUnits(scenario, 20, '3.30');

  expect(await getUnitCost(scenario)).toBe('3.3');
});

test('refuses a transfer above the stock of its source', async ({ server }) => {
  const { admin, warehouseId, truckId, productId } = await createRouteScenario(server);

  const result = await transferStock(admin, {
    fromLocationId: warehouseId,
    toLocationId: truckId,
    lines: [{ productId, quantity: 51_000 }],
  });

  expect(result.error).toEqual({
    code: 'insufficient_stock',
    shortages: [{ productId, availableQuantity: 50_000 }],
  });
});

test('records a move from a truck to a warehouse as an unload', async ({ server }) => {
  const { admin, warehouseId, truckId, productId } = await createRouteScenario(server);

  await transferStock(admin, {
    fromLocationId: truckId,
    toLocationId: warehouseId,
    lines: [{ productId, quantity: 5_000 }],
  });

  expect((await getMove(admin, 'unload')).quantity).toBe(5_000);
});

test('records a move between trucks as a transfer', async ({ server }) => {
  const { admin, truckId, productId } = await createRouteScenario(server);
  const toLocationId = await createTruck(admin, {
    name: 'Truck B',
    plate: 'CL 1',
    sellerId: null,
    archivedAt: null,
  });

  await transferStock(admin, {
    fromLocationId: truckId,
    toLocationId,
    lines: [{ productId, quantity: 5_000 }],
  });

  expect((await getMove(admin, 'transfer')).quantity).toBe(5_000);
});

test('records a gain as a move into the location', async ({ server }) => {
  const scenario = await createRouteScenario(server);

  await adjustStock(scenario.admin, buildTruckAdjustment(scenario, 2));

  expect(await getMove(scenario.admin, 'adjust')).toMatchObject({
    fromLocationId: null,
    toLocationId: scenario.truckId,
    quantity: 2_000,
  });
});

test('records a loss as a move out of the location', async ({ server }) => {
  const scenario = await createRouteScenario(server);

  await adjustStock(scenario.admin, buildTruckAdjustment(scenario, -3));

  expect(await getMove(scenario.admin, 'adjust')).toMatchObject({
    fromLocationId: scenario.truckId,
    toLocationId: null,
    quantity: 3_000,
  });
});

test('costs an adjustment at the average', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin } = scenario;

  await adjustStock(admin, buildTruckAdjustment(scenario, -3));
  await synchronizeSessions(admin);

  const { id } = await getMove(admin, 'adjust');
  expect(await admin.reader.getRow('stockMoveCosts', id)).toMatchObject({ unitCost: '4', costCents: 12_00 });
});

test('keeps a sale that syncs after an adjustment', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller, truckId, productId } = scenario;
  await sellUnits(seller, scenario, 5);
  await adjustStock(admin, buildTruckAdjustment(scenario, -3));

  await synchronizeSessions(admin, seller);

  expect(await getStockUnits(seller, truckId, productId)).toBe(12);
});

test('rejects an adjustment with a blank reason', async ({ server }) => {
  const scenario = await createRouteScenario(server);

  const outcome = await pushRawCommand(scenario.admin, 'adjustStock', {
    ...buildTruckAdjustment(scenario, 1),
    id: 'adjustment',
    reason: ' ',
  });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'malformed' });
});

test("rejects a seller's adjustment of their own truck", async ({ server }) => {
  const scenario = await createRouteScenario(server);

  const outcome = await pushRawCommand(scenario.seller, 'adjustStock', {
    ...buildTruckAdjustment(scenario, -1),
    id: 'adjustment',
  });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test("rejects a seller's load of their own truck", async ({ server }) => {
  const { seller, warehouseId, truckId, productId } = await createRouteScenario(server);

  const outcome = await pushRawCommand(seller, 'transferStock', {
    id: 'load',
    fromLocationId: warehouseId,
    toLocationId: truckId,
    lines: [{ productId, quantity: 1_000 }],
  });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});
