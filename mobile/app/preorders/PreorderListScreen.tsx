import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { usePreorderList } from '../../hooks/salesDocuments/useSalesDocuments';
import type { DocumentFilter, PreorderStatusFilter } from '../../services/queries/salesListQueries';
import { DocumentList, NO_DOCUMENT_FILTER } from '../salesDocuments/DocumentList';

const STATUS_FILTERS: PreorderStatusFilter[] = ['open', 'converted', 'voided'];

export function PreorderListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<DocumentFilter<PreorderStatusFilter>>(NO_DOCUMENT_FILTER);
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
