import type { Migrations } from '@carreta/domain/database/migrations/migrationList';
import { sql, type Kysely } from 'kysely';
import { createSqliteDatabase, type SqliteConnection } from './sqliteDialect';

/**
 * Runs the pending migrations in one transaction, so that an interrupted upgrade leaves the old schema.
 * Kysely's Migrator is not used here: its module contains a dynamic import that Hermes cannot compile.
 */
export function runMigrations(
  sqlite: SqliteConnection,
  migrations: Migrations,
  onUpgrade?: (transaction: Kysely<unknown>) => Promise<void>,
): Promise<void> {
  return createSqliteDatabase<unknown>(sqlite)
    .transaction()
    .execute(async (transaction) => {
      await sql`create table if not exists migrations (name text primary key)`.execute(transaction);
      const { rows } = await sql<{ name: string }>`select name from migrations`.execute(transaction);
      const pendingNames = Object.keys(migrations).filter((name) => !rows.some((row) => row.name === name));
      for (const name of pendingNames.sort()) {
        await migrations[name]?.(transaction);
        await sql`insert into migrations values (${name})`.execute(transaction);
      }
      if (pendingNames.length > 0) {
        await onUpgrade?.(transaction);
      }
    });
}
