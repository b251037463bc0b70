import {
  findTaxpayerEndpoint,
  searchCabysEndpoint,
  type CabysEntry,
  type Taxpayer,
} from '@carreta/domain/api/eBilling';
import type { UseQueryResult } from '@tanstack/react-query';
import { useActiveSession } from '../../context/SessionContext';
import { useServerQuery } from '../core/useServerQuery';

export function useCabysSearch(query: string): UseQueryResult<CabysEntry[]> {
  return useServerQuery(['cabys', query], ({ api }) => api.sendRequest(searchCabysEndpoint, { query }));
}

export function useFindTaxpayer(): (taxId: string) => Promise<Taxpayer | null> {
  const { session } = useActiveSession();
  return async (taxId) => (await session.api.sendRequest(findTaxpayerEndpoint, { taxId })).taxpayer;
}
