import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApprovalBadge, CashFlowCard, CashResultBanner } from './CashSummary';
import { NonCashPaymentsSection, StockResultSection, StopTotalsCard } from './SettlementSections';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { QueryScreen } from '../../components/layout/QueryView';
import { Column, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { DocumentActions } from '../../components/printing/DocumentActions';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { IconText } from '../../components/text/IconText';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useApproveSettlement, useSettlementDetails } from '../../hooks/settlements/useSettlements';
import type { SettlementDetails } from '../../services/queries/settlementQueries';
import { ExpenseRow } from '../expenses/ExpenseRow';
import type { ScreenProps } from '../navigation/types';
import { formatAssignment } from '../routeRuns/formatAssignment';

function ApproveButton({
  details: { settlement, differences },
}: {
  details: SettlementDetails;
}): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const approveSettlement = useApproveSettlement();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmApproval(): Promise<void> {
    await approveSettlement(settlement.id);
    setIsConfirming(false);
    showSuccess(t('settlements.approval.saved'));
  }

  return (
    <>
      <Button icon="check" label={t('settlements.approval.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('settlements.approval.title', { number: settlement.number })}
          message={
            differences.length === 0
              ? t('settlements.approval.withoutDifferences')
              : t('settlements.approval.withDifferences', { count: differences.length })
          }
          confirmLabel={t('settlements.approval.confirm')}
          onConfirm={confirmApproval}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function SummaryCard({ details }: { details: SettlementDetails }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const { settlement, sellerName, approverName } = details;
  return (
    <Card>
      <Column gap="none">
        <Row justify="space-between" isWrapping>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('settlements.cash.counted')}
          </AppText>
          <ApprovalBadge settlement={settlement} />
        </Row>
        <FittedText>{formatMoney(settlement.countedCashCents)}</FittedText>
      </Column>
      <Column gap="xs">
        <IconText icon="map-marker-path" text={formatAssignment(t, details)} />
        <IconText
          icon="account-outline"
          text={[sellerName, formatDateTime(settlement.occurredAt)].filter(Boolean).join(' · ')}
        />
        {approverName !== null && (
          <IconText
            icon="check-decagram-outline"
            text={t('settlements.approvedBy', { name: approverName })}
          />
        )}
      </Column>
    </Card>
  );
}

function SettlementDetail({ details }: { details: SettlementDetails }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const { formatMoney, formatLongDate } = useFormatters();
  const { settlement, deposits, expenses } = details;
  return (
    <Screen
      title={t('settlements.titleWithNumber', { number: settlement.number })}
      subtitle={formatLongDate(settlement.businessDate)}
      footer={isAdmin && settlement.approvedAt === null && <ApproveButton details={details} />}
    >
      <RefreshableContent>
        <SummaryCard details={details} />
        <CashResultBanner cash={settlement} message={settlement.note ?? undefined} />
        <DocumentActions kind="settlement" id={settlement.id} />
        <StockResultSection
          differences={details.differences}
          products={details.products}
          warehouseName={details.warehouseName}
        />
        <Section title={t('settlements.form.steps.cash')}>
          <CashFlowCard cash={settlement} />
        </Section>
        {deposits.length > 0 && (
          <Section title={t('settlements.deposits.title')}>
            <RowGroup>
              {deposits.map(({ reference, amountCents }, index) => (
                <ListRow
                  key={index}
                  icon="bank-outline"
                  title={reference ?? t('settlements.noReference')}
                  value={formatMoney(amountCents)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <NonCashPaymentsSection payments={details.nonCashPayments} />
        {expenses.length > 0 && (
          <Section title={t('navigation.menu.ExpenseList')}>
            <RowGroup>
              {expenses.map((expense) => (
                <ExpenseRow
                  key={expense.id}
                  expense={expense}
                  subtitle={t(`expenses.paidFrom.${expense.paidFrom}`)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <Section title={t('routeRuns.stops')}>
          <StopTotalsCard summary={details} />
        </Section>
      </RefreshableContent>
    </Screen>
  );
}

export function SettlementDetailScreen({ route }: ScreenProps<'SettlementDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('sync.subjects.routeSettlement')}
      query={useSettlementDetails(route.params.settlementId)}
    >
      {(details) => <SettlementDetail details={details} />}
    </QueryScreen>
  );
}
