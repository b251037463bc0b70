import type { ColumnDataType, CreateTableBuilder, SchemaModule } from 'kysely';

interface ColumnDefinition {
  type: ColumnDataType;
  isNullable: boolean;
}

export type ColumnDefinitions = Record<string, ColumnDefinition>;

export const text: ColumnDefinition = { type: 'text', isNullable: false };
export const nullableText: ColumnDefinition = { type: 'text', isNullable: true };
export const integer: ColumnDefinition = { type: 'bigint', isNullable: false };
export const nullableInteger: ColumnDefinition = { type: 'bigint', isNullable: true };
export const real: ColumnDefinition = { type: 'double precision', isNullable: false };
export const nullableReal: ColumnDefinition = { type: 'double precision', isNullable: true };

/** Creates synced tables. The phone adds the id column; the server also adds the company and version. */
export interface SyncedSchemaBuilder {
  createTable(table: string, columns: ColumnDefinitions): Promise<void>;
  extendTable(table: string, columns: ColumnDefinitions): Promise<void>;
  createIndex(table: string, columns: string[]): Promise<void>;
}

export type SyncedMigration = (schema: SyncedSchemaBuilder) => Promise<void>;

export function addColumns(
  table: CreateTableBuilder<string, string>,
  columns: ColumnDefinitions,
): CreateTableBuilder<string, string> {
  return Object.entries(columns).reduce(
    (builder, [name, { type, isNullable }]) =>
      builder.addColumn(name, type, (column) => (isNullable ? column : column.notNull())),
    table,
  );
}

/** The columns must be nullable, because the existing rows have no value for them. */
export async function extendTable(
  schema: SchemaModule,
  table: string,
  columns: ColumnDefinitions,
): Promise<void> {
  for (const [name, { type }] of Object.entries(columns)) {
    await schema.alterTable(table).addColumn(name, type).execute();
  }
}

export function getIndexName(table: string, columns: readonly string[]): string {
  return `${table}_by_${columns.join('_')}`;
}
