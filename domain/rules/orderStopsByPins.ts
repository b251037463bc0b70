import { getItemAt, sumBy } from '../utils/collections';
import { calculateDistanceMeters, hasCoordinates } from '../utils/coordinates';
import { optimizeStopOrder } from './stopOrder';
import type { Coordinates } from '../models/tracking';

/** Every round trip through fewer stops has the same length. */
const MIN_PINNED_STOP_COUNT = 4;

export interface OrderedStops<Stop> {
  stops: Stop[];
  metersBefore: number;
  metersAfter: number;
  unpinnedCount: number;
}

function calculateRoundTripMeters(stops: readonly Coordinates[]): number {
  const legs = stops.map((stop, index) => calculateDistanceMeters(stop, getItemAt(stops, index + 1)));
  return Math.round(sumBy(legs, (meters) => meters));
}

/** Reorders the stops that have a pin; the others keep their positions. Null when too few have one. */
export function orderStopsByPins<Stop extends { latitude: number | null; longitude: number | null }>(
  stops: readonly Stop[],
): OrderedStops<Stop> | null {
  const pinnedStops = stops.filter(hasCoordinates);
  if (pinnedStops.length < MIN_PINNED_STOP_COUNT) {
    return null;
  }
  const distanceMatrix = pinnedStops.map((from) =>
    pinnedStops.map((to) => calculateDistanceMeters(from, to)),
  );
  const tour = optimizeStopOrder(distanceMatrix).map((index) => getItemAt(pinnedStops, index));
  const metersBefore = calculateRoundTripMeters(pinnedStops);
  const metersAfter = calculateRoundTripMeters(tour);
  // An equally long tour, such as the same one reversed, is no reason to change the user's order.
  const orderedStops = metersAfter < metersBefore ? tour : pinnedStops;

  let pinnedIndex = 0;
  return {
    stops: stops.map((stop) => (hasCoordinates(stop) ? getItemAt(orderedStops, pinnedIndex++) : stop)),
    metersBefore,
    metersAfter,
    unpinnedCount: stops.length - pinnedStops.length,
  };
}
