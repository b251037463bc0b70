import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useEBillingAlerts } from '../../hooks/eBilling/useFiscalDocuments';
import type { AttentionItem } from '../dashboard/useAttentionItems';

/** What awaits the administrator in e-billing, most urgent first. */
export function useEBillingAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const {
    rejected = [],
    overdue = [],
    missingCabysCount = 0,
    certificateWarning,
  } = useEBillingAlerts() ?? {};
  const latestRejection = rejected.at(-1);
  const items: AttentionItem[] = [];

  if (latestRejection) {
    const { sourceType, sourceId, reason, customerName } = latestRejection;
    items.push({
      count: rejected.length,
      icon: 'file-alert-outline',
      tone: 'error',
      title: t('eBilling.alerts.rejected', { count: rejected.length }),
      subtitle: t(`eBilling.reasons.${reason ?? 'other'}.cause`, {
        name: customerName ?? t('common.walkInCustomer'),
      }),
      onPress: () =>
        rejected.length === 1
          ? navigation.navigate('FiscalDocumentForm', { sourceType, sourceId })
          : navigation.navigate('FiscalDocumentList', { filter: 'rejected' }),
    });
  }
  if (overdue.length > 0) {
    items.push({
      count: overdue.length,
      icon: 'clock-alert-outline',
      tone: 'warning',
      title: t('eBilling.alerts.overdue', { count: overdue.length }),
      subtitle: t('eBilling.alerts.overdueMessage'),
      onPress: () => navigation.navigate('FiscalDocumentList', { filter: 'pending' }),
    });
  }
  if (missingCabysCount > 0) {
    items.push({
      count: missingCabysCount,
      icon: 'tag-off-outline',
      tone: 'warning',
      title: t('eBilling.alerts.missingCabys', { count: missingCabysCount }),
      subtitle: t('eBilling.alerts.missingCabysMessage'),
      onPress: () => navigation.navigate('EBillingReadiness'),
    });
  }
  if (certificateWarning) {
    items.push({
      count: 1,
      icon: 'key-alert-outline',
      tone: certificateWarning.remainingDays === 0 ? 'error' : 'warning',
      title: t('eBilling.alerts.certificate', { count: certificateWarning.remainingDays }),
      subtitle: t('eBilling.alerts.certificateMessage'),
      onPress: () => navigation.navigate('EBillingSetup'),
    });
  }
  return items;
}
