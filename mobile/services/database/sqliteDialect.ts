import type { SqlValue } from '@carreta/domain/database/tables';
import {
  CamelCasePlugin,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

// cache_size is in KiB when negative. journal_size_limit shrinks the WAL again after a snapshot.
const CONNECTION_PRAGMAS = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma cache_size = -16000;
  pragma journal_size_limit = 32000000`;

/** One SQLite connection. Its methods are named after those of expo-sqlite. */
export interface SqliteConnection {
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  execAsync(source: string): Promise<void>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

function checkParameter(value: unknown, index: number): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  throw new TypeError(`SQL parameter ${index} must be a string, number or null, received ${typeof value}`);
}

// Kysely hands the single connection to one query or transaction at a time, so transactions never interleave.
function createDriver(sqlite: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    executeQuery: async (query) => ({
      rows: await sqlite.getAllAsync(query.sql, query.parameters.map(checkParameter)),
    }),
    streamQuery() {
      throw new Error('the SQLite driver does not support streaming');
    },
  };
  return {
    init: () => sqlite.execAsync(CONNECTION_PRAGMAS),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => sqlite.execAsync('begin immediate'),
    commitTransaction: () => sqlite.execAsync('commit'),
    async rollbackTransaction() {
      // SQLite rolls back by itself when the disk is full, and a second rollback would hide that error.
      if (await sqlite.isInTransactionAsync()) {
        await sqlite.execAsync('rollback');
      }
    },
    destroy: () => sqlite.closeAsync(),
  };
}

export function createSqliteDialect(sqlite: SqliteConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlite),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

export function createSqliteDatabase<Tables>(sqlite: SqliteConnection): Kysely<Tables> {
  return new Kysely<Tables>({ dialect: createSqliteDialect(sqlite), plugins: [new CamelCasePlugin()] });
}
