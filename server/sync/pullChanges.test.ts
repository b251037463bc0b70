import { createTestCompany, signInOnNewDevice, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { pullEndpoint } from '@carreta/domain/api/sync';
import { getCompany } from '@carreta/domain/queries/company';
import { updateSyncState } from '@carreta/mobile/services/database/syncState';
import { expect } from 'vitest';
import { ROWS_PER_PAGE, VERSIONS_PER_PAGE } from './changePage';
import { writeCompanyData } from '../database/companyTransaction';

async function listSnapshotTables(session) {
  const { changes } = await session.api.sendRequest(pullEndpoint, {});
  return changes.map((change) => change.table).sort();
}

async function skipVersions(server, session, versionCount) {
  await writeCompanyData(server.context, (await getCompany(session.reader)).id, async ({ takeVersion }) => {
    for (let index = 0; index < versionCount; index++) {
      takeVersion();
    }
  });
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
  await skipVersions(server, admin, VERSIONS_PER_PAGE - 1);
  await writeCompanyData(server.context, (await getCompany(admin.reader)).id, ({ store }) =>
    store.insertRows('categories', categories),
  );

  await synchronizeSessions(admin);

  expect(await admin.reader.selectFrom('categories').select('id').execute()).toHaveLength(2);
});

/** Makes a cash and a credit sale, and then ages them beyond the history window and a page of versions. */
async function createOldSales(server) {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 1, 'cash');
  const openOrderId = await sellUnits(scenario.seller, scenario, 1, 'credit');
  await synchronizeSessions(scenario.seller);
  await skipVersions(server, scenario.admin, ROWS_PER_PAGE);
  server.clock.setTime('2027-03-01T15:00:00Z');
  return { ...scenario, openOrderId };
}

async function listSnapshotOrderIds(server, { email }) {
  const { reader } = await signInOnNewDevice(server, email);
  return new Set((await reader.listRows('orderLines')).map((line) => line.orderId));
}

test.for(['admin', 'seller'])(
  "leaves only the settled old invoices out of the %s's snapshot",
  async (role, { server }) => {
    const scenario = await createOldSales(server);
    const recentOrderId = await sellUnits(scenario.seller, scenario, 1, 'cash');
    await synchronizeSessions(scenario.seller);

    const orderIds = await listSnapshotOrderIds(server, scenario[role]);

    expect(orderIds).toEqual(new Set([scenario.openOrderId, recentOrderId]));
  },
);

test('takes an invoice into a snapshot that a fast clock dated within its window', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller } = scenario;
  await updateSyncState(seller.database, { clockOffsetMs: 40 * 86_400_000 });
  const postdatedOrderId = await sellUnits(seller, scenario, 1, 'cash');
  await synchronizeSessions(seller);
  await skipVersions(server, admin, ROWS_PER_PAGE);
  server.clock.setTime('2027-03-01T15:00:00Z');

  expect(await listSnapshotOrderIds(server, admin)).toEqual(new Set([postdatedOrderId]));
});

test('refuses a malformed cursor', async ({ server }) => {
  const admin = await createTestCompany(server);

  await expect(admin.api.sendRequest(pullEndpoint, { since: 'yesterday' })).rejects.toMatchObject({
    status: 400,
  });
});
