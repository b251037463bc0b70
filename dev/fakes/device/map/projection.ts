import type { Coordinates } from '@carreta/domain/models/tracking';
import type { MapRegion } from '@carreta/mobile/utils/mapRegions';

export interface Size {
  width: number;
  height: number;
}

/** An equirectangular view, which is close enough to Mercator near the equator. */
export interface Viewport extends Coordinates, Size {
  pixelsPerDegree: number;
}

export function createViewport(
  { latitude, longitude, latitudeDelta, longitudeDelta }: MapRegion,
  size: Size,
): Viewport {
  const pixelsPerDegree = Math.min(size.width / longitudeDelta, size.height / latitudeDelta);
  return { latitude, longitude, width: size.width, height: size.height, pixelsPerDegree };
}

export function getVisibleRegion({
  latitude,
  longitude,
  width,
  height,
  pixelsPerDegree,
}: Viewport): MapRegion {
  return {
    latitude,
    longitude,
    latitudeDelta: height / pixelsPerDegree,
    longitudeDelta: width / pixelsPerDegree,
  };
}

export function projectPoint(
  viewport: Viewport,
  { latitude, longitude }: Coordinates,
): { x: number; y: number } {
  return {
    x: viewport.width / 2 + (longitude - viewport.longitude) * viewport.pixelsPerDegree,
    y: viewport.height / 2 - (latitude - viewport.latitude) * viewport.pixelsPerDegree,
  };
}
