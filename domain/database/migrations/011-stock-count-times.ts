import { nullableText, type SyncedSchemaBuilder } from './schemaBuilder';

export function addStockCountTimes(schema: SyncedSchemaBuilder): Promise<void> {
  return schema.extendTable('stockLevels', { countedAt: nullableText, countedBy: nullableText });
}
