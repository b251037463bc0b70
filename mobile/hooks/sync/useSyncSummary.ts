import { useTranslation } from 'react-i18next';
import { useSyncActivity, useSyncStatus } from './useSyncStatus';
import type { IconName } from '../../components/text/Icon';
import type { Tone } from '../../styles/colors';
import { useEBillingAlerts } from '../eBilling/useFiscalDocuments';

interface SyncSummary {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** The state of sync in a word or two. Null while loading. */
export function useSyncSummary(): SyncSummary | null {
  const { t } = useTranslation();
  const { data: status } = useSyncStatus();
  const { failure } = useSyncActivity();
  const rejectedReceiptCount = useEBillingAlerts()?.rejected.length ?? 0;
  if (!status) {
    return null;
  }
  if (status.pending.length > 0) {
    const label = t('sync.pending', { count: status.pending.length });
    return failure
      ? { label, icon: 'cloud-off-outline', tone: 'warning' }
      : { label, icon: 'cloud-upload-outline', tone: 'info' };
  }
  const failedCount = status.rejected.length + rejectedReceiptCount;
  if (failedCount > 0) {
    return {
      label: t('sync.failed', { count: failedCount }),
      icon: 'cloud-alert-outline',
      tone: 'error',
    };
  }
  if (failure) {
    return {
      label: failure === 'offline' ? t('sync.offline') : t('sync.interrupted'),
      icon: 'cloud-off-outline',
      tone: 'warning',
    };
  }
  return { label: t('sync.synced'), icon: 'cloud-check-outline', tone: 'success' };
}
