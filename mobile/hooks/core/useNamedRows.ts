import { useLocalQuery } from './useLocalQuery';
import type { Option } from '../../components/forms/Select';
import { listActiveUsers, listNamedRows, type NamedTable } from '../../services/queries/namedRows';

/** A table's active rows as options for a picker. Empty while loading. */
export function useNamedRowOptions(table: NamedTable): Option<string>[] {
  const { data = [] } = useLocalQuery(['namedRows', table], (session) => listNamedRows(session, table));
  return data.map((row) => ({ value: row.id, label: row.name }));
}

/** The active users of either role as options for a picker. Empty while loading. */
export function useUserOptions(): Option<string>[] {
  const { data = [] } = useLocalQuery(['activeUsers'], listActiveUsers);
  return data.map((user) => ({ value: user.id, label: user.name }));
}
