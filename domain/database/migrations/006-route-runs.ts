import { integer, nullableInteger, nullableText, text, type SyncedSchemaBuilder } from './schemaBuilder';

export async function createRouteRunTables(schema: SyncedSchemaBuilder): Promise<void> {
  await schema.createTable('routeRuns', {
    routeId: nullableText,
    sellerId: text,
    truckId: text,
    openingCashCents: integer,
    startedAt: text,
    closedAt: nullableText,
    trackingState: nullableText,
    businessDate: text,
  });
  await schema.createIndex('routeRuns', ['sellerId', 'closedAt']);
  await schema.createIndex('routeRuns', ['businessDate']);

  await schema.createTable('visits', {
    routeRunId: text,
    customerId: text,
    sellerId: text,
    position: nullableInteger,
    status: text,
    reason: nullableText,
    note: nullableText,
    occurredAt: nullableText,
    businessDate: text,
  });
  await schema.createIndex('visits', ['routeRunId']);

  await schema.createTable('routeSettlements', {
    number: text,
    sellerId: text,
    truckId: text,
    routeId: nullableText,
    openingCashCents: integer,
    cashSalesCents: integer,
    cashCollectionsCents: integer,
    cashRefundsCents: integer,
    cashExpensesCents: integer,
    depositsCents: integer,
    deposits: text,
    expectedCashCents: integer,
    countedCashCents: integer,
    note: nullableText,
    unloadWarehouseId: nullableText,
    approvedAt: nullableText,
    approvedBy: nullableText,
    occurredAt: text,
    businessDate: text,
  });

  await schema.createTable('stockCounts', {
    routeRunId: text,
    phase: text,
    sellerId: text,
    truckId: text,
    productId: text,
    expectedQuantity: integer,
    countedQuantity: integer,
    postedAt: nullableText,
    occurredAt: text,
    businessDate: text,
  });
  await schema.createIndex('stockCounts', ['routeRunId']);
  await schema.createIndex('stockCounts', ['truckId', 'postedAt']);

  await schema.createTable('expenses', {
    category: text,
    amountCents: integer,
    paidFrom: text,
    note: nullableText,
    photoId: nullableText,
    voidedAt: nullableText,
    sellerId: text,
    truckId: nullableText,
    routeId: nullableText,
    routeRunId: nullableText,
    occurredAt: text,
    businessDate: text,
  });
  await schema.createIndex('expenses', ['businessDate', 'occurredAt']);
  await schema.createIndex('expenses', ['routeRunId']);
}
