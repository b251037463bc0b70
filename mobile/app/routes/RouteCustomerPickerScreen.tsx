import { MAX_STOPS_PER_ROUTE } from '@carreta/domain/commands/routes/routeStops';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerSearchList } from './CustomerSearchList';
import { Button } from '../../components/buttons/Button';
import { Touchable } from '../../components/buttons/Touchable';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { Icon } from '../../components/text/Icon';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import type { CustomerListItem } from '../../services/queries/customerQueries';
import type { StopCustomer } from '../../services/queries/routeQueries';
import type { ScreenProps } from '../navigation/types';

/** Returns the selected customers to RouteForm, in the order in which they were selected. */
export function RouteCustomerPickerScreen({ route }: ScreenProps<'RouteCustomerPicker'>): ReactElement {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const navigation = useAppNavigation();
  const { existingCustomerIds } = route.params;
  const [selectedCustomers, setSelectedCustomers] = useState<StopCustomer[]>([]);
  const selectedIds = new Set(selectedCustomers.map((customer) => customer.id));

  function toggleCustomer({ id, name, address }: CustomerListItem): void {
    if (selectedIds.has(id)) {
      setSelectedCustomers(selectedCustomers.filter((customer) => customer.id !== id));
    } else if (existingCustomerIds.length + selectedIds.size < MAX_STOPS_PER_ROUTE) {
      setSelectedCustomers([...selectedCustomers, { id, name, address }]);
    } else {
      showError(t('routes.picker.limitReached', { limit: MAX_STOPS_PER_ROUTE }));
    }
  }

  function renderCustomer(customer: CustomerListItem): ReactElement {
    const isOnRoute = existingCustomerIds.includes(customer.id);
    const isSelected = selectedIds.has(customer.id);
    const description = [customer.routeName ?? t('customers.noRoute'), customer.address]
      .filter(Boolean)
      .join(' · ');
    return (
      <Touchable
        role="checkbox"
        aria-checked={isOnRoute || isSelected}
        isDisabled={isOnRoute}
        onPress={() => toggleCustomer(customer)}
      >
        <ListRow
          leading={
            <Icon
              name={isOnRoute || isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
            />
          }
          title={customer.name}
          subtitle={isOnRoute ? t('routes.picker.alreadyOnRoute') : description}
        />
      </Touchable>
    );
  }

  const footer = (
    <Button
      label={
        selectedIds.size === 0
          ? t('routes.picker.selectCustomers')
          : t('routes.picker.submit', { count: selectedIds.size })
      }
      isDisabled={selectedIds.size === 0}
      onPress={() => navigation.popTo('RouteForm', { addedCustomers: selectedCustomers }, { merge: true })}
    />
  );
  return (
    <Screen title={t('routes.form.addCustomers')} subtitle={t('routes.picker.hint')} footer={footer}>
      <CustomerSearchList
        renderCustomer={renderCustomer}
        emptyAction={{
          icon: 'plus',
          label: t('customers.add'),
          onPress: () => navigation.navigate('CustomerForm', {}),
        }}
      />
    </Screen>
  );
}
