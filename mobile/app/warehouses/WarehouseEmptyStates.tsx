import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/lists/EmptyState';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useImportAction } from '../../hooks/imports/useImports';

/** The company has no warehouse. */
export function WarehouseEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="warehouse"
      title={t('stock.warehouses.emptyTitle')}
      message={t('stock.warehouses.emptyMessage')}
      action={{
        icon: 'plus',
        label: t('stock.warehouses.add'),
        onPress: () => navigation.navigate('WarehouseForm', {}),
      }}
    />
  );
}

export function WarehouseNoStockState({
  warehouseId,
  isArchived,
}: {
  warehouseId: string;
  isArchived?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importAction = useImportAction({ kind: 'stock', warehouseId });
  const receiveAction = {
    label: t('stock.receipt.title'),
    onPress: (): void => navigation.navigate('StockReceipt', { warehouseId }),
  };
  return (
    <EmptyState
      icon="package-variant"
      title={t('stock.warehouses.noStockTitle')}
      message={isArchived ? t('stock.archivedMessage') : t('stock.warehouses.noStockMessage')}
      action={isArchived ? undefined : receiveAction}
      secondaryAction={isArchived ? undefined : importAction}
    />
  );
}
