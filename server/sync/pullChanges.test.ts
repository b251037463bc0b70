import { createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { pullEndpoint } from '@carreta/domain/api/sync';
import { getCompany } from '@carreta/domain/queries/company';
import { expect } from 'vitest';
import { ROWS_PER_PAGE, VERSIONS_PER_PAGE } from './changePage';
import { writeCompanyData } from '../database/companyTransaction';

async function listSnapshotTables(session) {
  const { changes } = await session.api.sendRequest(pullEndpoint, {});
  return changes.map((change) => change.table).sort();
}

test('sends no costs to a seller', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 1);
  await synchronizeSessions(scenario.seller);

  const tables = await listSnapshotTables(scenario.seller);

  expect(tables.filter((table) => /cost/i.test(table))).toEqual([]);
});

test("sends none of another company's rows", async ({ server }) => {
  await createRouteScenario(server);

  const tables = await listSnapshotTables(await createTestCompany(server));

  expect(tables).toEqual(['companies', 'users']);
});

test('delivers every row of a change that spans several pages', async ({ server }) => {
  const admin = await createTestCompany(server);
  const categories = Array.from({ length: ROWS_PER_PAGE + 5 }, (_, index) => ({
    id: `c${index}`,
    name: 'Drinks',
    fieldTimestamps: '{}',
  }));
  await writeCompanyData(server.context, (await getCompany(admin.reader)).id, ({ store }) =>
    store.insertRows('categories', categories),
  );

  await synchronizeSessions(admin);

  expect(await admin.reader.selectFrom('categories').select('id').execute()).toHaveLength(ROWS_PER_PAGE + 5);
});

test('delivers the rows on both sides of the last version of a page', async ({ server }) => {
  const admin = await createTestCompany(server);
  const categories = ['c1', 'c2'].map((id) => ({ id, name: 'Drinks', fieldTimestamps: '{}' }));
  await writeCompanyData(server.context, (await getCompany(admin.reader)).id, ({ store, takeVersion }) => {
    for (let index = 1; index < VERSIONS_PER_PAGE; index++) {
      takeVersion();
    }
    return store.insertRows('categories', categories);
  });

  await synchronizeSessions(admin);

  expect(await admin.reader.selectFrom('categories').select('id').execute()).toHaveLength(2);
});

test('refuses a malformed cursor', async ({ server }) => {
  const admin = await createTestCompany(server);

  await expect(admin.api.sendRequest(pullEndpoint, { since: 'yesterday' })).rejects.toMatchObject({
    status: 400,
  });
});
