import {
  addTestUser,
  createTestCompany,
  requestCredentials,
  signInOnNewDevice,
  synchronizeSessions,
  TEST_PASSWORD,
} from '@carreta/dev/testing/accounts';
import { createEBillingScenario } from '@carreta/dev/testing/eBilling';
import { test } from '@carreta/dev/testing/fixtures';
import { runJobsWithRetries } from '@carreta/dev/testing/jobs';
import { startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { listTablesContaining } from '@carreta/dev/testing/searchTables';
import { deleteAccountEndpoint } from '@carreta/domain/api/privacy';
import { getCompany } from '@carreta/domain/queries/company';
import { updateRoute } from '@carreta/mobile/services/entities/routeService';
import { expect } from 'vitest';
import { purgeFiscalArchiveJob } from './purgeFiscalArchiveJob';

function deleteAccount(session, overrides = {}) {
  return session.api.sendRequest(deleteAccountEndpoint, {
    password: TEST_PASSWORD,
    language: 'en',
    ...overrides,
  });
}

function searchTables(server, ...texts) {
  return listTablesContaining(server.context.database.connection, texts);
}

async function issueReceipt(server) {
  const scenario = await createEBillingScenario(server);
  await sellUnits(scenario.seller, scenario, 1);
  await synchronizeSessions(scenario.seller);
  return scenario;
}

async function closeCompanyWithReceipt(server) {
  const { admin } = await issueReceipt(server);
  await runJobsWithRetries(server);
  await deleteAccount(admin, { closesCompany: true });
  return (await getCompany(admin.reader)).id;
}

test("leaves a deleted seller's name or email in no table", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const seller = await addTestUser(server, scenario.admin, { name: 'Zoraida Quesada' });
  await updateRoute(scenario.admin, scenario.routeId, { sellerId: seller.userId });
  await synchronizeSessions(scenario.admin, seller);
  await startScenarioRun({ ...scenario, seller });
  await sellUnits(seller, scenario, 2, 'credit');
  await synchronizeSessions(seller);
  expect(await searchTables(server, 'Zoraida', seller.email)).toEqual(['accounts', 'users']);

  await deleteAccount(seller);

  expect(await searchTables(server, 'Zoraida', seller.email)).toEqual([]);
});

test("deletes the user's track", async ({ server }) => {
  const { seller, truckId } = await createRouteScenario(server);
  const { id: companyId } = await getCompany(seller.reader);
  const point = { recordedAt: '2027-01-12T15:00:00.000Z', latitude: 10, longitude: -84, accuracyMeters: 5 };
  await server.context.database.connection
    .insertInto('trackPoints')
    .values({ ...point, companyId, truckId, routeRunId: 'tracked-run', sellerId: seller.userId })
    .execute();

  await deleteAccount(seller);

  expect(await searchTables(server, 'tracked-run')).toEqual([]);
});

test("keeps a deleted seller's invoices", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(scenario.seller, scenario, 2, 'credit');
  await synchronizeSessions(scenario.seller);

  await deleteAccount(scenario.seller);

  await synchronizeSessions(scenario.admin);
  expect(await scenario.admin.reader.getRow('orders', orderId)).toMatchObject({ balanceDueCents: 20_00 });
});

test('mails a confirmation', async ({ server }) => {
  const { seller } = await createRouteScenario(server);

  await deleteAccount(seller);

  await server.jobQueue.runDueJobs();
  expect(server.inbox.at(-1)).toMatchObject({
    to: seller.email,
    subject: 'Your Carreta account was deleted',
  });
});

test('refuses a sign-in to a deleted account', async ({ server }) => {
  const { seller } = await createRouteScenario(server);

  await deleteAccount(seller);

  await expect(requestCredentials(server, seller.email)).rejects.toMatchObject({ status: 401 });
});

test("revokes the access of the user's other phone", async ({ server }) => {
  const { seller } = await createRouteScenario(server);
  const otherPhone = await signInOnNewDevice(server, seller.email);

  await deleteAccount(seller);

  await expect(synchronizeSessions(otherPhone)).rejects.toMatchObject({ code: 'access_revoked' });
});

test('refuses a wrong password', async ({ server }) => {
  const { seller } = await createRouteScenario(server);

  await expect(deleteAccount(seller, { password: 'wrong' })).rejects.toMatchObject({
    code: 'wrong_password',
  });
});

test('refuses the last administrator who does not close the company', async ({ server }) => {
  await expect(deleteAccount(await createTestCompany(server))).rejects.toMatchObject({ code: 'last_admin' });
});

test('does not let a seller close the company', async ({ server }) => {
  const { admin, seller } = await createRouteScenario(server);

  await deleteAccount(seller, { closesCompany: true });

  await expect(requestCredentials(server, admin.email)).resolves.toMatchObject({ userId: admin.userId });
});

test("tells a closed company's phones so", async ({ server }) => {
  const { admin, seller } = await createRouteScenario(server);

  await deleteAccount(admin, { closesCompany: true });

  await expect(synchronizeSessions(seller)).rejects.toMatchObject({ code: 'company_closed' });
});

test('refuses to close a company while a receipt is on its way', async ({ server }) => {
  const { admin } = await issueReceipt(server);

  await expect(deleteAccount(admin, { closesCompany: true })).rejects.toMatchObject({
    code: 'unresolved_receipts',
  });
});

test("keeps only a closed company's signed receipts beside its other phones' sessions", async ({
  server,
}) => {
  const companyId = await closeCompanyWithReceipt(server);

  expect(await searchTables(server, companyId)).toEqual(['fiscal_archive', 'sessions']);
});

test.for([
  ['2032-01-12T15:00:00Z', true],
  ['2032-01-13T15:00:00Z', false],
])('on %s a receipt of 12 January 2027 is kept: %s', async ([time, expected], { server }) => {
  const companyId = await closeCompanyWithReceipt(server);
  server.clock.setTime(time);

  await purgeFiscalArchiveJob.run(server.context);

  expect((await searchTables(server, companyId)).includes('fiscal_archive')).toBe(expected);
});
