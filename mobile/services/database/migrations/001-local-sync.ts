import {
  addColumns,
  integer,
  nullableInteger,
  nullableText,
  text,
} from '@carreta/domain/database/migrations/schemaBuilder';
import { sql, type Kysely } from 'kysely';

export async function createLocalSyncTables(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;

  await addColumns(schema.createTable('syncState'), {
    deviceNumber: nullableInteger,
    cursor: nullableText,
    historyToken: nullableText,
    historyStartDate: nullableText,
    stagedHistoryStartDate: nullableText,
    clockOffsetMs: integer,
    lastSyncedAt: nullableText,
  }).execute();
  await sql`insert into sync_state (clock_offset_ms) values (0)`.execute(database);

  const outbox = schema
    .createTable('outbox')
    .addColumn('sequence', 'integer', (column) => column.primaryKey());
  await addColumns(outbox, {
    commandId: text,
    status: text,
    reason: nullableText,
    subject: text,
    number: nullableText,
    name: nullableText,
    amountCents: nullableInteger,
    occurredAt: text,
    acknowledgedAt: nullableText,
    envelope: text,
  }).execute();
  await schema.createIndex('outbox_by_status').on('outbox').columns(['status', 'acknowledgedAt']).execute();

  const stagedChanges = schema
    .createTable('stagedChanges')
    .addColumn('position', 'integer', (column) => column.primaryKey());
  await addColumns(stagedChanges, { tableName: text, columns: text, rows: text }).execute();

  await addColumns(schema.createTable('unconfirmedRows'), { tableName: text, id: text }).execute();

  await addColumns(schema.createTable('counters'), { name: text, value: integer })
    .addPrimaryKeyConstraint('counters_pkey', ['name'])
    .execute();

  await addColumns(schema.createTable('drafts'), { key: text, json: text })
    .addPrimaryKeyConstraint('drafts_pkey', ['key'])
    .execute();
}
