import { z } from 'zod';
import { idSchema } from '../../models/primitives';
import type { RouteSettlement, StockCount } from '../../models/routeSettlement';
import { buildAdjustment } from '../../models/stock';
import { listRunStockCounts } from '../../queries/routeRuns';
import { sumCountDifferences } from '../../rules/stockCounts';
import { defineCommand } from '../command';
import { recordMoveCostsAtAverage } from '../stock/costs';
import { buildMoveRows, postStockMoves, type StockMoveInput } from '../stock/stockMoves';

function buildAdjustmentMoves(
  { id, truckId }: RouteSettlement,
  counts: readonly StockCount[],
): StockMoveInput[] {
  return sumCountDifferences(counts).map(({ productId, quantity }) => ({
    id: `${id}:adjust:${productId}`,
    ...buildAdjustment(truckId, productId, quantity),
  }));
}

/** Posts the run's opening and closing stock differences. A second approval changes nothing. */
export const approveSettlementCommand = defineCommand({
  type: 'approveSettlement',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema }),
  async apply(context, { id }) {
    const { store, user, occurredAt } = context;
    const settlement = await store.getRow('routeSettlements', id);
    if (settlement.approvedAt !== null) {
      return;
    }
    const counts = await listRunStockCounts(store, id);
    await store.updateRow('routeSettlements', id, { approvedAt: occurredAt, approvedBy: user.id });
    await store.upsertRows(
      'stockCounts',
      counts.map((count) => ({ ...count, postedAt: occurredAt })),
    );
    // Later counts already expected these differences, so the moves need no offsets.
    const reference = { referenceId: id, referenceNumber: settlement.number, reason: null };
    const moves = buildMoveRows(context, reference, buildAdjustmentMoves(settlement, counts));
    await postStockMoves(context, reference, moves);
  },
  async applyCosts(context, { id }) {
    const { store } = context;
    const moves = buildAdjustmentMoves(
      await store.getRow('routeSettlements', id),
      await listRunStockCounts(store, id),
    );
    const existingCosts = await store.findRows(
      'stockMoveCosts',
      moves.map((move) => move.id),
    );
    await recordMoveCostsAtAverage(
      context,
      moves.filter((move) => !existingCosts.has(move.id)),
    );
  },
});
