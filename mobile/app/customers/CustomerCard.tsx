import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/cards/Badge';
import { Card } from '../../components/cards/Card';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { IconText } from '../../components/text/IconText';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { CustomerListItem } from '../../services/queries/customerQueries';

function StatusBadge({
  customer: { archivedAt, balanceCents, earliestDueDate },
}: {
  customer: CustomerListItem;
}): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatDate } = useFormatters();
  if (archivedAt !== null) {
    return <Badge tone="neutral" label={t('common.archive.badge')} />;
  }
  if (earliestDueDate === null) {
    return (
      <Badge
        tone="success"
        label={balanceCents < 0 ? t('customers.status.inCredit') : t('customers.status.paidUp')}
      />
    );
  }
  if (earliestDueDate < today) {
    return <Badge tone="error" label={t('customers.status.overdue')} />;
  }
  return <Badge tone="info" label={t('customers.status.due', { date: formatDate(earliestDueDate) })} />;
}

export function CustomerCard({
  customer,
  onPress,
}: {
  customer: CustomerListItem;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row align="flex-start">
          <AppText variant="bodyStrong" numberOfLines={2} isFlexible>
            {customer.name}
          </AppText>
          <StatusBadge customer={customer} />
        </Row>
        <IconText icon="map-marker-outline" text={customer.address ?? t('customers.noAddress')} />
        <Row>
          <IconText icon="map-marker-path" text={customer.routeName ?? t('customers.noRoute')} isFlexible />
          {customer.balanceCents !== 0 && (
            <AppText variant="bodyStrong" isNumeric>
              {formatShortMoney(customer.balanceCents)}
            </AppText>
          )}
        </Row>
      </Column>
    </Card>
  );
}
