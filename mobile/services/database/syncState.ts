import type { LocalDatabase, SyncState } from './tables';

export function getSyncState(database: LocalDatabase): Promise<SyncState> {
  return database.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
}

export async function updateSyncState(database: LocalDatabase, changes: Partial<SyncState>): Promise<void> {
  await database.updateTable('syncState').set(changes).execute();
}
