import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TruckNoStockState } from './TruckEmptyStates';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { useCurrentTruck } from '../../hooks/trucks/useTrucks';
import { LocationStock } from '../stock/locations/LocationStock';

export function SellerTruckScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('navigation.tabs.Truck');
  return (
    <QueryScreen title={title} query={useCurrentTruck()} skeleton="searchDetail">
      {(truck) =>
        truck ? (
          <Screen title={truck.name} subtitle={truck.plate}>
            <LocationStock locationId={truck.id} emptyState={<TruckNoStockState />} />
          </Screen>
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="truck-outline"
              title={t('trucks.unassignedTitle')}
              message={t('trucks.unassignedMessage')}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
