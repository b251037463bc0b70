import { createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import {
  changeAccessEndpoint,
  decideHeldCommandsEndpoint,
  listHeldCommandsEndpoint,
} from '@carreta/domain/api/team';
import { expect } from 'vitest';

async function sellAfterDeactivation(server) {
  const scenario = await createRouteScenario(server);
  const { admin, seller } = scenario;
  await admin.api.sendRequest(changeAccessEndpoint, { userId: seller.userId, isActive: false });
  const orderId = await sellUnits(seller, scenario, 2);
  const [sync] = await Promise.allSettled([synchronizeSessions(seller)]);
  return { admin, userId: seller.userId, orderId, syncError: sync.reason };
}

test.for([{ role: 'seller' }, { isActive: false }])(
  'refuses %o for the last administrator',
  async (change, { server }) => {
    const admin = await createTestCompany(server);

    const request = admin.api.sendRequest(changeAccessEndpoint, { userId: admin.userId, ...change });

    await expect(request).rejects.toMatchObject({ code: 'last_admin' });
  },
);

test("refuses a seller's own promotion", async ({ server }) => {
  const { seller } = await createRouteScenario(server);

  const request = seller.api.sendRequest(changeAccessEndpoint, { userId: seller.userId, role: 'admin' });

  await expect(request).rejects.toMatchObject({ status: 403 });
});

test("rejects a seller's change of their own discount limit", async ({ server }) => {
  const { seller } = await createRouteScenario(server);

  const outcome = await pushRawCommand(seller, 'setDiscountLimit', {
    id: seller.userId,
    changes: { maxDiscountPercent: '100' },
  });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test("removes the costs from a demoted administrator's phone", async ({ server }) => {
  const { admin, seller } = await createRouteScenario(server);
  await admin.api.sendRequest(changeAccessEndpoint, { userId: seller.userId, role: 'admin' });
  await admin.api.sendRequest(changeAccessEndpoint, { userId: admin.userId, role: 'seller' });

  await synchronizeSessions(admin);

  expect(await admin.reader.selectFrom('productCosts').selectAll().execute()).toEqual([]);
});

test("refuses a deactivated seller's pull", async ({ server }) => {
  const { syncError } = await sellAfterDeactivation(server);

  expect(syncError).toMatchObject({ status: 403, code: 'access_revoked' });
});

test("holds a deactivated seller's sale for approval", async ({ server }) => {
  const { admin, userId } = await sellAfterDeactivation(server);

  expect(await admin.api.sendRequest(listHeldCommandsEndpoint, {})).toEqual([
    { userId, commandCount: 1, documentNumbers: ['F02-000001'] },
  ]);
});

test('applies a held sale on approval', async ({ server }) => {
  const { admin, userId, orderId } = await sellAfterDeactivation(server);

  await admin.api.sendRequest(decideHeldCommandsEndpoint, { userId, decision: 'apply' });

  await synchronizeSessions(admin);
  expect(await admin.reader.findRow('orders', orderId)).toMatchObject({ totalCents: 20_00 });
});

test('does not apply a held sale that is rejected', async ({ server }) => {
  const { admin, userId, orderId } = await sellAfterDeactivation(server);

  await admin.api.sendRequest(decideHeldCommandsEndpoint, { userId, decision: 'reject' });

  await synchronizeSessions(admin);
  expect(await admin.reader.findRow('orders', orderId)).toBeNull();
});
