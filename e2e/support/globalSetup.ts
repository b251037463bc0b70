import { join } from 'node:path';
import { createFakeJobQueue } from '@carreta/dev/fakes/fakeJobQueue';
import { seedDemoCompany } from '@carreta/dev/seed/seedDemoCompany';
import { createDevServer } from '@carreta/dev/server/devServer';
import { createTemporaryDatabase } from '@carreta/dev/server/postgres';
import { createPostgresDatabase } from '@carreta/server/database/postgresDatabase';
import { createPostgresJobQueue } from '@carreta/server/jobs/postgresJobQueue';
import serveStatic from '@fastify/static';

/** Seeding moves its server's clock through six weeks, which the running tests must not see. */
async function seedThroughSecondServer(databaseUrl, { haciendaAddresses }) {
  const server = await createDevServer({
    database: createPostgresDatabase(databaseUrl),
    jobQueue: createFakeJobQueue(),
    haciendaAddresses,
  });
  await seedDemoCompany(server);
  await server.close();
}

/** Starts the server on a temporary PostgreSQL database, with the exported preview on the same origin. */
export default async function startTestServer() {
  const database = await createTemporaryDatabase();
  const server = await createDevServer({
    database: createPostgresDatabase(database.url),
    jobQueue: createPostgresJobQueue(database.url),
  });
  await server.fastify.register(serveStatic, { root: join(__dirname, '../../dev/preview/dist') });

  let seeding;
  server.fastify.post('/dev/seed', async () => {
    await (seeding ??= seedThroughSecondServer(database.url, server.context));
    return {};
  });

  process.env.E2E_SERVER_URL = await server.fastify.listen({ host: '127.0.0.1', port: 0 });
  return async () => {
    await server.close();
    await database.drop();
  };
}
