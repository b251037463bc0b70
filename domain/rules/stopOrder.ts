import { createRandom, type Random } from '../utils/random';

/** Symmetric: distanceMatrix[a][b] is the distance between stops a and b. */
type DistanceMatrix = readonly (readonly number[])[];
type GetDistance = (from: number, to: number) => number;

const NEIGHBOR_COUNT = 10;
const ITERATIONS_PER_STOP = 25;
const MAX_ITERATION_COUNT = 5_000;
/** At first a tour this many average legs longer than the current one is accepted. The margin falls to zero. */
const INITIAL_TOLERANCE_LEGS = 1;

/** A closed tour, and each stop's index in it. */
interface Tour {
  stops: number[];
  indices: number[];
}

function createTour(stops: number[]): Tour {
  const indices = stops.slice();
  stops.forEach((stop, index) => (indices[stop] = index));
  return { stops, indices };
}

/** A direction of 1 gives the next stop, and -1 the previous one. */
function getAdjacentStop({ stops, indices }: Tour, stop: number, direction: number): number {
  return stops[((indices[stop] ?? 0) + direction + stops.length) % stops.length] ?? 0;
}

/** Reverses the path from firstStop forward to lastStop, or the rest of the tour, which gives the same cycle. */
function reversePath({ stops, indices }: Tour, firstStop: number, lastStop: number): void {
  let start = indices[firstStop] ?? 0;
  let end = indices[lastStop] ?? 0;
  if (start > end) {
    [start, end] = [end + 1, start - 1];
  }
  for (; start < end; start++, end--) {
    const startStop = stops[start] ?? 0;
    const endStop = stops[end] ?? 0;
    stops[start] = endStop;
    stops[end] = startStop;
    indices[endStop] = start;
    indices[startStop] = end;
  }
}

function calculateLength(stops: readonly number[], getDistance: GetDistance): number {
  return stops.reduce(
    (length, stop, index) => length + getDistance(stop, stops[(index + 1) % stops.length] ?? 0),
    0,
  );
}

/** Makes one 2-opt move that joins the stop to a nearer neighbor. Returns the stops whose legs changed. */
function shortenAtStop(
  tour: Tour,
  stop: number,
  neighbors: readonly number[],
  getDistance: GetDistance,
): number[] {
  for (let direction = -1; direction <= 1; direction += 2) {
    const adjacent = getAdjacentStop(tour, stop, direction);
    const legLength = getDistance(stop, adjacent);
    for (const neighbor of neighbors) {
      const firstGain = legLength - getDistance(stop, neighbor);
      if (firstGain <= 0) {
        break;
      }
      const neighborAdjacent = getAdjacentStop(tour, neighbor, direction);
      const secondGain = getDistance(neighbor, neighborAdjacent) - getDistance(adjacent, neighborAdjacent);
      // The margin keeps rounding errors from undoing and redoing a move forever.
      if (firstGain + secondGain > 1e-9) {
        reversePath(tour, direction === 1 ? adjacent : neighbor, direction === 1 ? neighbor : adjacent);
        return [stop, adjacent, neighbor, neighborAdjacent];
      }
    }
  }
  return [];
}

/** Swaps two consecutive paths, a change that no single 2-opt move undoes. */
function perturbTour({ stops }: Tour, random: Random): { tour: Tour; changedStops: number[] } {
  const cuts = [0, 0, 0].map(() => random.getInteger(1, stops.length - 1)).sort((a, b) => a - b);
  const [first, second, third] = cuts;
  return {
    tour: createTour(
      stops
        .slice(0, first)
        .concat(stops.slice(second, third), stops.slice(first, second), stops.slice(third)),
    ),
    changedStops: cuts.flatMap((cut) => stops.slice(cut - 1, cut + 1)),
  };
}

/**
 * Returns the stops' indices as a short closed tour that starts at 0 and is never longer than the given order.
 * The method is iterated 2-opt with threshold accepting, and the same matrix always gives the same tour.
 */
export function optimizeStopOrder(distanceMatrix: DistanceMatrix): number[] {
  const allStops = distanceMatrix.map((_row, stop) => stop);
  if (allStops.length <= 3) {
    return allStops;
  }
  const getDistance: GetDistance = (from, to) => distanceMatrix[from]?.[to] ?? 0;
  const neighborsByStop = allStops.map((stop) =>
    allStops
      .filter((other) => other !== stop)
      .sort((a, b) => getDistance(stop, a) - getDistance(stop, b) || a - b)
      .slice(0, NEIGHBOR_COUNT),
  );

  function shortenTour({ tour, changedStops }: { tour: Tour; changedStops: number[] }): {
    tour: Tour;
    length: number;
  } {
    for (let stop = changedStops.pop(); stop !== undefined; stop = changedStops.pop()) {
      changedStops.push(...shortenAtStop(tour, stop, neighborsByStop[stop] ?? [], getDistance));
    }
    return { tour, length: calculateLength(tour.stops, getDistance) };
  }

  const random = createRandom(1);
  const iterationCount = Math.min(allStops.length * ITERATIONS_PER_STOP, MAX_ITERATION_COUNT);
  let current = shortenTour({ tour: createTour([...allStops]), changedStops: [...allStops] });
  let best = current;
  for (let remainingCount = iterationCount; remainingCount > 0; remainingCount--) {
    const tolerance =
      (INITIAL_TOLERANCE_LEGS * (best.length / allStops.length) * remainingCount) / iterationCount;
    const candidate = shortenTour(perturbTour(current.tour, random));
    current = candidate.length < current.length + tolerance ? candidate : current;
    best = candidate.length < best.length ? candidate : best;
  }

  const { stops } = best.tour;
  const startIndex = stops.indexOf(0);
  return [...stops.slice(startIndex), ...stops.slice(0, startIndex)];
}
