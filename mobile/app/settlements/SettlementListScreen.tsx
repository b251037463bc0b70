import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettlementBadges } from './CashSummary';
import { Card } from '../../components/cards/Card';
import { Column, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { PagedList } from '../../components/lists/VirtualList';
import { AppText } from '../../components/text/AppText';
import { IconText } from '../../components/text/IconText';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useSettlementList } from '../../hooks/settlements/useSettlements';
import type { SettlementListItem } from '../../services/queries/settlementQueries';
import { formatAssignment } from '../routeRuns/formatAssignment';

function SettlementCard({ settlement }: { settlement: SettlementListItem }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatShortMoney } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('SettlementDetail', { settlementId: settlement.id })}>
      <Column gap="xs">
        <Row align="flex-start">
          <AppText variant="bodyStrong" isFlexible>
            {formatLongDate(settlement.businessDate)}
          </AppText>
          <AppText variant="bodyStrong" isNumeric>
            {formatShortMoney(settlement.countedCashCents)}
          </AppText>
        </Row>
        <IconText
          icon="account-outline"
          text={[settlement.sellerName, settlement.number].filter(Boolean).join(' · ')}
        />
        <IconText icon="map-marker-path" text={formatAssignment(t, settlement)} />
      </Column>
      <SettlementBadges settlement={settlement} />
    </Card>
  );
}

export function SettlementListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('navigation.menu.SettlementList')}>
      <PagedList
        list={useSettlementList()}
        layout="cards"
        renderItem={(settlement) => <SettlementCard settlement={settlement} />}
        emptyState={
          <EmptyState
            icon="scale-balance"
            title={t('settlements.emptyTitle')}
            message={t('settlements.emptyMessage')}
            secondaryAction={{
              label: t('navigation.menu.TodayRoute'),
              onPress: () => navigation.navigate('TodayRoute'),
            }}
          />
        }
      />
    </Screen>
  );
}
