import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/lists/EmptyState';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';

/** The company has no truck. */
export function TruckEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="truck-outline"
      title={t('trucks.emptyTitle')}
      message={t('trucks.emptyMessage')}
      action={{ icon: 'plus', label: t('trucks.add'), onPress: () => navigation.navigate('TruckForm', {}) }}
    />
  );
}

export function TruckNoStockState({ isArchived }: { isArchived?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  return (
    <EmptyState
      icon="package-variant"
      title={t('trucks.noStockTitle')}
      message={isArchived ? t('stock.archivedMessage') : t(`trucks.noStockMessages.${user.role}`)}
    />
  );
}
