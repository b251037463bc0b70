import {
  createTestCompany,
  requestCredentials,
  signInOnNewDevice,
  synchronizeSessions,
} from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { listDevicesEndpoint, revokeDeviceEndpoint } from '@carreta/domain/api/devices';
import { openSession } from '@carreta/mobile/services/session/session';
import { listUnsyncedChanges } from '@carreta/mobile/services/sync/outbox';
import { expect } from 'vitest';

async function revokeSellerDevice(server) {
  const scenario = await createRouteScenario(server);
  await scenario.admin.api.sendRequest(revokeDeviceEndpoint, { deviceNumber: 2 });
  return scenario;
}

test("lists only the company's own devices", async ({ server }) => {
  await createTestCompany(server);
  const { admin } = await createRouteScenario(server);

  expect(await admin.api.sendRequest(listDevicesEndpoint, {})).toMatchObject([
    { deviceNumber: 2, userName: 'Luis Mora', isCurrent: false },
    { deviceNumber: 1, userName: 'Ana Rojas', isCurrent: true },
  ]);
});

test("holds a revoked device's sale for approval", async ({ server }) => {
  const scenario = await revokeSellerDevice(server);
  await sellUnits(scenario.seller, scenario, 1);

  await Promise.allSettled([synchronizeSessions(scenario.seller)]);

  expect(await listUnsyncedChanges(scenario.seller)).toMatchObject([
    { status: 'deferred', reason: 'awaiting_approval' },
  ]);
});

test('refuses a revoked device after a new sign-in on it', async ({ server }) => {
  const { seller } = await revokeSellerDevice(server);

  const newSession = await openSession(seller.runtime, await requestCredentials(server, seller.email));

  await expect(synchronizeSessions(newSession)).rejects.toMatchObject({ code: 'access_revoked' });
});

test('lets the user of a revoked device work on a new one', async ({ server }) => {
  const { seller, customerId } = await revokeSellerDevice(server);

  const newPhone = await signInOnNewDevice(server, seller.email);

  expect(await newPhone.reader.findRow('customers', customerId)).not.toBeNull();
});
