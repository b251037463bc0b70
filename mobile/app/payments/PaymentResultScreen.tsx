import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/cards/Badge';
import { Banner } from '../../components/cards/Banner';
import { QueryScreen } from '../../components/layout/QueryView';
import { DocumentActions } from '../../components/printing/DocumentActions';
import { useFormatters } from '../../hooks/core/useFormatters';
import { usePaymentDetail } from '../../hooks/salesDocuments/useSalesDocuments';
import type { ScreenProps } from '../navigation/types';
import { DocumentSection } from '../salesDocuments/DocumentItems';
import { ResultLayout } from '../salesDocuments/ResultLayout';

export function PaymentResultScreen({ route }: ScreenProps<'PaymentResult'>): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  return (
    <QueryScreen
      title={t('orders.result.title')}
      query={usePaymentDetail(route.params.paymentId)}
      skeleton="result"
    >
      {({ payment, appliedTo, customerBalanceCents }) => (
        <ResultLayout
          title={t('payments.saved', { number: payment.number })}
          amountCents={payment.amountCents}
          badges={<Badge tone="success" label={t(`orders.result.paidBy.${payment.method}`)} />}
        >
          {customerBalanceCents !== null && (
            <Banner title={t('payments.newBalance')} value={formatShortMoney(customerBalanceCents)} />
          )}
          <DocumentActions kind="payment" id={payment.id} />
          <DocumentSection title={t('payments.appliedTo')} links={appliedTo} />
        </ResultLayout>
      )}
    </QueryScreen>
  );
}
