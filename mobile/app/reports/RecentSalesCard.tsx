import { getPresetRange } from '@carreta/domain/reports/dateRanges';
import { buildReportRequest } from '@carreta/domain/reports/reportRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../components/cards/SummaryCard';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useSalesSince } from '../../hooks/salesDocuments/useSalesSummaries';
import type { SalesSubject } from '../../services/queries/summaryQueries';

/** The sales to a customer or on a route in the last 30 days. */
export function RecentSalesCard({ dimension, id, name }: SalesSubject & { name?: string }): ReactElement {
  const { t } = useTranslation();
  const { today, isAdmin } = useProfile();
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const range = getPresetRange('last30Days', today);
  const { data: sales, isPending } = useSalesSince({ dimension, id }, range.startDate);

  function openReport(): void {
    const request = { ...buildReportRequest('sales', range), filters: { [dimension]: id } };
    navigation.navigate('Report', { request, subject: name });
  }

  return (
    <SummaryCard
      label={t('orders.history.recentSales')}
      isLoading={isPending}
      value={sales && formatMoney(sales.totalCents)}
      caption={sales ? t('reports.counts.invoices', { count: sales.invoiceCount }) : '—'}
      // A seller's report holds only their own sales, so its total could differ from this one.
      onPress={isAdmin ? openReport : undefined}
    />
  );
}
