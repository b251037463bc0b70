import type { Quantity } from '@carreta/domain/models/primitives';
import { getExpectedStock } from '@carreta/domain/queries/routeRuns';
import type { UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '../../context/SessionContext';
import {
  getRouteDay,
  getRouteStartOptions,
  type RouteDay,
  type RouteStartOptions,
} from '../../services/queries/routeDayQueries';
import { recordVisit, startRouteRun } from '../../services/entities/routeRunService';
import { getVisitOverview, type VisitOverview } from '../../services/queries/visitQueries';
import { useLocalQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useRouteDay(): UseQueryResult<RouteDay> {
  const { today } = useProfile();
  return useLocalQuery(['routeDay', today], (session) => getRouteDay(session, today));
}

export function useVisitOverview(customerId: string): UseQueryResult<VisitOverview> {
  const { today } = useProfile();
  return useLocalQuery(['visitOverview', customerId, today], (session) =>
    getVisitOverview(session, customerId, today),
  );
}

export function useRouteStartOptions(routeId: string | null): UseQueryResult<RouteStartOptions> {
  return useLocalQuery(['routeStartOptions', routeId], (session) => getRouteStartOptions(session, routeId));
}

export function useExpectedStock(truckId: string): UseQueryResult<Map<string, Quantity>> {
  return useLocalQuery(['expectedStock', truckId], ({ reader }) => getExpectedStock(reader, truckId));
}

export function useStartRouteRun(): SessionAction<typeof startRouteRun> {
  return useSessionAction(startRouteRun);
}

export function useRecordVisit(): SessionAction<typeof recordVisit> {
  return useSessionAction(recordVisit);
}
