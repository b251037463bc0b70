import type { Coordinates } from '@carreta/domain/models/tracking';
import type { MarkerAppearance } from '../../components/maps/MarkerView';
import type { MapRegion } from '../../utils/mapRegions';

export interface MapMarker {
  id: string;
  /** The marker is centered on them. */
  coordinates: Coordinates;
  /** For screen readers. */
  label: string;
  appearance: MarkerAppearance;
  zIndex: number;
  onPress?(): void;
}

export interface MapTrack {
  id: string;
  points: Coordinates[];
}

/** The map fills its parent. */
export interface MapViewProps {
  /** The camera moves to each new object. In between, the user moves it. */
  targetRegion: MapRegion;
  markers: readonly MapMarker[];
  tracks: readonly MapTrack[];
  /** Called with the visible region when the camera comes to rest. */
  onRegionChange(region: MapRegion): void;
}
