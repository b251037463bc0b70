import type { Reader } from '@carreta/domain/database/store';
import type { TableQuery } from '@carreta/domain/database/tables';
import type { Product } from '@carreta/domain/models/product';
import { buildSearchFilter } from '@carreta/domain/queries/searchFilter';
import { findProductByBarcode, normalizeBarcode, type BarcodeMatch } from '@carreta/domain/rules/barcode';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { StockedProduct } from './stockQueries';
import type { Session } from '../session/session';

/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;

type ProductStatus = 'active' | 'lowStock' | 'archived';

/** "inStock" is a quantity other than 0 at the location, and "available" one above 0. */
type ProductScope =
  ProductStatus | 'inStock' | 'available' | 'activeOrInStock' | 'activeAndAvailable' | 'all' | 'none';

export interface ProductFilter {
  scope: ProductScope;
  /** Where the quantities are taken. Null yields company-wide quantities. */
  locationId: string | null;
  query?: string;
  categoryId?: string | null;
  /** Products that extend the scope. */
  includedIds?: string[];
  /** What comes before the other products: these ids, or the products in stock. */
  sortFirst?: string[] | 'inStock';
}

function buildQuantity(reader: Reader, locationId: string | null): RawBuilder<number> {
  const total = reader
    .selectFrom('stockLevels')
    .select((eb) => eb.fn.sum('quantity').as('quantity'))
    .where('productId', '=', sql.ref<string>('products.id'))
    // The unary plus keeps SQLite from reading all levels of the location for each product.
    .$if(locationId !== null, (levels) => levels.where(sql`+location_id`, '=', locationId));
  return sql`coalesce(${total}, 0)`;
}

function buildScopeCondition(reader: Reader, { scope, locationId }: ProductFilter): RawBuilder<SqlBool> {
  const levels = reader.selectFrom('stockLevels').select('productId').where('locationId', '=', locationId);
  const isActive = sql<SqlBool>`archived_at is null`;
  const isInStock = sql<SqlBool>`id in ${levels.where('quantity', '!=', 0)}`;
  const isAvailable = sql<SqlBool>`id in ${levels.where('quantity', '>', 0)}`;
  const conditions: Record<ProductScope, RawBuilder<SqlBool>> = {
    active: isActive,
    archived: sql`archived_at is not null`,
    // The rule of isLowStock.
    lowStock: sql`${isActive} and minimum_quantity > 0 and ${buildQuantity(reader, null)} <= minimum_quantity`,
    inStock: isInStock,
    available: isAvailable,
    activeOrInStock: sql`${isActive} or ${isInStock}`,
    activeAndAvailable: sql`${isActive} and ${isAvailable}`,
    all: sql`true`,
    none: sql`false`,
  };
  return sql`(${conditions[scope]})`;
}

export function selectProducts(reader: Reader, filter: ProductFilter): TableQuery<'products'> {
  const { query = '', categoryId = null, includedIds = [] } = filter;
  const isInScope = buildScopeCondition(reader, filter);
  return reader
    .selectFrom('products')
    .where(buildSearchFilter('searchText', query))
    .where((eb) => (includedIds.length === 0 ? isInScope : eb.or([isInScope, eb('id', 'in', includedIds)])))
    .$if(categoryId !== null, (products) => products.where('categoryId', '=', categoryId));
}

/** By name. */
export function listStockedProducts(
  { reader }: Session,
  filter: ProductFilter,
  limit = NO_LIMIT,
): Promise<StockedProduct[]> {
  const { locationId, sortFirst = [] } = filter;
  let products = selectProducts(reader, filter);
  if (sortFirst === 'inStock') {
    products = products.orderBy(buildScopeCondition(reader, { scope: 'inStock', locationId }), 'desc');
  } else if (sortFirst.length > 0) {
    products = products.orderBy((eb) => eb('id', 'in', sortFirst), 'desc');
  }
  // The subquery limits the lookups of quantity and cost to the page's rows, and SQLite keeps its order.
  return reader
    .selectFrom(products.selectAll().orderBy('searchText').limit(limit).as('products'))
    .selectAll()
    .select((eb) => {
      const cost = eb.selectFrom('productCosts').select('unitCost').whereRef('id', '=', 'products.id');
      return [
        buildQuantity(reader, locationId).as('quantity'),
        eb.fn.coalesce(cost, eb.val('0')).as('unitCost'),
      ];
    })
    .execute();
}

export async function countProducts({ reader }: Session, filter: ProductFilter): Promise<number> {
  const { productCount } = await selectProducts(reader, filter)
    .select((eb) => eb.fn.countAll<number>().as('productCount'))
    .executeTakeFirstOrThrow();
  return productCount;
}

export type ProductStatusCounts = Record<ProductStatus, number>;

export async function countProductsByStatus(session: Session): Promise<ProductStatusCounts> {
  return {
    active: await countProducts(session, { scope: 'active', locationId: null }),
    lowStock: await countProducts(session, { scope: 'lowStock', locationId: null }),
    archived: await countProducts(session, { scope: 'archived', locationId: null }),
  };
}

/** By name. */
export function listProductsByIds({ reader }: Session, productIds: string[]): Promise<Product[]> {
  return reader
    .selectFrom('products')
    .selectAll()
    .where('id', 'in', productIds)
    .orderBy('searchText')
    .execute();
}

export async function findScannedProduct(
  session: Session,
  filter: ProductFilter,
  barcode: string,
): Promise<BarcodeMatch<StockedProduct> | null> {
  // A product's search text holds its normalized barcodes.
  const candidates = await listStockedProducts(session, { ...filter, query: normalizeBarcode(barcode) });
  return findProductByBarcode(candidates, barcode);
}
