import { integer, nullableText, text, type SyncedSchemaBuilder } from './schemaBuilder';

export async function createStockTables(schema: SyncedSchemaBuilder): Promise<void> {
  await schema.createTable('warehouses', {
    name: text,
    address: nullableText,
    archivedAt: nullableText,
    fieldTimestamps: text,
  });

  await schema.createTable('trucks', {
    name: text,
    plate: text,
    sellerId: nullableText,
    archivedAt: nullableText,
    fieldTimestamps: text,
  });

  await schema.createTable('stockLevels', { locationId: text, productId: text, quantity: integer });
  await schema.createIndex('stockLevels', ['locationId']);
  await schema.createIndex('stockLevels', ['productId', 'quantity']);

  await schema.createTable('stockMoves', {
    kind: text,
    productId: text,
    fromLocationId: nullableText,
    toLocationId: nullableText,
    quantity: integer,
    referenceId: text,
    referenceNumber: nullableText,
    reason: nullableText,
    userId: text,
    occurredAt: text,
    businessDate: text,
  });
  await schema.createIndex('stockMoves', ['businessDate', 'occurredAt', 'productId']);
  await schema.createIndex('stockMoves', [
    'businessDate',
    'fromLocationId',
    'toLocationId',
    'kind',
    'quantity',
  ]);

  await schema.createTable('productCosts', { unitCost: text });

  await schema.createTable('costChanges', {
    productId: text,
    source: text,
    previousUnitCost: text,
    unitCost: text,
    userId: text,
    occurredAt: text,
    businessDate: text,
  });
  await schema.createIndex('costChanges', ['productId', 'occurredAt']);

  await schema.createTable('stockMoveCosts', { unitCost: text, costCents: integer, businessDate: text });
}
