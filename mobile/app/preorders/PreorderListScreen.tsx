import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useDayTitle } from '../../hooks/core/useDayTitle';
import { usePreorderList } from '../../hooks/salesDocuments/useSalesDocuments';
import { useOpenPreorderTotal } from '../../hooks/salesDocuments/useSalesSummaries';
import type {
  DocumentFilter,
  PreorderStatusFilter,
  SalesDocument,
} from '../../services/queries/salesListQueries';
import { BreakdownCard } from '../reports/BreakdownCard';
import { DocumentList, NO_DOCUMENT_FILTER } from '../salesDocuments/DocumentList';

const STATUS_FILTERS: PreorderStatusFilter[] = ['open', 'converted', 'voided'];

const PERIOD_COLORS = { late: 'error', today: 'markYellow', upcoming: 'primary' } as const;

export function PreorderListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<DocumentFilter<PreorderStatusFilter>>(NO_DOCUMENT_FILTER);
  const totalQuery = useOpenPreorderTotal();
  const formatDayTitle = useDayTitle();

  function getSectionTitle(document: SalesDocument): string {
    return document.kind === 'preorder' && document.status === 'open'
      ? formatDayTitle(document.deliveryDate ?? document.businessDate)
      : t('orders.preorders.closedSection');
  }

  return (
    <Screen title={t('navigation.menu.PreorderList')}>
      <DocumentList
        list={usePreorderList(filter)}
        filter={filter}
        onFilterChange={setFilter}
        statusOptions={STATUS_FILTERS.map((value) => ({
          value,
          label: t(`orders.preorders.filters.${value}`),
        }))}
        header={
          <BreakdownCard
            label={t('orders.preorders.openTotal')}
            query={totalQuery}
            colors={PERIOD_COLORS}
            getSubtotalLabel={(period) => t(`orders.preorders.periods.${period}`)}
          />
        }
        getSectionTitle={getSectionTitle}
        emptyState={{
          icon: 'clipboard-text-clock-outline',
          title: t('orders.preorders.emptyTitle'),
          message: t('orders.preorders.emptyMessage'),
        }}
        addAction={{
          label: t('orders.start.preorder'),
          onPress: () => navigation.navigate('CustomerPicker', { purpose: 'preorder' }),
        }}
      />
    </Screen>
  );
}
