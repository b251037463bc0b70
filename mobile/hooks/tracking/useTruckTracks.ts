import type { RunPosition } from '@carreta/domain/api/tracking';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useActiveSession, useProfile } from '../../context/SessionContext';
import type { Session } from '../../services/session/session';
import {
  estimateServerTimeMs,
  fetchPositions,
  fetchTracks,
  getTruckDay,
  listTruckDays,
  type RunTrack,
  type TruckDay,
} from '../../services/tracking/trackQueries';
import { useIsOnline } from '../core/useIsOnline';
import { useLocalQuery } from '../core/useLocalQuery';

const POLL_INTERVAL_MS = 30_000;

/** Reads the server on focus, on reconnection and, for today, periodically. A failed read keeps the last data. */
function usePolledQuery<Data>(
  key: QueryKey,
  date: BusinessDate,
  loadData: (session: Session) => Promise<Data>,
): UseQueryResult<Data> {
  const { session } = useActiveSession();
  const { today } = useProfile();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['server', ...key, date],
    queryFn: () => loadData(session),
    enabled: isFocused && isOnline,
    staleTime: 0,
    refetchInterval: date === today && POLL_INTERVAL_MS,
  });
}

export function useTruckDays(date: BusinessDate): UseQueryResult<TruckDay[]> {
  return useLocalQuery(['truckDays', date], (session) => listTruckDays(session, date));
}

export function useTruckDay(truckId: string, date: BusinessDate): UseQueryResult<TruckDay> {
  return useLocalQuery(['truckDay', truckId, date], (session) => getTruckDay(session, truckId, date));
}

export function usePositions(date: BusinessDate): UseQueryResult<RunPosition[]> {
  return usePolledQuery(['positions'], date, (session) => fetchPositions(session, date));
}

/** The runs come from the positions, because tracks are kept longer than the phone keeps runs. */
export function useTruckTracks(
  positions: readonly RunPosition[] | undefined,
  truckId: string | undefined,
  date: BusinessDate,
): UseQueryResult<RunTrack[]> {
  const routeRunIds = (positions ?? [])
    .filter((position) => position.truckId === truckId)
    .map((position) => position.routeRunId);
  return usePolledQuery(['tracks', routeRunIds], date, (session) => fetchTracks(session, routeRunIds));
}

/** Advances while the screen is open, so that the age of a position stays true without signal. */
export function useServerTimeMs(): number {
  const { session } = useActiveSession();
  const query = useQuery({
    queryKey: ['local', 'serverTime'],
    queryFn: () => estimateServerTimeMs(session),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return query.data ?? session.runtime.getTime().getTime();
}
