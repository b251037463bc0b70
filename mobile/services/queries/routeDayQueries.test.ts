import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import { expect } from 'vitest';
import { getRouteDay, getRouteStartOptions } from './routeDayQueries';
import { refundCreditNote } from '../entities/creditNoteService';
import { createRoute } from '../entities/routeService';
import { createTruck } from '../entities/truckService';

const TODAY = '2027-01-12';

/** A run with a cash sale of 50, of which 20 was returned. */
async function createRunWithReturn(server) {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  await startScenarioRun(scenario);
  const creditNoteId = await returnUnits(seller, await sellUnits(seller, scenario, 5), 2);
  return { seller, creditNoteId };
}

test('deducts a return from the amount sold', async ({ server }) => {
  const { seller } = await createRunWithReturn(server);

  expect((await getRouteDay(seller, TODAY)).soldCents).toBe(30_00);
});

test('deducts a refund from the amount collected', async ({ server }) => {
  const { seller, creditNoteId } = await createRunWithReturn(server);

  await refundCreditNote(seller, { creditNoteId });

  expect((await getRouteDay(seller, TODAY)).collectedCents).toBe(30_00);
});

test("offers the previous run's opening cash", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await closeBalancedRun(scenario.seller, await startScenarioRun(scenario, { openingCashCents: 20_000_00 }));

  const options = await getRouteStartOptions(scenario.seller, scenario.routeId);

  expect(options.previousOpeningCashCents).toBe(20_000_00);
});

test("offers the seller's own truck before that of a route that they cover", async ({ server }) => {
  const { admin, seller, truckId } = await createRouteScenario(server);
  const otherTruckId = await createTruck(admin, {
    name: 'Fuso',
    plate: 'C 222',
    sellerId: null,
    archivedAt: null,
  });
  const fields = { name: 'Barva', weekdays: '', sellerId: seller.userId, archivedAt: null };
  await createRoute(admin, { ...fields, truckId: otherTruckId }, []);
  await synchronizeSessions(admin, seller);

  expect((await getRouteStartOptions(seller, null)).defaultTruckId).toBe(truckId);
});
