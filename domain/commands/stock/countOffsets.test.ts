import { addTestUser, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, getStockUnits, sellUnits } from '@carreta/dev/testing/routeScenario';
import { approveSettlement } from '@carreta/mobile/services/entities/settlementService';
import { adjustStock, transferStock } from '@carreta/mobile/services/entities/stockService';
import { expect } from 'vitest';
import { QUANTITY_SCALE } from '../../models/primitives';

const HOUR_MS = 60 * 60 * 1000;

/** Counts the truck an hour later, without syncing. */
async function countTruck(server, session, { truckId, productId }, countedUnits) {
  server.clock.advanceTime(HOUR_MS);
  const quantityChange = (countedUnits - (await getStockUnits(session, truckId, productId))) * QUANTITY_SCALE;
  const lines = [{ productId, quantityChange, countedQuantity: countedUnits * QUANTITY_SCALE }];
  await adjustStock(session, { locationId: truckId, reason: 'Count', lines });
  server.clock.advanceTime(HOUR_MS);
}

async function getSyncedTruckUnits({ admin, truckId, productId }) {
  await synchronizeSessions(admin);
  return getStockUnits(admin, truckId, productId);
}

test('subtracts a sale once when it arrives after a later count', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  await sellUnits(scenario.seller, scenario, 15);
  await countTruck(server, scenario.admin, scenario, 4);

  await synchronizeSessions(scenario.admin, scenario.seller);

  expect(await getSyncedTruckUnits(scenario)).toBe(4);
  expect(await scenario.admin.reader.listRows('reviewItems')).toEqual([]);
});

test('subtracts a sale once when the counting phone had not received it', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  await sellUnits(scenario.seller, scenario, 15);
  await countTruck(server, scenario.admin, scenario, 4);

  await synchronizeSessions(scenario.seller, scenario.admin);

  expect(await getSyncedTruckUnits(scenario)).toBe(4);
});

test('posts no move for a count that an unreceived sale explains', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  await sellUnits(scenario.seller, scenario, 15);
  await countTruck(server, scenario.admin, scenario, 5);

  await synchronizeSessions(scenario.seller, scenario.admin);

  const moves = await scenario.admin.reader.listRows('stockMoves');
  expect(moves.filter((move) => move.kind === 'adjust')).toEqual([]);
});

test('subtracts a sale that was made after the count', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  await countTruck(server, scenario.admin, scenario, 18);
  await sellUnits(scenario.seller, scenario, 5);

  await synchronizeSessions(scenario.admin, scenario.seller);

  expect(await getSyncedTruckUnits(scenario)).toBe(13);
});

test.for(['sale', 'count'])(
  'subtracts a sale made while a count was unsaved, with the %s arriving first',
  async (first, { server }) => {
    const scenario = await createRouteScenario(server, { truckUnits: 20 });
    const { admin, seller, truckId, productId } = scenario;
    server.clock.advanceTime(2 * HOUR_MS);
    await sellUnits(seller, scenario, 5);
    const lines = [{ productId, quantityChange: -2000, countedQuantity: 18_000, countAgeMs: HOUR_MS }];
    await adjustStock(admin, { locationId: truckId, reason: 'Count', lines });

    await synchronizeSessions(...(first === 'sale' ? [seller, admin] : [admin, seller]));

    expect(await getSyncedTruckUnits(scenario)).toBe(13);
  },
);

test.for(['earlier', 'later'])(
  'posts a difference that two administrators count once, with the %s count first',
  async (first, { server }) => {
    const scenario = await createRouteScenario(server, { truckUnits: 20 });
    const admins = [scenario.admin, await addTestUser(server, scenario.admin, { role: 'admin' })];
    await countTruck(server, admins[0], scenario, 18);
    await countTruck(server, admins[1], scenario, 17);

    await synchronizeSessions(...(first === 'earlier' ? admins : admins.toReversed()));

    expect(await getSyncedTruckUnits(scenario)).toBe(17);
  },
);

test("posts a closing's difference once when a later count arrived first", async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const { admin, seller, productId } = scenario;
  const runId = await startScenarioRun(scenario);
  await closeBalancedRun(seller, runId, { countedQuantities: { [productId]: 18 * QUANTITY_SCALE } });
  await countTruck(server, admin, scenario, 18);
  await synchronizeSessions(admin, seller, admin);

  await approveSettlement(admin, runId);

  expect(await getSyncedTruckUnits(scenario)).toBe(18);
});

test("subtracts a sale once when it arrives after the next driver's count", async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const { admin, seller, productId } = scenario;
  await sellUnits(seller, scenario, 5);
  server.clock.advanceTime(HOUR_MS);
  const countedQuantities = { [productId]: 15 * QUANTITY_SCALE };
  const runId = await startScenarioRun({ ...scenario, seller: admin }, { countedQuantities });
  await closeBalancedRun(admin, runId);

  await synchronizeSessions(admin, seller);

  expect(await getSyncedTruckUnits(scenario)).toBe(15);
});

/** The seller reports 30 instead of 20 at the start, before the administrator's load of 10 reaches the server. */
async function countUnsentLoad(server) {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const { admin, seller, productId, warehouseId, truckId } = scenario;
  const lines = [{ productId, quantity: 10 * QUANTITY_SCALE }];
  await transferStock(admin, { fromLocationId: warehouseId, toLocationId: truckId, lines });
  server.clock.advanceTime(HOUR_MS);
  const runId = await startScenarioRun(scenario, { countedQuantities: { [productId]: 30 * QUANTITY_SCALE } });
  await synchronizeSessions(seller, admin, seller);
  return { ...scenario, runId };
}

test('makes a load available for sale when it arrives after the opening count', async ({ server }) => {
  const { seller, truckId, productId } = await countUnsentLoad(server);

  expect(await getStockUnits(seller, truckId, productId)).toBe(30);
});

test('posts no move for an opening difference that a late load explains', async ({ server }) => {
  const { admin, seller, runId } = await countUnsentLoad(server);
  await closeBalancedRun(seller, runId);
  await synchronizeSessions(seller, admin);

  await approveSettlement(admin, runId);

  await synchronizeSessions(admin);
  const moves = await admin.reader.listRows('stockMoves');
  expect(moves.filter((move) => move.kind === 'adjust')).toEqual([]);
});
