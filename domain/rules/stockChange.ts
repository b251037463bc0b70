import type { Quantity } from '../models/primitives';
import type { StockMove } from '../models/stock';

/** A move's effect on one location's stock or, with a null locationId, on the company's. */
export function calculateStockChange(
  move: Pick<StockMove, 'fromLocationId' | 'toLocationId' | 'quantity'>,
  locationId: string | null,
): Quantity {
  const isCounted = (id: string | null): boolean => (locationId === null ? id !== null : id === locationId);
  const incomingQuantity = isCounted(move.toLocationId) ? move.quantity : 0;
  const outgoingQuantity = isCounted(move.fromLocationId) ? move.quantity : 0;
  return incomingQuantity - outgoingQuantity;
}
