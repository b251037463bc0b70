import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BulkApprovalButton } from './BulkApprovalButton';
import { useCashResult } from './CashSummary';
import { Badge } from '../../components/cards/Badge';
import { SummaryCard } from '../../components/cards/SummaryCard';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/VirtualList';
import { AppText } from '../../components/text/AppText';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import {
  useBalancedSettlementIds,
  useSettlementList,
  useUnapprovedCash,
} from '../../hooks/settlements/useSettlements';
import type { SettlementListItem } from '../../services/queries/settlementQueries';
import type { UnapprovedCash } from '../../services/queries/summaryQueries';
import { tones } from '../../styles/colors';
import { joinDetails } from '../../utils/joinDetails';

function UnapprovedCashCard({ cash }: { cash: UnapprovedCash }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { settlementCount, countedCents, shortageCents, overageCents } = cash;
  return (
    <SummaryCard
      label={t('settlements.cash.counted')}
      value={formatMoney(countedCents)}
      caption={t('reviews.settlementsToApprove', { count: settlementCount })}
    >
      <Row isWrapping>
        {shortageCents > 0 && (
          <Badge
            tone="warning"
            icon="alert-outline"
            label={t('settlements.cash.short', { amount: formatMoney(shortageCents) })}
          />
        )}
        {overageCents > 0 && (
          <Badge
            tone="warning"
            icon="alert-outline"
            label={t('settlements.cash.over', { amount: formatMoney(overageCents) })}
          />
        )}
        {shortageCents === 0 && overageCents === 0 && (
          <Badge tone="success" icon="check-circle-outline" label={t('settlements.cash.balanced')} />
        )}
      </Row>
    </SummaryCard>
  );
}

function SettlementRow({ settlement }: { settlement: SettlementListItem }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const { formatDate, formatShortMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { label, tone } = useCashResult(settlement);
  const details = [
    isAdmin && settlement.sellerName,
    joinDetails(formatDate(settlement.businessDate), settlement.number),
  ];
  return (
    <ListRow
      title={settlement.routeName ?? t('routeRuns.withoutRoute')}
      subtitle={details.filter(Boolean).join('\n')}
      value={formatShortMoney(settlement.countedCashCents)}
      trailing={
        <>
          <AppText variant="smallStrong" color={tones[tone].foreground}>
            {label}
          </AppText>
          {Boolean(settlement.hasUnpostedDifference) && (
            <AppText variant="smallStrong" color="warning">
              {t('settlements.stock.differs')}
            </AppText>
          )}
        </>
      }
      onPress={() => navigation.navigate('SettlementDetail', { settlementId: settlement.id })}
    />
  );
}

export function SettlementListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const navigation = useAppNavigation();
  const { data: cash } = useUnapprovedCash();
  const { isAdmin } = useProfile();
  const { data: balancedIds = [] } = useBalancedSettlementIds();
  return (
    <Screen
      title={t('navigation.menu.SettlementList')}
      footer={isAdmin && balancedIds.length > 1 && <BulkApprovalButton settlementIds={balancedIds} />}
    >
      <PagedList
        list={useSettlementList()}
        skeleton="detail"
        header={cash && cash.settlementCount > 0 && <UnapprovedCashCard cash={cash} />}
        getSectionTitle={({ approvedAt, businessDate }) =>
          approvedAt === null ? t('settlements.awaitingApproval') : formatMonth(businessDate)
        }
        renderItem={(settlement) => <SettlementRow settlement={settlement} />}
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
