import type { PriceList } from '@carreta/domain/models/priceList';
import type { Decimal } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import type { Session } from '../session/session';

export interface PriceListSummary extends PriceList {
  overrideCount: number;
  customerCount: number;
}

export interface PriceListProduct extends Product {
  overridePrice: Decimal | null;
}

export interface PriceListContent {
  priceList: PriceList;
  /** Every active product. */
  products: PriceListProduct[];
}

export function listPriceLists({ reader }: Session): Promise<PriceListSummary[]> {
  return reader
    .selectFrom('priceLists')
    .selectAll()
    .select((eb) => [
      eb
        .selectFrom('priceListItems')
        .innerJoin('products', 'products.id', 'priceListItems.productId')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('priceListId', '=', 'priceLists.id')
        .where('priceListItems.price', 'is not', null)
        .where('products.archivedAt', 'is', null)
        .as('overrideCount'),
      eb
        .selectFrom('customers')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('priceListId', '=', 'priceLists.id')
        .where('customers.archivedAt', 'is', null)
        .as('customerCount'),
    ])
    .$narrowType<{ overrideCount: number; customerCount: number }>()
    .orderBy('name')
    .execute();
}

export async function getPriceListContent(
  { reader }: Session,
  priceListId: string,
): Promise<PriceListContent> {
  const priceList = await reader.getRow('priceLists', priceListId);
  const products = await reader
    .selectFrom('products')
    .leftJoin('priceListItems', (join) =>
      join.onRef('priceListItems.productId', '=', 'products.id').on('priceListId', '=', priceListId),
    )
    .selectAll('products')
    .select('priceListItems.price as overridePrice')
    .where('archivedAt', 'is', null)
    .orderBy('searchText')
    .execute();
  return { priceList, products };
}
