import { z } from 'zod';
import type { RouteRun } from '../../models/routeRun';
import { stockCountLineSchema, type StockCount, type StockCountLine } from '../../models/routeSettlement';
import { buildAdjustment } from '../../models/stock';
import { getExpectedStockAt } from '../../queries/routeRuns';
import { calculateCountDifference } from '../../rules/stockCounts';
import type { CommandContext } from '../command';
import { createCountOffsets, markLevelsCounted } from '../stock/countOffsets';
import { buildMoveRows, postStockMoves } from '../stock/stockMoves';

const MAX_LINES_PER_COUNT = 5000;

export const stockCountLinesSchema = z
  .array(stockCountLineSchema)
  .max(MAX_LINES_PER_COUNT)
  .refine(
    (lines) => new Set(lines.map((line) => line.productId)).size === lines.length,
    'each productId must be counted once',
  );

function hasDifference(line: StockCountLine): boolean {
  return calculateCountDifference(line) !== 0;
}

/** A later count that arrived first has found the same differences. */
async function offsetRecountedDifferences(
  context: CommandContext,
  routeRunId: string,
  counts: readonly StockCount[],
): Promise<void> {
  const reference = { referenceId: routeRunId, referenceNumber: null, reason: null };
  const differenceMoves = counts.map((count) => ({
    id: count.id,
    ...buildAdjustment(count.truckId, count.productId, calculateCountDifference(count)),
  }));
  const offsets = await createCountOffsets(context, buildMoveRows(context, reference, differenceMoves));
  await postStockMoves(context, reference, offsets);
}

/**
 * The server may know a load or another seller's count that the phone had not received. A reported
 * difference is therefore measured again, so that what those already explain is not posted twice.
 */
export async function recordStockCounts(
  context: CommandContext,
  run: Pick<RouteRun, 'id' | 'sellerId' | 'truckId'>,
  phase: StockCount['phase'],
  lines: readonly StockCountLine[],
): Promise<void> {
  const { store, occurredAt, businessDate } = context;
  await store.getRows(
    'products',
    lines.map((line) => line.productId),
  );
  const countTimes = lines.filter(hasDifference).map(({ productId }) => ({ productId, occurredAt }));
  const expectedStock = await getExpectedStockAt(store, run.truckId, countTimes);
  const counts = lines.map((line) => ({
    ...line,
    expectedQuantity: hasDifference(line) ? (expectedStock.get(line.productId) ?? 0) : line.expectedQuantity,
    id: `${run.id}:${phase}:${line.productId}`,
    routeRunId: run.id,
    phase,
    sellerId: run.sellerId,
    truckId: run.truckId,
    postedAt: null,
    occurredAt,
    businessDate,
  }));
  await store.insertRows('stockCounts', counts);
  await offsetRecountedDifferences(context, run.id, counts.filter(hasDifference));
  await markLevelsCounted(context, run.truckId, countTimes);
}
