import {
  integer,
  nullableInteger,
  nullableText,
  text,
} from '@carreta/domain/database/migrations/schemaBuilder';
import type { Kysely } from 'kysely';
import { createServerTable } from './createServerTable';

export async function createSyncTables(database: Kysely<unknown>): Promise<void> {
  await createServerTable(database, 'companyCounters', {
    columns: { companyId: text, version: integer, historyToken: text, nextDeviceNumber: integer },
    primaryKey: ['companyId'],
  });

  await createServerTable(database, 'historyTokens', {
    columns: { companyId: text, token: text, createdAt: text },
    primaryKey: ['companyId', 'token'],
  });

  await createServerTable(database, 'accounts', {
    columns: { userId: text, companyId: text, email: text, passwordHash: text, createdAt: text },
    primaryKey: ['userId'],
    indexes: [['email']],
  });

  await createServerTable(database, 'sessions', {
    columns: {
      tokenHash: text,
      userId: text,
      companyId: text,
      deviceNumber: nullableInteger,
      lastUsedAt: text,
    },
    primaryKey: ['tokenHash'],
    indexes: [['userId']],
  });

  await createServerTable(database, 'devices', {
    columns: {
      companyId: text,
      deviceNumber: integer,
      userId: text,
      name: nullableText,
      createdAt: text,
      revokedAt: nullableText,
    },
    primaryKey: ['companyId', 'deviceNumber'],
  });

  await createServerTable(database, 'commandLog', {
    columns: {
      companyId: text,
      commandId: text,
      version: integer,
      userId: text,
      deviceNumber: integer,
      sequence: integer,
      type: text,
      status: text,
      reason: nullableText,
      envelope: nullableText,
      receivedAt: text,
    },
    primaryKey: ['commandId', 'companyId'],
    indexes: [
      ['companyId', 'deviceNumber', 'sequence'],
      ['companyId', 'status'],
    ],
  });
}
