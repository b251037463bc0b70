import type { TableChanges } from '@carreta/domain/api/sync';
import { SYNCED_TABLE_NAMES, type SqlValue, type SyncedTableName } from '@carreta/domain/database/tables';
import { sumBy } from '@carreta/domain/utils/collections';
import { sql, type RawBuilder } from 'kysely';
import type { RowFilters } from './callerScope';
import type { Cursor } from './cursor';
import { buildHistoryFilters } from './historyFilters';
import { SELLER_HIDDEN_COLUMNS } from './sellerFilters';
import type { Caller } from '../auth/authentication';
import { createCompanyReader } from '../database/companyScope';
import type { Connection } from '../database/serverDatabase';

export const ROWS_PER_PAGE = 10_000;
/** Bounds the time that one request spends skipping old rows and those of other sellers. */
export const VERSIONS_PER_PAGE = 1_000_000;
const SERVER_ONLY_COLUMNS = ['companyId', 'version'];

interface ChangePage {
  changes: TableChanges[];
  /** The page covers the versions up to this one, which may lie beyond the company's. */
  lastVersion: number;
}

interface PageTable {
  tableName: SyncedTableName;
  rowCount: number;
  firstVersion: number;
  lastVersion: number;
}

/** A table's name and a WHERE clause. */
type RowSourceBuilder = (table: SyncedTableName) => RawBuilder<unknown>;

function convertToCamelCase(sqlName: string): string {
  return sqlName.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

/** Encodes the rows that query selects from table. The result is empty when there are none. */
export async function readTableChanges(
  connection: Connection,
  caller: Caller,
  table: SyncedTableName,
  query: RawBuilder<Record<string, SqlValue>>,
): Promise<TableChanges[]> {
  // Without the plugin the columns are renamed once, not in every row.
  const { rows } = await connection.withoutPlugins().executeQuery(query.compile(connection));
  const [firstRow] = rows;
  if (!firstRow) {
    return [];
  }
  const roleColumns = caller.role === 'seller' ? SELLER_HIDDEN_COLUMNS[table] : undefined;
  const hiddenColumns = [...SERVER_ONLY_COLUMNS, ...(roleColumns ?? [])];
  const sqlNames = Object.keys(firstRow).filter((name) => !hiddenColumns.includes(convertToCamelCase(name)));
  const values = rows.map((row) => sqlNames.map((name) => row[name]));
  return [{ table, columns: sqlNames.map(convertToCamelCase), rows: JSON.stringify(values) }];
}

/** Finds the ROWS_PER_PAGE rows with the lowest versions across all tables. */
async function listPageTables(
  connection: Connection,
  buildRowSource: RowSourceBuilder,
): Promise<PageTable[]> {
  const versionQueries = SYNCED_TABLE_NAMES.map(
    (table) => sql`select ${sql.lit(table)} as table_name, version
      from (select version from ${buildRowSource(table)} order by version limit ${sql.lit(ROWS_PER_PAGE)}) as versions`,
  );
  const { rows } = await sql<PageTable>`
    select table_name, count(*) as row_count, min(version) as first_version, max(version) as last_version
    from (${sql.join(versionQueries, sql` union all `)} order by version limit ${sql.lit(ROWS_PER_PAGE)}) as page
    group by table_name`.execute(connection);
  return rows;
}

function isFullPage(tables: readonly PageTable[]): boolean {
  return sumBy(tables, (table) => table.rowCount) === ROWS_PER_PAGE;
}

/** Reads the caller's next ROWS_PER_PAGE rows after the cursor, in version order across all tables. */
export async function readChangePage(
  connection: Connection,
  caller: Caller,
  scopeFilters: RowFilters,
  cursor: Cursor,
): Promise<ChangePage> {
  const reader = createCompanyReader(connection, caller.companyId);
  const historyFilters = cursor.window ? buildHistoryFilters(reader, cursor.window) : {};
  const maxVersion = cursor.version + VERSIONS_PER_PAGE;
  const buildCompanyRows: RowSourceBuilder = (table) =>
    sql`${sql.table(table)} where company_id = ${caller.companyId}
      and version > ${cursor.version} and version <= ${maxVersion}`;
  const buildCallerRows: RowSourceBuilder = (table) =>
    sql`${buildCompanyRows(table)} and ${scopeFilters[table] ?? sql`true`} and ${historyFilters[table] ?? sql`true`}`;

  // Usually all of the company's changes fit in one page, and only their few tables need filtering.
  const companyTables = cursor.window ? null : await listPageTables(connection, buildCompanyRows);
  const tables =
    companyTables && !isFullPage(companyTables)
      ? companyTables
      : await listPageTables(connection, buildCallerRows);

  const changes: TableChanges[] = [];
  for (const { tableName, firstVersion, lastVersion } of tables) {
    const query = sql<Record<string, SqlValue>>`select * from ${buildCallerRows(tableName)}
      and version between ${firstVersion} and ${lastVersion}`;
    changes.push(...(await readTableChanges(connection, caller, tableName, query)));
  }
  return {
    changes,
    lastVersion: isFullPage(tables) ? Math.max(...tables.map((table) => table.lastVersion)) : maxVersion,
  };
}
