import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { refreshLocalQueries } from './refreshLocalQueries';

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
  const observer = observeQuery(queryClient, 'route', { isFocused: false, loadData: () => 'current' });

  await refreshLocalQueries(queryClient);

  expect(observer.getCurrentResult().data).toBe('current');
});

test('reloads the focused screen before a hidden one', async () => {
  const queryClient = new QueryClient();
  const loadedNames = [];
  observeQuery(queryClient, 'route', { isFocused: false, loadData: () => loadedNames.push('route') });
  observeQuery(queryClient, 'visit', { isFocused: true, loadData: () => loadedNames.push('visit') });

  await refreshLocalQueries(queryClient);

  expect(loadedNames).toEqual(['visit', 'route']);
});
