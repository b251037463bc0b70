import type { UseQueryResult } from '@tanstack/react-query';
import {
  getRouteWithStops,
  listRoutes,
  orderStops,
  type RouteListItem,
  type RouteWithStops,
} from '../../services/entities/routeQueries';
import { createRoute, updateRoute } from '../../services/entities/routeService';
import { useLocalQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useRouteList(): UseQueryResult<RouteListItem[]> {
  return useLocalQuery(['routes'], listRoutes);
}

export function useRouteWithStops(routeId: string): UseQueryResult<RouteWithStops> {
  return useLocalQuery(['route', routeId], (session) => getRouteWithStops(session, routeId));
}

/** The route that a form edits, or null without an id. */
export function useOptionalRoute(routeId: string | undefined): UseQueryResult<RouteWithStops | null> {
  return useLocalQuery(['optionalRoute', routeId], async (session) =>
    routeId === undefined ? null : getRouteWithStops(session, routeId),
  );
}

export function useCreateRoute(): SessionAction<typeof createRoute> {
  return useSessionAction(createRoute);
}

export function useUpdateRoute(): SessionAction<typeof updateRoute> {
  return useSessionAction(updateRoute);
}

export function useOrderStops(): SessionAction<typeof orderStops> {
  return useSessionAction(orderStops);
}
