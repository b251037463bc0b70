import { recordMoveCostsAtAverage } from './costs';
import {
  buildAdjustment,
  buildEmptyStockLevel,
  getStockLevelId,
  type StockLevel,
  type StockMove,
} from '../../models/stock';
import { getCompany } from '../../queries/company';
import { calculateStockChange } from '../../rules/stockChange';
import { getBusinessDate } from '../../utils/dates';
import type { CommandContext } from '../command';

/** Notes that the levels, with their unapproved differences, equal what was counted at the command's time. */
export async function markLevelsCounted(
  { store, user, editedAt }: CommandContext,
  locationId: string,
  lines: readonly { productId: string }[],
): Promise<void> {
  const emptyLevels = lines.map((line) => buildEmptyStockLevel(locationId, line.productId));
  const storedLevels = await store.findRows(
    'stockLevels',
    emptyLevels.map((level) => level.id),
  );
  await store.upsertRows(
    'stockLevels',
    emptyLevels
      .map((level) => storedLevels.get(level.id) ?? level)
      .filter(({ countedAt }) => countedAt === null || countedAt < editedAt)
      .map((level) => ({ ...level, countedAt: editedAt, countedBy: user.id })),
  );
}

function findCountOffset(move: StockMove, level: StockLevel, timeZone: string): StockMove | null {
  const { locationId, productId, countedAt, countedBy } = level;
  // One user's commands arrive in their true order, whatever their clock says.
  if (countedAt === null || countedBy === null || countedAt <= move.occurredAt || countedBy === move.userId) {
    return null;
  }
  return {
    ...move,
    ...buildAdjustment(locationId, productId, -calculateStockChange(move, locationId)),
    id: `${move.id}:offset:${locationId}`,
    userId: countedBy,
    occurredAt: countedAt,
    businessDate: getBusinessDate(countedAt, timeZone),
  };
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
  const { timeZone } = await getCompany(context.store);
  const levels = await context.store.findRows('stockLevels', moves.flatMap(listLevelIds));
  const offsets: StockMove[] = [];
  for (const move of moves) {
    for (const level of listLevelIds(move).map((id) => levels.get(id))) {
      const offset = level && findCountOffset(move, level, timeZone);
      if (offset) {
        offsets.push(offset);
        await recordMoveCostsAtAverage({ ...context, businessDate: offset.businessDate }, [offset]);
      }
    }
  }
  return offsets;
}
