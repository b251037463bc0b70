import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { createQueryRefresher, refreshSyncStatus } from './queryRefresher';

function observeQuery(queryClient, name, { isFocused, loadData }) {
  const observer = new QueryObserver(queryClient, {
    queryKey: ['local', name],
    queryFn: loadData,
    initialData: 'outdated',
    staleTime: Infinity,
    enabled: isFocused,
  });
  observer.subscribe(() => {});
  return observer;
}

test('reloads the query of a hidden screen', async () => {
  const queryClient = new QueryClient();
  const refreshQueries = createQueryRefresher(queryClient);
  const observer = observeQuery(queryClient, 'route', { isFocused: false, loadData: () => 'current' });

  await refreshQueries();

  expect(observer.getCurrentResult().data).toBe('current');
});

test('reloads the focused screen before a hidden one', async () => {
  const queryClient = new QueryClient();
  const refreshQueries = createQueryRefresher(queryClient);
  const loadedNames = [];
  observeQuery(queryClient, 'route', { isFocused: false, loadData: () => loadedNames.push('route') });
  observeQuery(queryClient, 'visit', { isFocused: true, loadData: () => loadedNames.push('visit') });

  await refreshQueries();

  expect(loadedNames).toEqual(['visit', 'route']);
});

test('holds back hidden screens when a second change restarts the focused one', async () => {
  const queryClient = new QueryClient();
  const refreshQueries = createQueryRefresher(queryClient);
  const loadRoute = vi.fn(() => 'current');
  const loadVisit = vi.fn(() => new Promise(() => {}));
  observeQuery(queryClient, 'route', { isFocused: false, loadData: loadRoute });
  observeQuery(queryClient, 'visit', { isFocused: true, loadData: loadVisit });
  const firstRefresh = refreshQueries();
  await vi.waitFor(() => expect(loadVisit).toHaveBeenCalled());

  refreshQueries();
  await firstRefresh;

  expect(loadRoute).not.toHaveBeenCalled();
});

test.for([
  ['route', false],
  ['syncStatus', true],
])('after a sync without changes, the hidden %s query is stale: %s', async ([name, expectedIsStale]) => {
  const queryClient = new QueryClient();
  observeQuery(queryClient, name, { isFocused: false, loadData: () => 'current' });

  await refreshSyncStatus(queryClient);

  expect(queryClient.getQueryState(['local', name]).isInvalidated).toBe(expectedIsStale);
});
