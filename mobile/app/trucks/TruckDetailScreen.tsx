import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TruckNoStockState } from './TruckEmptyStates';
import { ActionTile } from '../../components/buttons/ActionTile';
import { IconButton } from '../../components/buttons/IconButton';
import { QueryScreen } from '../../components/layout/QueryView';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useTruck, useUpdateTruck } from '../../hooks/trucks/useTrucks';
import type { TruckWithSeller } from '../../services/queries/stockLocationQueries';
import type { ScreenProps } from '../navigation/types';
import { LocationArchiveButton } from '../stock/locations/LocationArchiveButton';
import { LocationStock } from '../stock/locations/LocationStock';

function TruckActions({ truckId }: { truckId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row>
      <ActionTile
        icon="truck-plus-outline"
        label={t('stock.actions.load')}
        onPress={() => navigation.navigate('StockTransfer', { toLocationId: truckId })}
      />
      <ActionTile
        icon="truck-minus-outline"
        label={t('stock.actions.unload')}
        onPress={() => navigation.navigate('StockTransfer', { fromLocationId: truckId })}
      />
      <ActionTile
        icon="plus-minus-variant"
        label={t('stock.actions.adjust')}
        onPress={() => navigation.navigate('StockAdjustment', { locationId: truckId })}
      />
    </Row>
  );
}

function TruckDetail({ truck }: { truck: TruckWithSeller }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateTruck = useUpdateTruck();
  const isArchived = truck.archivedAt !== null;
  const statusText = isArchived ? t('common.archive.badge') : (truck.sellerName ?? t('trucks.noSeller'));

  const headerActions = (
    <>
      <LocationArchiveButton
        location={truck}
        consequence={t('trucks.archiveConsequence')}
        onChange={(changes) => updateTruck(truck.id, changes)}
      />
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('TruckForm', { truckId: truck.id })}
      />
    </>
  );
  return (
    <Screen title={truck.name} subtitle={`${truck.plate} · ${statusText}`} actions={headerActions}>
      <LocationStock
        locationId={truck.id}
        actions={!isArchived && <TruckActions truckId={truck.id} />}
        emptyState={<TruckNoStockState isArchived={isArchived} />}
      />
    </Screen>
  );
}

export function TruckDetailScreen({ route }: ScreenProps<'TruckDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('common.fields.truck')}
      query={useTruck(route.params.truckId)}
      skeleton="searchDetail"
    >
      {(truck) => <TruckDetail truck={truck} />}
    </QueryScreen>
  );
}
