import { addTestUser, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildCustomerFields } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { listReviewKinds } from '@carreta/dev/testing/salesActions';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createCustomer, updateCustomer } from './customerService';
import { recordVisit, startRouteRun } from './routeRunService';
import { updateRoute } from './routeService';
import { listRunStops } from '../queries/stopQueries';

async function listStops(session, routeRunId) {
  return listRunStops(session.reader, await session.reader.getRow('routeRuns', routeRunId));
}

function buildSkip(routeRunId, customerId) {
  return { routeRunId, customerId, status: 'skipped', reason: 'closed', note: null };
}

test("starts with the route's customers as pending stops", async ({ server }) => {
  const scenario = await createRouteScenario(server);

  const runId = await startScenarioRun(scenario);

  expect(await listStops(scenario.seller, runId)).toMatchObject([
    { name: 'Pulpería La Esquina', status: 'pending', stopNumber: 1 },
  ]);
});

test('omits an archived customer from the stops', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const runId = await startScenarioRun(scenario);
  await updateCustomer(scenario.admin, scenario.customerId, { archivedAt: '2027-01-12T15:00:00.000Z' });

  await synchronizeSessions(scenario.admin, scenario.seller);

  expect(await listStops(scenario.seller, runId)).toEqual([]);
});

test('refuses to start while an earlier run is open', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await startScenarioRun(scenario);

  const result = await startRouteRun(scenario.seller, {
    routeId: null,
    truckId: scenario.truckId,
    openingCashCents: 0,
  });

  expect(result).toEqual({ ok: false, error: { code: 'route_run_open' } });
});

test('appends a customer added to the route during the run', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const runId = await startScenarioRun(scenario);

  await createCustomer(scenario.seller, buildCustomerFields({ name: 'Soda El Parque' }), scenario.routeId);

  expect((await listStops(scenario.seller, runId))[1]).toMatchObject({
    name: 'Soda El Parque',
    status: 'pending',
    isUnplanned: false,
  });
});

test('lists a visit outside the route as an unplanned stop', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const runId = await startScenarioRun(scenario, { routeId: null });

  await sellUnits(scenario.seller, scenario, 1);

  expect(await listStops(scenario.seller, runId)).toMatchObject([{ status: 'visited', isUnplanned: true }]);
});

test('marks a skipped stop as visited after a sale', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const runId = await startScenarioRun(scenario);
  await recordVisit(scenario.seller, buildSkip(runId, scenario.customerId));

  await sellUnits(scenario.seller, scenario, 1);

  expect(await listStops(scenario.seller, runId)).toMatchObject([{ status: 'visited', reason: null }]);
});

test('ignores a skip of a visited stop', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const runId = await startScenarioRun(scenario);
  await sellUnits(scenario.seller, scenario, 1);

  await recordVisit(scenario.seller, buildSkip(runId, scenario.customerId));

  expect(await listStops(scenario.seller, runId)).toMatchObject([{ status: 'visited' }]);
});

test('flags a run on a route that was reassigned before sync', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller, routeId } = scenario;
  await startScenarioRun(scenario);
  await updateRoute(admin, routeId, { sellerId: admin.userId });

  await synchronizeSessions(admin, seller, admin);

  expect(await listReviewKinds(admin)).toEqual(['reassigned_route']);
});

test("flags a run on another seller's truck", async ({ server }) => {
  const { admin, truckId } = await createRouteScenario(server);
  const otherSeller = await addTestUser(server, admin);

  await pushRawCommand(otherSeller, 'startRouteRun', {
    id: randomUUID(),
    routeId: null,
    truckId,
    openingCashCents: 0,
    customerIds: [],
  });
  await synchronizeSessions(admin);

  expect(await listReviewKinds(admin)).toEqual(['reassigned_truck']);
});

test("rejects a visit on another seller's run", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const runId = await startScenarioRun(scenario);
  await synchronizeSessions(scenario.seller);
  const otherSeller = await addTestUser(server, scenario.admin);

  const outcome = await pushRawCommand(otherSeller, 'recordVisit', buildSkip(runId, scenario.customerId));

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});
