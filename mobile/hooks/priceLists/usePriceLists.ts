import type { UseQueryResult } from '@tanstack/react-query';
import {
  getPriceListContent,
  listPriceListProducts,
  listPriceLists,
  type PriceListContent,
  type PriceListProduct,
  type PriceListProductFilter,
  type PriceListSummary,
} from '../../services/queries/priceListQueries';
import { createPriceList, setPriceOverride, updatePriceList } from '../../services/entities/priceListService';
import { useLocalQuery, usePagedQuery, type PagedQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function usePriceLists(): UseQueryResult<PriceListSummary[]> {
  return useLocalQuery(['priceLists'], listPriceLists);
}

export function usePriceListContent(priceListId: string): UseQueryResult<PriceListContent> {
  return useLocalQuery(['priceListContent', priceListId], (session) =>
    getPriceListContent(session, priceListId),
  );
}

export function usePriceListProducts(filter: PriceListProductFilter): PagedQuery<PriceListProduct> {
  return usePagedQuery(['priceListProducts', filter], (session, limit) =>
    listPriceListProducts(session, filter, limit),
  );
}

export function useCreatePriceList(): SessionAction<typeof createPriceList> {
  return useSessionAction(createPriceList);
}

export function useUpdatePriceList(): SessionAction<typeof updatePriceList> {
  return useSessionAction(updatePriceList);
}

export function useSetPriceOverride(): SessionAction<typeof setPriceOverride> {
  return useSessionAction(setPriceOverride);
}
