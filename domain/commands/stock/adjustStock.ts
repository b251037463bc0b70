import { z } from 'zod';
import { recordMoveCostsAtAverage } from './costs';
import { getLocationType, recordStockMoves, type StockMoveInput } from './stockMoves';
import { idSchema, MAX_LINES_PER_DOCUMENT, MAX_QUANTITY, noteSchema } from '../../models/primitives';
import { defineCommand } from '../command';

/** A stock level accumulates many moves, so its correction may exceed the limit of one line. */
const MAX_QUANTITY_CHANGE = 1000 * MAX_QUANTITY;

const quantityChangeSchema = z
  .int()
  .min(-MAX_QUANTITY_CHANGE)
  .max(MAX_QUANTITY_CHANGE)
  .refine((change) => change !== 0, 'quantityChange must not be 0');

const payloadSchema = z.strictObject({
  id: idSchema,
  locationId: idSchema,
  reason: noteSchema,
  /** Differences instead of counts, so that a sale that syncs later is not overwritten. */
  lines: z
    .array(z.strictObject({ productId: idSchema, quantityChange: quantityChangeSchema }))
    .min(1)
    .max(MAX_LINES_PER_DOCUMENT),
});
export type AdjustStockPayload = z.infer<typeof payloadSchema>;

function buildMoves({ id, locationId, lines }: AdjustStockPayload): StockMoveInput[] {
  return lines.map(({ productId, quantityChange }, index) => ({
    id: `${id}:${index}`,
    kind: 'adjust',
    productId,
    fromLocationId: quantityChange < 0 ? locationId : null,
    toLocationId: quantityChange > 0 ? locationId : null,
    quantity: Math.abs(quantityChange),
  }));
}

export const adjustStockCommand = defineCommand({
  type: 'adjustStock',
  roles: ['admin'],
  payloadSchema,
  async apply(context, payload) {
    const { id, locationId, reason, lines } = payload;
    await getLocationType(context.store, locationId);
    await context.store.getRows(
      'products',
      lines.map((line) => line.productId),
    );
    await recordStockMoves(context, { referenceId: id, referenceNumber: null, reason }, buildMoves(payload));
  },
  applyCosts: (context, payload) => recordMoveCostsAtAverage(context, buildMoves(payload)),
});
