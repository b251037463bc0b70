import { bindSyncedMigrations, type Migrations } from '@carreta/domain/database/migrations/migrationList';
import {
  addColumns,
  extendTable,
  getIndexName,
  integer,
  text,
  type SyncedSchemaBuilder,
} from '@carreta/domain/database/migrations/schemaBuilder';
import type { Kysely } from 'kysely';
import { Migrator } from 'kysely/migration';
import { createSyncTables } from './001-server-sync';
import { createPhotoTable } from './002-server-photos';
import { createTeamTables } from './003-server-team';
import { createTrackPointTable } from './005-server-tracking';
import { createEBillingServerTables } from './007-server-e-billing';
import { createSnapshotIndexes } from './010-server-snapshots';
import { createImportPageTable } from './012-server-imports';
import { createAnonymizationIndexes } from './013-server-anonymization';
import type { ServerDatabase } from '../serverDatabase';

function createSchemaBuilder({ schema }: Kysely<unknown>): SyncedSchemaBuilder {
  function createIndex(table: string, columns: string[]): Promise<void> {
    return schema
      .createIndex(getIndexName(table, columns))
      .on(table)
      .columns(['companyId', ...columns])
      .execute();
  }

  return {
    createIndex,
    extendTable: (table, columns) => extendTable(schema, table, columns),
    async createTable(table, columns) {
      await addColumns(schema.createTable(table), { id: text, companyId: text, version: integer, ...columns })
        .addPrimaryKeyConstraint(`${table}_pkey`, ['id', 'companyId'])
        .execute();
      await createIndex(table, ['version']);
    },
  };
}

const MIGRATIONS: Migrations = {
  ...bindSyncedMigrations(createSchemaBuilder),
  '001-server-sync': createSyncTables,
  '002-server-photos': createPhotoTable,
  '003-server-team': createTeamTables,
  '005-server-tracking': createTrackPointTable,
  '007-server-e-billing': createEBillingServerTables,
  '010-server-snapshots': createSnapshotIndexes,
  '012-server-imports': createImportPageTable,
  '013-server-anonymization': createAnonymizationIndexes,
};

/** Runs the pending migrations. On PostgreSQL they share one transaction and an advisory lock. */
export async function migrateServerDatabase({ connection }: ServerDatabase): Promise<void> {
  const migrations = Object.fromEntries(Object.entries(MIGRATIONS).map(([name, up]) => [name, { up }]));
  const migrator = new Migrator({
    db: connection,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new Error('database migration failed', { cause: error });
  }
}
