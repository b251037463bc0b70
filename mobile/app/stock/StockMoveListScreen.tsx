import type { StockMoveFilter } from '@carreta/domain/api/stockMoves';
import { stockMoveKindSchema } from '@carreta/domain/models/stock';
import { EMPTY_STOCK_MOVE_FILTER } from '@carreta/domain/queries/stockMoves';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeChip } from './moves/DateRangeChip';
import { StockMoveRow } from './moves/StockMoveRow';
import { ChipRow } from '../../components/buttons/Chip';
import { FilterChip } from '../../components/buttons/FilterChip';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, NoResults } from '../../components/lists/EmptyState';
import { ListControls, PagedList } from '../../components/lists/VirtualList';
import { AppText } from '../../components/text/AppText';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useOptionalRow } from '../../hooks/core/useOptionalRow';
import { useStockLocations, useStockMoveList } from '../../hooks/stock/useStock';
import type { ScreenProps } from '../navigation/types';

function MoveFilters({
  filter,
  onChange,
}: {
  filter: StockMoveFilter;
  onChange(filter: StockMoveFilter): void;
}): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const { data: locations = [] } = useStockLocations();
  return (
    <ListControls>
      {filter.productId === null && (
        <SearchField
          placeholder={t('stock.moves.searchPlaceholder')}
          value={filter.query}
          onChange={(query) => onChange({ ...filter, query })}
        />
      )}
      <ChipRow>
        {isAdmin && (
          <FilterChip
            label={t('stock.moves.location')}
            options={locations.map(({ id, name }) => ({ value: id, label: name }))}
            value={filter.locationId}
            onChange={(locationId) => onChange({ ...filter, locationId })}
          />
        )}
        <FilterChip
          label={t('stock.moves.kind')}
          options={stockMoveKindSchema.options.map((value) => ({
            value,
            label: t(`stock.moves.kinds.${value}`),
          }))}
          value={filter.kind}
          onChange={(kind) => onChange({ ...filter, kind })}
        />
        <DateRangeChip
          value={filter.dateRange}
          onChange={(dateRange) => onChange({ ...filter, dateRange })}
        />
      </ChipRow>
    </ListControls>
  );
}

export function StockMoveListScreen({ route }: ScreenProps<'StockMoveList'>): ReactElement {
  const { t } = useTranslation();
  const { historyStartDate } = useProfile();
  const { formatDate } = useFormatters();
  const { data: product } = useOptionalRow('products', route.params.productId);
  const { locationId = null, productId = null, dateRange = null } = route.params;
  const baseFilter = { ...EMPTY_STOCK_MOVE_FILTER, locationId, productId };
  const [editedFilter, setEditedFilter] = useState<StockMoveFilter | null>(
    dateRange && { ...baseFilter, dateRange },
  );
  const filter = editedFilter ?? baseFilter;
  const list = useStockMoveList(filter);
  const showsHistoryStart = filter.dateRange === null && Boolean(list.query.data?.length);

  const emptyState = editedFilter ? (
    <NoResults onClear={() => setEditedFilter(null)} />
  ) : (
    <EmptyState
      icon="swap-horizontal"
      title={t('stock.moves.emptyTitle')}
      message={t('stock.moves.emptyMessage')}
    />
  );
  return (
    <Screen title={t('stock.moves.title')} subtitle={product?.name}>
      <MoveFilters filter={filter} onChange={setEditedFilter} />
      <PagedList
        list={list}
        renderItem={(move) => (
          <StockMoveRow move={move} locationId={filter.locationId} showsProduct={filter.productId === null} />
        )}
        footer={
          showsHistoryStart && (
            <AppText variant="caption" color="onSurfaceVariant" align="center">
              {t('stock.moves.since', { date: formatDate(historyStartDate) })}
            </AppText>
          )
        }
        emptyState={emptyState}
      />
    </Screen>
  );
}
