import { z } from 'zod';
import { getLocationType, recordStockMoves } from './stockMoves';
import type { Reader } from '../../database/store';
import { idSchema, MAX_LINES_PER_DOCUMENT, positiveQuantitySchema } from '../../models/primitives';
import type { StockMoveKind } from '../../models/stock';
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

async function getTransferKind(reader: Reader, payload: TransferStockPayload): Promise<StockMoveKind> {
  const sourceType = await getLocationType(reader, payload.fromLocationId);
  const destinationType = await getLocationType(reader, payload.toLocationId);
  if (sourceType === destinationType) {
    return 'transfer';
  }
  return destinationType === 'truck' ? 'load' : 'unload';
}

export const transferStockCommand = defineCommand({
  type: 'transferStock',
  roles: ['admin'],
  payloadSchema,
  async apply(context, payload) {
    const { id, fromLocationId, toLocationId, lines } = payload;
    const kind = await getTransferKind(context.store, payload);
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
