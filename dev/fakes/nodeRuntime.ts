import { createHash, randomUUID } from 'node:crypto';
import type { SqliteConnection } from '@carreta/mobile/services/database/sqliteDialect';
import type { ApiConfiguration } from '@carreta/mobile/services/http/apiClient';
import type { Runtime } from '@carreta/mobile/services/session/session';
import type { Clock } from '@carreta/server/dependencies';
import { openNodeSqlite } from './nodeSqlite';

/** How a simulated phone reaches a server and tells the time. */
export interface ServerHandle {
  api: ApiConfiguration;
  clock: Clock;
}

/** A phone without screens. Its databases are in memory and outlive their sessions, as files would. */
export function createNodeRuntime({ api, clock }: ServerHandle): Runtime {
  const databases = new Map<string, SqliteConnection>();
  return {
    api,
    deviceName: 'Test phone',
    getTime: () => clock.getTime(),
    createId: randomUUID,
    calculateSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    async openDatabase(name) {
      const connection = databases.get(name) ?? openNodeSqlite(':memory:');
      databases.set(name, connection);
      return { ...connection, closeAsync: () => Promise.resolve() };
    },
    async deleteDatabase(name) {
      await databases.get(name)?.closeAsync();
      databases.delete(name);
    },
  };
}
