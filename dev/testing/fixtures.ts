import { createPostgresDatabase } from '@carreta/server/database/postgresDatabase';
import { test as baseTest } from 'vitest';
import { createFakeJobQueue, type FakeJobQueue } from '../fakes/fakeJobQueue';
import { createDevServer, type DevServer } from '../server/devServer';
import { createTemporaryDatabase } from '../server/postgres';

/** A Tuesday, 9:00 in Costa Rica. */
const TEST_START_TIME = '2027-01-12T15:00:00Z';

export interface TestServer extends DevServer {
  jobQueue: FakeJobQueue;
}

/** Vitest's test with a server on a PostgreSQL database that the file's tests share. Each creates its own company. */
export const test = baseTest.extend<{ fileServer: TestServer; server: TestServer }>({
  fileServer: [
    async ({}, provide): Promise<void> => {
      const database = await createTemporaryDatabase();
      const jobQueue = createFakeJobQueue();
      const server = await createDevServer({ database: createPostgresDatabase(database.url), jobQueue });
      await provide({ ...server, jobQueue });
      await server.close();
      await database.drop();
    },
    { scope: 'file' },
  ],
  async server({ fileServer }, provide) {
    fileServer.clock.setTime(TEST_START_TIME);
    await provide(fileServer);
  },
});
