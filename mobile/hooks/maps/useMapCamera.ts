import { useState } from 'react';
import { useProfile } from '../../context/SessionContext';
import { COUNTRY_REGIONS } from '../../utils/countryRegions';
import type { MapRegion } from '../../utils/mapRegions';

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
  const defaultRegion = initialRegion ?? COUNTRY_REGIONS[company.country];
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
