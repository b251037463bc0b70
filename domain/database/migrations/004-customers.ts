import { integer, nullableReal, nullableText, text, type SyncedSchemaBuilder } from './schemaBuilder';

export async function createCustomerTables(schema: SyncedSchemaBuilder): Promise<void> {
  await schema.createTable('customers', {
    name: text,
    legalName: nullableText,
    taxIdType: nullableText,
    taxIdNumber: nullableText,
    phone: nullableText,
    email: nullableText,
    address: nullableText,
    postalCode: nullableText,
    activityCode: nullableText,
    latitude: nullableReal,
    longitude: nullableReal,
    creditLimitCents: integer,
    creditDays: integer,
    priceListId: nullableText,
    balanceCents: integer,
    createdBy: text,
    searchText: text,
    archivedAt: nullableText,
    fieldTimestamps: text,
  });
  await schema.createIndex('customers', ['searchText']);
  await schema.createIndex('customers', ['createdBy']);

  await schema.createTable('routes', {
    name: text,
    weekdays: text,
    sellerId: nullableText,
    truckId: nullableText,
    archivedAt: nullableText,
    fieldTimestamps: text,
  });

  await schema.createTable('routeStops', {
    routeId: text,
    customerId: text,
    position: integer,
    removedAt: nullableText,
  });
  await schema.createIndex('routeStops', ['routeId']);
  await schema.createIndex('routeStops', ['customerId']);
}
