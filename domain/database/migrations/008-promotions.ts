import { nullableText, text, type SyncedSchemaBuilder } from './schemaBuilder';

export async function createPromotionTables(schema: SyncedSchemaBuilder): Promise<void> {
  await schema.createTable('promotions', {
    name: text,
    targetId: text,
    offer: text,
    startDate: text,
    endDate: nullableText,
    archivedAt: nullableText,
    fieldTimestamps: text,
  });
}
