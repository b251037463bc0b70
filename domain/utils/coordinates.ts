import type { Coordinates } from '../models/tracking';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function hasCoordinates<Item extends { latitude: number | null; longitude: number | null }>(
  item: Item,
): item is Item & Coordinates {
  return item.latitude !== null && item.longitude !== null;
}

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeSine = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
  return (
    2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latitudeSine ** 2 + cosineProduct * longitudeSine ** 2))
  );
}
