import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TruckEmptyState } from './TruckEmptyStates';
import { QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ArchivableList } from '../../components/lists/ArchivableList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useTruckList } from '../../hooks/trucks/useTrucks';
import { LocationCard } from '../stock/locations/LocationCard';

export function TruckListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('trucks.title')}>
      <QueryView query={useTruckList()} skeleton="searchCards">
        {(trucks) => (
          <ArchivableList
            items={trucks}
            layout="cards"
            searchPlaceholder={t('trucks.searchPlaceholder')}
            getSearchValues={({ name, plate, sellerName }) => [name, plate, sellerName]}
            renderItem={({ id, name, plate, sellerName, stock }) => (
              <LocationCard
                name={name}
                icon="truck-outline"
                badgeLabel={plate}
                detail={{ icon: 'account-outline', text: sellerName ?? t('trucks.noSeller') }}
                stock={stock}
                onPress={() => navigation.navigate('TruckDetail', { truckId: id })}
              />
            )}
            emptyState={<TruckEmptyState />}
            addAction={{ label: t('trucks.add'), onPress: () => navigation.navigate('TruckForm', {}) }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
