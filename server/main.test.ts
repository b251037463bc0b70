import { startServerProcess } from '@carreta/dev/server/serverProcess';
import { createTemporaryDatabase } from '@carreta/dev/server/postgres';
import {
  createTestCompany,
  createTestEmail,
  signInOnNewDevice,
  synchronizeSessions,
  TEST_PASSWORD,
} from '@carreta/dev/testing/accounts';
import { createRouteScenario, getStockUnits, sellUnits } from '@carreta/dev/testing/routeScenario';
import { signInEndpoint } from '@carreta/domain/api/auth';
import { createInviteEndpoint } from '@carreta/domain/api/team';
import { createApiClient } from '@carreta/mobile/services/http/apiClient';
import { Pool } from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { parseEnvironment } from './environment';

// These tests run the production entry point in processes of its own, on one PostgreSQL database.

const WAIT_OPTIONS = { timeout: 20_000 };
const BLOCKED_BACKENDS = "pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

let database;
let pool;
let firstServer;
let secondServer;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  pool = new Pool({ connectionString: database.url });
  [firstServer, secondServer] = await Promise.all([
    startServerProcess(database.url),
    startServerProcess(database.url),
  ]);
});

afterAll(async () => {
  await Promise.all([firstServer.stop('SIGTERM'), secondServer.stop('SIGTERM'), pool.end()]);
  await database.drop();
});

async function startOwnServer() {
  const server = await startServerProcess(database.url);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Sells 3 of 20 units, and calls injectFault once the push has written the invoice but not the stock level. */
async function interruptPush(server, injectFault) {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  await sellUnits(scenario.seller, scenario, 3);
  const lockClient = await pool.connect();
  await lockClient.query('begin; lock table stock_levels');
  const sync = Promise.allSettled([synchronizeSessions(scenario.seller)]);
  await vi.waitUntil(
    async () => (await pool.query(`select from ${BLOCKED_BACKENDS}`)).rowCount,
    WAIT_OPTIONS,
  );

  await injectFault();

  await lockClient.query('rollback');
  lockClient.release();
  return { ...scenario, syncStatus: (await sync)[0].status };
}

test('applies a sale once after the server was killed during its push', async () => {
  const server = await startOwnServer();
  const { admin, seller, truckId, productId, syncStatus } = await interruptPush(server, () =>
    server.stop('SIGKILL'),
  );
  server.api.baseUrl = firstServer.api.baseUrl;

  await synchronizeSessions(seller, admin);

  expect(syncStatus).toBe('rejected');
  expect(await getStockUnits(admin, truckId, productId)).toBe(17);
});

test('applies a sale once after its database connection was cut', async () => {
  const cutConnections = () => pool.query(`select pg_terminate_backend(pid, 5000) from ${BLOCKED_BACKENDS}`);
  const { admin, seller, truckId, productId, syncStatus } = await interruptPush(firstServer, cutConnections);

  await synchronizeSessions(seller, admin);

  expect(syncStatus).toBe('rejected');
  expect(await getStockUnits(admin, truckId, productId)).toBe(17);
});

test('finishes a running push before it shuts down', async () => {
  const server = await startOwnServer();
  const { admin, truckId, productId } = await interruptPush(server, () => void server.stop('SIGTERM'));

  expect(await server.exitCode).toBe(0);
  expect(await getStockUnits(await signInOnNewDevice(firstServer, admin.email), truckId, productId)).toBe(17);
});

test('delivers every sale when two instances take concurrent pushes of one company', async () => {
  const scenario = await createRouteScenario(firstServer, { truckUnits: 100 });
  const phones = await Promise.all(
    [firstServer, secondServer, firstServer, secondServer].map((server) =>
      signInOnNewDevice(server, scenario.seller.email),
    ),
  );

  await Promise.all(
    phones.map(async (phone) => {
      for (let saleCount = 0; saleCount < 10; saleCount++) {
        await sellUnits(phone, scenario, 1);
        await synchronizeSessions(phone);
      }
    }),
  );

  await synchronizeSessions(...phones);
  for (const phone of phones) {
    expect(await phone.reader.selectFrom('orders').select('id').execute()).toHaveLength(40);
    expect(await getStockUnits(phone, scenario.truckId, scenario.productId)).toBe(60);
  }
});

test('shares the sign-in rate limit between instances', async () => {
  const input = { email: createTestEmail(), password: 'wrong password' };
  const signIn = (server) => createApiClient(server.api, null).sendRequest(signInEndpoint, input);

  await Promise.allSettled(Array.from({ length: 10 }, () => signIn(firstServer)));

  await expect(signIn(secondServer)).rejects.toMatchObject({ status: 429 });
});

test('keeps a mail for a retry while SMTP is down', async () => {
  const { api } = await createTestCompany(firstServer);

  const { email } = await api.sendRequest(createInviteEndpoint, {
    email: createTestEmail(),
    role: 'seller',
    language: 'es',
  });

  const failedJob = `select from graphile_worker._private_jobs
    where payload ->> 'to' = $1 and last_error is not null and attempts < max_attempts`;
  await expect.poll(async () => (await pool.query(failedJob, [email])).rowCount, WAIT_OPTIONS).toBe(1);
  expect(firstServer.getLog() + secondServer.getLog()).not.toContain(email);
});

test('logs requests without credentials or personal data', async () => {
  await createTestCompany(firstServer, { userName: 'Ana Rojas' });

  await expect.poll(firstServer.getLog).toContain('"url":"/sync/pull"');
  expect(firstServer.getLog()).not.toMatch(
    new RegExp(`${TEST_PASSWORD}|carreta\\.test|Ana Rojas|Bearer|remoteAddress`),
  );
});

test('reports its health', async () => {
  const response = await fetch(`${firstServer.api.baseUrl}/health`);

  expect(await response.json()).toEqual({ status: 'ok' });
});

test('names each missing environment variable', () => {
  expect(() => parseEnvironment({})).toThrow(/DATABASE_URL.*SMTP_URL.*ENCRYPTION_KEY/s);
});
