import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useActiveSession } from '../../context/SessionContext';
import type { Session } from '../../services/session/session';

/** Reads from the server once per mount. Without signal it fails, and QueryView says so. */
export function useServerQuery<Data>(
  key: QueryKey,
  loadData: (session: Session) => Promise<Data>,
): UseQueryResult<Data> {
  const { session } = useActiveSession();
  return useQuery({ queryKey: ['server', ...key], queryFn: () => loadData(session) });
}
