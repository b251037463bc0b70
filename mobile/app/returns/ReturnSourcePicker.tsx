import { getReturnableQuantity } from '@carreta/domain/rules/returns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/forms/SearchField';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, NoResults } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { ListControls, PagedList } from '../../components/lists/VirtualList';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useOptionalRow } from '../../hooks/core/useOptionalRow';
import { usePromotionFormatters } from '../../hooks/promotions/usePromotionFormatters';
import { useReturnableInvoices, useReturnableLines } from '../../hooks/returns/useReturns';
import type { ReturnSearch } from '../../services/queries/salesListQueries';
import { DocumentRow } from '../salesDocuments/DocumentItems';
import { useCompleteHistory } from '../../hooks/sync/useHistory';

const SEARCH_MODES = ['invoice', 'product'] as const;

interface SourceListProps {
  search: ReturnSearch;
  emptyState: ReactElement;
}

function InvoiceSources({ search, emptyState }: SourceListProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PagedList
      list={useReturnableInvoices(search)}
      renderItem={(invoice) => (
        <DocumentRow
          document={invoice}
          onPress={() =>
            navigation.push('ReturnForm', { customerId: search.customerId, orderId: invoice.id })
          }
        />
      )}
      emptyState={emptyState}
    />
  );
}

function ProductSources({ search, emptyState }: SourceListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatters();
  const { formatLineName } = usePromotionFormatters();
  const navigation = useAppNavigation();
  return (
    <PagedList
      list={useReturnableLines(search)}
      renderItem={(line) => (
        <ListRow
          title={formatLineName(line)}
          subtitle={[
            line.number,
            formatDate(line.businessDate),
            t('returns.returnable', { quantity: formatQuantity(getReturnableQuantity(line)) }),
          ].join(' · ')}
          onPress={() =>
            navigation.push('ReturnForm', {
              customerId: search.customerId,
              orderId: line.orderId,
              productId: line.productId,
            })
          }
        />
      )}
      emptyState={emptyState}
    />
  );
}

/** Finds the invoice of a return, by its number or, when nobody knows it, by the product. */
export function ReturnSourcePicker({ customerId }: { customerId: string | null }): ReactElement {
  const { t } = useTranslation();
  const { historyStartDate } = useProfile();
  const { formatDate } = useFormatters();
  const customer = useOptionalRow('customers', customerId ?? undefined).data;
  useCompleteHistory(customerId);
  const [mode, setMode] = useState<(typeof SEARCH_MODES)[number]>('invoice');
  const [query, setQuery] = useState('');
  const SourceList = mode === 'invoice' ? InvoiceSources : ProductSources;
  const emptyState =
    query === '' ? (
      <EmptyState
        icon="keyboard-return"
        title={t('returns.nothingTitle')}
        message={t('returns.nothingMessage', { date: formatDate(historyStartDate) })}
      />
    ) : (
      <NoResults onClear={() => setQuery('')} />
    );
  return (
    <Screen
      title={t('orders.start.return')}
      subtitle={customerId === null ? t('common.walkInCustomer') : customer?.name}
    >
      <ListControls>
        <SegmentedControl
          label={t('returns.findBy')}
          options={SEARCH_MODES.map((value) => ({ value, label: t(`returns.modes.${value}`) }))}
          value={mode}
          onChange={(value) => setMode(value)}
        />
        <SearchField
          placeholder={mode === 'invoice' ? t('returns.invoiceNumber') : t('orders.editor.searchPlaceholder')}
          value={query}
          onChange={setQuery}
        />
      </ListControls>
      <SourceList search={{ customerId, query }} emptyState={emptyState} />
    </Screen>
  );
}
