import { z } from 'zod';
import type { BusinessDate, Instant, Quantity } from './primitives';

export type LocationType = 'warehouse' | 'truck';

/** A projection of the stock moves. A location is a warehouse or a truck. */
export interface StockLevel {
  id: string;
  locationId: string;
  productId: string;
  quantity: Quantity;
  /** The time and user of the latest count that found a difference. */
  countedAt: Instant | null;
  countedBy: string | null;
}

export const stockMoveKindSchema = z.enum([
  'receive',
  'adjust',
  'load',
  'unload',
  'transfer',
  'sale',
  'return',
  'loss',
]);
export type StockMoveKind = z.infer<typeof stockMoveKindSchema>;

export interface StockMove {
  /** The move of a document line has that line's id. */
  id: string;
  kind: StockMoveKind;
  productId: string;
  /** Null for goods that enter the company. */
  fromLocationId: string | null;
  /** Null for goods that leave the company. */
  toLocationId: string | null;
  /** Negative only in a reversal, which repeats the kind and locations of the reversed move. */
  quantity: Quantity;
  /** The document or operation that made the move. */
  referenceId: string;
  referenceNumber: string | null;
  reason: string | null;
  userId: string;
  occurredAt: Instant;
  businessDate: BusinessDate;
}

export function getStockLevelId(locationId: string, productId: string): string {
  return `${locationId}:${productId}`;
}

export function buildEmptyStockLevel(locationId: string, productId: string): StockLevel {
  const id = getStockLevelId(locationId, productId);
  return { id, locationId, productId, quantity: 0, countedAt: null, countedBy: null };
}

/** The move that changes a location's stock by a signed quantity. */
export function buildAdjustment(
  locationId: string,
  productId: string,
  quantityChange: Quantity,
): Pick<StockMove, 'kind' | 'productId' | 'fromLocationId' | 'toLocationId' | 'quantity'> {
  return {
    kind: 'adjust',
    productId,
    fromLocationId: quantityChange < 0 ? locationId : null,
    toLocationId: quantityChange > 0 ? locationId : null,
    quantity: Math.abs(quantityChange),
  };
}

export function getTransferKind(
  sourceType: LocationType,
  destinationType: LocationType,
): 'load' | 'unload' | 'transfer' {
  if (sourceType === destinationType) {
    return 'transfer';
  }
  return destinationType === 'truck' ? 'load' : 'unload';
}
