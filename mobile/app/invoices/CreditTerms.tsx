import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CreditOverrideSheet } from './CreditOverrideSheet';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/cards/Banner';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { useActiveSession, useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import type { CreditCheck } from '../../hooks/orders/useCheckout';

function CreditLimitNotice({
  credit: { customer, status, excessCents },
}: {
  credit: CreditCheck;
}): ReactNode {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { syncScheduler } = useActiveSession();
  const isOnline = useIsOnline();
  const amount = useFormatters().formatMoney(excessCents);
  const [isOverriding, setIsOverriding] = useState(false);
  switch (status) {
    case 'within_limit':
      return null;
    case 'granted':
      return (
        <Banner
          tone="success"
          icon="shield-check-outline"
          title={t('orders.credit.grantedTitle')}
          message={t('orders.credit.grantedMessage', { amount })}
        />
      );
    case 'requested':
      return (
        <>
          <Banner
            tone="warning"
            icon="clock-outline"
            title={t('orders.credit.requestedTitle')}
            message={isOnline ? t('orders.credit.requestedMessage') : t('orders.credit.requestedOffline')}
          />
          <Button
            variant="tonal"
            icon="refresh"
            label={t('orders.credit.checkAnswer')}
            onPress={() => syncScheduler.requestSync()}
          />
        </>
      );
    case 'exceeded':
    case 'denied':
      return (
        <>
          <Banner
            tone="error"
            icon="alert-circle-outline"
            title={t('orders.credit.exceededTitle', { amount })}
            message={t(`orders.credit.advice.${status}`)}
          />
          <Button
            variant="tonal"
            icon="shield-check-outline"
            label={t(`orders.override.action.${user.role}`)}
            onPress={() => setIsOverriding(true)}
          />
          {isOverriding && (
            <CreditOverrideSheet
              customer={customer}
              excessCents={excessCents}
              onClose={() => setIsOverriding(false)}
            />
          )}
        </>
      );
  }
}

export function CreditTerms({ credit }: { credit: CreditCheck }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  return (
    <>
      <CreditLimitNotice credit={credit} />
      <Card>
        <DetailRow
          label={t('orders.dueDate')}
          value={`${formatDate(credit.dueDate)} · ${t('customers.dayCount', { count: credit.customer.creditDays })}`}
        />
        <DetailRow label={t('orders.credit.available')} value={formatMoney(credit.availableCents)} />
        <DetailRow label={t('orders.credit.financed')} value={formatMoney(credit.financedCents)} isTotal />
      </Card>
    </>
  );
}
