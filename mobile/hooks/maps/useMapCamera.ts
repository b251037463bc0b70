import { useState } from 'react';
import { useProfile } from '../../context/SessionContext';
import type { MapRegion } from '../../utils/mapRegions';

const COSTA_RICA_REGION = { latitude: 9.93, longitude: -84.08, latitudeDelta: 2.5, longitudeDelta: 2.5 };
const AMERICAS_REGION = { latitude: 12, longitude: -80, latitudeDelta: 70, longitudeDelta: 70 };

export interface MapCamera {
  targetRegion: MapRegion;
  visibleRegion: MapRegion;
  setVisibleRegion(region: MapRegion): void;
  /** Null shows all of contentRegion. */
  moveCamera(region: MapRegion | null): void;
}

/** Shows initialRegion at first and whenever contentKey changes, so that refreshed data never undoes a pan. */
export function useMapCamera(
  contentRegion: MapRegion | null,
  contentKey = '',
  initialRegion = contentRegion,
): MapCamera {
  const { company } = useProfile();
  const defaultRegion = initialRegion ?? (company.country === 'CR' ? COSTA_RICA_REGION : AMERICAS_REGION);
  const key = contentRegion && contentKey;
  const [target, setTarget] = useState({ key, region: defaultRegion });
  const [visibleRegion, setVisibleRegion] = useState(defaultRegion);
  if (key !== null && key !== target.key) {
    setTarget({ key, region: defaultRegion });
  }
  return {
    targetRegion: target.region,
    visibleRegion,
    setVisibleRegion,
    moveCamera: (region) => setTarget({ key, region: region ?? { ...(contentRegion ?? defaultRegion) } }),
  };
}
