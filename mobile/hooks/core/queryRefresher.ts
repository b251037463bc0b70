import type { QueryClient, QueryFilters } from '@tanstack/react-query';

const LOCAL_QUERIES = { queryKey: ['local'] };

/**
 * The returned function reloads the focused screen's queries first. Those of hidden screens follow one at a
 * time, newest screen first, so that they are current when the user returns and do not fill the database's
 * queue meanwhile. A later call ends an earlier one.
 */
export function createQueryRefresher(queryClient: QueryClient): () => Promise<void> {
  let latestRefreshId = 0;
  return async () => {
    const refreshId = ++latestRefreshId;
    // Invalidation alone would keep the result of a first load that began before the change.
    await queryClient.cancelQueries(LOCAL_QUERIES);
    await queryClient.invalidateQueries(LOCAL_QUERIES);
    const hiddenQueries = queryClient.getQueryCache().findAll({ ...LOCAL_QUERIES, type: 'inactive' });
    for (const { options, queryKey } of hiddenQueries.reverse()) {
      if (refreshId !== latestRefreshId) {
        return;
      }
      await queryClient.prefetchQuery({ ...options, queryKey });
    }
  };
}

/** After a sync without changes, only the sync status and the time are new, so hidden screens keep their data. */
export async function refreshSyncStatus(queryClient: QueryClient): Promise<void> {
  const filters: QueryFilters = {
    ...LOCAL_QUERIES,
    predicate: (query) => query.isActive() || query.queryKey.includes('syncStatus'),
  };
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
