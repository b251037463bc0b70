import { uploadTrackPointsEndpoint } from '@carreta/domain/api/tracking';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { RouteRun } from '@carreta/domain/models/routeRun';
import type { Coordinates, TrackPoint } from '@carreta/domain/models/tracking';
import { hasCoordinates } from '@carreta/domain/utils/coordinates';
import { addDays } from '@carreta/domain/utils/dates';
import { listRunStops, type Stop } from '@carreta/mobile/services/queries/stopQueries';
import type { DemoCompany } from './demoCompany';

const TRACKED_DAY_COUNT = 7;
/** The road that every truck takes from the depot. */
const DEPARTURE_WAYPOINTS = [
  { latitude: 9.964, longitude: -84.172 },
  { latitude: 9.98, longitude: -84.164 },
  { latitude: 10.012, longitude: -84.148 },
];

/** Reaches each waypoint in two straight legs, as on a street grid. */
function addCorners(waypoints: readonly Coordinates[]): Coordinates[] {
  return waypoints.flatMap(({ latitude, longitude }, index) => [
    { latitude: waypoints[index - 1]?.latitude ?? latitude, longitude },
    { latitude, longitude },
  ]);
}

/** Spreads the points evenly from the run's start to its latest visit. */
function buildTrack(run: RouteRun, stops: readonly Stop[]): TrackPoint[] {
  const visitedStops = stops.filter(hasCoordinates).filter((stop) => stop.status !== 'pending');
  const path = addCorners([...DEPARTURE_WAYPOINTS, ...visitedStops]);
  const startTimeMs = Date.parse(run.startedAt);
  const endTimeMs = Math.max(...stops.map((stop) => Date.parse(stop.occurredAt ?? run.startedAt)));
  const stepMs = (endTimeMs - startTimeMs) / (path.length - 1);
  return path.map((coordinates, index) => ({
    ...coordinates,
    accuracyMeters: 8,
    recordedAt: new Date(startTimeMs + index * stepMs).toISOString(),
  }));
}

/** Uploads a track for each run of the last week. The runs must be synced. */
export async function seedTracks({ sellers }: DemoCompany, today: BusinessDate): Promise<void> {
  for (const { session } of sellers) {
    const runs = await session.reader
      .selectFrom('routeRuns')
      .selectAll()
      .where('businessDate', '>', addDays(today, -TRACKED_DAY_COUNT))
      .execute();
    for (const run of runs) {
      const points = buildTrack(run, await listRunStops(session.reader, run));
      await session.api.sendRequest(uploadTrackPointsEndpoint, { routeRunId: run.id, points });
    }
  }
}
