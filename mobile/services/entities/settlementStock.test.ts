import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { buildInvoiceInput, createRouteScenario, getStockUnits } from '@carreta/dev/testing/routeScenario';
import { QUANTITY_SCALE } from '@carreta/domain/models/primitives';
import { expect } from 'vitest';
import { issueInvoice } from './invoiceService';
import { approveSettlement } from './settlementService';
import { transferStock } from './stockService';

const HOUR_MS = 60 * 60 * 1000;

/** Starts and closes a run with the given counts of the scenario's product, without syncing. */
async function completeRun(server, scenario, { openingUnits, closingUnits, unloadWarehouseId }) {
  const buildCounts = (units) =>
    units === undefined ? {} : { [scenario.productId]: units * QUANTITY_SCALE };
  server.clock.advanceTime(HOUR_MS);
  const runId = await startScenarioRun(scenario, { countedQuantities: buildCounts(openingUnits) });
  await closeBalancedRun(scenario.seller, runId, {
    countedQuantities: buildCounts(closingUnits),
    unloadWarehouseId,
  });
  server.clock.advanceTime(HOUR_MS);
  return runId;
}

async function approveRuns({ admin, seller }, ...runIds) {
  await synchronizeSessions(seller, admin);
  for (const runId of runIds) {
    await approveSettlement(admin, runId);
  }
  await synchronizeSessions(admin);
}

function getTruckUnits({ admin, truckId, productId }) {
  return getStockUnits(admin, truckId, productId);
}

function listAdjustments({ admin }) {
  return admin.reader
    .selectFrom('stockMoves')
    .innerJoin('stockMoveCosts', 'stockMoveCosts.id', 'stockMoves.id')
    .select(['fromLocationId', 'toLocationId', 'quantity', 'costCents'])
    .where('kind', '=', 'adjust')
    .execute();
}

test('leaves the stock level unchanged until approval', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });

  await completeRun(server, scenario, { closingUnits: 18 });
  await synchronizeSessions(scenario.seller, scenario.admin);

  expect(await getTruckUnits(scenario)).toBe(20);
});

test('posts a loss as a costed move out of the truck', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20, unitCost: '4' });

  await approveRuns(scenario, await completeRun(server, scenario, { closingUnits: 18 }));

  expect(await listAdjustments(scenario)).toEqual([
    { fromLocationId: scenario.truckId, toLocationId: null, quantity: 2000, costCents: 8_00 },
  ]);
});

test('posts a gain as a costed move into the truck', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20, unitCost: '4' });

  await approveRuns(scenario, await completeRun(server, scenario, { closingUnits: 21 }));

  expect(await listAdjustments(scenario)).toEqual([
    { fromLocationId: null, toLocationId: scenario.truckId, quantity: 1000, costCents: 4_00 },
  ]);
});

test('posts an opening difference once', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });

  await approveRuns(scenario, await completeRun(server, scenario, { openingUnits: 18, closingUnits: 18 }));

  expect(await getTruckUnits(scenario)).toBe(18);
});

test('does not repeat the difference of an earlier unapproved closing', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const firstRunId = await completeRun(server, scenario, { closingUnits: 18 });
  const secondRunId = await completeRun(server, scenario, { closingUnits: 17 });

  await approveRuns(scenario, secondRunId, firstRunId);

  expect(await getTruckUnits(scenario)).toBe(17);
});

test('does not repeat a difference approved while the seller was offline', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  await approveRuns(scenario, await completeRun(server, scenario, { closingUnits: 18 }));

  await approveRuns(scenario, await completeRun(server, scenario, { closingUnits: 17 }));

  expect(await getTruckUnits(scenario)).toBe(17);
});

test("does not repeat another user's difference that the phone had not received", async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const sellerRunId = await completeRun(server, scenario, { closingUnits: 18 });
  const adminRunId = await completeRun(server, { ...scenario, seller: scenario.admin }, { openingUnits: 18 });

  await approveRuns(scenario, sellerRunId, adminRunId);

  expect(await getTruckUnits(scenario)).toBe(18);
});

test('excludes a load made after the count from the difference', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const { admin, warehouseId, truckId, productId } = scenario;
  const runId = await completeRun(server, scenario, { closingUnits: 18 });
  await transferStock(admin, {
    fromLocationId: warehouseId,
    toLocationId: truckId,
    lines: [{ productId, quantity: 10_000 }],
  });
  await synchronizeSessions(admin);

  await approveRuns(scenario, runId);

  expect(await getTruckUnits(scenario)).toBe(28);
});

test('ignores a second approval', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const runId = await completeRun(server, scenario, { closingUnits: 18 });

  await approveRuns(scenario, runId, runId);

  expect(await getTruckUnits(scenario)).toBe(18);
});

test('unloads the counted quantity to the warehouse', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20, warehouseUnits: 50 });
  const { admin, seller, warehouseId, productId } = scenario;

  await completeRun(server, scenario, { closingUnits: 18, unloadWarehouseId: warehouseId });
  await synchronizeSessions(seller, admin);

  expect(await getStockUnits(admin, warehouseId, productId)).toBe(68);
});

test.for([18, 22])(
  'empties the truck on approval of an unload of %i of 20 units',
  async (closingUnits, { server }) => {
    const scenario = await createRouteScenario(server, { truckUnits: 20 });

    await approveRuns(
      scenario,
      await completeRun(server, scenario, { closingUnits, unloadWarehouseId: scenario.warehouseId }),
    );

    expect(await getTruckUnits(scenario)).toBe(0);
  },
);

test('allows selling while a closing awaits approval', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  await completeRun(server, scenario, { closingUnits: 18 });
  await startScenarioRun(scenario);

  const result = await issueInvoice(scenario.seller, buildInvoiceInput(scenario, 18));

  expect(result.ok).toBe(true);
});
