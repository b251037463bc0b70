import { isLowStock } from '@carreta/domain/rules/lowStock';
import { filterBySearch } from '@carreta/domain/utils/search';
import type { StockedProduct } from '../../services/queries/stockQueries';

export const PRODUCT_STATUSES = ['active', 'lowStock', 'archived'] as const;

interface ProductFilter {
  query: string;
  status: (typeof PRODUCT_STATUSES)[number];
  categoryId: string | null;
}

export const EMPTY_PRODUCT_FILTER: ProductFilter = { query: '', status: 'active', categoryId: null };

function hasStatus(product: StockedProduct, status: ProductFilter['status']): boolean {
  if (product.archivedAt !== null) {
    return status === 'archived';
  }
  return status === 'active' || (status === 'lowStock' && isLowStock(product));
}

export function countProducts(products: readonly StockedProduct[], status: ProductFilter['status']): number {
  return products.filter((product) => hasStatus(product, status)).length;
}

export function filterProducts(
  products: readonly StockedProduct[],
  { query, status, categoryId }: ProductFilter,
): StockedProduct[] {
  return filterBySearch(products, query, (product) => product.searchText).filter(
    (product) => hasStatus(product, status) && (categoryId === null || product.categoryId === categoryId),
  );
}
