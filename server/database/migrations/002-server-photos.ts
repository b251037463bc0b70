import { text } from '@carreta/domain/database/migrations/schemaBuilder';
import type { Kysely } from 'kysely';
import { createServerTable } from './createServerTable';

export function createPhotoTable(database: Kysely<unknown>): Promise<void> {
  return createServerTable(database, 'photos', {
    columns: { id: text, companyId: text, userId: text, base64: text },
    primaryKey: ['companyId', 'id'],
  });
}
