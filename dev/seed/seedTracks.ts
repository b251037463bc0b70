import { uploadTrackPointsEndpoint } from '@carreta/domain/api/tracking';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { RouteRun } from '@carreta/domain/models/routeRun';
import type { Coordinates, TrackPoint } from '@carreta/domain/models/tracking';
import { hasCoordinates } from '@carreta/domain/rules/coordinates';
import { addDays } from '@carreta/domain/rules/dates';
import { listRunStops, type Stop } from '@carreta/mobile/services/entities/stopQueries';
import type { DemoCompany } from './demoCompany';

const TRACKED_DAY_COUNT = 7;
const WAREHOUSE = { latitude: 10, longitude: -84.125 };

/** Drives from the warehouse to each visit in two straight legs, as on a street grid. */
function buildTrack(run: RouteRun, stops: readonly Stop[]): TrackPoint[] {
  const buildPoint = ({ latitude, longitude }: Coordinates, timeMs: number): TrackPoint => ({
    latitude,
    longitude,
    accuracyMeters: 8,
    recordedAt: new Date(timeMs).toISOString(),
  });
  let previous = buildPoint(WAREHOUSE, Date.parse(run.startedAt));
  const points = [previous];
  for (const stop of stops) {
    if (stop.occurredAt !== null && hasCoordinates(stop)) {
      const arrivalTimeMs = Date.parse(stop.occurredAt);
      const corner = { latitude: previous.latitude, longitude: stop.longitude };
      points.push(buildPoint(corner, (Date.parse(previous.recordedAt) + arrivalTimeMs) / 2));
      previous = buildPoint(stop, arrivalTimeMs);
      points.push(previous);
    }
  }
  return points;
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
