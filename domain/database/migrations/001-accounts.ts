import { integer, nullableInteger, nullableText, text, type SyncedSchemaBuilder } from './schemaBuilder';

export async function createAccountTables(schema: SyncedSchemaBuilder): Promise<void> {
  await schema.createTable('companies', {
    name: text,
    legalName: nullableText,
    country: text,
    currency: text,
    timeZone: text,
    taxIdType: text,
    taxId: text,
    phone: nullableText,
    email: nullableText,
    address: nullableText,
    postalCode: nullableText,
    activityCode: nullableText,
    defaultTaxPercent: text,
    cashRoundingCents: integer,
    eBillingEnabledAt: nullableText,
    fieldTimestamps: text,
  });

  await schema.createTable('users', {
    name: text,
    email: nullableText,
    role: text,
    maxDiscountPercent: text,
    deactivatedAt: nullableText,
    fieldTimestamps: text,
  });

  await schema.createTable('reviewItems', {
    kind: text,
    referenceId: text,
    referenceNumber: nullableText,
    customerId: nullableText,
    productId: nullableText,
    locationId: nullableText,
    amountCents: nullableInteger,
    quantity: nullableInteger,
    userId: text,
    resolvedAt: nullableText,
    resolvedBy: nullableText,
    occurredAt: text,
    businessDate: text,
  });
}
