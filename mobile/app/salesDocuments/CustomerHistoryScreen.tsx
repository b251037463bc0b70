import type { Customer } from '@carreta/domain/models/customer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentRow } from './DocumentItems';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { EmptyState } from '../../components/lists/EmptyState';
import { PagedList } from '../../components/lists/VirtualList';
import { DocumentActions } from '../../components/printing/DocumentActions';
import { AppText } from '../../components/text/AppText';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useOptionalRow } from '../../hooks/core/useOptionalRow';
import { useCustomerHistory } from '../../hooks/salesDocuments/useSalesDocuments';
import { useCompleteHistory } from '../../hooks/sync/useHistory';
import type { ScreenProps } from '../navigation/types';
import { RecentSalesCard } from '../reports/RecentSalesCard';

function NoHistoryState({ customer }: { customer?: Customer | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="history"
      title={t('orders.history.emptyTitle')}
      message={t('orders.history.emptyMessage')}
      action={
        customer?.archivedAt === null
          ? {
              icon: 'plus',
              label: t('orders.start.invoice'),
              onPress: () => navigation.navigate('OrderEditor', { kind: 'invoice', customerId: customer.id }),
            }
          : undefined
      }
    />
  );
}

export function CustomerHistoryScreen({ route }: ScreenProps<'CustomerHistory'>): ReactElement {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const { historyStartDate } = useProfile();
  const { formatDate, formatMonth } = useFormatters();
  const isComplete = useCompleteHistory(customerId);
  const customer = useOptionalRow('customers', customerId).data;
  const list = useCustomerHistory(customerId);
  const header = (
    <>
      <RecentSalesCard dimension="customer" id={customerId} name={customer?.name} />
      <Section title={t('orders.history.statement')}>
        <DocumentActions kind="statement" id={customerId} />
      </Section>
    </>
  );
  return (
    <Screen title={t('orders.history.title')} subtitle={customer?.name}>
      <PagedList
        list={list}
        skeleton="detail"
        header={list.query.data?.length !== 0 && header}
        getSectionTitle={(document) => formatMonth(document.businessDate)}
        renderItem={(document) => <DocumentRow document={document} />}
        footer={
          !isComplete && (
            <AppText variant="caption" color="onSurfaceVariant" align="center">
              {t('orders.history.coverage', { date: formatDate(historyStartDate) })}
            </AppText>
          )
        }
        emptyState={<NoHistoryState customer={customer} />}
      />
    </Screen>
  );
}
