import type { Product } from '@carreta/domain/models/product';
import { parseOffer, type Promotion, type PromotionRow } from '@carreta/domain/models/promotion';
import { buildSearchFilter } from '@carreta/domain/queries/searchFilter';
import { getItemAt, getRequiredValue } from '@carreta/domain/utils/collections';
import type { Session } from '../session/session';

export interface PromotionWithTarget extends Promotion {
  targetType: 'product' | 'category';
  targetName: string;
}

async function addTargets(
  { reader }: Session,
  rows: readonly PromotionRow[],
): Promise<PromotionWithTarget[]> {
  const targetIds = rows.map((row) => row.targetId);
  const products = await reader.findRows('products', targetIds);
  const categories = await reader.findRows('categories', targetIds);
  return rows.map((row) => ({
    ...row,
    offer: parseOffer(row.offer),
    targetType: products.has(row.targetId) ? 'product' : 'category',
    targetName: (products.get(row.targetId) ?? getRequiredValue(categories, row.targetId)).name,
  }));
}

/** The latest start date first. */
export async function listPromotions(session: Session): Promise<PromotionWithTarget[]> {
  const rows = await session.reader
    .selectFrom('promotions')
    .selectAll()
    .orderBy('startDate', 'desc')
    .orderBy('name')
    .execute();
  return addTargets(session, rows);
}

export async function getPromotion(session: Session, id: string): Promise<PromotionWithTarget> {
  const row = await session.reader.getRow('promotions', id);
  return getItemAt(await addTargets(session, [row]), 0);
}

export interface PromotionDetail {
  promotion: PromotionWithTarget;
  /** The products on sale that the promotion covers. */
  products: Product[];
}

export async function getPromotionDetail(session: Session, id: string): Promise<PromotionDetail> {
  const promotion = await getPromotion(session, id);
  const products = await session.reader
    .selectFrom('products')
    .selectAll()
    .where((eb) => eb.or({ id: promotion.targetId, categoryId: promotion.targetId }))
    .where('archivedAt', 'is', null)
    .orderBy('searchText')
    .execute();
  return { promotion, products };
}

export function searchProductsOnSale({ reader }: Session, query: string, limit: number): Promise<Product[]> {
  return reader
    .selectFrom('products')
    .selectAll()
    .where('archivedAt', 'is', null)
    .where(buildSearchFilter('products.searchText', query))
    .orderBy('searchText')
    .limit(limit)
    .execute();
}
