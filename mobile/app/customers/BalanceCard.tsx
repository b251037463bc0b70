import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/cards/Badge';
import { Card } from '../../components/cards/Card';
import { SegmentBar } from '../../components/charts/SegmentBar';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { CustomerAccount } from '../../services/queries/customerQueries';

export function BalanceCard({ account }: { account: CustomerAccount }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortMoney } = useFormatters();
  const { customer, overdueCount, overdueCents, notDueCents, availableCreditCents } = account;
  const hasCredit = customer.creditLimitCents > 0;
  return (
    <Card>
      <Column gap="none">
        <Row>
          <AppText variant="caption" color="onSurfaceVariant" isFlexible>
            {customer.balanceCents < 0 ? t('customers.balanceInFavor') : t('customers.balance')}
          </AppText>
          {overdueCount > 0 && (
            <Badge
              tone="error"
              icon="alert-circle-outline"
              label={t('customers.overdueCount', { count: overdueCount })}
            />
          )}
        </Row>
        <FittedText color={customer.balanceCents < 0 ? 'success' : 'onSurface'}>
          {formatMoney(Math.abs(customer.balanceCents))}
        </FittedText>
      </Column>
      {hasCredit && (
        <SegmentBar
          segments={[
            { value: overdueCents, color: 'error' },
            { value: notDueCents, color: 'primary' },
            { value: availableCreditCents, color: 'outlineVariant' },
          ]}
        />
      )}
      <Row>
        <AppText variant="caption" color="onSurfaceVariant" isFlexible>
          {hasCredit
            ? t('customers.creditAvailable', { amount: formatShortMoney(availableCreditCents) })
            : t('customers.cashOnly')}
        </AppText>
        {hasCredit && (
          <AppText variant="caption" color="onSurfaceVariant">
            {t('customers.dayCount', { count: customer.creditDays })}
          </AppText>
        )}
      </Row>
    </Card>
  );
}
