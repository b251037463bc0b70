import { test } from '@carreta/dev/testing/fixtures';
import { runOnBothDatabases, tabulateRows } from '@carreta/dev/testing/reports';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { receiveStock } from '@carreta/mobile/services/entities/stockService';
import { expect } from 'vitest';

test('values each location at average cost', async ({ server }) => {
  const { admin } = await createRouteScenario(server, { unitCost: '4', warehouseUnits: 50, truckUnits: 20 });

  const { rows } = await runOnBothDatabases(admin, 'stock');

  expect(tabulateRows(rows, 'valueCents')).toEqual([
    ['Main depot', 200_00],
    ['Truck A', 80_00],
  ]);
});

test('values a past day as it was then', async ({ server }) => {
  const scenario = await createRouteScenario(server, { unitCost: '4', warehouseUnits: 50, truckUnits: 20 });
  const { admin, warehouseId, productId } = scenario;
  server.clock.setTime('2027-01-13T15:00:00Z');
  await receiveStock(admin, {
    warehouseId,
    supplierReference: null,
    lines: [{ productId, quantity: 70_000, unitCost: '8' }],
  });
  await sellUnits(admin, scenario, 5);

  const { rows } = await runOnBothDatabases(admin, 'stock', { grouping: 'product', endDate: '2027-01-12' });

  expect(tabulateRows(rows, 'productQuantity', 'valueCents')).toEqual([
    ['Agua Volcán 600 ml', 70_000, 280_00],
  ]);
});

test("limits the valuation to the filtered seller's trucks", async ({ server }) => {
  const { admin, seller } = await createRouteScenario(server);

  const { rows } = await runOnBothDatabases(admin, 'stock', { filters: { seller: seller.userId } });

  expect(tabulateRows(rows, 'valueCents')).toEqual([['Truck A', 80_00]]);
});

test('compares the minimum with the stock of all locations together', async ({ server }) => {
  const { admin } = await createRouteScenario(server, {
    warehouseUnits: 50,
    truckUnits: 20,
    product: { minimumQuantity: 69_000 },
  });

  expect((await runOnBothDatabases(admin, 'lowStock')).rows).toEqual([]);
});

test('lists a product that sold out as out of stock', async ({ server }) => {
  const scenario = await createRouteScenario(server, {
    warehouseUnits: 0,
    truckUnits: 20,
    product: { minimumQuantity: 5000 },
  });
  await sellUnits(scenario.admin, scenario, 20);

  const { totals } = await runOnBothDatabases(scenario.admin, 'lowStock');

  expect(totals).toEqual({ lowStockCount: 1, outOfStockCount: 1 });
});
