import { addColumns, integer, text } from '@carreta/domain/database/migrations/schemaBuilder';
import type { Kysely } from 'kysely';

export async function createLocalImportTable({ schema }: Kysely<unknown>): Promise<void> {
  await addColumns(schema.createTable('importRows'), {
    reviewId: text,
    rowNumber: integer,
    status: text,
    json: text,
  })
    .addPrimaryKeyConstraint('importRows_pkey', ['reviewId', 'rowNumber'])
    .execute();
}
