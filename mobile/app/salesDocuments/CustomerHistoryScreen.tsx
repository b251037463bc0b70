import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentRow } from './DocumentItems';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { PagedList } from '../../components/lists/VirtualList';
import { AppText } from '../../components/text/AppText';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useOptionalRow } from '../../hooks/core/useOptionalRow';
import { useCustomerHistory } from '../../hooks/salesDocuments/useSalesDocuments';
import type { ScreenProps } from '../navigation/types';
import { useCompleteHistory } from '../../hooks/sync/useHistory';

export function CustomerHistoryScreen({ route }: ScreenProps<'CustomerHistory'>): ReactElement {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const { historyStartDate } = useProfile();
  const isComplete = useCompleteHistory(route.params.customerId);
  const { formatDate } = useFormatters();
  const customer = useOptionalRow('customers', customerId).data;
  return (
    <Screen title={t('orders.history.title')} subtitle={customer?.name}>
      <PagedList
        list={useCustomerHistory(customerId)}
        renderItem={(document) => <DocumentRow document={document} />}
        footer={
          !isComplete && (
            <AppText variant="caption" color="onSurfaceVariant" align="center">
              {t('orders.history.coverage', { date: formatDate(historyStartDate) })}
            </AppText>
          )
        }
        emptyState={
          <EmptyState
            icon="history"
            title={t('orders.history.emptyTitle')}
            message={t('orders.history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
