import { recordMoveCostsAtAverage } from './costs';
import type { Reader } from '../../database/store';
import type { Instant, Quantity } from '../../models/primitives';
import type { StockCount } from '../../models/routeSettlement';
import {
  buildAdjustment,
  buildEmptyStockLevel,
  getStockLevelId,
  type StockLevel,
  type StockMove,
} from '../../models/stock';
import { getCompany } from '../../queries/company';
import { listUnpostedCounts, type CountTime } from '../../queries/routeRuns';
import { calculateStockChange } from '../../rules/stockChange';
import { calculateCountDifference } from '../../rules/stockCounts';
import { getBusinessDate } from '../../utils/dates';
import type { CommandContext } from '../command';

/** Notes that the levels, with their unapproved differences, equal what was counted at the given times. */
export async function markLevelsCounted(
  { store, user, editedAt }: CommandContext,
  locationId: string,
  countTimes: readonly CountTime[],
): Promise<void> {
  const storedLevels = await store.findRows(
    'stockLevels',
    countTimes.map(({ productId }) => getStockLevelId(locationId, productId)),
  );
  const levels: StockLevel[] = [];
  for (const { productId, occurredAt } of countTimes) {
    const emptyLevel = buildEmptyStockLevel(locationId, productId);
    const level = storedLevels.get(emptyLevel.id) ?? emptyLevel;
    const countedAt = occurredAt < editedAt ? occurredAt : editedAt;
    if (level.countedAt === null || level.countedAt < countedAt) {
      levels.push({ ...level, countedAt, countedBy: user.id });
    }
  }
  await store.upsertRows('stockLevels', levels);
}

interface CountedLevel extends StockLevel {
  countedAt: Instant;
  countedBy: string;
}

function isCountedAfter(level: StockLevel, move: StockMove): level is CountedLevel {
  // One user's commands arrive in their true order, whatever their clock says.
  return level.countedAt !== null && level.countedAt > move.occurredAt && level.countedBy !== move.userId;
}

/** The level's latest count, if it awaits approval and its difference has the sign of quantityChange. */
async function findExplainedCount(
  reader: Reader,
  { locationId, productId, countedAt }: CountedLevel,
  quantityChange: Quantity,
): Promise<StockCount | undefined> {
  return (await listUnpostedCounts(reader, locationId)).find(
    (count) =>
      count.productId === productId &&
      count.occurredAt >= countedAt &&
      Math.sign(calculateCountDifference(count)) === Math.sign(quantityChange),
  );
}

/** A count that awaits approval is corrected instead, because an offset would keep a late load from being sold. */
async function createCountOffset(
  context: CommandContext,
  move: StockMove,
  level: CountedLevel,
): Promise<StockMove | null> {
  const { store } = context;
  const { locationId, productId, countedAt, countedBy } = level;
  const quantityChange = calculateStockChange(move, locationId);
  const count = await findExplainedCount(store, level, quantityChange);
  if (count) {
    await store.updateRow('stockCounts', count.id, {
      expectedQuantity: count.expectedQuantity + quantityChange,
    });
    return null;
  }

  const businessDate = getBusinessDate(countedAt, (await getCompany(store)).timeZone);
  const offset = {
    ...move,
    ...buildAdjustment(locationId, productId, -quantityChange),
    id: `${move.id}:offset:${locationId}`,
    userId: countedBy,
    occurredAt: countedAt,
    businessDate,
  };
  await recordMoveCostsAtAverage({ ...context, businessDate }, [offset]);
  return offset;
}

function listLevelIds({ fromLocationId, toLocationId, productId }: StockMove): string[] {
  return [fromLocationId, toLocationId]
    .filter((id) => id !== null)
    .map((id) => getStockLevelId(id, productId));
}

/**
 * A move that reaches the server after a later count is already part of that count's difference. Returns
 * the adjustments that take it out of the difference again, and records their costs.
 */
export async function createCountOffsets(
  context: CommandContext,
  moves: readonly StockMove[],
): Promise<StockMove[]> {
  if (context.side === 'phone') {
    return [];
  }
  const levels = await context.store.findRows('stockLevels', moves.flatMap(listLevelIds));
  const offsets: (StockMove | null)[] = [];
  for (const move of moves) {
    for (const level of listLevelIds(move).map((id) => levels.get(id))) {
      if (level && isCountedAfter(level, move)) {
        offsets.push(await createCountOffset(context, move, level));
      }
    }
  }
  return offsets.filter((offset) => offset !== null);
}
