import type { Coordinates } from '@carreta/domain/models/tracking';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { MapCamera } from './useMapCamera';
import type { MapMarker } from '../../services/device/mapService';
import { listCustomerPins, type CustomerPin, type CustomerPins } from '../../services/tracking/trackQueries';
import { buildDirectionsUrl } from '../../utils/directionsUrl';
import { clusterPins } from '../../utils/mapClusters';
import { fitRegion } from '../../utils/mapRegions';
import { useLocalQuery } from '../core/useLocalQuery';
import { useOpenUrl } from '../core/useOpenUrl';

/** About 55 m, which separates neighboring shops. */
const MIN_CLUSTER_SPAN_DEGREES = 0.0005;

export function useOpenDirections(): (destination: Coordinates) => Promise<void> {
  const openUrl = useOpenUrl();
  return (destination) => openUrl(buildDirectionsUrl(Platform.OS, destination));
}

export function useCustomerPins(): UseQueryResult<CustomerPins> {
  return useLocalQuery(['customerPins'], listCustomerPins);
}

/** The markers of the visible pins. Pressing a cluster zooms in on it. */
export function useCustomerMarkers(
  allPins: readonly CustomerPin[] | undefined,
  { visibleRegion, moveCamera }: MapCamera,
  onPressPin: (pin: CustomerPin) => void,
): MapMarker[] {
  const { t } = useTranslation();
  const clusters = useMemo(() => clusterPins(allPins ?? [], visibleRegion), [allPins, visibleRegion]);
  return clusters.map(({ id, pins, ...coordinates }): MapMarker => {
    const [pin] = pins;
    if (pin && pins.length === 1) {
      const appearance = { color: 'primary', icon: 'storefront', isOutlined: true } as const;
      return {
        id: pin.id,
        coordinates,
        label: pin.name,
        appearance,
        zIndex: 0,
        onPress: () => onPressPin(pin),
      };
    }
    return {
      id,
      coordinates,
      label: t('tracking.customerMap.count', { count: pins.length }),
      appearance: { color: 'primary', text: String(pins.length), isOutlined: true, isLarge: true },
      zIndex: 1,
      onPress: () => moveCamera(fitRegion(pins, MIN_CLUSTER_SPAN_DEGREES)),
    };
  });
}
