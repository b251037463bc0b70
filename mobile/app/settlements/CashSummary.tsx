import type { CashFlow, RouteSettlement } from '@carreta/domain/models/routeSettlement';
import { calculateCashDifference } from '@carreta/domain/rules/routeCash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/cards/Badge';
import { Banner } from '../../components/cards/Banner';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import type { IconName } from '../../components/text/Icon';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { Tone } from '../../styles/colors';

type CashCount = Pick<RouteSettlement, 'expectedCashCents' | 'countedCashCents'>;

export function useCashResult(cash: CashCount): { label: string; tone: Tone; icon: IconName } {
  const { t } = useTranslation();
  const differenceCents = calculateCashDifference(cash);
  const amount = useFormatters().formatMoney(Math.abs(differenceCents));
  if (differenceCents === 0) {
    return { label: t('settlements.cash.balanced'), tone: 'success', icon: 'check-circle-outline' };
  }
  const label =
    differenceCents < 0 ? t('settlements.cash.short', { amount }) : t('settlements.cash.over', { amount });
  return { label, tone: 'warning', icon: 'alert-outline' };
}

export function CashResultBanner({ cash, message }: { cash: CashCount; message?: string }): ReactElement {
  const { label, tone, icon } = useCashResult(cash);
  return <Banner title={label} message={message} tone={tone} icon={icon} />;
}

export function ApprovalBadge({ settlement }: { settlement: RouteSettlement }): ReactElement {
  const { t } = useTranslation();
  return settlement.approvedAt === null ? (
    <Badge tone="info" icon="clock-outline" label={t('settlements.awaitingApproval')} />
  ) : (
    <Badge tone="success" icon="check" label={t('settlements.approved')} />
  );
}

export function SettlementBadges({ settlement }: { settlement: RouteSettlement }): ReactElement {
  return (
    <Row isWrapping>
      <ApprovalBadge settlement={settlement} />
      <Badge {...useCashResult(settlement)} />
    </Row>
  );
}

export function CashFlowCard({
  cash,
}: {
  cash: CashFlow & Pick<RouteSettlement, 'depositsCents' | 'expectedCashCents'>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card>
      <DetailRow label={t('settlements.cash.opening')} value={formatMoney(cash.openingCashCents)} />
      <DetailRow label={t('settlements.cash.sales')} value={formatMoney(cash.cashSalesCents)} />
      <DetailRow label={t('settlements.cash.collections')} value={formatMoney(cash.cashCollectionsCents)} />
      {cash.cashRefundsCents > 0 && (
        <DetailRow label={t('settlements.cash.refunds')} value={formatMoney(-cash.cashRefundsCents)} />
      )}
      {cash.cashExpensesCents > 0 && (
        <DetailRow label={t('settlements.cash.expenses')} value={formatMoney(-cash.cashExpensesCents)} />
      )}
      {cash.depositsCents > 0 && (
        <DetailRow label={t('settlements.deposits.title')} value={formatMoney(-cash.depositsCents)} />
      )}
      <Divider />
      <DetailRow label={t('settlements.cash.expected')} value={formatMoney(cash.expectedCashCents)} isTotal />
    </Card>
  );
}
