import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../components/buttons/Button';
import { Badge } from '../../components/cards/Badge';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useIsNarrowLayout } from '../../hooks/core/useIsNarrowLayout';
import { useDocumentSummary } from '../../hooks/salesDocuments/useDocumentSummary';
import type { LinkedDocument } from '../../services/queries/salesDetailQueries';
import type { SalesDocument } from '../../services/queries/salesListQueries';
import { joinDetails } from '../../utils/joinDetails';

/** These are exceptions in their lists, so their rows name the kind instead of the time. */
const NAMED_KINDS: SalesDocument['kind'][] = ['opening_balance', 'refund', 'cancellation'];
const MIN_WIDTH_WITH_TIME = 380;

/** For a list that spans customers, whose sections name the date. */
export function CustomerDocumentRow({ document }: { document: SalesDocument }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();
  const { badge, amountCents, openDetail } = useDocumentSummary(document);
  const { kind, number, occurredAt } = document;
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_WITH_TIME);

  function formatSubtitle(): string {
    if (NAMED_KINDS.includes(kind)) {
      return joinDetails(number, t(`orders.kinds.${kind}`));
    }
    return isNarrow || kind === 'preorder' ? number : joinDetails(number, formatTime(occurredAt));
  }

  return (
    <ListRow
      title={document.customerName ?? t('common.walkInCustomer')}
      subtitle={formatSubtitle()}
      value={formatMoney(amountCents)}
      trailing={<Badge {...badge} />}
      onPress={openDetail}
    />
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
      subtitle={joinDetails(t(`orders.kinds.${document.kind}`), formatDate(document.businessDate))}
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
