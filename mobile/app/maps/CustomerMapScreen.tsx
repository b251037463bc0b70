import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapScreen } from './MapScreen';
import { Button } from '../../components/buttons/Button';
import { LinkButton } from '../../components/buttons/LinkButton';
import { Avatar, getInitials } from '../../components/cards/Avatar';
import { Banner } from '../../components/cards/Banner';
import { QueryScreen } from '../../components/layout/QueryView';
import { ListRow } from '../../components/lists/ListRow';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useMapCamera } from '../../hooks/maps/useMapCamera';
import { useCustomerMarkers, useCustomerPins, useOpenDirections } from '../../hooks/maps/useMaps';
import type { MapMarker } from '../../services/device/mapService';
import type { CustomerPin, CustomerPins } from '../../services/tracking/trackQueries';
import { fitRegionBelowControls, isInRegion } from '../../utils/mapRegions';

function buildSelectionMarker(pin: CustomerPin): MapMarker {
  const appearance = { color: 'primary', icon: 'storefront', isLarge: true } as const;
  return { id: 'selection', coordinates: pin, label: pin.name, appearance, zIndex: 2 };
}

function SelectionActions({ pin, onOpen }: { pin: CustomerPin; onOpen(): void }): ReactElement {
  const { t } = useTranslation();
  const openDirections = useOpenDirections();
  return (
    <>
      <Button label={t('tracking.customerMap.open')} onPress={onOpen} />
      <Button
        variant="tonal"
        icon="navigation-variant-outline"
        label={t('tracking.directions')}
        onPress={() => openDirections(pin)}
      />
    </>
  );
}

function CustomerMap({ pins, unpinnedCount }: CustomerPins): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const camera = useMapCamera(useMemo(() => fitRegionBelowControls(pins), [pins]));
  const markers = useCustomerMarkers(pins, camera, (pin) => setSelectedId(pin.id));
  const visiblePins = pins.filter((pin) => isInRegion(pin, camera.visibleRegion));
  const selectedPin = visiblePins.find((pin) => pin.id === selectedId);
  const openCustomer = (pin: CustomerPin): void =>
    navigation.navigate('CustomerDetail', { customerId: pin.id });

  const renderItem = (pin: CustomerPin): ReactElement => (
    <ListRow
      leading={<Avatar text={getInitials(pin.name)} />}
      title={pin.name}
      subtitle={pin.address}
      onPress={() => openCustomer(pin)}
    />
  );
  if (selectedPin) {
    return (
      <MapScreen
        camera={camera}
        markers={[...markers, buildSelectionMarker(selectedPin)]}
        title={selectedPin.name}
        subtitle={selectedPin.address}
        actions={<LinkButton label={t('common.close')} onPress={() => setSelectedId(null)} />}
        header={<SelectionActions pin={selectedPin} onOpen={() => openCustomer(selectedPin)} />}
        items={[]}
        renderItem={renderItem}
      />
    );
  }

  const emptyKind = pins.length === 0 ? 'noPins' : 'noneInView';
  const counts = [
    t('tracking.customerMap.inView', { total: formatNumber(visiblePins.length) }),
    unpinnedCount > 0 && t('tracking.unpinned', { total: formatNumber(unpinnedCount) }),
  ];
  return (
    <MapScreen
      camera={camera}
      markers={markers}
      title={t('customers.title')}
      subtitle={counts.filter(Boolean).join(' · ')}
      header={
        visiblePins.length === 0 && (
          <Banner
            icon="map-marker-outline"
            title={t(`tracking.customerMap.${emptyKind}.title`)}
            message={t(`tracking.customerMap.${emptyKind}.message`)}
          />
        )
      }
      items={visiblePins}
      renderItem={renderItem}
    />
  );
}

export function CustomerMapScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('customers.title')} query={useCustomerPins()} skeleton="map">
      {(customerPins) => <CustomerMap {...customerPins} />}
    </QueryScreen>
  );
}
