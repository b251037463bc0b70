import type { TableChanges } from '@carreta/domain/api/sync';
import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@carreta/domain/database/tables';
import { sql } from 'kysely';
import type { RowFilters } from './callerScope';
import type { Cursor, SnapshotWindow } from './cursor';
import { buildHistoryFilters, buildRetainedRowFilters } from './historyFilters';
import type { RowEncoder } from './rowEncoder';
import type { Caller } from '../auth/authentication';
import { findVersionBeforeDate } from '../database/businessDateVersions';
import { createCompanyReader } from '../database/companyScope';
import type { Connection } from '../database/serverDatabase';

export const ROWS_PER_PAGE = 10_000;
/** Bounds the time that one request spends skipping the rows of other sellers. */
export const VERSIONS_PER_PAGE = 1_000_000;

interface ChangePage {
  changes: TableChanges[];
  /** The page covers the versions up to this one, which may lie beyond the company's. */
  lastVersion: number;
}

/** Where the rows of a page are looked for. */
interface PageSource {
  tables: readonly SyncedTableName[];
  maxVersion: number;
  filters: RowFilters;
}

/** Few tables change between two syncs, and only their filters need to be planned. */
async function getChangeSource(
  connection: Connection,
  companyId: string,
  version: number,
): Promise<PageSource> {
  const tableQueries = SYNCED_TABLE_NAMES.map(
    (table) => sql`select ${sql.lit(table)} as table_name
      where (select max(version) from ${sql.table(table)} where company_id = ${companyId}) > ${version}`,
  );
  const { rows } = await sql<{
    tableName: SyncedTableName;
  }>`${sql.join(tableQueries, sql` union all `)}`.execute(connection);
  return { tables: rows.map((row) => row.tableName), maxVersion: version + VERSIONS_PER_PAGE, filters: {} };
}

/** The few old rows of a snapshot are found through indexes, so that its cost does not grow with the company's age. */
async function getSnapshotSource(
  connection: Connection,
  companyId: string,
  version: number,
  window: SnapshotWindow,
): Promise<PageSource> {
  const reader = createCompanyReader(connection, companyId);
  const versionBeforeWindow = await findVersionBeforeDate(connection, companyId, window.historyStartDate);
  const lastOldVersion = Math.min(versionBeforeWindow ?? Infinity, window.startVersion);
  const tables = SYNCED_TABLE_NAMES;
  return lastOldVersion - version > ROWS_PER_PAGE
    ? { tables, maxVersion: lastOldVersion, filters: buildRetainedRowFilters(reader, window) }
    : { tables, maxVersion: version + VERSIONS_PER_PAGE, filters: buildHistoryFilters(reader, window) };
}

/** Reads the caller's next ROWS_PER_PAGE rows after the cursor, in version order across all tables. */
export async function readChangePage(
  connection: Connection,
  encodeRows: RowEncoder,
  caller: Caller,
  scopeFilters: RowFilters,
  { version, window }: Cursor,
): Promise<ChangePage> {
  const { tables, maxVersion, filters } = window
    ? await getSnapshotSource(connection, caller.companyId, version, window)
    : await getChangeSource(connection, caller.companyId, version);
  const { changes, rowCount, lastVersion } = await encodeRows(connection, caller, {
    tables,
    buildCondition: (table) => sql`version > ${version} and version <= ${maxVersion}
      and ${scopeFilters[table] ?? sql`true`} and ${filters[table] ?? sql`true`}`,
    maxRowCount: ROWS_PER_PAGE,
  });
  return { changes, lastVersion: rowCount === ROWS_PER_PAGE ? lastVersion : maxVersion };
}
