import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerDocumentRow } from './DocumentItems';
import { AddButton } from '../../components/buttons/AddButton';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { FilterChip } from '../../components/buttons/FilterChip';
import { SearchField } from '../../components/forms/SearchField';
import type { Option } from '../../components/forms/Select';
import { EmptyState, NoResults } from '../../components/lists/EmptyState';
import { ListControls, PagedList } from '../../components/lists/VirtualList';
import type { IconName } from '../../components/text/Icon';
import { useDayTitle } from '../../hooks/core/useDayTitle';
import type { PagedQuery } from '../../hooks/core/useLocalQuery';
import { useNamedRowOptions } from '../../hooks/core/useNamedRows';
import type { DocumentFilter, SalesDocument } from '../../services/queries/salesListQueries';

export const NO_DOCUMENT_FILTER: DocumentFilter<never> = { query: '', status: 'all', routeId: null };

interface DocumentListProps<Status extends string> {
  list: PagedQuery<SalesDocument>;
  filter: DocumentFilter<Status>;
  statusOptions: readonly Option<Status>[];
  header?: ReactNode;
  /** By default, the document's date. */
  getSectionTitle?(document: SalesDocument): string;
  emptyState: { icon: IconName; title: string; message: string };
  addAction: { label: string; onPress(): void };
  onFilterChange(filter: DocumentFilter<Status>): void;
}

/** The searchable, filterable body of the invoice, pre-order, payment and credit note lists. */
export function DocumentList<Status extends string>({
  list,
  filter,
  statusOptions,
  header,
  getSectionTitle,
  emptyState,
  addAction,
  onFilterChange,
}: DocumentListProps<Status>): ReactElement {
  const { t } = useTranslation();
  const formatDayTitle = useDayTitle();
  const routeOptions = useNamedRowOptions('routes');
  const options: Option<Status | 'all'>[] = [{ value: 'all', label: t('common.all') }, ...statusOptions];
  const isUnfiltered = filter.query === '' && filter.status === 'all' && filter.routeId === null;
  if (isUnfiltered && list.query.data?.length === 0 && !list.query.isPlaceholderData) {
    return <EmptyState {...emptyState} action={{ ...addAction, icon: 'plus' }} />;
  }
  return (
    <>
      <ListControls>
        <SearchField
          placeholder={t('orders.searchPlaceholder')}
          value={filter.query}
          onChange={(query) => onFilterChange({ ...filter, query })}
        />
        <ChipRow>
          {options.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={filter.status === value}
              onPress={() => onFilterChange({ ...filter, status: value })}
            />
          ))}
          {routeOptions.length > 1 && (
            <FilterChip
              label={t('common.fields.route')}
              options={routeOptions}
              value={filter.routeId}
              onChange={(routeId) => onFilterChange({ ...filter, routeId })}
            />
          )}
        </ChipRow>
      </ListControls>
      <PagedList
        list={list}
        skeleton={header ? 'detail' : 'rows'}
        getSectionTitle={getSectionTitle ?? ((document) => formatDayTitle(document.businessDate))}
        header={isUnfiltered && header}
        renderItem={(document) => <CustomerDocumentRow document={document} />}
        emptyState={<NoResults onClear={() => onFilterChange(NO_DOCUMENT_FILTER)} />}
      />
      <AddButton {...addAction} />
    </>
  );
}
