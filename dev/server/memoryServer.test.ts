import { pullEndpoint } from '@carreta/domain/api/sync';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createMemoryServer } from './memoryServer';
import { createTestCompany, synchronizeSessions } from '../testing/accounts';
import { createRouteScenario, sellUnits } from '../testing/routeScenario';

let server;

beforeEach(async () => {
  server = await createMemoryServer();
});

afterEach(() => server.close());

function setFaults(payload) {
  return server.fastify.inject({ method: 'POST', url: '/dev/faults', payload });
}

test('syncs a sale between two phones', async () => {
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(scenario.seller, scenario, 3);

  await synchronizeSessions(scenario.seller, scenario.admin);

  expect((await scenario.admin.reader.getRow('orders', orderId)).totalCents).toBe(30_00);
});

test.each([
  ['fail', 503],
  ['refuse', 401],
])('in mode "%s" answers %i', async (mode, status) => {
  const admin = await createTestCompany(server);

  await setFaults({ mode });

  await expect(admin.api.sendRequest(pullEndpoint, {})).rejects.toMatchObject({ status });
});

test('delays its answers', async () => {
  const admin = await createTestCompany(server);
  await setFaults({ delayMs: 300 });
  const startTime = performance.now();

  await admin.api.sendRequest(pullEndpoint, {});

  expect(performance.now() - startTime).toBeGreaterThan(290);
});
