import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario, getStockUnits, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect, vi } from 'vitest';

async function listDownloadedTables(session) {
  const sendRequest = vi.spyOn(session.api, 'sendRequest');
  await synchronizeSessions(session);
  return sendRequest.mock.settledResults.flatMap(({ value }) => value.page.changes).map(({ table }) => table);
}

test('downloads none of the rows of its own sale', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 1, 'credit');

  expect(await listDownloadedTables(scenario.seller)).toEqual([]);
});

test('downloads a row of its own sale that another phone also changed', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const { admin, seller, truckId, productId } = scenario;
  await sellUnits(seller, scenario, 1);
  await sellUnits(admin, scenario, 2);

  await synchronizeSessions(admin, seller);

  expect(await getStockUnits(seller, truckId, productId)).toBe(17);
});
