import { isReversiblePayment } from '@carreta/domain/rules/reversals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/cards/DetailRow';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { DocumentActions } from '../../components/printing/DocumentActions';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useReversePayment } from '../../hooks/payments/usePayments';
import { usePaymentDetail } from '../../hooks/salesDocuments/useSalesDocuments';
import type { PaymentDetail } from '../../services/queries/salesDetailQueries';
import type { ScreenProps } from '../navigation/types';
import { DocumentSection } from '../salesDocuments/DocumentItems';
import { DocumentSummaryCard } from '../salesDocuments/DocumentSummaryCard';
import { VoidBanner, VoidButton } from '../salesDocuments/Voiding';

function PaymentView({
  detail: { payment, sellerName, appliedTo },
}: {
  detail: PaymentDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const { formatMoney } = useFormatters();
  const { showSuccess } = useFeedback();
  const reversePayment = useReversePayment();

  async function confirmReversal(reason: string): Promise<void> {
    await reversePayment(payment.id, reason);
    showSuccess(t('payments.reversal.done'));
  }

  return (
    <Screen
      title={`${t(`orders.kinds.${payment.kind}`)} ${payment.number}`}
      subtitle={payment.customerName ?? t('common.walkInCustomer')}
    >
      <RefreshableContent>
        <VoidBanner
          title={t('payments.reversed')}
          voidedAt={payment.reversedAt}
          reason={payment.reversalReason}
        />
        <DocumentSummaryCard document={payment} sellerName={sellerName}>
          <DetailRow label={t('payments.method')} value={t(`common.paymentMethods.${payment.method}`)} />
          {payment.reference !== null && (
            <DetailRow label={t('payments.reference')} value={payment.reference} />
          )}
          {payment.roundingCents !== 0 && (
            <DetailRow label={t('payments.rounding')} value={formatMoney(payment.roundingCents)} />
          )}
          {payment.changeCents > 0 && (
            <DetailRow label={t('payments.change')} value={formatMoney(payment.changeCents)} />
          )}
          {payment.unallocatedCents > 0 && (
            <DetailRow
              label={t('customers.balanceInFavor')}
              value={formatMoney(payment.unallocatedCents)}
              valueColor="success"
            />
          )}
        </DocumentSummaryCard>
        {payment.kind !== 'sale' && <DocumentActions kind="payment" id={payment.id} />}
        <DocumentSection title={t('payments.appliedTo')} links={appliedTo} />
        {isAdmin && payment.reversedAt === null && isReversiblePayment(payment) && (
          <VoidButton
            label={t('payments.reversal.action')}
            title={t('payments.reversal.title', { number: payment.number })}
            consequence={t('payments.reversal.consequence', { amount: formatMoney(payment.amountCents) })}
            onConfirm={confirmReversal}
          />
        )}
      </RefreshableContent>
    </Screen>
  );
}

export function PaymentDetailScreen({ route }: ScreenProps<'PaymentDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('orders.kinds.collection')}
      query={usePaymentDetail(route.params.paymentId)}
      skeleton="document"
    >
      {(detail) => <PaymentView detail={detail} />}
    </QueryScreen>
  );
}
