import type { ApiConfiguration } from '@carreta/mobile/services/http/apiClient';
import { hashPassword } from '@carreta/server/auth/accounts';
import { createUser } from '@carreta/server/auth/createUser';
import { createServer } from '@carreta/server/createServer';
import { writeCompanyData } from '@carreta/server/database/companyTransaction';
import { migrateServerDatabase } from '@carreta/server/database/migrations/migrateServerDatabase';
import type { ServerDependencies } from '@carreta/server/dependencies';
import { createRouter } from '@carreta/server/http/router';
import { createSmtpMailer } from '@carreta/server/mail/mailer';
import type { ServerContext } from '@carreta/server/serverContext';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { devUserEndpoint } from './devUserEndpoint';
import { registerFaultRoutes } from './faultRoutes';
import { registerMailRoutes } from './mailRoutes';
import { createFakeClock, type FakeClock } from '../fakes/fakeClock';
import { startFakeSmtpServer, type ReceivedMail } from '../fakes/fakeSmtpServer';

const DEV_ENCRYPTION_KEY = Buffer.alloc(32, 'carreta-dev');

/** The production server with stand-ins for everything outside it, and the /dev routes. */
export interface DevServer {
  fastify: FastifyInstance;
  context: ServerContext;
  clock: FakeClock;
  inbox: ReceivedMail[];
  /** Reaches the server in process, whether or not it is listening. */
  api: ApiConfiguration;
  close(): Promise<void>;
}

function registerUserRoute(fastify: FastifyInstance, context: ServerContext): void {
  createRouter(fastify, context).addRoute(devUserEndpoint, async ({ password, ...user }, caller) => {
    const passwordHash = await hashPassword(password);
    await writeCompanyData(context, caller.companyId, (transaction) =>
      createUser(context, transaction, { ...user, passwordHash }),
    );
    return {};
  });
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
  const dependencies: ServerDependencies = {
    mailer: createSmtpMailer(smtpServer.url, 'Carreta <no-reply@carreta.test>'),
    clock,
    encryptionKey: DEV_ENCRYPTION_KEY,
    logLevel: 'error',
    ...overrides,
  };
  const fastify = await createServer(dependencies);
  const context = { ...dependencies, log: fastify.log };

  // The browser preview is served from another origin.
  await fastify.register(cors);
  registerFaultRoutes(fastify);
  registerMailRoutes(fastify, smtpServer.inbox);
  registerUserRoute(fastify, context);

  return {
    fastify,
    context,
    clock,
    inbox: smtpServer.inbox,
    api: createInProcessApi(fastify),
    async close() {
      await fastify.close();
      await smtpServer.close();
    },
  };
}
