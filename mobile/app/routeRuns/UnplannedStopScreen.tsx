import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Avatar, getInitials } from '../../components/cards/Avatar';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import type { ScreenProps } from '../navigation/types';
import { CustomerSearchList } from '../routes/CustomerSearchList';

export function UnplannedStopScreen({ route }: ScreenProps<'UnplannedStop'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = (
    <Button
      variant="tonal"
      icon="plus"
      label={t('customers.form.newTitle')}
      onPress={() =>
        navigation.replace('CustomerForm', { routeId: route.params.routeId ?? undefined, startsVisit: true })
      }
    />
  );
  return (
    <Screen title={t('routeRuns.unplannedStop')} subtitle={t('routeRuns.unplannedStopHint')} footer={footer}>
      <CustomerSearchList
        renderCustomer={(customer) => (
          <ListRow
            leading={<Avatar text={getInitials(customer.name)} />}
            title={customer.name}
            subtitle={customer.address ?? customer.routeName}
            onPress={() => navigation.replace('Visit', { customerId: customer.id })}
          />
        )}
      />
    </Screen>
  );
}
