import { test } from '@carreta/dev/testing/fixtures';
import { backdateSession } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import { expect } from 'vitest';
import { getDashboard, listDailySales } from './dashboard';

test('charts the net sales of every day in the range', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(backdateSession(scenario.admin, 2), scenario, 2);
  await returnUnits(scenario.admin, await sellUnits(scenario.admin, scenario, 5), 1);

  const days = await listDailySales(scenario.admin.reader, {
    startDate: '2027-01-10',
    endDate: '2027-01-12',
  });

  expect(days.map((day) => day.value)).toEqual([20_00, 0, 40_00]);
});

test('compares today with last week only up to the same time', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.admin, scenario, 4);
  server.clock.setTime('2027-01-12T22:00:00Z');
  await sellUnits(scenario.admin, scenario, 9);
  server.clock.setTime('2027-01-19T17:00:00Z');
  await sellUnits(scenario.admin, scenario, 5);

  const dashboard = await getDashboard(scenario.admin.reader, '2027-01-19', server.clock.getTime());

  expect(dashboard.salesChangePercent).toBe(25);
});
