import type { Credentials } from '@carreta/domain/api/auth';
import type { Reader } from '@carreta/domain/database/store';
import type { Kysely } from 'kysely';
import { createLocalStore, openLocalDatabase } from '../database/localDatabase';
import type { SqliteConnection } from '../database/sqliteDialect';
import type { LocalDatabase } from '../database/tables';
import { createApiClient, type ApiClient, type ApiConfiguration } from '../http/apiClient';
import { openTrackDatabase, type TrackDatabase } from '../tracking/trackDatabase';
import { createEmitter, type Emitter } from '../../utils/emitter';

/** What the data layer needs from its host. It holds no React Native API, so it also runs in Node. */
export interface Runtime {
  api: ApiConfiguration;
  deviceName: string;
  getTime(): Date;
  createId(): string;
  /** In hexadecimal, of the UTF-8 bytes of text. */
  calculateSha256(text: string): Promise<string>;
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
  trackDatabase: TrackDatabase;
  reader: Reader;
  /** Fires after a transaction that changed what screens show. With sync_status, no synced row changed. */
  dataChanges: Emitter<'command' | 'sync' | 'sync_status'>;
}

function getDatabaseName(userId: string): string {
  return `carreta-${userId}.db`;
}

function getTrackDatabaseName(userId: string): string {
  return `carreta-tracks-${userId}.db`;
}

export async function openSession(runtime: Runtime, { token, userId, email }: Credentials): Promise<Session> {
  const database = await openLocalDatabase(await runtime.openDatabase(getDatabaseName(userId)));
  return {
    runtime,
    userId,
    email,
    api: createApiClient(runtime.api, token),
    database,
    trackDatabase: await openTrackDatabase(await runtime.openDatabase(getTrackDatabaseName(userId))),
    reader: createLocalStore(database),
    dataChanges: createEmitter(),
  };
}

async function closeDatabase<Tables>(database: Kysely<Tables>): Promise<void> {
  // Holding the connection waits for the queries that are already queued.
  await database.connection().execute(() => Promise.resolve());
  await database.destroy();
}

export async function closeSession(session: Session): Promise<void> {
  await closeDatabase(session.database);
  await closeDatabase(session.trackDatabase);
}

/** The session must be closed first. */
export async function deleteLocalData({ runtime, userId }: Session): Promise<void> {
  await runtime.deleteDatabase(getDatabaseName(userId));
  await runtime.deleteDatabase(getTrackDatabaseName(userId));
}
