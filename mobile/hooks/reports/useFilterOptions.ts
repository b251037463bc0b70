import { NULL_ROW_ID, type ReportFilters } from '@carreta/domain/reports/reportRequest';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/forms/Select';
import { listFilterRows } from '../../services/reports/reportService';
import { useLocalQuery } from '../core/useLocalQuery';

const TABLES = { seller: 'users', route: 'routes', truck: 'trucks' } as const;

/** The dimensions that have a filter chip. */
export type ChipDimension = keyof typeof TABLES;

export function isChipDimension(dimension: string): dimension is ChipDimension {
  return dimension in TABLES;
}

/** The options of a filter chip. NULL_ROW_ID is one of them only while it is selected. */
export function useFilterOptions(dimension: ChipDimension, filters: ReportFilters): Option<string>[] {
  const { t } = useTranslation();
  const { data = [] } = useLocalQuery(['reportFilterRows', dimension], (session) =>
    listFilterRows(session, TABLES[dimension]),
  );
  const options = data.map((row) => ({ value: row.id, label: row.name }));
  return filters[dimension] === NULL_ROW_ID && dimension !== 'seller'
    ? [{ value: NULL_ROW_ID, label: t(`reports.unnamed.${dimension}`) }, ...options]
    : options;
}

export function useFilterLabel(dimension: ChipDimension, filters: ReportFilters): string | undefined {
  return useFilterOptions(dimension, filters).find((option) => option.value === filters[dimension])?.label;
}
