import type { CreditNote } from '@carreta/domain/models/creditNote';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../components/cards/SummaryCard';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useCreditNoteList } from '../../hooks/salesDocuments/useSalesDocuments';
import { useUnappliedCredit } from '../../hooks/salesDocuments/useSalesSummaries';
import type { DocumentFilter } from '../../services/queries/salesListQueries';
import { DocumentList, NO_DOCUMENT_FILTER } from '../salesDocuments/DocumentList';

const STATUS_FILTERS: CreditNote['status'][] = ['open', 'applied', 'voided'];

function UnappliedCreditCard(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { data: cents, isPending } = useUnappliedCredit();
  return (
    <SummaryCard
      label={t('returns.unappliedTotal')}
      value={cents === undefined ? undefined : formatMoney(cents)}
      isLoading={isPending}
    />
  );
}

export function CreditNoteListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<DocumentFilter<CreditNote['status']>>(NO_DOCUMENT_FILTER);
  return (
    <Screen title={t('navigation.menu.CreditNoteList')}>
      <DocumentList
        list={useCreditNoteList(filter)}
        filter={filter}
        onFilterChange={setFilter}
        statusOptions={STATUS_FILTERS.map((value) => ({ value, label: t(`returns.filters.${value}`) }))}
        header={<UnappliedCreditCard />}
        emptyState={{
          icon: 'keyboard-return',
          title: t('returns.emptyTitle'),
          message: t('returns.emptyMessage'),
        }}
        addAction={{
          label: t('orders.start.return'),
          onPress: () => navigation.navigate('CustomerPicker', { purpose: 'return' }),
        }}
      />
    </Screen>
  );
}
