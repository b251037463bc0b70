import { useTranslation } from 'react-i18next';
import { useSyncActivity, useSyncStatus } from './useSyncStatus';
import type { IconName } from '../../components/text/Icon';
import type { Tone } from '../../styles/colors';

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
  if (!status) {
    return null;
  }
  if (status.pending.length > 0) {
    const label = t('sync.pending', { count: status.pending.length });
    return failure
      ? { label, icon: 'cloud-off-outline', tone: 'warning' }
      : { label, icon: 'cloud-upload-outline', tone: 'info' };
  }
  if (status.rejected.length > 0) {
    return {
      label: t('sync.failed', { count: status.rejected.length }),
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
