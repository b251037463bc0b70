import type { SqlValue } from '@carreta/domain/database/tables';
import type { SqliteConnection } from './sqliteDialect';

const MAX_CACHED_STATEMENT_COUNT = 100;

interface PreparedStatement {
  executeAsync<Row>(parameters: SqlValue[]): Promise<{ getAllAsync(): Promise<Row[]> }>;
  finalizeAsync(): Promise<void>;
}

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqliteDatabase extends Omit<SqliteConnection, 'getAllAsync'> {
  prepareAsync(source: string): Promise<PreparedStatement>;
}

/** Keeps the most recently used statements prepared, which saves a compilation and two native calls per query. */
export function cacheStatements(database: SqliteDatabase): SqliteConnection {
  // In order of last use. A running statement is taken out, so that no other query resets or finalizes it.
  const idleStatements = new Map<string, PreparedStatement>();

  async function finalizeOldestStatements(remainingCount: number): Promise<void> {
    for (const [source, statement] of idleStatements) {
      if (idleStatements.size <= remainingCount) {
        return;
      }
      idleStatements.delete(source);
      await statement.finalizeAsync();
    }
  }

  return {
    async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
      const cachedStatement = idleStatements.get(source);
      idleStatements.delete(source);
      await finalizeOldestStatements(MAX_CACHED_STATEMENT_COUNT - 1);
      const statement = cachedStatement ?? (await database.prepareAsync(source));
      try {
        const rows = await (await statement.executeAsync<Row>(parameters)).getAllAsync();
        idleStatements.set(source, statement);
        return rows;
      } catch (error) {
        await statement.finalizeAsync();
        throw error;
      }
    },
    execAsync: (source) => database.execAsync(source),
    isInTransactionAsync: () => database.isInTransactionAsync(),
    async closeAsync() {
      await finalizeOldestStatements(0);
      await database.closeAsync();
    },
  };
}
