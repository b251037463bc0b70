import { createDevServer, type DevServer } from './devServer';
import { createFakeJobQueue } from '../fakes/fakeJobQueue';
import { createMemoryDatabase } from '../fakes/memoryDatabase';

/** The same routes as the production server, without PostgreSQL. Its data ends with the process. */
export function createMemoryServer(): Promise<DevServer> {
  return createDevServer({
    database: createMemoryDatabase(),
    jobQueue: createFakeJobQueue({ pollIntervalMs: 500 }),
  });
}
