import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { createPostgresDatabase } from '@carreta/server/database/postgresDatabase';
import { createPostgresJobQueue } from '@carreta/server/jobs/postgresJobQueue';
import { DEMO_ADMIN, DEMO_SELLERS } from './seed/demoUsers';
import { seedDemoCompany } from './seed/seedDemoCompany';
import { createDevServer, type DevServer } from './server/devServer';
import { createMemoryServer } from './server/memoryServer';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  renameDatabase,
  SetupError,
} from './server/postgres';
import { TEST_PASSWORD } from './testing/accounts';

const API_PORT = 3000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const POLL_INTERVAL_MS = 500;

function connectDevServer(url: URL): Promise<DevServer> {
  return createDevServer({
    database: createPostgresDatabase(url.href),
    jobQueue: createPostgresJobQueue(url.href),
  });
}

/** Seeds under another name, so that an interrupted start does not leave a partial company at `url`. */
async function createSeededDatabase(url: URL): Promise<void> {
  const stagingUrl = getDatabaseUrl(`${url.pathname}_staging`);
  await dropDatabase(stagingUrl);
  await createDatabaseIfMissing(stagingUrl);
  const server = await connectDevServer(stagingUrl);
  await seedDemoCompany(server);
  await server.close();
  await renameDatabase(stagingUrl, url);
}

async function createPostgresServer(): Promise<DevServer> {
  const url = getDatabaseUrl();
  if (!(await hasDatabase(url))) {
    await createSeededDatabase(url);
  }
  return connectDevServer(url);
}

/** The address at which a phone on the same network reaches this machine. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

function startExpo(projectDirectory: string, apiUrl: string, options: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...options], {
    cwd: join(__dirname, '..', projectDirectory),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      BROWSER: 'none',
      EXPO_PUBLIC_API_URL: apiUrl,
      ...process.env,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Expo prints its own error when it cannot start. */
async function waitForBundler(port: number, bundlers: ChildProcess[]): Promise<void> {
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) {
    if (bundlers.some((bundler) => bundler.exitCode !== null)) {
      bundlers.forEach((bundler) => bundler.kill());
      throw new SetupError(`Expo exited before port ${port} was open.`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { memory: { type: 'boolean' } } });
  console.log('Preparing the demo company...');
  const server = await (options.memory ? createMemoryServer() : createPostgresServer());
  await seedDemoCompany(server);
  await server.fastify.listen({ host: '0.0.0.0', port: API_PORT });

  const lanAddress = findLanAddress();
  const bundlers = [
    startExpo('mobile', `http://${lanAddress}:${API_PORT}`, ['--dev-client', `--port=${METRO_PORT}`]),
    startExpo('dev/preview', `http://localhost:${API_PORT}`, ['--web', `--port=${PREVIEW_PORT}`]),
  ];
  await waitForBundler(METRO_PORT, bundlers);
  await waitForBundler(PREVIEW_PORT, bundlers);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      bundlers.forEach((bundler) => bundler.kill());
      void server.close();
    });
  }

  console.log(`
Carreta is running.
  Browser preview   http://localhost:${PREVIEW_PORT}
  Phone (Metro)     http://${lanAddress}:${METRO_PORT}
  API               http://localhost:${API_PORT}
  Mail inbox        http://localhost:${API_PORT}/dev/mail
  Fake Hacienda     http://localhost:${API_PORT}/dev/hacienda/<tax ID>

Test logins, all with the password ${TEST_PASSWORD}
  Administrator     ${DEMO_ADMIN.email}
  Sellers           ${DEMO_SELLERS.map((seller) => seller.email).join(', ')}
`);
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
