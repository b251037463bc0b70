import type { Product } from '@carreta/domain/models/product';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  getPromotion,
  getPromotionDetail,
  listPromotions,
  searchProductsOnSale,
  type PromotionDetail,
  type PromotionWithTarget,
} from '../../services/queries/promotionQueries';
import { createPromotion, updatePromotion } from '../../services/entities/promotionService';
import { useLocalQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function usePromotions(): UseQueryResult<PromotionWithTarget[]> {
  return useLocalQuery(['promotions'], listPromotions);
}

/** The promotion that a form edits, or null without an id. */
export function useOptionalPromotion(id: string | undefined): UseQueryResult<PromotionWithTarget | null> {
  return useLocalQuery(['promotion', id], async (session) =>
    id === undefined ? null : getPromotion(session, id),
  );
}

export function usePromotionDetail(id: string): UseQueryResult<PromotionDetail> {
  return useLocalQuery(['promotionDetail', id], (session) => getPromotionDetail(session, id));
}

export function useProductSearch(query: string, limit: number): UseQueryResult<Product[]> {
  return useLocalQuery(['productSearch', query, limit], (session) =>
    searchProductsOnSale(session, query, limit),
  );
}

export function useCreatePromotion(): SessionAction<typeof createPromotion> {
  return useSessionAction(createPromotion);
}

export function useUpdatePromotion(): SessionAction<typeof updatePromotion> {
  return useSessionAction(updatePromotion);
}
