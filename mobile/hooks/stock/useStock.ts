import type { StockMoveEntry, StockMoveFilter } from '@carreta/domain/api/stockMoves';
import type { Quantity } from '@carreta/domain/models/primitives';
import { listUnpostedCounts } from '@carreta/domain/queries/routeRuns';
import { getStockByProductId } from '@carreta/domain/queries/stockLevels';
import { listStockMoves } from '@carreta/domain/queries/stockMoves';
import { sumCountDifferences, type StockDifference } from '@carreta/domain/rules/stockCounts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '../../context/SessionContext';
import { fetchStockMoves, listStockLocations, type StockLocation } from '../../services/queries/stockQueries';
import { adjustStock, receiveStock, transferStock } from '../../services/entities/stockService';
import { useLocalQuery, usePagedQuery, type PagedQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useStockLocations(): UseQueryResult<StockLocation[]> {
  return useLocalQuery(['stockLocations'], listStockLocations);
}

export function useStockByProductId(locationId: string): UseQueryResult<Map<string, Quantity>> {
  return useLocalQuery(['stockByProductId', locationId], ({ reader }) =>
    getStockByProductId(reader, locationId),
  );
}

/** The differences that sellers counted and that approving their closings will post. A warehouse has none. */
export function useUnpostedDifferences(locationId: string): UseQueryResult<StockDifference[]> {
  return useLocalQuery(['unpostedDifferences', locationId], async ({ reader }) =>
    sumCountDifferences(await listUnpostedCounts(reader, locationId)),
  );
}

/** A date range that starts before the phone's history is read from the server. */
export function useStockMoveList(filter: StockMoveFilter): PagedQuery<StockMoveEntry> {
  const { historyStartDate } = useProfile();
  const needsServer = filter.dateRange !== null && filter.dateRange.startDate < historyStartDate;
  return usePagedQuery(['stockMoves', filter], (session, limit) =>
    needsServer ? fetchStockMoves(session, filter, limit) : listStockMoves(session.reader, filter, limit),
  );
}

export function useReceiveStock(): SessionAction<typeof receiveStock> {
  return useSessionAction(receiveStock);
}

export function useTransferStock(): SessionAction<typeof transferStock> {
  return useSessionAction(transferStock);
}

export function useAdjustStock(): SessionAction<typeof adjustStock> {
  return useSessionAction(adjustStock);
}
