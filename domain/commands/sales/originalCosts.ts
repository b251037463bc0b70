import type { Quantity } from '../../models/primitives';
import type { CommandContext } from '../command';
import { recordMoveCosts } from '../stock/costs';

/** The id of the stock move that reverses a document line's move. */
export function getReversalMoveId(lineId: string): string {
  return `${lineId}:void`;
}

/**
 * Costs each move at the unit cost of the move that it undoes. It skips a move that is already costed
 * (a repeated void), and one whose original is older than this phone's history, which the server costs.
 */
export async function recordMoveCostsAtOriginal(
  context: CommandContext,
  moves: readonly { id: string; originalMoveId: string; quantity: Quantity }[],
): Promise<void> {
  const costs = await context.store.findRows(
    'stockMoveCosts',
    moves.flatMap((move) => [move.id, move.originalMoveId]),
  );
  const costedMoves = moves.flatMap(({ id, originalMoveId, quantity }) => {
    const originalCost = costs.get(originalMoveId);
    return originalCost && !costs.has(id) ? [{ id, quantity, unitCost: originalCost.unitCost }] : [];
  });
  await recordMoveCosts(context, costedMoves);
}

/** Costs the moves that reverse a voided document's lines. */
export function recordReversalCosts(
  context: CommandContext,
  lines: readonly { id: string; quantity: Quantity }[],
): Promise<void> {
  return recordMoveCostsAtOriginal(
    context,
    lines.map(({ id, quantity }) => ({ id: getReversalMoveId(id), originalMoveId: id, quantity: -quantity })),
  );
}
