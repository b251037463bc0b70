import type { Coordinates } from '@carreta/domain/models/tracking';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapBoundary } from './MapBoundary';
import { PositionWarningBanner } from './PositionWarningBanner';
import { Button } from '../../components/buttons/Button';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { Icon } from '../../components/text/Icon';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useDevicePosition } from '../../hooks/maps/useDevicePosition';
import { useMapCamera } from '../../hooks/maps/useMapCamera';
import { useCustomerPins } from '../../hooks/maps/useMaps';
import type { MapViewProps } from '../../services/device/mapService';
import { fitRegion } from '../../utils/mapRegions';
import type { ScreenProps } from '../navigation/types';

const PIN_SIZE = 48;
/** From the icon's center to its tip. */
const PIN_TIP_OFFSET = 20;

interface PinPickerProps {
  initialPoints: readonly Coordinates[];
  MapView: ComponentType<MapViewProps>;
}

function PinPicker({ initialPoints, MapView }: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const camera = useMapCamera(fitRegion(initialPoints));
  const { warning, requestPosition } = useDevicePosition((position) =>
    camera.moveCamera(fitRegion([position])),
  );

  function confirmPin(): void {
    const { latitude, longitude } = camera.visibleRegion;
    navigation.popTo('CustomerForm', { pickedPin: { latitude, longitude } }, { merge: true });
  }

  const footer = (
    <>
      {warning && <PositionWarningBanner warning={warning} />}
      <Button
        variant="tonal"
        icon="crosshairs-gps"
        label={t('tracking.pin.useLocation')}
        onPress={requestPosition}
      />
      <Button label={t('tracking.pin.confirm')} onPress={confirmPin} />
    </>
  );
  return (
    <Screen title={t('tracking.pin.label')} subtitle={t('tracking.pin.pickerHint')} footer={footer}>
      <View style={styles.map}>
        <MapView
          targetRegion={camera.targetRegion}
          markers={[]}
          tracks={[]}
          onRegionChange={camera.setVisibleRegion}
        />
        <View style={styles.pin}>
          <Icon name="map-marker" size={PIN_SIZE} color="markOrange" />
        </View>
      </View>
    </Screen>
  );
}

/** The pin stays in the center while the map moves under it. The result returns to CustomerForm. */
export function PinPickerScreen({ route }: ScreenProps<'PinPicker'>): ReactElement {
  const { t } = useTranslation();
  const { pin } = route.params;
  const title = t('tracking.pin.label');
  const fallback = (
    <Screen title={title}>
      <EmptyState
        icon="map-outline"
        tone="neutral"
        title={t('tracking.map.unavailableTitle')}
        message={t('tracking.pin.hint')}
      />
    </Screen>
  );
  return (
    <QueryScreen title={title} query={useCustomerPins()} skeleton="map">
      {({ pins }) => (
        <MapBoundary fallback={fallback}>
          {(MapView) => <PinPicker initialPoints={pin ? [pin] : pins} MapView={MapView} />}
        </MapBoundary>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pin: { bottom: PIN_TIP_OFFSET, pointerEvents: 'none' },
});
