import type { UseQueryResult } from '@tanstack/react-query';
import {
  getLocationStockSummary,
  type LocationStockSummary,
} from '../../services/queries/stockLocationQueries';
import { useLocalQuery } from '../core/useLocalQuery';

export function useLocationStockSummary(locationId: string): UseQueryResult<LocationStockSummary> {
  return useLocalQuery(['locationStockSummary', locationId], (session) =>
    getLocationStockSummary(session, locationId),
  );
}
