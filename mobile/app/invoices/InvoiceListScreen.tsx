import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../components/cards/SummaryCard';
import { Screen } from '../../components/layout/Screen';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useOpenReport } from '../../hooks/reports/useOpenReport';
import { useInvoicedToday, useInvoiceList } from '../../hooks/salesDocuments/useSalesDocuments';
import type { DocumentFilter, InvoiceStatusFilter } from '../../services/queries/salesListQueries';
import { DocumentList, NO_DOCUMENT_FILTER } from '../salesDocuments/DocumentList';

const STATUS_FILTERS: InvoiceStatusFilter[] = ['today', 'unpaid', 'overdue', 'voided'];

function InvoicedTodayCard(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const openReport = useOpenReport();
  const { data: total, isPending } = useInvoicedToday();
  return (
    <SummaryCard
      label={
        total ? t('orders.invoices.invoicedToday', { count: total.invoiceCount }) : t('dashboard.todaySales')
      }
      value={total && formatMoney(total.totalCents)}
      isLoading={isPending}
      onPress={() => openReport('sales', 'today', 'product')}
    />
  );
}

/** Also the seller's Sales tab. */
export function InvoiceListScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<DocumentFilter<InvoiceStatusFilter>>(NO_DOCUMENT_FILTER);
  return (
    <Screen title={isAdmin ? t('navigation.menu.InvoiceList') : t('navigation.tabs.Sales')}>
      <DocumentList
        list={useInvoiceList(filter)}
        filter={filter}
        onFilterChange={setFilter}
        statusOptions={STATUS_FILTERS.map((value) => ({
          value,
          label: t(`orders.invoices.filters.${value}`),
        }))}
        header={<InvoicedTodayCard />}
        emptyState={{
          icon: 'receipt-text-outline',
          title: t('orders.invoices.emptyTitle'),
          message: t('orders.invoices.emptyMessage'),
        }}
        addAction={{
          label: t('orders.start.invoice'),
          onPress: () => navigation.navigate('CustomerPicker', { purpose: 'invoice' }),
        }}
      />
    </Screen>
  );
}
