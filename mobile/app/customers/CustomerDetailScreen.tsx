import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from './BalanceCard';
import { ContactSection } from './ContactSection';
import { CreditOverridesSection } from './CreditOverridesSection';
import { PendingDocumentsSection, RecentHistorySection, SalesActionTiles } from './CustomerSalesSections';
import { OpenInvoicesSection } from './OpenInvoicesSection';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { ArchiveButton } from '../../components/dialogs/ArchiveButton';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { DocumentActions } from '../../components/printing/DocumentActions';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCustomerAccount, useUpdateCustomer } from '../../hooks/customers/useCustomers';
import type { CustomerAccount } from '../../services/queries/customerQueries';
import type { ScreenProps } from '../navigation/types';
import { AnonymizeCustomerButton } from '../privacy/AnonymizeCustomerButton';

function CustomerDetail({ account }: { account: CustomerAccount }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const updateCustomer = useUpdateCustomer();
  const { customer } = account;
  const isActive = customer.archivedAt === null;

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
  const footer = isActive && (
    <Button
      icon="plus"
      label={t('orders.start.invoice')}
      onPress={() => navigation.navigate('OrderEditor', { kind: 'invoice', customerId: customer.id })}
    />
  );
  return (
    <Screen
      title={customer.name}
      subtitle={customer.archivedAt && t('common.archive.badge')}
      actions={actions}
      footer={footer}
    >
      <RefreshableContent>
        <BalanceCard account={account} />
        {isActive && <SalesActionTiles customerId={customer.id} />}
        <OpenInvoicesSection invoices={account.openInvoices} />
        <PendingDocumentsSection customerId={customer.id} />
        <ContactSection customer={customer} />
        <RecentHistorySection customerId={customer.id} />
        <CreditOverridesSection customer={customer} />
        <Section title={t('orders.history.statement')}>
          <DocumentActions kind="statement" id={customer.id} />
        </Section>
        {isAdmin && <AnonymizeCustomerButton customer={customer} />}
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
