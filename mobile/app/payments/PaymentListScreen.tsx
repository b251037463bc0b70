import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { usePaymentList } from '../../hooks/salesDocuments/useSalesDocuments';
import { useWeekCollections } from '../../hooks/salesDocuments/useSalesSummaries';
import type { DocumentFilter, PaymentStatusFilter } from '../../services/queries/salesListQueries';
import { BreakdownCard } from '../reports/BreakdownCard';
import { DocumentList, NO_DOCUMENT_FILTER } from '../salesDocuments/DocumentList';

const STATUS_FILTERS: PaymentStatusFilter[] = ['today', 'refund', 'reversed'];

const METHOD_COLORS = {
  cash: 'primary',
  sinpe: 'markYellow',
  transfer: 'success',
  card: 'markOrange',
  cheque: 'outline',
} as const;

export function PaymentListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<DocumentFilter<PaymentStatusFilter>>(NO_DOCUMENT_FILTER);
  const weekQuery = useWeekCollections();
  return (
    <Screen title={t('navigation.menu.PaymentList')}>
      <DocumentList
        list={usePaymentList(filter)}
        filter={filter}
        onFilterChange={setFilter}
        statusOptions={STATUS_FILTERS.map((value) => ({ value, label: t(`payments.filters.${value}`) }))}
        header={
          <BreakdownCard
            label={t('payments.weekTotal')}
            query={weekQuery}
            colors={METHOD_COLORS}
            getSubtotalLabel={(method) => t(`common.paymentMethods.${method}`)}
          />
        }
        emptyState={{
          icon: 'cash-multiple',
          title: t('payments.emptyTitle'),
          message: t('payments.emptyMessage'),
        }}
        addAction={{
          label: t('orders.start.payment'),
          onPress: () => navigation.navigate('CustomerPicker', { purpose: 'payment' }),
        }}
      />
    </Screen>
  );
}
