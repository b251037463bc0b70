import type { TableChanges } from '@carreta/domain/api/sync';
import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@carreta/domain/database/tables';
import { getRequiredValue, sumBy } from '@carreta/domain/utils/collections';
import { sql, type RawBuilder } from 'kysely';
import { SELLER_HIDDEN_COLUMNS } from './sellerFilters';
import type { Caller } from '../auth/authentication';
import type { Connection, ServerDatabase } from '../database/serverDatabase';

const SERVER_ONLY_COLUMNS = ['companyId', 'version'];

interface RowSelection {
  tables: readonly SyncedTableName[];
  buildCondition(table: SyncedTableName): RawBuilder<unknown>;
  /** Keeps the rows with the lowest versions across all tables. */
  maxRowCount?: number;
}

interface EncodedRows {
  changes: TableChanges[];
  rowCount: number;
  /** 0 without rows. */
  lastVersion: number;
}

type EncodedTable = Omit<EncodedRows, 'changes'> & { tableName: SyncedTableName; rowsJson: string };

/** Reads rows of the caller's company as JSON that the database builds, so that no row passes through Node. */
export type RowEncoder = (
  connection: Connection,
  caller: Caller,
  selection: RowSelection,
) => Promise<EncodedRows>;

async function listColumns(connection: Connection, table: SyncedTableName): Promise<string[]> {
  // The join yields one row of nulls, even for an empty table.
  const { rows } = await sql<object>`select source.* from (select 1) as one_row
    left join ${sql.table(table)} as source on false`.execute(connection);
  return rows.flatMap(Object.keys).filter((column) => !SERVER_ONLY_COLUMNS.includes(column));
}

export async function createRowEncoder(database: ServerDatabase): Promise<RowEncoder> {
  const columnsByTable = new Map<string, string[]>();
  for (const table of SYNCED_TABLE_NAMES) {
    columnsByTable.set(table, await listColumns(database.connection, table));
  }

  function listVisibleColumns({ role }: Caller, table: SyncedTableName): string[] {
    const hiddenColumns = role === 'seller' ? SELLER_HIDDEN_COLUMNS[table] : undefined;
    return getRequiredValue(columnsByTable, table).filter((column) => !hiddenColumns?.includes(column));
  }

  return async (connection, caller, { tables, buildCondition, maxRowCount }) => {
    if (tables.length === 0) {
      return { changes: [], rowCount: 0, lastVersion: 0 };
    }
    const limit = maxRowCount === undefined ? sql`` : sql`order by version limit ${sql.lit(maxRowCount)}`;
    const tableQueries = tables.map((table) => {
      const rowJson = database.buildJsonArray(
        listVisibleColumns(caller, table).map((column) => sql.ref(column)),
      );
      return sql`select ${sql.lit(table)} as table_name, version, ${rowJson} as row_json from (
        select * from ${sql.table(table)} where company_id = ${caller.companyId} and ${buildCondition(table)} ${limit}
      ) as table_rows`;
    });
    const { rows: encodedTables } = await sql<EncodedTable>`
      select table_name, count(*) as row_count, max(version) as last_version, string_agg(row_json, ',') as rows_json
      from (${sql.join(tableQueries, sql` union all `)} ${limit}) as selected_rows
      group by table_name`.execute(connection);
    return {
      changes: encodedTables.map(({ tableName, rowsJson }) => ({
        table: tableName,
        columns: listVisibleColumns(caller, tableName),
        rows: `[${rowsJson}]`,
      })),
      rowCount: sumBy(encodedTables, (table) => table.rowCount),
      lastVersion: Math.max(0, ...encodedTables.map((table) => table.lastVersion)),
    };
  };
}
