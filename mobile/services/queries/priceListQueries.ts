import type { Reader } from '@carreta/domain/database/store';
import type { TableQuery } from '@carreta/domain/database/tables';
import type { PriceList } from '@carreta/domain/models/priceList';
import type { Decimal } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import { buildSearchFilter } from '@carreta/domain/queries/searchFilter';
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
  /** Of active products. */
  productCount: number;
  overrideCount: number;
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

function selectPriceListProducts(
  reader: Reader,
  priceListId: string,
): TableQuery<'products', PriceListProduct> {
  return reader
    .selectFrom('products')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('priceListItems')
        .select('price')
        .where('priceListId', '=', priceListId)
        .whereRef('productId', '=', 'products.id')
        .as('overridePrice'),
    )
    .where('archivedAt', 'is', null);
}

export async function getPriceListContent(
  { reader }: Session,
  priceListId: string,
): Promise<PriceListContent> {
  const counts = await reader
    .selectFrom(selectPriceListProducts(reader, priceListId).as('listedProducts'))
    .select(({ fn }) => [
      fn.countAll<number>().as('productCount'),
      fn.count<number>('overridePrice').as('overrideCount'),
    ])
    .executeTakeFirstOrThrow();
  return { priceList: await reader.getRow('priceLists', priceListId), ...counts };
}

export interface PriceListProductFilter {
  priceListId: string;
  query: string;
  showsOverridesOnly: boolean;
}

/** Active products, by name. */
export function listPriceListProducts(
  { reader }: Session,
  { priceListId, query, showsOverridesOnly }: PriceListProductFilter,
  limit: number,
): Promise<PriceListProduct[]> {
  return reader
    .selectFrom(selectPriceListProducts(reader, priceListId).as('listedProducts'))
    .selectAll()
    .where(buildSearchFilter('searchText', query))
    .$if(showsOverridesOnly, (products) => products.where('overridePrice', 'is not', null))
    .orderBy('searchText')
    .limit(limit)
    .execute();
}
