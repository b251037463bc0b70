import type { Credentials } from '@carreta/domain/api/auth';
import type { Reader } from '@carreta/domain/database/store';
import { createLocalStore, openLocalDatabase } from '../database/localDatabase';
import type { SqliteConnection } from '../database/sqliteDialect';
import type { LocalDatabase } from '../database/tables';
import { createApiClient, type ApiClient, type ApiConfiguration } from '../http/apiClient';
import { createEmitter, type Emitter } from '../../utils/emitter';

/** What the data layer needs from its host. It holds no React Native API, so it also runs in Node. */
export interface Runtime {
  api: ApiConfiguration;
  deviceName: string;
  getTime(): Date;
  createId(): string;
  openDatabase(name: string): Promise<SqliteConnection>;
  deleteDatabase(name: string): Promise<void>;
}

/** One signed-in user's local database and server connection. */
export interface Session {
  runtime: Runtime;
  userId: string;
  email: string;
  api: ApiClient;
  database: LocalDatabase;
  reader: Reader;
  /** Fires after a transaction that changed what screens show. */
  dataChanges: Emitter<'command' | 'sync'>;
}

function getDatabaseName(userId: string): string {
  return `carreta-${userId}.db`;
}

export async function openSession(runtime: Runtime, { token, userId, email }: Credentials): Promise<Session> {
  const database = await openLocalDatabase(await runtime.openDatabase(getDatabaseName(userId)));
  return {
    runtime,
    userId,
    email,
    api: createApiClient(runtime.api, token),
    database,
    reader: createLocalStore(database),
    dataChanges: createEmitter(),
  };
}

export async function closeSession(session: Session): Promise<void> {
  // Holding the connection waits for the queries that are already queued.
  await session.database.connection().execute(() => Promise.resolve());
  await session.database.destroy();
}

/** The session must be closed first. */
export function deleteLocalData(session: Session): Promise<void> {
  return session.runtime.deleteDatabase(getDatabaseName(session.userId));
}
