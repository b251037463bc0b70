import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../components/buttons/Button';
import { Badge } from '../../components/cards/Badge';
import { Card } from '../../components/cards/Card';
import { Column, Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { AppText } from '../../components/text/AppText';
import { IconText } from '../../components/text/IconText';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useDocumentSummary } from '../../hooks/salesDocuments/useDocumentSummary';
import type { LinkedDocument } from '../../services/queries/salesDetailQueries';
import type { SalesDocument } from '../../services/queries/salesListQueries';

/** For a list that spans customers. */
export function DocumentCard({ document }: { document: SalesDocument }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const { icon, badge, amountCents, openDetail } = useDocumentSummary(document);
  return (
    <Card onPress={openDetail}>
      <Column gap="xs">
        <Row align="flex-start">
          <AppText variant="bodyStrong" numberOfLines={2} isFlexible>
            {document.customerName ?? t('common.walkInCustomer')}
          </AppText>
          <Badge {...badge} />
        </Row>
        <IconText icon={icon} text={`${t(`orders.kinds.${document.kind}`)} ${document.number}`} />
        <Row>
          <IconText icon="clock-outline" text={formatDateTime(document.occurredAt)} isFlexible />
          <AppText variant="bodyStrong" isNumeric>
            {formatMoney(amountCents)}
          </AppText>
        </Row>
      </Column>
    </Card>
  );
}

/** For a list of one customer's documents. By default it opens the document. */
export function DocumentRow({
  document,
  amountCents,
  onPress,
}: LinkedDocument & { onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const summary = useDocumentSummary(document);
  return (
    <ListRow
      title={document.number}
      subtitle={`${t(`orders.kinds.${document.kind}`)} · ${formatDate(document.businessDate)}`}
      value={formatMoney(amountCents ?? summary.amountCents)}
      trailing={<Badge {...summary.badge} />}
      onPress={onPress ?? summary.openDetail}
    />
  );
}

interface DocumentSectionProps {
  title: string;
  links: readonly LinkedDocument[];
  action?: ButtonAction;
}

/** Renders nothing without links. */
export function DocumentSection({ links, ...header }: DocumentSectionProps): ReactNode {
  if (links.length === 0) {
    return null;
  }
  return (
    <Section {...header}>
      <RowGroup>
        {links.map((link) => (
          <DocumentRow key={link.document.id} {...link} />
        ))}
      </RowGroup>
    </Section>
  );
}
