import { bindSyncedMigrations } from '@carreta/domain/database/migrations/migrationList';
import {
  addColumns,
  extendTable,
  getIndexName,
  text,
  type SyncedSchemaBuilder,
} from '@carreta/domain/database/migrations/schemaBuilder';
import { createStore, type Store } from '@carreta/domain/database/store';
import type { SyncedTableName } from '@carreta/domain/database/tables';
import { sql, type Kysely } from 'kysely';
import { createLocalSyncTables } from './migrations/001-local-sync';
import { createLocalPhotoTable } from './migrations/002-local-photos';
import { createLocalImportTable } from './migrations/012-local-imports';
import { extendOrderDateIndex } from './migrations/012-local-invoice-search';
import { runMigrations } from './runMigrations';
import { createSqliteDatabase, type SqliteConnection } from './sqliteDialect';
import type { LocalDatabase, LocalTables } from './tables';

function createSchemaBuilder({ schema }: Kysely<unknown>): SyncedSchemaBuilder {
  return {
    createTable: (table, columns) =>
      addColumns(schema.createTable(table), { id: text, ...columns })
        .addPrimaryKeyConstraint(`${table}_pkey`, ['id'])
        .execute(),
    extendTable: (table, columns) => extendTable(schema, table, columns),
    createIndex: (table, columns) =>
      schema.createIndex(getIndexName(table, columns)).on(table).columns(columns).execute(),
  };
}

/** The previous release ignored the tables and columns that it lacked, so the next pull must be a snapshot. */
async function resetPullCursor(database: Kysely<unknown>): Promise<void> {
  await sql`update sync_state set cursor = null`.execute(database);
}

export async function openLocalDatabase(sqlite: SqliteConnection): Promise<LocalDatabase> {
  const migrations = {
    ...bindSyncedMigrations(createSchemaBuilder),
    '001-local-sync': createLocalSyncTables,
    '002-local-photos': createLocalPhotoTable,
    '012-local-imports': createLocalImportTable,
    '012-local-invoice-search': extendOrderDateIndex,
  };
  await runMigrations(sqlite, migrations, resetPullCursor);
  return createSqliteDatabase<LocalTables>(sqlite);
}

export function createLocalStore(database: LocalDatabase): Store {
  return createStore(database.$pickTables<SyncedTableName>(), { key: {}, createWriteColumns: () => ({}) });
}
