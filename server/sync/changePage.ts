import type { TableChanges } from '@carreta/domain/api/sync';
import { SYNCED_TABLE_NAMES, type SqlValue, type SyncedTableName } from '@carreta/domain/database/tables';
import { sumBy } from '@carreta/domain/rules/collections';
import { sql, type RawBuilder } from 'kysely';
import type { Cursor } from './cursor';
import { buildHistoryFilters } from './historyFilters';
import { buildSellerFilters, SELLER_HIDDEN_COLUMNS } from './sellerFilters';
import type { Caller } from '../auth/authentication';
import { createCompanyReader } from '../database/companyScope';
import type { Connection } from '../database/serverDatabase';

export const ROWS_PER_PAGE = 10_000;
const SERVER_ONLY_COLUMNS = ['companyId', 'version'];

interface ChangePage {
  changes: TableChanges[];
  /** The highest version on a full page, or null on the last page. */
  lastVersion: number | null;
}

export function encodeRows(
  caller: Caller,
  table: SyncedTableName,
  rows: Record<string, SqlValue>[],
): TableChanges {
  const roleColumns = caller.role === 'seller' ? SELLER_HIDDEN_COLUMNS[table] : undefined;
  const hiddenColumns = [...SERVER_ONLY_COLUMNS, ...(roleColumns ?? [])];
  const columns = Object.keys(rows[0] ?? {}).filter((column) => !hiddenColumns.includes(column));
  return { table, columns, rows: JSON.stringify(rows.map((row) => columns.map((column) => row[column]))) };
}

/** Reads the caller's next ROWS_PER_PAGE rows after the cursor, in version order across all tables. */
export async function readChangePage(
  connection: Connection,
  caller: Caller,
  cursor: Cursor,
): Promise<ChangePage> {
  const reader = createCompanyReader(connection, caller.companyId);
  const sellerFilters = caller.role === 'seller' ? buildSellerFilters(reader, caller.userId) : null;
  const historyFilters = cursor.window && buildHistoryFilters(reader, cursor.window);

  function buildRowSource(table: SyncedTableName): RawBuilder<unknown> {
    return sql`${sql.table(table)}
      where company_id = ${caller.companyId} and version > ${cursor.version}
      and ${sellerFilters?.[table] ?? sql`true`} and ${historyFilters?.[table] ?? sql`true`}`;
  }

  const versionQueries = SYNCED_TABLE_NAMES.map(
    (table) => sql`select ${sql.lit(table)} as table_name, version
      from (select version from ${buildRowSource(table)} order by version limit ${sql.lit(ROWS_PER_PAGE)}) as versions`,
  );
  const { rows: tables } = await sql<{ tableName: SyncedTableName; rowCount: number; lastVersion: number }>`
    select table_name, count(*) as row_count, max(version) as last_version
    from (${sql.join(versionQueries, sql` union all `)} order by version limit ${sql.lit(ROWS_PER_PAGE)}) as page
    group by table_name`.execute(connection);

  const changes: TableChanges[] = [];
  for (const { tableName, lastVersion } of tables) {
    const query = sql<
      Record<string, SqlValue>
    >`select * from ${buildRowSource(tableName)} and version <= ${lastVersion}`;
    changes.push(encodeRows(caller, tableName, (await query.execute(connection)).rows));
  }

  const isFull = sumBy(tables, (table) => table.rowCount) === ROWS_PER_PAGE;
  return { changes, lastVersion: isFull ? Math.max(...tables.map((table) => table.lastVersion)) : null };
}
