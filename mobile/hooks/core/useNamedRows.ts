import { useLocalQuery } from './useLocalQuery';
import type { Option } from '../../components/forms/Select';
import { listNamedRows, type NamedTable } from '../../services/entities/namedRows';

/** A table's active rows as options for a picker. Empty while loading. */
export function useNamedRowOptions(table: NamedTable): Option<string>[] {
  const { data = [] } = useLocalQuery(['namedRows', table], (session) => listNamedRows(session, table));
  return data.map((row) => ({ value: row.id, label: row.name }));
}
