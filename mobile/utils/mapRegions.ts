import type { Coordinates } from '@carreta/domain/models/tracking';

/** A center and the spans around it, in degrees. */
export interface MapRegion extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

/** About 330 m. */
const MIN_SPAN_DEGREES = 0.003;
/** Keeps the outermost markers clear of the edges. */
const PADDING_FACTOR = 1.5;
const CONTROLS_HEIGHT_FRACTION = 0.15;

/** The region that shows every point, or null without points. */
export function fitRegion(
  points: readonly Coordinates[],
  minSpanDegrees = MIN_SPAN_DEGREES,
): MapRegion | null {
  if (points.length === 0) {
    return null;
  }
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { latitude, longitude } of points) {
    south = Math.min(south, latitude);
    north = Math.max(north, latitude);
    west = Math.min(west, longitude);
    east = Math.max(east, longitude);
  }
  const padSpan = (span: number): number => Math.max(span * PADDING_FACTOR, minSpanDegrees);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.min(padSpan(north - south), 120),
    longitudeDelta: Math.min(padSpan(east - west), 300),
  };
}

/** fitRegion for a map with controls along its top edge. */
export function fitRegionBelowControls(points: readonly Coordinates[]): MapRegion | null {
  const region = fitRegion(points);
  if (!region) {
    return null;
  }
  const extraDegrees = region.latitudeDelta * CONTROLS_HEIGHT_FRACTION;
  return {
    ...region,
    latitude: region.latitude + extraDegrees / 2,
    latitudeDelta: region.latitudeDelta + extraDegrees,
  };
}

export function isInRegion(point: Coordinates, region: MapRegion): boolean {
  return (
    Math.abs(point.latitude - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(point.longitude - region.longitude) <= region.longitudeDelta / 2
  );
}
