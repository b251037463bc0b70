import type { SqliteConnection } from '@carreta/mobile/services/database/sqliteDialect';

/** A full disk fails every commit, an unreadable one fails every query, and a stalled one never answers. */
export type DiskFault = 'full' | 'unreadable' | 'stalled' | null;

export function injectDiskFaults(database: SqliteConnection, getFault: () => DiskFault): SqliteConnection {
  return {
    getAllAsync(source, parameters) {
      switch (getFault()) {
        case 'unreadable':
          return Promise.reject(new Error('disk I/O error'));
        case 'stalled':
          return new Promise(() => {});
        default:
          return database.getAllAsync(source, parameters);
      }
    },
    execAsync: (source) =>
      source === 'commit' && getFault() === 'full'
        ? Promise.reject(new Error('database or disk is full'))
        : database.execAsync(source),
    isInTransactionAsync: () => database.isInTransactionAsync(),
    closeAsync: () => database.closeAsync(),
  };
}
