import type { Coordinates } from '@carreta/domain/models/tracking';
import { groupBy, sumBy } from '@carreta/domain/rules/collections';
import type { MapRegion } from './mapRegions';

const MAX_CELLS_PER_SIDE = 9;

export interface Cluster<Pin> extends Coordinates {
  id: string;
  pins: Pin[];
}

/**
 * Groups the pins by the grid cells that the region touches, which are 100 at most. Cell sizes are powers
 * of two and the grid is fixed to the globe, so panning never regroups the pins.
 */
export function clusterPins<Pin extends Coordinates>(
  pins: readonly Pin[],
  region: MapRegion,
): Cluster<Pin>[] {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const cellDegrees = 2 ** Math.ceil(Math.log2(Math.max(latitudeDelta, longitudeDelta) / MAX_CELLS_PER_SIDE));
  const getCellIndex = (degrees: number): number => Math.floor(degrees / cellDegrees);
  const south = getCellIndex(latitude - latitudeDelta / 2) * cellDegrees;
  const north = (getCellIndex(latitude + latitudeDelta / 2) + 1) * cellDegrees;
  const west = getCellIndex(longitude - longitudeDelta / 2) * cellDegrees;
  const east = (getCellIndex(longitude + longitudeDelta / 2) + 1) * cellDegrees;

  const visiblePins = pins.filter(
    (pin) => pin.latitude >= south && pin.latitude < north && pin.longitude >= west && pin.longitude < east,
  );
  const pinsByCell = groupBy(
    visiblePins,
    (pin) => `${getCellIndex(pin.latitude)}:${getCellIndex(pin.longitude)}`,
  );
  return [...pinsByCell].map(([id, cellPins]) => ({
    id,
    pins: cellPins,
    latitude: sumBy(cellPins, (pin) => pin.latitude) / cellPins.length,
    longitude: sumBy(cellPins, (pin) => pin.longitude) / cellPins.length,
  }));
}
