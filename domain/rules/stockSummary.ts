import { sumBy } from '../utils/collections';
import { calculateValueCents } from './money';
import type { Decimal, Quantity } from '../models/primitives';

export interface StockSummary {
  productCount: number;
  valueCents: number;
}

/** Takes one entry per product. */
export function summarizeStock(levels: readonly { quantity: Quantity; unitCost: Decimal }[]): StockSummary {
  const nonZeroLevels = levels.filter((level) => level.quantity !== 0);
  return {
    productCount: nonZeroLevels.length,
    valueCents: sumBy(nonZeroLevels, (level) => calculateValueCents(level.quantity, level.unitCost)),
  };
}
