import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/cards/Badge';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { Divider } from '../../components/layout/Divider';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useDocumentSummary } from '../../hooks/salesDocuments/useDocumentSummary';
import type { SalesDocument } from '../../services/queries/salesListQueries';

interface DocumentSummaryCardProps extends PropsWithChildren {
  document: SalesDocument;
  sellerName: string;
  /** Replaces the total as the dominant figure. */
  figure?: { label: string; amountCents: number } | null;
}

/** Heads a detail screen. Its children are further DetailRows. */
export function DocumentSummaryCard({
  document,
  sellerName,
  figure,
  children,
}: DocumentSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatTime } = useFormatters();
  const { badge, amountCents } = useDocumentSummary(document);
  // An opening balance has the time and user of its import, not those of the sale.
  const isImported = document.kind === 'opening_balance';
  const dateText = formatDate(document.businessDate);
  return (
    <Card>
      <Column gap="none">
        <Row>
          <AppText variant="caption" color="onSurfaceVariant" isFlexible>
            {figure?.label ?? t('orders.total')}
          </AppText>
          <Badge {...badge} />
        </Row>
        <FittedText>{formatMoney(figure?.amountCents ?? amountCents)}</FittedText>
      </Column>
      <Divider />
      <DetailRow
        label={t('orders.date')}
        value={isImported ? dateText : `${dateText}, ${formatTime(document.occurredAt)}`}
      />
      {!isImported && <DetailRow label={t('common.fields.seller')} value={sellerName} />}
      {children}
    </Card>
  );
}
