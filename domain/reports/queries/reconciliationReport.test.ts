import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { runOnBothDatabases, tabulateRows } from '@carreta/dev/testing/reports';
import { closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import { voidInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { approveSettlement } from '@carreta/mobile/services/entities/settlementService';
import { expect } from 'vitest';
import { getDayRange } from '../dateRanges';

test('accounts for every move from the load to the closing stock', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const { admin, seller, productId, warehouseId } = scenario;
  const runId = await startScenarioRun(scenario);
  const orderId = await sellUnits(seller, scenario, 8);
  await returnUnits(seller, orderId, 3);
  await returnUnits(seller, orderId, 1, 'damaged');
  await closeBalancedRun(seller, runId, {
    countedQuantities: { [productId]: 13_000 },
    unloadWarehouseId: warehouseId,
  });
  await synchronizeSessions(seller, admin);
  await approveSettlement(admin, runId);

  const { totals } = await runOnBothDatabases(admin, 'reconciliation');

  expect(totals).toMatchObject({
    openingQuantity: 0,
    loadedQuantity: 20_000,
    returnedQuantity: 3000,
    soldQuantity: 8000,
    unloadedQuantity: 13_000,
    adjustedQuantity: -2000,
    closingQuantity: 0,
  });
});

test('shows a shortage before it is approved', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const { seller, productId } = scenario;
  await closeBalancedRun(seller, await startScenarioRun(scenario), {
    countedQuantities: { [productId]: 18_000 },
  });

  const { rows } = await runOnBothDatabases(seller, 'reconciliation', { grouping: 'product' });

  expect(tabulateRows(rows, 'closingQuantity', 'countedQuantity', 'shortageQuantity')).toEqual([
    ['Agua Volcán 600 ml', 20_000, 18_000, 2000],
  ]);
});

test('reconciles a past day without the moves around it', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  server.clock.setTime('2027-01-13T15:00:00Z');
  await sellUnits(scenario.admin, scenario, 5);
  server.clock.setTime('2027-01-14T15:00:00Z');
  await sellUnits(scenario.admin, scenario, 7);

  const { rows } = await runOnBothDatabases(scenario.admin, 'reconciliation', getDayRange('2027-01-13'));

  expect(tabulateRows(rows, 'openingQuantity', 'soldQuantity', 'closingQuantity', 'soldPercent')).toEqual([
    ['Truck A', 20_000, 5000, 15_000, 25],
  ]);
});

test('does not count a voided invoice as sold', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await voidInvoice(scenario.seller, await sellUnits(scenario.seller, scenario, 5), 'Wrong customer');

  const { totals } = await runOnBothDatabases(scenario.seller, 'reconciliation');

  expect(totals).toMatchObject({ soldQuantity: 0, closingQuantity: 20_000 });
});

test("keeps a colleague's sales from the same truck out of a seller's own", async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  await sellUnits(scenario.admin, scenario, 7);
  await synchronizeSessions(scenario.admin);
  await sellUnits(scenario.seller, scenario, 2);

  const { totals } = await runOnBothDatabases(scenario.seller, 'reconciliation');

  expect(totals).toMatchObject({
    openingQuantity: 0,
    soldQuantity: 2000,
    otherQuantity: -7000,
    closingQuantity: 11_000,
  });
});

test('counts a truck with an open run as on route', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await startScenarioRun(scenario);
  await synchronizeSessions(scenario.seller);

  const { totals } = await runOnBothDatabases(scenario.admin, 'reconciliation');

  expect(totals).toMatchObject({ onRouteCount: 1, truckCount: 1 });
});
