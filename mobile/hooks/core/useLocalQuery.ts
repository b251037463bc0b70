import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useActiveSession } from '../../context/SessionContext';
import type { Session } from '../../services/session/session';

const PAGE_SIZE = 50;

/**
 * Reads the local database, and again after every command and sync. A hidden screen's query is disabled,
 * so that the query refresher reloads it last. While a changed key loads, the previous data stays.
 */
export function useLocalQuery<Data>(
  key: QueryKey,
  loadData: (session: Session) => Promise<Data>,
): UseQueryResult<Data> {
  const { session } = useActiveSession();
  return useQuery({
    queryKey: ['local', ...key],
    queryFn: () => loadData(session),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

export interface PagedQuery<Item> {
  query: UseQueryResult<Item[]>;
  loadMore(): void;
}

/** A local query whose row limit grows as the user scrolls. */
export function usePagedQuery<Item>(
  key: QueryKey,
  loadItems: (session: Session, limit: number) => Promise<Item[]>,
): PagedQuery<Item> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery([...key, limit], (session) => loadItems(session, limit));
  return {
    query,
    loadMore() {
      if (query.data?.length === limit) {
        setLimit(limit * 2);
      }
    },
  };
}
