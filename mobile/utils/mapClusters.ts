import type { Coordinates } from '@carreta/domain/models/tracking';
import { groupBy, sumBy } from '@carreta/domain/utils/collections';
import type { MapRegion } from './mapRegions';

const MAX_CELLS_PER_SIDE = 9;
/** Clusters nearer than this fraction of a cell would cover each other. */
const MIN_SEPARATION_CELLS = 0.7;

export interface Cluster<Pin> extends Coordinates {
  id: string;
  pins: Pin[];
}

function buildCluster<Pin extends Coordinates>(id: string, pins: Pin[]): Cluster<Pin> {
  return {
    id,
    pins,
    latitude: sumBy(pins, (pin) => pin.latitude) / pins.length,
    longitude: sumBy(pins, (pin) => pin.longitude) / pins.length,
  };
}

/** The larger cluster keeps its position, so that a merge causes no new overlap. */
function mergeNearbyClusters<Pin>(clusters: readonly Cluster<Pin>[], minDegrees: number): Cluster<Pin>[] {
  const mergedClusters: Cluster<Pin>[] = [];
  for (const cluster of [...clusters].sort((first, second) => second.pins.length - first.pins.length)) {
    const neighbor = mergedClusters.find(
      ({ latitude, longitude }) =>
        Math.hypot(latitude - cluster.latitude, longitude - cluster.longitude) < minDegrees,
    );
    if (neighbor) {
      neighbor.pins = neighbor.pins.concat(cluster.pins);
    } else {
      mergedClusters.push({ ...cluster });
    }
  }
  return mergedClusters;
}

/**
 * Groups the pins by the grid cells that the region touches, which are 100 at most. Cell sizes are powers
 * of two and the grid is fixed to the globe, so a pin stays in its cell while the map pans.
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
  const clusters = [...pinsByCell].map(([id, cellPins]) => buildCluster(id, cellPins));
  return mergeNearbyClusters(clusters, cellDegrees * MIN_SEPARATION_CELLS);
}
