import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../components/buttons/Button';
import { SearchField } from '../../components/forms/SearchField';
import { EmptyState, NoResults } from '../../components/lists/EmptyState';
import { ListControls, PagedList } from '../../components/lists/VirtualList';
import { useCustomerList } from '../../hooks/customers/useCustomers';
import type { CustomerListItem } from '../../services/queries/customerQueries';

/** A search field above the active customers, for the screens that add stops. */
export function CustomerSearchList({
  renderCustomer,
  emptyAction,
}: {
  /** Offered when the company has no customer. */
  emptyAction?: ButtonAction;
  renderCustomer(customer: CustomerListItem): ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <ListControls>
        <SearchField placeholder={t('customers.searchPlaceholder')} value={query} onChange={setQuery} />
      </ListControls>
      <PagedList
        list={useCustomerList({ query, status: 'active', routeId: null })}
        renderItem={renderCustomer}
        emptyState={
          query === '' ? (
            <EmptyState
              icon="storefront-outline"
              title={t('customers.emptyTitle')}
              message={t('customers.emptyMessage')}
              action={emptyAction}
            />
          ) : (
            <NoResults onClear={() => setQuery('')} />
          )
        }
      />
    </>
  );
}
