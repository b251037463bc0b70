import type { Order } from '@carreta/domain/models/order';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCancelInvoiceByCreditNote } from '../../hooks/returns/useReturns';
import { useSalesErrorText } from '../../hooks/salesDocuments/useSalesErrorText';
import { VoidButton } from '../salesDocuments/Voiding';

/** Reverses an invoice whose electronic receipt prevents voiding it. */
export function CancelInvoiceButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const navigation = useAppNavigation();
  const describeError = useSalesErrorText();
  const cancelInvoice = useCancelInvoiceByCreditNote();

  async function confirmCancellation(reason: string): Promise<void> {
    const result = await cancelInvoice(order.id, reason);
    if (result.ok) {
      navigation.navigate('CreditNoteDetail', { creditNoteId: result.value });
    } else {
      showError(describeError(result.error));
    }
  }

  return (
    <VoidButton
      label={t('eBilling.cancellation.action')}
      title={t('eBilling.cancellation.title', { number: order.number })}
      consequence={t('eBilling.cancellation.consequence')}
      onConfirm={confirmCancellation}
    />
  );
}
