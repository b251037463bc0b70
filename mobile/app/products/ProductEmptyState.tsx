import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/lists/EmptyState';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useImportAction } from '../../hooks/imports/useImports';

export function ProductEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importAction = useImportAction({ kind: 'products' });
  return (
    <EmptyState
      icon="package-variant-closed"
      title={t('catalog.emptyTitle')}
      message={t('catalog.emptyMessage')}
      action={{
        icon: 'plus',
        label: t('catalog.add'),
        onPress: () => navigation.navigate('ProductForm', {}),
      }}
      secondaryAction={importAction}
    />
  );
}
