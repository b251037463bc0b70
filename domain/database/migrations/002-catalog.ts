import { integer, nullableInteger, nullableText, text, type SyncedSchemaBuilder } from './schemaBuilder';

export async function createCatalogTables(schema: SyncedSchemaBuilder): Promise<void> {
  await schema.createTable('categories', { name: text, archivedAt: nullableText, fieldTimestamps: text });

  await schema.createTable('products', {
    name: text,
    sku: text,
    barcode: nullableText,
    categoryId: nullableText,
    unit: text,
    price: text,
    taxPercent: text,
    taxRateCode: nullableText,
    factoryTaxCode: nullableText,
    cabys: nullableText,
    caseSize: nullableInteger,
    caseBarcode: nullableText,
    minimumQuantity: integer,
    photoId: nullableText,
    searchText: text,
    archivedAt: nullableText,
    fieldTimestamps: text,
  });
  await schema.createIndex('products', ['searchText']);

  await schema.createTable('priceLists', { name: text, archivedAt: nullableText, fieldTimestamps: text });

  await schema.createTable('priceListItems', {
    priceListId: text,
    productId: text,
    price: nullableText,
    fieldTimestamps: text,
  });
  await schema.createIndex('priceListItems', ['priceListId', 'productId']);
}
