import type { Option } from '../../components/forms/Select';
import { listFilterRows } from '../../services/reports/reportService';
import { useLocalQuery } from '../core/useLocalQuery';

const TABLES = { seller: 'users', route: 'routes', truck: 'trucks' } as const;

/** The dimensions that have a filter chip. */
export type ChipDimension = keyof typeof TABLES;

export function isChipDimension(dimension: string): dimension is ChipDimension {
  return dimension in TABLES;
}

/** Empty while loading. */
export function useFilterOptions(dimension: ChipDimension): Option<string>[] {
  const { data = [] } = useLocalQuery(['reportFilterRows', dimension], (session) =>
    listFilterRows(session, TABLES[dimension]),
  );
  return data.map((row) => ({ value: row.id, label: row.name }));
}
