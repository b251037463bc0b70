import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerCard } from './CustomerCard';
import { AddButton } from '../../components/buttons/AddButton';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { FilterChip } from '../../components/buttons/FilterChip';
import { IconButton } from '../../components/buttons/IconButton';
import { SearchField } from '../../components/forms/SearchField';
import { QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, NoResults } from '../../components/lists/EmptyState';
import { ListControls, PagedList } from '../../components/lists/VirtualList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useNamedRowOptions } from '../../hooks/core/useNamedRows';
import { useCustomerCounts, useCustomerList } from '../../hooks/customers/useCustomers';
import { useImportAction } from '../../hooks/imports/useImports';
import type { CustomerFilter, CustomerStatusFilter } from '../../services/queries/customerQueries';

const STATUS_FILTERS: CustomerStatusFilter[] = ['active', 'owing', 'overdue', 'archived'];
const NO_FILTER: Omit<CustomerFilter, 'today'> = { query: '', status: 'active', routeId: null };

function CustomerList({ counts }: { counts: Record<CustomerStatusFilter, number> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const routeOptions = useNamedRowOptions('routes');
  const [filter, setFilter] = useState(NO_FILTER);
  const statuses = STATUS_FILTERS.filter((status) => status !== 'archived' || counts.archived > 0);
  return (
    <>
      <ListControls>
        <SearchField
          placeholder={t('customers.searchPlaceholder')}
          value={filter.query}
          onChange={(query) => setFilter({ ...filter, query })}
        />
        <ChipRow>
          {statuses.map((status) => (
            <Chip
              key={status}
              label={t(`customers.filters.${status}`, { total: counts[status] })}
              isSelected={filter.status === status}
              onPress={() => setFilter({ ...filter, status })}
            />
          ))}
          {routeOptions.length > 0 && (
            <FilterChip
              label={t('common.fields.route')}
              options={routeOptions}
              value={filter.routeId}
              onChange={(routeId) => setFilter({ ...filter, routeId })}
            />
          )}
        </ChipRow>
      </ListControls>
      <PagedList
        list={useCustomerList(filter)}
        layout="cards"
        renderItem={(customer) => (
          <CustomerCard
            customer={customer}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
        emptyState={<NoResults onClear={() => setFilter(NO_FILTER)} />}
      />
    </>
  );
}

export function CustomerListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importAction = useImportAction({ kind: 'customers' });
  const addAction = {
    label: t('customers.add'),
    onPress: (): void => navigation.navigate('CustomerForm', {}),
  };
  const mapButton = (
    <IconButton
      icon="map-outline"
      label={t('tracking.map.title')}
      onPress={() => navigation.navigate('CustomerMap')}
    />
  );
  return (
    <Screen title={t('customers.title')} actions={mapButton}>
      <QueryView query={useCustomerCounts()} skeleton="searchCards">
        {(counts) =>
          counts.active + counts.archived === 0 ? (
            <EmptyState
              icon="storefront-outline"
              title={t('customers.emptyTitle')}
              message={t('customers.emptyMessage')}
              action={{ ...addAction, icon: 'plus' }}
              secondaryAction={importAction}
            />
          ) : (
            <>
              <CustomerList counts={counts} />
              <AddButton {...addAction} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
