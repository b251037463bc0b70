import type { Order } from '@carreta/domain/models/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/cards/Badge';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Icon, type IconName } from '../../components/text/Icon';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useOpenDocument } from '../../hooks/routeRuns/useOpenDocument';
import type { VisitDocument } from '../../services/entities/visitQueries';

const DOCUMENT_ICONS: Record<VisitDocument['type'], IconName> = {
  invoice: 'receipt-text-outline',
  preorder: 'clipboard-text-clock-outline',
  payment: 'cash-multiple',
  creditNote: 'keyboard-return',
};

export function DuePreordersSection({ preorders }: { preorders: readonly Order[] }): ReactNode {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatMoney, formatDate } = useFormatters();
  const openDocument = useOpenDocument();
  if (preorders.length === 0) {
    return null;
  }
  return (
    <Section title={t('routeRuns.preordersToDeliver', { count: preorders.length })}>
      <RowGroup>
        {preorders.map(({ id, number, deliveryDate, totalCents }) => {
          const isLate = deliveryDate !== null && deliveryDate < today;
          return (
            <ListRow
              key={id}
              title={number}
              subtitle={
                isLate
                  ? t('routeRuns.visit.deliveryLate', { date: formatDate(deliveryDate) })
                  : t('routeRuns.visit.deliverToday')
              }
              subtitleColor={isLate ? 'error' : 'onPrimaryContainer'}
              value={formatMoney(totalCents)}
              hasChevron
              onPress={() => openDocument('preorder', id)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function VisitDocumentsSection({ documents }: { documents: readonly VisitDocument[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const openDocument = useOpenDocument();
  if (documents.length === 0) {
    return null;
  }
  return (
    <Section title={t('routeRuns.visit.documents')}>
      <RowGroup>
        {documents.map(({ id, type, number, totalCents, voidedAt }) => (
          <ListRow
            key={id}
            leading={<Icon name={DOCUMENT_ICONS[type]} size={22} color="primary" />}
            title={t(`sync.subjects.${type}`)}
            subtitle={number}
            value={formatMoney(totalCents)}
            trailing={voidedAt !== null && <Badge tone="neutral" label={t('routeRuns.visit.voided')} />}
            onPress={() => openDocument(type, id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
