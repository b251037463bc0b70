import type { SqlValue } from '@carreta/domain/database/tables';
import type { SqliteConnection } from '@carreta/mobile/services/database/sqliteDialect';
import { cacheStatements } from '@carreta/mobile/services/database/statementCache';
import Database from 'libsql';

/** SQLite in Node, behind the interface of expo-sqlite. */
export function openNodeSqlite(path: string): SqliteConnection {
  const database = new Database(path);
  return cacheStatements({
    async prepareAsync(source) {
      const statement = database.prepare(source);
      return {
        executeAsync: async <Row>(parameters: SqlValue[]) => ({
          getAllAsync: async () => statement.all(parameters) as Row[],
        }),
        // libsql finalizes a statement when it is garbage-collected.
        finalizeAsync: () => Promise.resolve(),
      };
    },
    execAsync: async (source) => void database.exec(source),
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => void database.close(),
  });
}
