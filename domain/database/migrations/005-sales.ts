import { integer, nullableText, text, type SyncedSchemaBuilder } from './schemaBuilder';

const documentColumns = {
  number: text,
  kind: text,
  customerId: nullableText,
  customerName: nullableText,
  sellerId: text,
  truckId: nullableText,
  routeId: nullableText,
  routeRunId: nullableText,
  occurredAt: text,
  businessDate: text,
};

const totalColumns = {
  subtotalCents: integer,
  discountCents: integer,
  taxCents: integer,
  totalCents: integer,
};

const lineColumns = {
  position: integer,
  productId: text,
  productName: text,
  sku: text,
  unit: text,
  taxPercent: text,
  taxRateCode: nullableText,
  factoryTaxCode: nullableText,
  cabys: nullableText,
  quantity: integer,
  unitPrice: text,
  discountPercent: text,
  discountCode: nullableText,
  promotion: nullableText,
  grossCents: integer,
  discountCents: integer,
  netCents: integer,
  taxCents: integer,
  totalCents: integer,
};

export async function createSalesTables(schema: SyncedSchemaBuilder): Promise<void> {
  await schema.createTable('orders', {
    ...documentColumns,
    ...totalColumns,
    status: text,
    terms: text,
    balanceDueCents: integer,
    creditDays: integer,
    dueDate: nullableText,
    deliveryDate: nullableText,
    preorderId: nullableText,
    voidedAt: nullableText,
    voidReason: nullableText,
    note: nullableText,
    exchangeRate: text,
    issuer: text,
    receiver: nullableText,
  });
  await schema.createIndex('orders', ['status', 'customerId']);

  await schema.createTable('orderLines', {
    orderId: text,
    ...lineColumns,
    returnedQuantity: integer,
    creditedCents: integer,
  });
  await schema.createIndex('orderLines', ['orderId']);

  await schema.createTable('payments', {
    ...documentColumns,
    documentId: nullableText,
    method: text,
    amountCents: integer,
    reference: nullableText,
    roundingCents: integer,
    changeCents: integer,
    unallocatedCents: integer,
    reversedAt: nullableText,
    reversalDate: nullableText,
    reversalReason: nullableText,
  });
  await schema.createIndex('payments', ['documentId']);

  await schema.createTable('allocations', {
    sourceType: text,
    sourceId: text,
    orderId: text,
    customerId: text,
    amountCents: integer,
    occurredAt: text,
    businessDate: text,
  });
  await schema.createIndex('allocations', ['orderId']);
  await schema.createIndex('allocations', ['sourceId']);
  await schema.createIndex('allocations', ['businessDate']);

  await schema.createTable('creditNotes', {
    ...documentColumns,
    ...totalColumns,
    status: text,
    orderId: text,
    orderNumber: text,
    remainingCents: integer,
    reason: nullableText,
    voidedAt: nullableText,
    voidReason: nullableText,
  });
  await schema.createIndex('creditNotes', ['orderId']);

  await schema.createTable('creditNoteLines', {
    creditNoteId: text,
    orderLineId: text,
    condition: text,
    ...lineColumns,
  });
  await schema.createIndex('creditNoteLines', ['creditNoteId']);

  for (const table of ['orders', 'payments', 'creditNotes']) {
    await schema.createIndex(table, ['customerId', 'occurredAt']);
  }
  // The trailing columns let the daily totals and the payment search skip the tables' wide rows.
  await schema.createIndex('orders', ['businessDate', 'occurredAt', 'kind', 'status', 'totalCents']);
  await schema.createIndex('payments', ['businessDate', 'occurredAt', 'kind']);
  await schema.createIndex('creditNotes', ['businessDate', 'occurredAt']);
  await schema.createIndex('orders', ['routeRunId', 'customerId', 'kind', 'status']);
  await schema.createIndex('payments', ['routeRunId']);
  await schema.createIndex('creditNotes', ['routeRunId']);

  await schema.createTable('creditOverrides', {
    customerId: text,
    amountCents: integer,
    reason: text,
    status: text,
    requestedBy: text,
    decidedBy: nullableText,
    orderId: nullableText,
    occurredAt: text,
    businessDate: text,
  });
  await schema.createIndex('creditOverrides', ['customerId']);
}
