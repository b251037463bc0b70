import type { QueryClient } from '@tanstack/react-query';

const LOCAL_QUERIES = { queryKey: ['local'] };

/**
 * Reloads the focused screen's queries first. Those of hidden screens follow one at a time, newest screen
 * first, so that they are current when the user returns and do not fill the database's queue meanwhile.
 */
export async function refreshLocalQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would keep the result of a first load that began before the change.
  await queryClient.cancelQueries(LOCAL_QUERIES);
  await queryClient.invalidateQueries(LOCAL_QUERIES);
  const hiddenQueries = queryClient.getQueryCache().findAll({ ...LOCAL_QUERIES, type: 'inactive' });
  for (const { options, queryKey } of hiddenQueries.reverse()) {
    await queryClient.prefetchQuery({ ...options, queryKey });
  }
}
