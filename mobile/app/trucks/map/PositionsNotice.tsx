import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/cards/Banner';
import { useIsOnline } from '../../../hooks/core/useIsOnline';

/** Says that the positions on the map are missing or out of date. */
export function PositionsNotice({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !query.isError) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('tracking.trucks.staleTitle')}
      message={isOnline ? t('tracking.trucks.retryMessage') : t('tracking.trucks.offlineMessage')}
      onPress={isOnline ? () => query.refetch() : undefined}
    />
  );
}
