import { z } from 'zod';
import { recordMoveCostsAtAverage } from './costs';
import { markLevelsCounted } from './countOffsets';
import { getLocationType, recordStockMoves, type StockMoveInput } from './stockMoves';
import {
  idSchema,
  MAX_LINES_PER_DOCUMENT,
  MAX_QUANTITY,
  noteSchema,
  type Instant,
} from '../../models/primitives';
import { buildAdjustment } from '../../models/stock';
import { getExpectedStockAt, type CountTime } from '../../queries/routeRuns';
import { defineCommand, type CommandContext } from '../command';

/** A stock level accumulates many moves, so its correction may exceed the limit of one line. */
const MAX_QUANTITY_CHANGE = 1000 * MAX_QUANTITY;

export const MAX_COUNT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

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
  /** The time from entering countedQuantity to saving. Goods may move while the other products are counted. */
  countAgeMs: z.int().min(0).max(MAX_COUNT_AGE_MS).optional(),
});
export type AdjustmentLine = z.infer<typeof lineSchema>;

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

function getLineTime({ occurredAt }: CommandContext, { countAgeMs }: AdjustmentLine): Instant {
  return countAgeMs === undefined ? occurredAt : new Date(Date.parse(occurredAt) - countAgeMs).toISOString();
}

function listCountTimes(context: CommandContext, lines: readonly AdjustmentLine[]): CountTime[] {
  return lines
    .filter((line) => line.countedQuantity !== undefined)
    .map((line) => ({ productId: line.productId, occurredAt: getLineTime(context, line) }));
}

/** The server may know earlier moves that the phone had not received, so it measures a count again. */
async function buildMoves(
  context: CommandContext,
  { id, locationId, lines }: AdjustStockPayload,
): Promise<StockMoveInput[]> {
  const expectedStock =
    context.side === 'server'
      ? await getExpectedStockAt(context.store, locationId, listCountTimes(context, lines))
      : null;
  const moves = lines.map((line, index) => {
    const { productId, quantityChange, countedQuantity } = line;
    const measuredChange =
      expectedStock && countedQuantity !== undefined
        ? countedQuantity - (expectedStock.get(productId) ?? 0)
        : quantityChange;
    return {
      id: getMoveId(id, index),
      occurredAt: getLineTime(context, line),
      ...buildAdjustment(locationId, productId, measuredChange),
    };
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
    await markLevelsCounted(context, locationId, listCountTimes(context, lines));
  },
  async applyCosts(context, { id, lines }) {
    const moves = await context.store.findRows(
      'stockMoves',
      lines.map((_line, index) => getMoveId(id, index)),
    );
    await recordMoveCostsAtAverage(context, [...moves.values()]);
  },
});
