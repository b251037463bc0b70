import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { getBusinessDate } from '@carreta/domain/utils/dates';
import { expect } from 'vitest';
import { listTeam } from './teamQueries';

function listTodaysTeam(admin) {
  return listTeam(admin, getBusinessDate(admin.runtime.getTime(), 'America/Costa_Rica'));
}

test('sellers come before administrators', async ({ server }) => {
  const { admin } = await createRouteScenario(server);

  const team = await listTodaysTeam(admin);

  expect(team.map((user) => user.name)).toEqual(['Luis Mora', 'Ana Rojas']);
});

test("a seller on route has today's sales", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await startScenarioRun(scenario);
  await sellUnits(scenario.seller, scenario, 3);
  await synchronizeSessions(scenario.seller, scenario.admin);

  const [seller] = await listTodaysTeam(scenario.admin);

  expect(seller).toMatchObject({ isOnRoute: true, routeCount: 1, todaySalesCents: 30_00 });
});
