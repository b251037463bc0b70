import type { ProductQuantity } from './stockCheck';
import { QUANTITY_SCALE, type Quantity } from '../models/primitives';

type QuantityByProductId = ReadonlyMap<string, Quantity>;

interface LoadFigures {
  /** The total over the last runCount runs. */
  sold: QuantityByProductId;
  runCount: number;
  preordered: QuantityByProductId;
  truckStock: QuantityByProductId;
  warehouseStock: QuantityByProductId;
}

/** The average sales of a run plus the pre-orders, less the truck's stock, in whole units that the warehouse has. */
export function buildSuggestedLoad({
  sold,
  runCount,
  preordered,
  truckStock,
  warehouseStock,
}: LoadFigures): ProductQuantity[] {
  const productIds = new Set([...sold.keys(), ...preordered.keys()]);
  return [...productIds]
    .map((productId) => {
      const demand = (sold.get(productId) ?? 0) / Math.max(runCount, 1) + (preordered.get(productId) ?? 0);
      const shortfall = demand - Math.max(0, truckStock.get(productId) ?? 0);
      const roundedShortfall = Math.ceil(shortfall / QUANTITY_SCALE) * QUANTITY_SCALE;
      return { productId, quantity: Math.min(roundedShortfall, warehouseStock.get(productId) ?? 0) };
    })
    .filter((line) => line.quantity > 0);
}
