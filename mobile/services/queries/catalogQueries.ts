import type { StockMoveEntry } from '@carreta/domain/api/stockMoves';
import type { Category } from '@carreta/domain/models/category';
import type { CostChange } from '@carreta/domain/models/cost';
import type { Decimal, Quantity } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import { EMPTY_STOCK_MOVE_FILTER, listStockMoves } from '@carreta/domain/queries/stockMoves';
import { sumBy } from '@carreta/domain/utils/collections';
import type { StockedProduct, StockLocation } from './stockQueries';
import type { Session } from '../session/session';

const RECENT_MOVE_COUNT = 5;
const RECENT_COST_CHANGE_COUNT = 20;

export interface ProductWithCost extends Product {
  unitCost: Decimal;
}

export interface LocationQuantity extends StockLocation {
  quantity: Quantity;
}

export interface CostChangeEntry extends CostChange {
  userName: string | null;
}

export interface ProductOverview {
  product: StockedProduct;
  categoryName: string | null;
  locations: LocationQuantity[];
  recentMoves: StockMoveEntry[];
  costChanges: CostChangeEntry[];
}

export interface CategoryListItem extends Category {
  productCount: number;
}

export async function getProductWithCost({ reader }: Session, productId: string): Promise<ProductWithCost> {
  const product = await reader.getRow('products', productId);
  const { unitCost } = await reader.getRow('productCosts', productId);
  return { ...product, unitCost };
}

async function listLocationQuantities({ reader }: Session, productId: string): Promise<LocationQuantity[]> {
  const levels = reader
    .selectFrom('stockLevels')
    .select(['locationId as id', 'quantity'])
    .where('productId', '=', productId)
    .where('quantity', '!=', 0);
  const warehouses = await levels
    .innerJoin('warehouses', 'warehouses.id', 'locationId')
    .select('name')
    .orderBy('name')
    .execute();
  const trucks = await levels
    .innerJoin('trucks', 'trucks.id', 'locationId')
    .select('name')
    .orderBy('name')
    .execute();
  return [
    ...warehouses.map((warehouse): LocationQuantity => ({ ...warehouse, type: 'warehouse' })),
    ...trucks.map((truck): LocationQuantity => ({ ...truck, type: 'truck' })),
  ];
}

function listCostChanges({ reader }: Session, productId: string): Promise<CostChangeEntry[]> {
  return reader
    .selectFrom('costChanges')
    .leftJoin('users', 'users.id', 'costChanges.userId')
    .selectAll('costChanges')
    .select('users.name as userName')
    .where('productId', '=', productId)
    .whereRef('unitCost', '!=', 'previousUnitCost')
    .orderBy('occurredAt', 'desc')
    .limit(RECENT_COST_CHANGE_COUNT)
    .execute();
}

export async function getProductOverview(session: Session, productId: string): Promise<ProductOverview> {
  const { reader } = session;
  const product = await getProductWithCost(session, productId);
  const category =
    product.categoryId === null ? null : await reader.findRow('categories', product.categoryId);
  const locations = await listLocationQuantities(session, productId);
  return {
    product: { ...product, quantity: sumBy(locations, (location) => location.quantity) },
    categoryName: category?.name ?? null,
    locations,
    recentMoves: await listStockMoves(reader, { ...EMPTY_STOCK_MOVE_FILTER, productId }, RECENT_MOVE_COUNT),
    costChanges: await listCostChanges(session, productId),
  };
}

export async function listCategories({ reader }: Session): Promise<CategoryListItem[]> {
  const categories = await reader
    .selectFrom('categories')
    .leftJoin('products', (join) =>
      join.onRef('products.categoryId', '=', 'categories.id').on('products.archivedAt', 'is', null),
    )
    .selectAll('categories')
    .select((eb) => eb.fn.count<number>('products.id').as('productCount'))
    .groupBy('categories.id')
    .execute();
  // SQLite's ordering puts accented letters after z.
  return categories.sort((first, second) => first.name.localeCompare(second.name));
}
