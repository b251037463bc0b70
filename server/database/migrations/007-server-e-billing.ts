import { nullableText, text } from '@carreta/domain/database/migrations/schemaBuilder';
import type { Kysely } from 'kysely';
import { createServerTable } from './createServerTable';

export async function createEBillingServerTables(database: Kysely<unknown>): Promise<void> {
  await createServerTable(database, 'fiscalCredentials', {
    columns: { companyId: text, environment: text, ciphertext: text },
    primaryKey: ['companyId', 'environment'],
  });

  await createServerTable(database, 'fiscalArchive', {
    columns: {
      companyId: text,
      clave: text,
      environment: text,
      issueDate: text,
      xmlBase64: text,
      replyBase64: nullableText,
    },
    primaryKey: ['companyId', 'clave'],
    indexes: [['companyId', 'issueDate']],
  });
}
