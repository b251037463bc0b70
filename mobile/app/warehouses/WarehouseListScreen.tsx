import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WarehouseEmptyState } from './WarehouseEmptyStates';
import { QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ArchivableList } from '../../components/lists/ArchivableList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useWarehouseList } from '../../hooks/warehouses/useWarehouses';
import { LocationCard } from '../stock/locations/LocationCard';

export function WarehouseListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('stock.warehouses.title')}>
      <QueryView query={useWarehouseList()} skeleton="searchCards">
        {(warehouses) => (
          <ArchivableList
            items={warehouses}
            layout="cards"
            searchPlaceholder={t('stock.warehouses.searchPlaceholder')}
            getSearchValues={({ name, address }) => [name, address]}
            renderItem={({ id, name, address, stock }) => (
              <LocationCard
                name={name}
                icon="warehouse"
                detail={{ icon: 'map-marker-outline', text: address ?? t('stock.warehouses.noAddress') }}
                stock={stock}
                onPress={() => navigation.navigate('WarehouseDetail', { warehouseId: id })}
              />
            )}
            emptyState={<WarehouseEmptyState />}
            addAction={{
              label: t('stock.warehouses.add'),
              onPress: () => navigation.navigate('WarehouseForm', {}),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
