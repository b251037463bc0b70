import { groupBy, sumBy } from '../utils/collections';
import type { Quantity } from '../models/primitives';
import type { StockCountLine } from '../models/routeSettlement';

/** The quantities that the user entered, by product id. A product without one was accepted as expected. */
export type CountedQuantities = Record<string, Quantity>;

export function buildStockCountLine(
  productId: string,
  expectedQuantity: Quantity,
  countedQuantities: CountedQuantities,
): StockCountLine {
  return {
    productId,
    expectedQuantity,
    countedQuantity: countedQuantities[productId] ?? Math.max(0, expectedQuantity),
  };
}

/** One line for each product that was expected or found. */
export function buildStockCountLines(
  expectedStock: ReadonlyMap<string, Quantity>,
  countedQuantities: CountedQuantities,
): StockCountLine[] {
  return [...new Set([...expectedStock.keys(), ...Object.keys(countedQuantities)])]
    .map((productId) => buildStockCountLine(productId, expectedStock.get(productId) ?? 0, countedQuantities))
    .filter((line) => line.expectedQuantity !== 0 || line.countedQuantity !== 0);
}

/** Positive for a gain, negative for a loss. */
export function calculateCountDifference(line: StockCountLine): Quantity {
  return line.countedQuantity - line.expectedQuantity;
}

export interface StockDifference {
  productId: string;
  quantity: Quantity;
}

/** The net difference of each product, leaving out those whose counts cancel out. */
export function sumCountDifferences(lines: readonly StockCountLine[]): StockDifference[] {
  return [...groupBy(lines, (line) => line.productId)]
    .map(([productId, productLines]) => ({
      productId,
      quantity: sumBy(productLines, calculateCountDifference),
    }))
    .filter((difference) => difference.quantity !== 0);
}
