import type { UseQueryResult } from '@tanstack/react-query';
import {
  getProductOverview,
  getProductWithCost,
  type ProductOverview,
  type ProductWithCost,
} from '../../services/queries/catalogQueries';
import { saveProduct, updateProduct } from '../../services/entities/productService';
import { useLocalQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useProductOverview(productId: string): UseQueryResult<ProductOverview> {
  return useLocalQuery(['productOverview', productId], (session) => getProductOverview(session, productId));
}

/** The product that a form edits, or null without an id. */
export function useOptionalProduct(productId: string | undefined): UseQueryResult<ProductWithCost | null> {
  return useLocalQuery(['productWithCost', productId], async (session) =>
    productId === undefined ? null : getProductWithCost(session, productId),
  );
}

export function useSaveProduct(): SessionAction<typeof saveProduct> {
  return useSessionAction(saveProduct);
}

export function useUpdateProduct(): SessionAction<typeof updateProduct> {
  return useSessionAction(updateProduct);
}
