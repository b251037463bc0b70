import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from './BalanceCard';
import { ContactSection } from './ContactSection';
import { OpenInvoicesSection } from './OpenInvoicesSection';
import { IconButton } from '../../components/buttons/IconButton';
import { ArchiveButton } from '../../components/dialogs/ArchiveButton';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCustomerAccount, useUpdateCustomer } from '../../hooks/customers/useCustomers';
import type { CustomerAccount } from '../../services/entities/customerQueries';
import type { ScreenProps } from '../navigation/types';

function CustomerDetail({ account }: { account: CustomerAccount }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const updateCustomer = useUpdateCustomer();
  const { customer } = account;

  const actions = (
    <>
      {isAdmin && (
        <ArchiveButton
          item={customer}
          consequence={t('customers.archiveConsequence')}
          onChange={(changes) => updateCustomer(customer.id, changes)}
        />
      )}
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('CustomerForm', { customerId: customer.id })}
      />
    </>
  );
  return (
    <Screen
      title={customer.name}
      subtitle={customer.archivedAt && t('common.archive.badge')}
      actions={actions}
    >
      <RefreshableContent>
        <BalanceCard account={account} />
        <OpenInvoicesSection invoices={account.openInvoices} />
        <ContactSection customer={customer} />
      </RefreshableContent>
    </Screen>
  );
}

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('customers.customer')} query={useCustomerAccount(route.params.customerId)}>
      {(account) => <CustomerDetail account={account} />}
    </QueryScreen>
  );
}
