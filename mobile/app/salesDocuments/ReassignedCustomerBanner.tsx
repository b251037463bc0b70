import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/cards/Banner';

export function ReassignedCustomerBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="account-switch-outline"
      title={t('orders.reassigned.title')}
      message={t('orders.reassigned.message')}
    />
  );
}
