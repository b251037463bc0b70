import { z } from 'zod';
import { recordMoveCostsAtAverage } from './costs';
import { markLevelsCounted } from './countOffsets';
import { getLocationType, recordStockMoves, type StockMoveInput } from './stockMoves';
import { idSchema, MAX_LINES_PER_DOCUMENT, MAX_QUANTITY, noteSchema } from '../../models/primitives';
import { buildAdjustment } from '../../models/stock';
import { getExpectedStockAt } from '../../queries/routeRuns';
import { defineCommand, type CommandContext } from '../command';

/** A stock level accumulates many moves, so its correction may exceed the limit of one line. */
const MAX_QUANTITY_CHANGE = 1000 * MAX_QUANTITY;

const quantityChangeSchema = z
  .int()
  .min(-MAX_QUANTITY_CHANGE)
  .max(MAX_QUANTITY_CHANGE)
  .refine((change) => change !== 0, 'quantityChange must not be 0');

const lineSchema = z.strictObject({
  productId: idSchema,
  /** A difference, so that a later sale that syncs first is not overwritten. */
  quantityChange: quantityChangeSchema,
  /** Present when the user counted all that is there, rather than reporting some damaged or missing goods. */
  countedQuantity: z.int().min(-MAX_QUANTITY_CHANGE).max(MAX_QUANTITY_CHANGE).optional(),
});

const payloadSchema = z.strictObject({
  id: idSchema,
  locationId: idSchema,
  reason: noteSchema,
  lines: z.array(lineSchema).min(1).max(MAX_LINES_PER_DOCUMENT),
});
export type AdjustStockPayload = z.infer<typeof payloadSchema>;

function getMoveId(adjustmentId: string, lineIndex: number): string {
  return `${adjustmentId}:${lineIndex}`;
}

/** The server may know earlier moves that the phone had not received, so it measures a count again. */
async function buildMoves(
  context: CommandContext,
  { id, locationId, lines }: AdjustStockPayload,
): Promise<StockMoveInput[]> {
  const expectedStock =
    context.side === 'server' ? await getExpectedStockAt(context.store, locationId, context) : null;
  const moves = lines.map(({ productId, quantityChange, countedQuantity }, index) => {
    const measuredChange =
      expectedStock && countedQuantity !== undefined
        ? countedQuantity - (expectedStock.get(productId) ?? 0)
        : quantityChange;
    return { id: getMoveId(id, index), ...buildAdjustment(locationId, productId, measuredChange) };
  });
  return moves.filter((move) => move.quantity !== 0);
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
    const reference = { referenceId: id, referenceNumber: null, reason };
    await recordStockMoves(context, reference, await buildMoves(context, payload));
    await markLevelsCounted(
      context,
      locationId,
      lines.filter((line) => line.countedQuantity !== undefined),
    );
  },
  async applyCosts(context, { id, lines }) {
    const moves = await context.store.findRows(
      'stockMoves',
      lines.map((_line, index) => getMoveId(id, index)),
    );
    await recordMoveCostsAtAverage(context, [...moves.values()]);
  },
});
