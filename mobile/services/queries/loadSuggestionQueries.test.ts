import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { preorderUnits } from '@carreta/dev/testing/salesActions';
import { expect } from 'vitest';
import { findLoadSuggestion } from './loadSuggestionQueries';

async function findSuggestionAfterSync(scenario) {
  await synchronizeSessions(scenario.seller, scenario.admin);
  return findLoadSuggestion(scenario.admin, { ...scenario, today: '2027-01-12' });
}

test("suggests tomorrow's load once today's run is closed", async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const routeRunId = await startScenarioRun(scenario);
  await sellUnits(scenario.seller, scenario, 15);
  await closeBalancedRun(scenario.seller, routeRunId);

  expect(await findSuggestionAfterSync(scenario)).toMatchObject({
    date: '2027-01-13',
    lines: [{ quantity: 10_000 }],
  });
});

test('counts only the pre-orders that are due', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 0 });
  await preorderUnits(scenario.seller, scenario, 6, '2027-01-12');
  await preorderUnits(scenario.seller, scenario, 9, '2027-01-20');

  expect(await findSuggestionAfterSync(scenario)).toMatchObject({
    preorderCount: 1,
    lines: [{ quantity: 6_000 }],
  });
});

test('suggests nothing for a route without history', async ({ server }) => {
  expect(await findSuggestionAfterSync(await createRouteScenario(server))).toBeNull();
});
