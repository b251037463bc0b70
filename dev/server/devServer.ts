import type { ApiConfiguration } from '@carreta/mobile/services/http/apiClient';
import { createServer } from '@carreta/server/createServer';
import { migrateServerDatabase } from '@carreta/server/database/migrations/migrateServerDatabase';
import type { ServerDependencies } from '@carreta/server/dependencies';
import { createSmtpMailer } from '@carreta/server/mail/mailer';
import type { ServerContext } from '@carreta/server/serverContext';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { registerFaultRoutes } from './faultRoutes';
import { registerHaciendaRoutes } from './haciendaRoutes';
import { registerMailRoutes } from './mailRoutes';
import { createFakeClock, type FakeClock } from '../fakes/fakeClock';
import { startFakeSmtpServer, type ReceivedMail } from '../fakes/fakeSmtpServer';
import { startFakeHacienda, type FakeHacienda } from '../fakes/hacienda/fakeHacienda';

const DEV_ENCRYPTION_KEY = Buffer.alloc(32, 'carreta-dev');

/** The production server with stand-ins for everything outside it, and the /dev routes. */
export interface DevServer {
  fastify: FastifyInstance;
  context: ServerContext;
  clock: FakeClock;
  inbox: ReceivedMail[];
  hacienda: FakeHacienda;
  /** Reaches the server in process, whether or not it is listening. */
  api: ApiConfiguration;
  close(): Promise<void>;
}

function createInProcessApi(fastify: FastifyInstance): ApiConfiguration {
  return {
    baseUrl: '',
    async fetch(url, { method, headers, body }) {
      const response = await fastify.inject({ url, method, headers, payload: body && Buffer.from(body) });
      return { status: response.statusCode, text: () => Promise.resolve(response.body) };
    },
  };
}

export async function createDevServer(
  overrides: Pick<ServerDependencies, 'database' | 'jobQueue'> & Partial<Omit<ServerDependencies, 'clock'>>,
): Promise<DevServer> {
  await migrateServerDatabase(overrides.database);
  const smtpServer = await startFakeSmtpServer();
  const clock = createFakeClock();
  const hacienda = await startFakeHacienda(clock);
  const dependencies: ServerDependencies = {
    mailer: createSmtpMailer(smtpServer.url, 'Carreta <no-reply@carreta.test>'),
    clock,
    haciendaAddresses: hacienda.addresses,
    encryptionKey: DEV_ENCRYPTION_KEY,
    maxPublicRequestsPerAddress: Infinity,
    trustedProxies: 'loopback',
    logLevel: 'error',
    ...overrides,
  };
  const fastify = await createServer(dependencies);
  const context = { ...dependencies, log: fastify.log };

  // The browser preview is served from another origin.
  await fastify.register(cors);
  registerFaultRoutes(fastify);
  registerHaciendaRoutes(fastify, hacienda);
  registerMailRoutes(fastify, smtpServer.inbox);

  return {
    fastify,
    context,
    clock,
    inbox: smtpServer.inbox,
    hacienda,
    api: createInProcessApi(fastify),
    async close() {
      await fastify.close();
      await smtpServer.close();
      await hacienda.close();
    },
  };
}
