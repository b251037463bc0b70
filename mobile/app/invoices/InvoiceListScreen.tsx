import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/cards/Banner';
import { Screen } from '../../components/layout/Screen';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useInvoicedToday, useInvoiceList } from '../../hooks/salesDocuments/useSalesDocuments';
import type { DocumentFilter, InvoiceStatusFilter } from '../../services/queries/salesListQueries';
import { DocumentList, NO_DOCUMENT_FILTER } from '../salesDocuments/DocumentList';

const STATUS_FILTERS: InvoiceStatusFilter[] = ['today', 'unpaid', 'overdue', 'voided'];

function InvoicedTodayBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { invoiceCount = 0, totalCents = 0 } = useInvoicedToday().data ?? {};
  return (
    <Banner
      icon="chart-line"
      title={formatMoney(totalCents)}
      message={t('orders.invoices.invoicedToday', { count: invoiceCount })}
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
        header={<InvoicedTodayBanner />}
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
