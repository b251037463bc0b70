import type { FiscalSource } from '@carreta/domain/models/fiscalDocument';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useSendFiscalDocument } from '../../hooks/eBilling/useFiscalDocuments';

export function IssueButton({
  source,
  isRejected,
}: {
  source: FiscalSource;
  isRejected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sourceType, sourceId } = source;
  return (
    <Button
      variant="tonal"
      label={isRejected ? t('eBilling.issue.retry') : t('eBilling.issue.first')}
      onPress={() => navigation.navigate('FiscalDocumentForm', { sourceType, sourceId })}
    />
  );
}

export function SendNowButton({ sourceId }: { sourceId: string }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  const sendDocument = useSendFiscalDocument();

  async function sendNow(): Promise<void> {
    const { eStatus } = await sendDocument(sourceId);
    if (eStatus === 'queued') {
      showError(t('eBilling.receipt.stillQueued'));
    } else {
      showSuccess(t('eBilling.receipt.sentNow'));
    }
  }

  return (
    <Button variant="tonal" icon="send-outline" label={t('eBilling.receipt.sendNow')} onPress={sendNow} />
  );
}
