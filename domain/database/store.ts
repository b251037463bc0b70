import { sql, type Kysely, type QueryExecutorProvider, type RawBuilder } from 'kysely';
import type { SqlValue, SyncedTableName, SyncedTables } from './tables';
import { getRequiredValue, indexById, splitIntoChunks } from '../rules/collections';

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
  /** Called once for each written row. */
  createWriteColumns(): Record<string, SqlValue>;
}

type Database = Pick<Kysely<SyncedTables>, 'selectFrom'> & QueryExecutorProvider;

function buildEqualities(values: object): RawBuilder<unknown>[] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
}

function buildColumnList(columns: readonly string[]): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.ref(column)));
}

function buildKeyFilter(key: StoreColumns['key'], ids: readonly string[]): RawBuilder<unknown> {
  return sql.join([sql`id in (${sql.join(ids)})`, ...buildEqualities(key)], sql` and `);
}

export function createReader(database: Database, key: StoreColumns['key']): Reader {
  const findRows: Reader['findRows'] = async (table, ids) => {
    const rows: SyncedTables[typeof table][] = [];
    for (const chunk of splitIntoChunks([...new Set(ids)], ROWS_PER_STATEMENT)) {
      const query = sql<
        SyncedTables[typeof table]
      >`select * from ${sql.table(table)} where ${buildKeyFilter(key, chunk)}`;
      rows.push(...(await query.execute(database)).rows);
    }
    return indexById(rows);
  };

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
    selectFrom: database.selectFrom.bind(database),
    findRows,
    getRows,
    findRow: async (table, id) => (await findRows(table, [id])).get(id) ?? null,
    getRow: async (table, id) => getRequiredValue(await getRows(table, [id]), id),
  };
}

export function createStore(database: Database, { key, createWriteColumns }: StoreColumns): Store {
  async function writeRows(
    table: SyncedTableName,
    rows: readonly object[],
    mode: 'insert' | 'upsert',
  ): Promise<void> {
    for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
      const records: Record<string, SqlValue>[] = chunk.map((row) => ({
        ...row,
        ...key,
        ...createWriteColumns(),
      }));
      const columns = Object.keys(records[0] ?? {});
      const tuples = records.map((record) => sql`(${sql.join(columns.map((column) => record[column]))})`);
      const insert = sql`insert into ${sql.table(table)} (${buildColumnList(columns)}) values ${sql.join(tuples)}`;
      await (mode === 'insert' ? insert : sql`${insert} ${buildConflictClause(columns)}`).execute(database);
    }
  }

  function buildConflictClause(columns: readonly string[]): RawBuilder<unknown> {
    const assignments = columns.map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
    return sql`on conflict (${buildColumnList(['id', ...Object.keys(key)])}) do update set ${sql.join(assignments)}`;
  }

  return {
    ...createReader(database, key),
    insertRows: (table, rows) => writeRows(table, rows, 'insert'),
    upsertRows: (table, rows) => writeRows(table, rows, 'upsert'),
    async updateRow(table, id, changes) {
      const assignments = buildEqualities({ ...changes, ...createWriteColumns() });
      await sql`update ${sql.table(table)} set ${sql.join(assignments)} where ${buildKeyFilter(key, [id])}`.execute(
        database,
      );
    },
  };
}
