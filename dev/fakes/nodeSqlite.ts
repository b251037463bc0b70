import type { SqlValue } from '@carreta/domain/database/tables';
import type { SqliteConnection } from '@carreta/mobile/services/database/sqliteDialect';
import Database from 'libsql';

/** SQLite in Node, behind the interface of expo-sqlite. */
export function openNodeSqlite(path: string): SqliteConnection {
  const database = new Database(path);
  return {
    getAllAsync: async <Row>(source: string, parameters: SqlValue[]) =>
      database.prepare(source).all(parameters) as Row[],
    execAsync: async (source) => void database.exec(source),
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => void database.close(),
  };
}
