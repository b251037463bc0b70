import { z } from 'zod';
import { priceListFieldsSchema } from '../../models/priceList';
import { idSchema, unitAmountSchema } from '../../models/primitives';
import { defineCommand } from '../command';
import { applyFieldChanges, mergeFieldChanges } from '../fieldChanges';

export const createPriceListCommand = defineCommand({
  type: 'createPriceList',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, fields: priceListFieldsSchema }),
  apply: ({ store }, { id, fields }) =>
    store.insertRows('priceLists', [{ id, ...fields, fieldTimestamps: '{}' }]),
});

export const updatePriceListCommand = defineCommand({
  type: 'updatePriceList',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, changes: priceListFieldsSchema.partial() }),
  apply: (context, payload) => applyFieldChanges(context, 'priceLists', payload),
});

const priceOverrideSchema = z.strictObject({
  priceListId: idSchema,
  productId: idSchema,
  /** Without tax. Null removes the override. */
  price: unitAmountSchema.nullable(),
});
export type PriceOverride = z.infer<typeof priceOverrideSchema>;

export const setPriceOverrideCommand = defineCommand({
  type: 'setPriceOverride',
  roles: ['admin'],
  payloadSchema: priceOverrideSchema,
  async apply({ store, editedAt }, { priceListId, productId, price }) {
    await store.getRow('priceLists', priceListId);
    await store.getRow('products', productId);
    // A derived id makes two offline phones edit the same row.
    const id = `${priceListId}:${productId}`;
    const emptyItem = { id, priceListId, productId, price: null, fieldTimestamps: '{}' };
    const item = (await store.findRow('priceListItems', id)) ?? emptyItem;
    await store.upsertRows('priceListItems', [mergeFieldChanges(item, { price }, editedAt)]);
  },
});
