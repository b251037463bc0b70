import type { Reader } from '@carreta/domain/database/store';
import type { RouteRun } from '@carreta/domain/models/routeRun';
import type { Visit } from '@carreta/domain/models/visit';
import { indexById } from '@carreta/domain/utils/collections';
import { listRouteCustomers, type LocatedStopCustomer } from './routeQueries';

export interface Stop extends LocatedStopCustomer, Pick<Visit, 'status' | 'reason' | 'note' | 'occurredAt'> {
  /** Starts at 1. */
  stopNumber: number;
  isUnplanned: boolean;
}

const PENDING_VISIT = {
  status: 'pending',
  reason: null,
  note: null,
  occurredAt: null,
  isUnplanned: false,
} as const;

function numberStops(stops: readonly Omit<Stop, 'stopNumber'>[]): Stop[] {
  return stops.map((stop, index) => ({ ...stop, stopNumber: index + 1 }));
}

export async function listPlannedStops(reader: Reader, routeId: string | null): Promise<Stop[]> {
  const customers = await listRouteCustomers(reader, routeId);
  return numberStops(customers.map((customer) => ({ ...customer, ...PENDING_VISIT })));
}

/** The stops that the run started with, then those added to its route since, then the unplanned ones. */
export async function listRunStops(
  reader: Reader,
  run: Pick<RouteRun, 'id' | 'routeId' | 'closedAt'>,
): Promise<Stop[]> {
  const rows = await reader
    .selectFrom('visits')
    .innerJoin('customers', 'customers.id', 'visits.customerId')
    .select([
      'customers.id',
      'customers.name',
      'customers.address',
      'customers.latitude',
      'customers.longitude',
    ])
    .select(['visits.position', 'visits.status', 'visits.reason', 'visits.note', 'visits.occurredAt'])
    .where('visits.routeRunId', '=', run.id)
    .where((eb) => eb.or([eb('customers.archivedAt', 'is', null), eb('visits.status', '!=', 'pending')]))
    .orderBy('visits.position')
    .orderBy('visits.occurredAt')
    .execute();
  const routeStopsById = indexById(await listPlannedStops(reader, run.routeId));
  const visits = rows.map((row) => ({
    ...row,
    isUnplanned: row.position === null && !routeStopsById.has(row.id),
  }));
  const visitsById = indexById(visits);

  const initialStopsById = indexById(visits.filter((visit) => visit.position !== null));
  const addedStops = [...routeStopsById.values()]
    .filter((stop) => !initialStopsById.has(stop.id) && (run.closedAt === null || visitsById.has(stop.id)))
    .map((stop) => visitsById.get(stop.id) ?? stop);
  return numberStops([
    ...initialStopsById.values(),
    ...addedStops,
    ...visits.filter((visit) => visit.isUnplanned),
  ]);
}
