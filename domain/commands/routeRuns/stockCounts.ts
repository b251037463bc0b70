import { z } from 'zod';
import type { RouteRun } from '../../models/routeRun';
import { stockCountLineSchema, type StockCount, type StockCountLine } from '../../models/routeSettlement';
import { getExpectedStockAt } from '../../queries/routeRuns';
import { calculateCountDifference } from '../../rules/stockCounts';
import type { CommandContext } from '../command';

const MAX_LINES_PER_COUNT = 5000;

export const stockCountLinesSchema = z
  .array(stockCountLineSchema)
  .max(MAX_LINES_PER_COUNT)
  .refine(
    (lines) => new Set(lines.map((line) => line.productId)).size === lines.length,
    'each productId must be counted once',
  );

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
  const expectedStock = await getExpectedStockAt(store, run.truckId, context);
  await store.insertRows(
    'stockCounts',
    lines.map((line) => ({
      ...line,
      expectedQuantity:
        calculateCountDifference(line) === 0
          ? line.expectedQuantity
          : (expectedStock.get(line.productId) ?? 0),
      id: `${run.id}:${phase}:${line.productId}`,
      routeRunId: run.id,
      phase,
      sellerId: run.sellerId,
      truckId: run.truckId,
      postedAt: null,
      occurredAt,
      businessDate,
    })),
  );
}
