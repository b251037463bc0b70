import { groupBy, sumBy } from '../utils/collections';
import type { Quantity } from '../models/primitives';

export interface ProductQuantity {
  productId: string;
  quantity: Quantity;
}

export interface StockShortage {
  productId: string;
  availableQuantity: Quantity;
}

export interface InsufficientStockError {
  code: 'insufficient_stock';
  shortages: StockShortage[];
}

/** Compares the sum of each product's lines with its stock. */
export function checkStock(
  lines: readonly ProductQuantity[],
  stockByProductId: ReadonlyMap<string, Quantity>,
): InsufficientStockError | null {
  const shortages: StockShortage[] = [];
  for (const [productId, productLines] of groupBy(lines, (line) => line.productId)) {
    const availableQuantity = Math.max(0, stockByProductId.get(productId) ?? 0);
    if (sumBy(productLines, (line) => line.quantity) > availableQuantity) {
      shortages.push({ productId, availableQuantity });
    }
  }
  return shortages.length === 0 ? null : { code: 'insufficient_stock', shortages };
}
