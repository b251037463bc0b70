import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/layout/Section';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';

export function StopListHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SectionHeader
      title={title}
      action={{ label: t('tracking.map.title'), onPress: () => navigation.navigate('RouteMap') }}
    />
  );
}
