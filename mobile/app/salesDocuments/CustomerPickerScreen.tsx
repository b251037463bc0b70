import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, getInitials } from '../../components/cards/Avatar';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, NoResults } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { ListControls, PagedList } from '../../components/lists/VirtualList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useCustomerList } from '../../hooks/customers/useCustomers';
import type { ScreenProps } from '../navigation/types';

function NoCustomers({ isCollecting }: { isCollecting: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (isCollecting) {
    return (
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title={t('payments.nothingDueTitle')}
        message={t('payments.noDebtorsMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('customers.emptyTitle')}
      message={t('customers.emptyMessage')}
      action={{
        icon: 'plus',
        label: t('customers.add'),
        onPress: () => navigation.replace('CustomerForm', {}),
      }}
    />
  );
}

/** The first step of a document that is started from a list instead of from a customer. */
export function CustomerPickerScreen({ route }: ScreenProps<'CustomerPicker'>): ReactElement {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const isCollecting = purpose === 'payment';
  const list = useCustomerList({ query, status: isCollecting ? 'owing' : 'active', routeId: null });

  function startDocument(customerId: string | null): void {
    if (purpose === 'return') {
      navigation.replace('ReturnForm', { customerId });
    } else if (purpose !== 'payment') {
      navigation.replace('OrderEditor', { kind: purpose, customerId });
    } else if (customerId !== null) {
      navigation.replace('PaymentForm', { customerId });
    }
  }

  const walkInRow = (purpose === 'invoice' || purpose === 'return') && query === '' && (
    <RowGroup>
      <ListRow
        leading={<Avatar icon="walk" tone="neutral" />}
        title={t('common.walkInCustomer')}
        subtitle={t('customers.cashOnly')}
        onPress={() => startDocument(null)}
      />
    </RowGroup>
  );
  return (
    <Screen title={t(`orders.start.${purpose}`)} subtitle={t('orders.chooseCustomer')}>
      <ListControls>
        <SearchField placeholder={t('customers.searchPlaceholder')} value={query} onChange={setQuery} />
      </ListControls>
      <PagedList
        list={list}
        header={walkInRow}
        renderItem={(customer) => (
          <ListRow
            leading={<Avatar text={getInitials(customer.name)} />}
            title={customer.name}
            subtitle={customer.address ?? customer.routeName}
            value={isCollecting ? formatShortMoney(customer.balanceCents) : undefined}
            onPress={() => startDocument(customer.id)}
          />
        )}
        emptyState={
          query === '' ? (
            <NoCustomers isCollecting={isCollecting} />
          ) : (
            <NoResults onClear={() => setQuery('')} />
          )
        }
      />
    </Screen>
  );
}
