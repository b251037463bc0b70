import { join } from 'node:path';
import { seedDemoCompany } from '@carreta/dev/seed/seedDemoCompany';
import { createDevServer } from '@carreta/dev/server/devServer';
import { createTemporaryDatabase } from '@carreta/dev/server/postgres';
import { createPostgresDatabase } from '@carreta/server/database/postgresDatabase';
import { createPostgresJobQueue } from '@carreta/server/jobs/postgresJobQueue';
import serveStatic from '@fastify/static';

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
    await (seeding ??= seedDemoCompany(server));
    return {};
  });

  process.env.E2E_SERVER_URL = await server.fastify.listen({ host: '127.0.0.1', port: 0 });
  return async () => {
    await server.close();
    await database.drop();
  };
}
