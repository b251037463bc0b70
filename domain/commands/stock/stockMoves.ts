import { createCountOffsets } from './countOffsets';
import type { Reader } from '../../database/store';
import type { Instant } from '../../models/primitives';
import { getNegativeStockReviewId } from '../../models/reviewItem';
import { buildEmptyStockLevel, type LocationType, type StockLevel, type StockMove } from '../../models/stock';
import type { CommandContext } from '../command';

export interface StockMoveInput extends Pick<
  StockMove,
  'id' | 'kind' | 'productId' | 'fromLocationId' | 'toLocationId' | 'quantity'
> {
  /** The command's time by default. */
  occurredAt?: Instant;
}

export type StockMoveReference = Pick<StockMove, 'referenceId' | 'referenceNumber' | 'reason'>;

export async function getLocationType(reader: Reader, locationId: string): Promise<LocationType> {
  if (await reader.findRow('warehouses', locationId)) {
    return 'warehouse';
  }
  await reader.getRow('trucks', locationId);
  return 'truck';
}

/** The net change that the moves make to each stock level. */
function calculateLevelChanges(moves: readonly StockMoveInput[]): StockLevel[] {
  const changes = new Map<string, StockLevel>();
  function addChange(locationId: string | null, productId: string, quantity: number): void {
    if (locationId !== null) {
      const level = buildEmptyStockLevel(locationId, productId);
      changes.set(level.id, { ...level, quantity: (changes.get(level.id)?.quantity ?? 0) + quantity });
    }
  }
  for (const move of moves) {
    addChange(move.fromLocationId, move.productId, -move.quantity);
    addChange(move.toLocationId, move.productId, move.quantity);
  }
  return [...changes.values()];
}

export function buildMoveRows(
  { user, occurredAt, businessDate }: CommandContext,
  reference: StockMoveReference,
  moves: readonly StockMoveInput[],
): StockMove[] {
  return moves.map((move) => ({ occurredAt, ...move, ...reference, userId: user.id, businessDate }));
}

/**
 * Inserts moves and adds them to the stock levels. A level may become negative, because two offline
 * phones can sell the same goods; it is then flagged until a later move covers it.
 */
export async function postStockMoves(
  context: CommandContext,
  reference: StockMoveReference,
  moves: readonly StockMove[],
): Promise<void> {
  const { store, occurredAt } = context;
  await store.insertRows('stockMoves', moves);

  const changes = calculateLevelChanges(moves);
  const previousLevels = await store.findRows(
    'stockLevels',
    changes.map((change) => change.id),
  );
  const levels: StockLevel[] = [];
  for (const change of changes) {
    const { id, locationId, productId, quantity: changeQuantity } = change;
    const previousQuantity = previousLevels.get(id)?.quantity ?? 0;
    const quantity = previousQuantity + changeQuantity;
    levels.push({ ...change, ...previousLevels.get(id), quantity });
    if (quantity < 0 && changeQuantity < 0) {
      const { referenceId, referenceNumber } = reference;
      context.flagForReview({
        kind: 'negative_stock',
        referenceId,
        referenceNumber,
        locationId,
        productId,
        quantity,
      });
    } else if (previousQuantity < 0) {
      const reviewChanges = quantity >= 0 ? { resolvedAt: occurredAt } : { quantity };
      await store.updateRow('reviewItems', getNegativeStockReviewId(locationId, productId), reviewChanges);
    }
  }
  await store.upsertRows('stockLevels', levels);
}

/** Posts moves, with offsets for those that a later count has seen. */
export async function recordStockMoves(
  context: CommandContext,
  reference: StockMoveReference,
  moves: readonly StockMoveInput[],
): Promise<void> {
  const rows = buildMoveRows(context, reference, moves);
  await postStockMoves(context, reference, [...rows, ...(await createCountOffsets(context, rows))]);
}
