import type { RouteSettlement } from '@carreta/domain/models/routeSettlement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/cards/Avatar';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { SettlementBadges } from '../settlements/CashSummary';

export function ClosedDayCard({ settlement }: { settlement: RouteSettlement }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <Card>
      <Row gap="md">
        <Avatar icon="check" tone="success" size={44} />
        <Column gap="none" isFlexible>
          <AppText variant="title">{t('routeRuns.closedTitle')}</AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
          >{`${settlement.number} · ${formatTime(settlement.occurredAt)}`}</AppText>
        </Column>
      </Row>
      <DetailRow label={t('settlements.cash.counted')} value={formatMoney(settlement.countedCashCents)} />
      <SettlementBadges settlement={settlement} />
      <Button
        variant="tonal"
        label={t('routeRuns.viewClosing')}
        onPress={() => navigation.navigate('SettlementDetail', { settlementId: settlement.id })}
      />
    </Card>
  );
}
