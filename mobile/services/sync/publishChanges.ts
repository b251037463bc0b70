import { syncedTableNameSchema, type PullResponse, type TableChanges } from '@carreta/domain/api/sync';
import { SYNCED_TABLE_NAMES } from '@carreta/domain/database/tables';
import { sql, type Expression } from 'kysely';
import { getSyncState, updateSyncState } from '../database/syncState';
import type { LocalDatabase } from '../database/tables';

interface EncodedRows extends Omit<TableChanges, 'rows'> {
  rowsJson: Expression<unknown>;
}

export async function stageChanges(database: LocalDatabase, changes: readonly TableChanges[]): Promise<void> {
  for (const { table, columns, rows } of changes) {
    await database
      .insertInto('stagedChanges')
      .values({ tableName: table, columns: columns.join(), rows })
      .execute();
  }
}

export async function hasStagedChanges(database: LocalDatabase): Promise<boolean> {
  return (await database.selectFrom('stagedChanges').select('position').limit(1).execute()).length > 0;
}

/** Compares a column's camelCase and snake_case spellings. */
function normalizeColumnName(name: string): string {
  return name.replaceAll('_', '').toLowerCase();
}

/**
 * Copies a JSON array of rows into a table with one statement, so that no row passes through JavaScript.
 * Tables and columns that only a newer server has are skipped.
 */
async function importRows(
  database: LocalDatabase,
  { table, columns, rowsJson }: EncodedRows,
  onConflict: 'replace' | 'ignore',
): Promise<void> {
  if (!syncedTableNameSchema.safeParse(table).success) {
    return;
  }
  const { rows: localColumns } = await sql<{ name: string }>`pragma table_info(${sql.table(table)})`.execute(
    database,
  );
  const localNames = new Set(localColumns.map((column) => normalizeColumnName(column.name)));
  const knownColumns = columns.filter((column) => localNames.has(normalizeColumnName(column)));
  const names = knownColumns.map((column) => sql.ref(column));
  const values = knownColumns.map((column) => sql`value ->> ${sql.lit(columns.indexOf(column))}`);
  // Read straight from json_each, a row would be rendered as text again for each of its columns.
  await sql`with parsed_rows as materialized (select jsonb(value) as value from json_each(${rowsJson}))
    insert or ${sql.raw(onConflict)} into ${sql.table(table)} (${sql.join(names)})
    select ${sql.join(values)} from parsed_rows`.execute(database);
}

async function overwriteRows(database: LocalDatabase, encodedRows: EncodedRows): Promise<void> {
  const { table, columns, rowsJson } = encodedRows;
  await importRows(database, encodedRows, 'replace');
  await database
    .deleteFrom('unconfirmedRows')
    .where('tableName', '=', table)
    .where(
      'id',
      'in',
      sql<string>`(select value ->> ${sql.lit(columns.indexOf('id'))} from json_each(${rowsJson}))`,
    )
    .execute();
}

/** Empties the synced tables for a snapshot. The outbox, drafts and counters stay. */
async function deleteSyncedRows(database: LocalDatabase): Promise<void> {
  for (const table of SYNCED_TABLE_NAMES) {
    await sql`delete from ${sql.table(table)}`.execute(database);
  }
  await database.deleteFrom('unconfirmedRows').execute();
}

async function completeSnapshot(database: LocalDatabase): Promise<void> {
  const { stagedHistoryStartDate: historyStartDate } = await getSyncState(database);
  await updateSyncState(database, { historyStartDate, stagedHistoryStartDate: null });
}

/**
 * No screen or command uses the tables until the first sync has set historyStartDate. Its pages thus
 * skip staging, which would write every row twice.
 */
export async function importFirstSyncPage(database: LocalDatabase, page: PullResponse): Promise<void> {
  if (page.snapshot) {
    await deleteSyncedRows(database);
  }
  for (const { table, columns, rows } of page.changes) {
    await importRows(database, { table, columns, rowsJson: sql.val(rows) }, 'replace');
  }
  if (!page.hasMore) {
    await completeSnapshot(database);
  }
}

/** Overwrites the local rows with the staged pages and then the last page. No command may be pending. */
export async function publishChanges(
  database: LocalDatabase,
  lastPage: readonly TableChanges[],
): Promise<void> {
  if ((await getSyncState(database)).stagedHistoryStartDate !== null) {
    await deleteSyncedRows(database);
    await completeSnapshot(database);
  }

  const staged = await database
    .selectFrom('stagedChanges')
    .select(['position', 'tableName', 'columns'])
    .orderBy('position')
    .execute();
  for (const { position, tableName, columns } of staged) {
    const rowsJson = database.selectFrom('stagedChanges').select('rows').where('position', '=', position);
    await overwriteRows(database, { table: tableName, columns: columns.split(','), rowsJson });
  }
  await database.deleteFrom('stagedChanges').execute();
  for (const { table, columns, rows } of lastPage) {
    await overwriteRows(database, { table, columns, rowsJson: sql.val(rows) });
  }
}

/** Safe while commands are pending, because they cannot have written a row that the phone lacks. */
export async function addMissingRows(
  database: LocalDatabase,
  changes: readonly TableChanges[],
): Promise<void> {
  for (const { table, columns, rows } of changes) {
    await importRows(database, { table, columns, rowsJson: sql.val(rows) }, 'ignore');
  }
}
