import { addColumns, text } from '@carreta/domain/database/migrations/schemaBuilder';
import type { Kysely } from 'kysely';

export async function createLocalPhotoTable({ schema }: Kysely<unknown>): Promise<void> {
  await addColumns(schema.createTable('photos'), { id: text, status: text, base64: text })
    .addPrimaryKeyConstraint('photos_pkey', ['id'])
    .execute();
  await schema.createIndex('photos_by_status').on('photos').column('status').execute();
}
