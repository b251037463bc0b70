import type { Reader } from '../database/store';
import type { Quantity } from '../models/primitives';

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
