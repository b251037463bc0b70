import { randomUUID } from 'node:crypto';
import { createNodeRuntime } from '@carreta/dev/fakes/nodeRuntime';
import { backUpCompany } from '@carreta/dev/simulation/backups';
import { createTestEmail, synchronizeSessions, TEST_PASSWORD } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { deleteAccountEndpoint } from '@carreta/domain/api/privacy';
import { createInviteEndpoint, redeemInviteEndpoint } from '@carreta/domain/api/team';
import { getCompany } from '@carreta/domain/queries/company';
import { updateRoute } from '@carreta/mobile/services/entities/routeService';
import { openSession } from '@carreta/mobile/services/session/session';
import { expect } from 'vitest';

function createPhone(server) {
  return { runtime: createNodeRuntime(server), email: createTestEmail(), installationSecret: randomUUID() };
}

async function joinCompany(admin, { runtime, email, installationSecret }) {
  const { code } = await admin.api.sendRequest(createInviteEndpoint, {
    email,
    role: 'seller',
    language: 'es',
  });
  const redemption = { code, email, name: 'Karla', password: TEST_PASSWORD, installationSecret };
  return openSession(runtime, await admin.api.sendRequest(redeemInviteEndpoint, redemption));
}

test('recovers the sale of a user who joined after the backup', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, routeId } = scenario;
  const phone = createPhone(server);
  const restoreBackup = await backUpCompany(
    server.context.database.connection,
    (await getCompany(admin.reader)).id,
  );
  const seller = await joinCompany(admin, phone);
  await synchronizeSessions(admin);
  await updateRoute(admin, routeId, { sellerId: seller.userId });
  await synchronizeSessions(admin, seller);
  const orderId = await sellUnits(seller, scenario, 1);
  await synchronizeSessions(seller);
  await restoreBackup();
  await synchronizeSessions(admin);

  await synchronizeSessions(await joinCompany(admin, phone), admin);

  expect(await admin.reader.listRows('orders')).toMatchObject([{ id: orderId, sellerId: seller.userId }]);
});

test('gives a new id to a user who joins again after deleting their account', async ({ server }) => {
  const { admin } = await createRouteScenario(server);
  const phone = createPhone(server);
  const deletedSeller = await joinCompany(admin, phone);
  await deletedSeller.api.sendRequest(deleteAccountEndpoint, { password: TEST_PASSWORD, language: 'es' });

  const seller = await joinCompany(admin, phone);

  expect(seller.userId).not.toBe(deletedSeller.userId);
});
