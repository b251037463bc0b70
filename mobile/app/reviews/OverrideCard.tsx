import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewCardHeader } from './ReviewCardHeader';
import { Button } from '../../components/buttons/Button';
import { Chip } from '../../components/buttons/Chip';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { Divider } from '../../components/layout/Divider';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { IconText } from '../../components/text/IconText';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useDecideCreditOverride } from '../../hooks/orders/useOrders';
import type { OverrideEntry } from '../../services/queries/reviewQueries';

function OverrideDecision({ entry }: { entry: OverrideEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { showSuccess } = useFeedback();
  const navigation = useAppNavigation();
  const decideCreditOverride = useDecideCreditOverride();

  async function decideRequest(status: 'granted' | 'denied'): Promise<void> {
    await decideCreditOverride(entry.id, status);
    showSuccess(t(`reviews.override.saved.${status}`));
  }

  return (
    <>
      <DetailRow label={t('customers.balance')} value={formatMoney(entry.balanceCents)} />
      <DetailRow label={t('customers.form.creditLimit')} value={formatMoney(entry.creditLimitCents)} />
      <Row>
        <Chip
          icon="storefront-outline"
          label={t('reviews.actions.customer')}
          onPress={() => navigation.navigate('CustomerDetail', { customerId: entry.customerId })}
        />
      </Row>
      <Row gap="md">
        <Button
          variant="dangerTonal"
          label={t('reviews.override.deny')}
          isFlexible
          onPress={() => decideRequest('denied')}
        />
        <Button label={t('reviews.override.grant')} isFlexible onPress={() => decideRequest('granted')} />
      </Row>
    </>
  );
}

export function OverrideCard({ entry }: { entry: OverrideEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { status } = entry;
  const isOpen = status === 'requested';
  return (
    <Card isEmphasized={isOpen}>
      <ReviewCardHeader
        entry={entry}
        title={t('reviews.override.title')}
        icon="shield-check-outline"
        tone={isOpen ? 'info' : 'neutral'}
      />
      <AppText variant="caption">{t('reviews.override.reason', { reason: entry.reason })}</AppText>
      <Divider />
      <Column gap="xs">
        <IconText icon="storefront-outline" text={entry.customerName} />
        {!isOpen && (
          <IconText
            icon={status === 'denied' ? 'close' : 'check'}
            text={t(`reviews.override.decisions.${status}`, { name: entry.resolverName })}
          />
        )}
      </Column>
      <DetailRow label={t('reviews.figures.overLimit')} value={formatMoney(entry.amountCents)} isTotal />
      {isOpen && <OverrideDecision entry={entry} />}
    </Card>
  );
}
