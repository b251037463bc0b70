import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/cards/Banner';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useEBillingAlerts } from '../../hooks/eBilling/useFiscalDocuments';

export function EBillingAlertBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const alerts = useEBillingAlerts();
  if (!alerts) {
    return null;
  }
  const { rejected, overdue, certificateWarning } = alerts;
  return (
    <>
      {rejected.length > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t('eBilling.alerts.rejected', { count: rejected.length })}
          onPress={() => navigation.navigate('FiscalDocumentList', { filter: 'rejected' })}
        />
      )}
      {overdue.length > 0 && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('eBilling.alerts.overdue', { count: overdue.length })}
          message={t('eBilling.alerts.overdueMessage')}
          onPress={() => navigation.navigate('FiscalDocumentList', { filter: 'pending' })}
        />
      )}
      {certificateWarning && (
        <Banner
          tone={certificateWarning.remainingDays === 0 ? 'error' : 'warning'}
          icon="key-alert-outline"
          title={t('eBilling.alerts.certificate', { count: certificateWarning.remainingDays })}
          message={t('eBilling.alerts.certificateMessage')}
          onPress={() => navigation.navigate('EBillingSetup')}
        />
      )}
    </>
  );
}
