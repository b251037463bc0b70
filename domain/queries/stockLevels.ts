import type { Reader } from '../database/store';
import type { Quantity } from '../models/primitives';
import { getStockLevelId } from '../models/stock';

export async function getStockByProductId(
  reader: Reader,
  locationId: string,
): Promise<Map<string, Quantity>> {
  const levels = await reader
    .selectFrom('stockLevels')
    .select(['productId', 'quantity'])
    .where('locationId', '=', locationId)
    .execute();
  return new Map(levels.map((level) => [level.productId, level.quantity]));
}

/** getStockByProductId for the products of some lines only. */
export async function getStockOfLines(
  reader: Reader,
  locationId: string,
  lines: readonly { productId: string }[],
): Promise<Map<string, Quantity>> {
  const levelIds = lines.map((line) => getStockLevelId(locationId, line.productId));
  const levels = await reader.findRows('stockLevels', levelIds);
  return new Map([...levels.values()].map((level) => [level.productId, level.quantity]));
}
