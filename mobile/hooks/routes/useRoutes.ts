import type { UseQueryResult } from '@tanstack/react-query';
import {
  getRouteWithStops,
  listRoutes,
  orderStops,
  type RouteListItem,
  type RouteWithStops,
} from '../../services/queries/routeQueries';
import { createRoute, updateRoute } from '../../services/entities/routeService';
import { useLocalQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';
import {
  listActiveUsers,
  listAssignableTrucks,
  type AssignableTruck,
  type NamedRow,
} from '../../services/queries/namedRows';

export function useRouteList(): UseQueryResult<RouteListItem[]> {
  return useLocalQuery(['routes'], listRoutes);
}

export function useRouteWithStops(routeId: string): UseQueryResult<RouteWithStops> {
  return useLocalQuery(['route', routeId], (session) => getRouteWithStops(session, routeId));
}

export interface RouteFormData {
  /** Null for a new route. */
  route: RouteWithStops | null;
  sellers: NamedRow[];
  trucks: AssignableTruck[];
}

export function useRouteFormData(routeId: string | undefined): UseQueryResult<RouteFormData> {
  return useLocalQuery(['routeForm', routeId], async (session) => ({
    route: routeId === undefined ? null : await getRouteWithStops(session, routeId),
    sellers: await listActiveUsers(session),
    trucks: await listAssignableTrucks(session),
  }));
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
