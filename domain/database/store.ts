import type { Kysely, QueryExecutorProvider } from 'kysely';
import { executeRowStatement } from './rowStatements';
import type { SqlValue, SyncedTableName, SyncedTables } from './tables';
import { getRequiredValue, indexById, splitIntoChunks } from '../utils/collections';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 500;

export class UnknownReferenceError extends Error {
  readonly table: SyncedTableName;
  readonly id: string;

  constructor(table: SyncedTableName, id: string) {
    super(`table "${table}" has no row with id "${id}"`);
    this.table = table;
    this.id = id;
  }
}

type RowsById<Table extends SyncedTableName> = Map<string, SyncedTables[Table]>;

/** Reads one company's synced tables, on SQLite or PostgreSQL. */
export interface Reader {
  selectFrom: Kysely<SyncedTables>['selectFrom'];
  /** For tables that stay small. */
  listRows<Table extends SyncedTableName>(table: Table): Promise<SyncedTables[Table][]>;
  findRow<Table extends SyncedTableName>(table: Table, id: string): Promise<SyncedTables[Table] | null>;
  findRows<Table extends SyncedTableName>(table: Table, ids: readonly string[]): Promise<RowsById<Table>>;
  /** Throws UnknownReferenceError when the row is missing. */
  getRow<Table extends SyncedTableName>(table: Table, id: string): Promise<SyncedTables[Table]>;
  /** Throws UnknownReferenceError when a row is missing. Null ids are optional references and are skipped. */
  getRows<Table extends SyncedTableName>(
    table: Table,
    ids: readonly (string | null)[],
  ): Promise<RowsById<Table>>;
}

/** The only way to write a synced table. Rows are never deleted, because a deletion could not be synced. */
export interface Store extends Reader {
  insertRows<Table extends SyncedTableName>(
    table: Table,
    rows: readonly SyncedTables[Table][],
  ): Promise<void>;
  upsertRows<Table extends SyncedTableName>(
    table: Table,
    rows: readonly SyncedTables[Table][],
  ): Promise<void>;
  updateRow<Table extends SyncedTableName>(
    table: Table,
    id: string,
    changes: Partial<SyncedTables[Table]>,
  ): Promise<void>;
}

/** The columns that the server adds to every synced table. A phone holds one company and has none. */
export interface StoreColumns {
  /** Part of every row's primary key, beside its id. */
  key: Record<string, string>;
  /** Called once for each written row, with the columns that are written. */
  createWriteColumns(values: Record<string, unknown>): Record<string, SqlValue>;
}

type Database = Pick<Kysely<SyncedTables>, 'selectFrom'> & QueryExecutorProvider;

/** Derives a reader's other lookups by id from findRows. */
export function createRowGetters(findRows: Reader['findRows']): Omit<Reader, 'selectFrom' | 'listRows'> {
  const getRows: Reader['getRows'] = async (table, optionalIds) => {
    const ids = optionalIds.filter((id) => id !== null);
    const rows = await findRows(table, ids);
    const missingId = ids.find((id) => !rows.has(id));
    if (missingId !== undefined) {
      throw new UnknownReferenceError(table, missingId);
    }
    return rows;
  };

  return {
    findRows,
    getRows,
    findRow: async (table, id) => (await findRows(table, [id])).get(id) ?? null,
    getRow: async (table, id) => getRequiredValue(await getRows(table, [id]), id),
  };
}

export function createReader(database: Database, key: StoreColumns['key']): Reader {
  const findRows: Reader['findRows'] = async (table, ids) => {
    const rows: SyncedTables[typeof table][] = [];
    for (const chunk of splitIntoChunks([...new Set(ids)], ROWS_PER_STATEMENT)) {
      const chunkRows = await executeRowStatement<SyncedTables[typeof table]>(
        database,
        { kind: 'select', table, keyColumns: Object.keys(key), rowCount: chunk.length },
        [...chunk, ...Object.values(key)],
      );
      rows.push(...chunkRows);
    }
    return indexById(rows);
  };

  return {
    selectFrom: database.selectFrom.bind(database),
    listRows: (table) =>
      executeRowStatement(
        database,
        { kind: 'selectAll', table, keyColumns: Object.keys(key) },
        Object.values(key),
      ),
    ...createRowGetters(findRows),
  };
}

export function createStore(database: Database, { key, createWriteColumns }: StoreColumns): Store {
  const keyColumns = Object.keys(key);

  async function writeRows(
    table: SyncedTableName,
    rows: readonly object[],
    kind: 'insert' | 'upsert',
  ): Promise<void> {
    for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
      const records: Record<string, SqlValue>[] = chunk.map((row) => ({
        ...row,
        ...key,
        ...createWriteColumns({ ...row }),
      }));
      const columns = Object.keys(records[0] ?? {});
      await executeRowStatement(
        database,
        { kind, table, keyColumns, columns, rowCount: records.length },
        records.flatMap((record) => columns.map((column) => record[column])),
      );
    }
  }

  return {
    ...createReader(database, key),
    insertRows: (table, rows) => writeRows(table, rows, 'insert'),
    upsertRows: (table, rows) => writeRows(table, rows, 'upsert'),
    async updateRow(table, id, changes) {
      const record: Record<string, unknown> = { ...changes, ...createWriteColumns(changes) };
      const columns = Object.keys(record).filter((column) => record[column] !== undefined);
      await executeRowStatement(database, { kind: 'update', table, keyColumns, columns }, [
        ...columns.map((column) => record[column]),
        id,
        ...Object.values(key),
      ]);
    },
  };
}
