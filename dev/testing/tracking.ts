import { uploadTrackPointsEndpoint } from '@carreta/domain/api/tracking';
import type { Coordinates } from '@carreta/domain/models/tracking';
import type { Session } from '@carreta/mobile/services/session/session';

/** Waypoints that lead north from Heredia's central park, 222 m apart. */
export function buildWaypoints(waypointCount: number): Coordinates[] {
  return Array.from({ length: waypointCount }, (_, index) => ({
    latitude: (9998 + 2 * index) / 1000,
    longitude: -84.117,
  }));
}

/** Stores the waypoints on the server, one second apart from the start of the synced run. */
export async function uploadWaypoints(
  { api, reader }: Session,
  routeRunId: string,
  waypoints: readonly Coordinates[],
): Promise<void> {
  const { startedAt } = await reader.getRow('routeRuns', routeRunId);
  const points = waypoints.map((waypoint, index) => ({
    ...waypoint,
    accuracyMeters: 8,
    recordedAt: new Date(Date.parse(startedAt) + index * 1000).toISOString(),
  }));
  await api.sendRequest(uploadTrackPointsEndpoint, { routeRunId, points });
}
