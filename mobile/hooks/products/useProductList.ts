import type { Product } from '@carreta/domain/models/product';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  countProducts,
  countProductsByStatus,
  findScannedProduct,
  listProductsByIds,
  listStockedProducts,
  type ProductFilter,
  type ProductStatusCounts,
} from '../../services/queries/productListQueries';
import type { StockedProduct } from '../../services/queries/stockQueries';
import { useLocalQuery, usePagedQuery, type PagedQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useProductList(filter: ProductFilter): PagedQuery<StockedProduct> {
  return usePagedQuery(['products', filter], (session, limit) => listStockedProducts(session, filter, limit));
}

/** Undefined while it loads, and without a productId. */
export function useStockedProduct(
  locationId: string,
  productId: string | undefined,
): StockedProduct | undefined {
  const { query } = useProductList({ scope: 'none', locationId, includedIds: productId ? [productId] : [] });
  return query.data?.find(({ id }) => id === productId);
}

export function useProductCount(filter: ProductFilter): UseQueryResult<number> {
  return useLocalQuery(['productCount', filter], (session) => countProducts(session, filter));
}

export function useProductStatusCounts(): UseQueryResult<ProductStatusCounts> {
  return useLocalQuery(['productStatusCounts'], countProductsByStatus);
}

export function useProductsByIds(productIds: string[]): UseQueryResult<Product[]> {
  return useLocalQuery(['productsByIds', [...productIds].sort()], (session) =>
    listProductsByIds(session, productIds),
  );
}

export function useFindScannedProduct(): SessionAction<typeof findScannedProduct> {
  return useSessionAction(findScannedProduct);
}

export function useListProducts(): SessionAction<typeof listStockedProducts> {
  return useSessionAction(listStockedProducts);
}
