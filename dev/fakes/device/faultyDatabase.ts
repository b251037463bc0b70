import type { SqliteConnection } from '@carreta/mobile/services/database/sqliteDialect';

/** A full disk fails every commit, and a stalled one never answers a query. */
export type DiskFault = 'full' | 'stalled' | null;

export function injectDiskFaults(database: SqliteConnection, getFault: () => DiskFault): SqliteConnection {
  return {
    getAllAsync: (source, parameters) =>
      getFault() === 'stalled' ? new Promise(() => {}) : database.getAllAsync(source, parameters),
    execAsync: (source) =>
      source === 'commit' && getFault() === 'full'
        ? Promise.reject(new Error('database or disk is full'))
        : database.execAsync(source),
    isInTransactionAsync: () => database.isInTransactionAsync(),
    closeAsync: () => database.closeAsync(),
  };
}
