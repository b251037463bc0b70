import { z } from 'zod';
import { getLocationType, recordStockMoves } from './stockMoves';
import { idSchema, MAX_LINES_PER_DOCUMENT, positiveQuantitySchema } from '../../models/primitives';
import { getTransferKind } from '../../models/stock';
import { defineCommand } from '../command';

const payloadSchema = z
  .strictObject({
    id: idSchema,
    fromLocationId: idSchema,
    toLocationId: idSchema,
    lines: z
      .array(z.strictObject({ productId: idSchema, quantity: positiveQuantitySchema }))
      .min(1)
      .max(MAX_LINES_PER_DOCUMENT),
  })
  .refine(
    (payload) => payload.fromLocationId !== payload.toLocationId,
    'fromLocationId must differ from toLocationId',
  );
export type TransferStockPayload = z.infer<typeof payloadSchema>;

export const transferStockCommand = defineCommand({
  type: 'transferStock',
  roles: ['admin'],
  payloadSchema,
  async apply(context, payload) {
    const { id, fromLocationId, toLocationId, lines } = payload;
    const kind = getTransferKind(
      await getLocationType(context.store, fromLocationId),
      await getLocationType(context.store, toLocationId),
    );
    await context.store.getRows(
      'products',
      lines.map((line) => line.productId),
    );
    await recordStockMoves(
      context,
      { referenceId: id, referenceNumber: null, reason: null },
      lines.map((line, index) => ({ ...line, id: `${id}:${index}`, kind, fromLocationId, toLocationId })),
    );
  },
});
