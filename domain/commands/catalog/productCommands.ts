import { z } from 'zod';
import { idSchema, unitAmountSchema } from '../../models/primitives';
import { productFieldsSchema, type ProductFields } from '../../models/product';
import { normalizeBarcode } from '../../rules/barcode';
import { buildSearchText } from '../../utils/search';
import { defineCommand } from '../command';
import { mergeFieldChanges } from '../fieldChanges';
import { changeUnitCosts } from '../stock/costs';

function buildProductSearchText(product: ProductFields): string {
  const barcodes = [product.barcode, product.caseBarcode].filter((barcode) => barcode !== null);
  return buildSearchText([product.name, product.sku, ...barcodes.map(normalizeBarcode)]);
}

export const createProductCommand = defineCommand({
  type: 'createProduct',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, fields: productFieldsSchema, unitCost: unitAmountSchema }),
  async apply({ store }, { id, fields }) {
    await store.getRows('categories', [fields.categoryId]);
    await store.insertRows('products', [
      { id, ...fields, searchText: buildProductSearchText(fields), fieldTimestamps: '{}' },
    ]);
  },
  applyCosts: ({ store }, { id, unitCost }) => store.insertRows('productCosts', [{ id, unitCost }]),
});

export const updateProductCommand = defineCommand({
  type: 'updateProduct',
  roles: ['admin'],
  payloadSchema: z.strictObject({
    id: idSchema,
    changes: productFieldsSchema.partial(),
    /** Present only when the administrator edited the cost. */
    unitCost: unitAmountSchema.optional(),
  }),
  async apply({ store, editedAt }, { id, changes }) {
    await store.getRows('categories', [changes.categoryId ?? null]);
    const product = mergeFieldChanges(await store.getRow('products', id), changes, editedAt);
    await store.upsertRows('products', [{ ...product, searchText: buildProductSearchText(product) }]);
  },
  async applyCosts(context, { id, unitCost }) {
    if (unitCost !== undefined) {
      await changeUnitCosts(context, 'manual', new Map([[id, unitCost]]));
    }
  },
});
