import { integer, text } from '@carreta/domain/database/migrations/schemaBuilder';
import type { Kysely } from 'kysely';
import { createServerTable } from './createServerTable';

export async function createTeamTables(database: Kysely<unknown>): Promise<void> {
  await createServerTable(database, 'invites', {
    columns: { id: text, companyId: text, email: text, role: text, code: text, expiresAt: text },
    primaryKey: ['email', 'companyId'],
    indexes: [['companyId']],
  });

  await createServerTable(database, 'rateLimits', {
    columns: { keyHash: text, attemptCount: integer, expiresAt: text },
    primaryKey: ['keyHash'],
  });

  await createServerTable(database, 'passwordResets', {
    columns: { userId: text, codeHash: text, attemptCount: integer, expiresAt: text },
    primaryKey: ['userId'],
  });
}
