import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { findProfile, type Profile } from '../../services/session/profile';
import type { ActiveSession } from '../../services/session/sessionManager';
import { createQueryRefresher, refreshSyncStatus } from '../core/queryRefresher';

function createQueryClient(): QueryClient {
  // SQLite answers offline and within a frame, so nothing is retried or kept after its screen closes.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0, staleTime: Infinity } },
  });
}

/** Refreshes queries when the data changes, and syncs on reconnection and on return to the foreground. */
export function useSessionLifecycle({ session, syncScheduler, routeTracker }: ActiveSession): {
  queryClient: QueryClient;
  profileQuery: UseQueryResult<Profile | null>;
} {
  const { network } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [refreshQueries] = useState(() => createQueryRefresher(queryClient));

  useEffect(
    () =>
      session.dataChanges.subscribe(
        (change) => void (change === 'sync_status' ? refreshSyncStatus(queryClient) : refreshQueries()),
      ),
    [session, queryClient, refreshQueries],
  );

  useEffect(() => {
    const unsubscribeFromNetwork = network.subscribe(() => void syncScheduler.requestSync());
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        // The business date may have changed while the app was in the background.
        void refreshQueries();
        void syncScheduler.requestSync();
        // The location permission may have changed too, and Android starts its service only in the foreground.
        void routeTracker.restartUpdates();
      }
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [network, syncScheduler, routeTracker, refreshQueries]);

  const profileQuery = useQuery(
    {
      queryKey: ['local', 'profile'],
      queryFn: () => findProfile(session),
      // A failed refresh keeps the previous profile, so that it does not close every screen.
      throwOnError: (_error, query) => query.state.data === undefined,
    },
    queryClient,
  );
  return { queryClient, profileQuery };
}
