import { calculateDistanceMeters } from '../utils/coordinates';
import { getBusinessDate } from '../utils/dates';
import type { Instant } from '../models/primitives';
import type { RouteRun } from '../models/routeRun';
import type { TrackPoint } from '../models/tracking';

export const TRACK_RETENTION_DAYS = 90;
export const MAX_ACCURACY_METERS = 50;
const POINT_INTERVAL_MS = 60_000;
const POINT_DISTANCE_METERS = 100;

export type RunPeriod = Pick<RouteRun, 'startedAt' | 'closedAt' | 'businessDate'>;

/** A run is tracked from its start until its closing or the end of its business date, whichever is first. */
export function isRunTrackedAt(run: RunPeriod, instant: Instant, timeZone: string): boolean {
  return (
    instant >= run.startedAt &&
    (run.closedAt === null || instant <= run.closedAt) &&
    getBusinessDate(instant, timeZone) === run.businessDate
  );
}

/** iOS marks an invalid fix with a negative accuracy. */
function isAccurate({ accuracyMeters }: TrackPoint): boolean {
  return accuracyMeters >= 0 && accuracyMeters <= MAX_ACCURACY_METERS;
}

// expo-location cannot combine time and distance as "or", and iOS ignores timeInterval.
function isPointDue(previous: TrackPoint, candidate: TrackPoint): boolean {
  const elapsedMs = Date.parse(candidate.recordedAt) - Date.parse(previous.recordedAt);
  return (
    elapsedMs >= POINT_INTERVAL_MS ||
    (elapsedMs > 0 && calculateDistanceMeters(previous, candidate) >= POINT_DISTANCE_METERS)
  );
}

/** Keeps the accurate candidates that are 60 s or 100 m from the point before them. */
export function selectTrackPoints(
  candidates: readonly TrackPoint[],
  lastPoint: TrackPoint | null,
): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (const candidate of candidates.filter(isAccurate)) {
    const previous = points.at(-1) ?? lastPoint;
    if (previous === null || isPointDue(previous, candidate)) {
      points.push(candidate);
    }
  }
  return points;
}

/** Ignores movement within the points' accuracy, so that a parked truck's GPS noise adds no distance. */
export function calculateTrackMeters(points: readonly TrackPoint[]): number {
  let totalMeters = 0;
  let previous: TrackPoint | undefined;
  for (const point of points) {
    previous ??= point;
    const meters = calculateDistanceMeters(previous, point);
    if (meters > previous.accuracyMeters + point.accuracyMeters) {
      totalMeters += meters;
      previous = point;
    }
  }
  return totalMeters;
}
