import { z } from 'zod';
import { promotionFieldsSchema } from '../../models/promotion';
import { idSchema } from '../../models/primitives';
import { defineCommand, type CommandContext } from '../command';
import { applyFieldChanges } from '../fieldChanges';

/** Throws UnknownReferenceError unless targetId names a category or a product. */
async function verifyTarget({ store }: CommandContext, targetId: string | undefined): Promise<void> {
  if (targetId !== undefined && !(await store.findRow('categories', targetId))) {
    await store.getRow('products', targetId);
  }
}

export const createPromotionCommand = defineCommand({
  type: 'createPromotion',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, fields: promotionFieldsSchema }),
  verify: (context, { fields }) => verifyTarget(context, fields.targetId),
  apply: ({ store }, { id, fields }) =>
    store.insertRows('promotions', [
      { id, ...fields, offer: JSON.stringify(fields.offer), fieldTimestamps: '{}' },
    ]),
});

export const updatePromotionCommand = defineCommand({
  type: 'updatePromotion',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, changes: promotionFieldsSchema.partial() }),
  verify: (context, { changes }) => verifyTarget(context, changes.targetId),
  apply: (context, { id, changes }) =>
    applyFieldChanges(context, 'promotions', {
      id,
      changes: { ...changes, offer: changes.offer && JSON.stringify(changes.offer) },
    }),
});
