import type { Warehouse } from '@carreta/domain/models/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WarehouseNoStockState } from './WarehouseEmptyStates';
import { ActionTile } from '../../components/buttons/ActionTile';
import { IconButton } from '../../components/buttons/IconButton';
import { QueryScreen } from '../../components/layout/QueryView';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useUpdateWarehouse, useWarehouse } from '../../hooks/warehouses/useWarehouses';
import type { ScreenProps } from '../navigation/types';
import { LocationArchiveButton } from '../stock/locations/LocationArchiveButton';
import { LocationStock } from '../stock/locations/LocationStock';

function WarehouseActions({ warehouseId }: { warehouseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row>
      <ActionTile
        icon="tray-arrow-down"
        label={t('stock.actions.receive')}
        onPress={() => navigation.navigate('StockReceipt', { warehouseId })}
      />
      <ActionTile
        icon="swap-horizontal"
        label={t('stock.actions.transfer')}
        onPress={() => navigation.navigate('StockTransfer', { fromLocationId: warehouseId })}
      />
      <ActionTile
        icon="plus-minus-variant"
        label={t('stock.actions.adjust')}
        onPress={() => navigation.navigate('StockAdjustment', { locationId: warehouseId })}
      />
    </Row>
  );
}

function WarehouseDetail({ warehouse }: { warehouse: Warehouse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateWarehouse = useUpdateWarehouse();
  const isArchived = warehouse.archivedAt !== null;

  const headerActions = (
    <>
      <LocationArchiveButton
        location={warehouse}
        consequence={t('stock.warehouses.archiveConsequence')}
        onChange={(changes) => updateWarehouse(warehouse.id, changes)}
      />
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('WarehouseForm', { warehouseId: warehouse.id })}
      />
    </>
  );
  return (
    <Screen
      title={warehouse.name}
      subtitle={isArchived ? t('common.archive.badge') : warehouse.address}
      actions={headerActions}
    >
      <LocationStock
        locationId={warehouse.id}
        actions={!isArchived && <WarehouseActions warehouseId={warehouse.id} />}
        emptyState={<WarehouseNoStockState warehouseId={warehouse.id} isArchived={isArchived} />}
      />
    </Screen>
  );
}

export function WarehouseDetailScreen({ route }: ScreenProps<'WarehouseDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('stock.warehouses.warehouse')}
      query={useWarehouse(route.params.warehouseId)}
      skeleton="searchDetail"
    >
      {(warehouse) => <WarehouseDetail warehouse={warehouse} />}
    </QueryScreen>
  );
}
