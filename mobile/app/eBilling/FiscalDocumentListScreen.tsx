import type { FiscalDocument } from '@carreta/domain/models/fiscalDocument';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FiscalStatusBadge } from './FiscalStatusBadge';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { ListControls, PagedList } from '../../components/lists/VirtualList';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useFiscalDocuments } from '../../hooks/eBilling/useFiscalDocuments';
import { useOpenDocument } from '../../hooks/reviews/useOpenDocument';
import type { FiscalDocumentFilter } from '../../services/eBilling/fiscalQueries';
import type { ScreenProps } from '../navigation/types';

const FILTERS: FiscalDocumentFilter[] = ['all', 'rejected', 'pending', 'accepted'];

function FiscalDocumentRow({ document }: { document: FiscalDocument }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const openDocument = useOpenDocument();
  const isInvoice = document.sourceType === 'invoice';
  return (
    <ListRow
      title={document.customerName ?? t('common.walkInCustomer')}
      subtitle={`${document.sourceNumber}\n${formatDateTime(document.issuedAt)}`}
      value={formatMoney(isInvoice ? document.totalCents : -document.totalCents)}
      trailing={<FiscalStatusBadge status={document.status} />}
      onPress={() => openDocument(isInvoice ? 'invoice' : 'creditNote', document.sourceId)}
    />
  );
}

export function FiscalDocumentListScreen({ route }: ScreenProps<'FiscalDocumentList'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(route.params.filter);
  const isAllClear = filter === 'rejected' || filter === 'pending';
  return (
    <Screen title={t('eBilling.list.title')}>
      <ListControls>
        <ChipRow>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              label={t(`eBilling.list.filters.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      </ListControls>
      <PagedList
        list={useFiscalDocuments(filter)}
        renderItem={(document) => <FiscalDocumentRow document={document} />}
        emptyState={
          <EmptyState
            icon={isAllClear ? 'check-decagram-outline' : 'file-certificate-outline'}
            tone={isAllClear ? 'success' : 'info'}
            title={t(`eBilling.list.empty.${filter}.title`)}
            message={t(`eBilling.list.empty.${filter}.message`)}
          />
        }
      />
    </Screen>
  );
}
