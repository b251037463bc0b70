import {
  addColumns,
  getIndexName,
  type ColumnDefinitions,
} from '@carreta/domain/database/migrations/schemaBuilder';
import type { Kysely } from 'kysely';

interface TableDefinition {
  columns: ColumnDefinitions;
  primaryKey: string[];
  indexes?: string[][];
}

/** Creates a table that is not synced to phones. */
export async function createServerTable(
  { schema }: Kysely<unknown>,
  table: string,
  { columns, primaryKey, indexes = [] }: TableDefinition,
): Promise<void> {
  await addColumns(schema.createTable(table), columns)
    .addPrimaryKeyConstraint(`${table}_pkey`, primaryKey)
    .execute();
  for (const indexColumns of indexes) {
    await schema.createIndex(getIndexName(table, indexColumns)).on(table).columns(indexColumns).execute();
  }
}
