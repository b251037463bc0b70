import type { Reader } from '../database/store';
import type { Decimal } from '../models/primitives';

/** The prices that a price list overrides, by product id. An archived list overrides none. */
export async function getPriceOverrides(
  reader: Reader,
  priceListId: string | null,
): Promise<Map<string, Decimal>> {
  if (priceListId === null) {
    return new Map();
  }
  const items = await reader
    .selectFrom('priceListItems')
    .innerJoin('priceLists', 'priceLists.id', 'priceListItems.priceListId')
    .select(['productId', 'price'])
    .where('priceListId', '=', priceListId)
    .where('priceLists.archivedAt', 'is', null)
    .where('price', 'is not', null)
    .$narrowType<{ price: Decimal }>()
    .execute();
  return new Map(items.map((item) => [item.productId, item.price]));
}
