import { getTrackEndpoint, listPositionsEndpoint, type RunPosition } from '@carreta/domain/api/tracking';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { RouteRun } from '@carreta/domain/models/routeRun';
import type { Coordinates, TrackPoint } from '@carreta/domain/models/tracking';
import type { Truck } from '@carreta/domain/models/truck';
import { indexById } from '@carreta/domain/utils/collections';
import { hasCoordinates } from '@carreta/domain/utils/coordinates';
import { selectRunPoints } from './trackDatabase';
import { getSyncState } from '../database/syncState';
import type { StopCustomer } from '../queries/routeQueries';
import { listRunStops, type Stop } from '../queries/stopQueries';
import type { Session } from '../session/session';

export interface TruckDay extends Pick<Truck, 'id' | 'name' | 'plate'> {
  /** Oldest first. */
  runs: (RouteRun & { sellerName: string })[];
  /** A customer of several runs appears once, with the latest visit. */
  stops: Stop[];
  completedStopCount: number;
}

export async function getTruckDay(
  { reader }: Session,
  truckId: string,
  date: BusinessDate,
): Promise<TruckDay> {
  const { id, name, plate } = await reader.getRow('trucks', truckId);
  const runs = await reader
    .selectFrom('routeRuns')
    .innerJoin('users', 'users.id', 'routeRuns.sellerId')
    .selectAll('routeRuns')
    .select('users.name as sellerName')
    .where('businessDate', '=', date)
    .where('truckId', '=', truckId)
    .orderBy('startedAt')
    .execute();
  const runStops = await Promise.all(runs.map((run) => listRunStops(reader, run)));
  const stops = [...indexById(runStops.flat()).values()];
  const completedStopCount = stops.filter((stop) => stop.status !== 'pending').length;
  return { id, name, plate, runs, stops, completedStopCount };
}

/** The active trucks, and the archived ones that ran on the date. */
export async function listTruckDays(session: Session, date: BusinessDate): Promise<TruckDay[]> {
  const { reader } = session;
  const usedTruckIds = reader.selectFrom('routeRuns').select('truckId').where('businessDate', '=', date);
  const trucks = await reader
    .selectFrom('trucks')
    .select('id')
    .where((eb) => eb('archivedAt', 'is', null).or('id', 'in', usedTruckIds))
    .orderBy('name')
    .execute();
  return Promise.all(trucks.map(({ id }) => getTruckDay(session, id, date)));
}

export type CustomerPin = StopCustomer & Coordinates;

export interface CustomerPins {
  pins: CustomerPin[];
  unpinnedCount: number;
}

export async function listCustomerPins({ reader }: Session): Promise<CustomerPins> {
  const customers = await reader
    .selectFrom('customers')
    .select(['id', 'name', 'address', 'latitude', 'longitude'])
    .where('archivedAt', 'is', null)
    .orderBy('searchText')
    .execute();
  const pins = customers.filter(hasCoordinates);
  return { pins, unpinnedCount: customers.length - pins.length };
}

/** What this phone recorded, uploaded or not. */
export function listLocalPoints({ trackDatabase }: Session, routeRunId: string): Promise<TrackPoint[]> {
  return selectRunPoints(trackDatabase, routeRunId).orderBy('recordedAt').execute();
}

export async function fetchPositions({ api }: Session, date: BusinessDate): Promise<RunPosition[]> {
  return (await api.sendRequest(listPositionsEndpoint, { date })).positions;
}

export interface RunTrack {
  /** The run's id. */
  id: string;
  points: TrackPoint[];
}

export function fetchTracks({ api }: Session, routeRunIds: readonly string[]): Promise<RunTrack[]> {
  return Promise.all(
    routeRunIds.map(async (id) => ({ id, ...(await api.sendRequest(getTrackEndpoint, { routeRunId: id })) })),
  );
}

export async function estimateServerTimeMs({ database, runtime }: Session): Promise<number> {
  const { clockOffsetMs } = await getSyncState(database);
  return runtime.getTime().getTime() + clockOffsetMs;
}
