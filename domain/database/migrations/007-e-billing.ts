import { integer, nullableText, text, type SyncedSchemaBuilder } from './schemaBuilder';

export async function createEBillingTables(schema: SyncedSchemaBuilder): Promise<void> {
  await schema.createTable('fiscalSettings', {
    environment: text,
    firstTerminalNumber: integer,
    provinceName: text,
    cantonName: text,
    districtName: text,
    certificateExpiresAt: text,
  });

  await schema.createTable('fiscalDocuments', {
    type: text,
    environment: text,
    clave: text,
    sourceType: text,
    sourceId: text,
    sourceNumber: text,
    orderId: text,
    position: integer,
    customerId: nullableText,
    customerName: nullableText,
    sellerId: text,
    totalCents: integer,
    correction: nullableText,
    status: text,
    reason: nullableText,
    haciendaMessage: nullableText,
    issuedAt: text,
    businessDate: text,
    signedAt: nullableText,
    mailedTo: nullableText,
    resolvedAt: nullableText,
  });
  await schema.createIndex('fiscalDocuments', ['sourceId']);
  await schema.createIndex('fiscalDocuments', ['resolvedAt']);
  await schema.createIndex('fiscalDocuments', ['issuedAt']);
}
