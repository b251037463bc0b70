import { integer, text } from '@carreta/domain/database/migrations/schemaBuilder';
import type { Kysely } from 'kysely';
import { createServerTable } from './createServerTable';

export function createImportPageTable(database: Kysely<unknown>): Promise<void> {
  return createServerTable(database, 'importPages', {
    columns: { companyId: text, reviewId: text, pageIndex: integer, rowsJson: text, expiresAt: text },
    primaryKey: ['companyId', 'reviewId', 'pageIndex'],
  });
}
