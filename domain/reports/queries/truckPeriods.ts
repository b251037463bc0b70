import { listAssignedTruckIds } from './stockHistory';
import type { Reader } from '../../database/store';
import type { TableQuery } from '../../database/tables';
import { buildFilterCondition } from '../factSource';
import type { DateRange, ReportFilters, ReportRequest } from '../reportRequest';

type ActivityTable = 'routeRuns' | 'orders' | 'creditNotes';

export interface TruckPeriod extends DateRange {
  truckIds: string[];
}

/** Whether the filters select only part of what happened on a truck. */
export function hasActivityFilter({ seller, route }: ReportFilters): boolean {
  return seller !== undefined || route !== undefined;
}

/** The table's rows that are dated within the range and match the seller, route and truck filters. */
export function selectActivity(
  reader: Reader,
  table: ActivityTable,
  { startDate, endDate, filters }: ReportRequest,
): TableQuery<ActivityTable> {
  const { seller, route, truck } = filters;
  return reader
    .selectFrom(table)
    .where('businessDate', '>=', startDate)
    .where('businessDate', '<=', endDate)
    .where(
      buildFilterCondition(
        { seller: 'sellerId', route: 'routeId', truck: 'truckId' },
        { seller, route, truck },
      ),
    );
}

/**
 * The trucks to reconcile. Those assigned to the filtered seller and route cover the whole range. Any other
 * covers only the first to the last day on which that seller or route used it.
 */
export async function listTruckPeriods(reader: Reader, request: ReportRequest): Promise<TruckPeriod[]> {
  const { startDate, endDate, filters } = request;
  const truckIds = await listAssignedTruckIds(reader, filters);
  const periods = truckIds.length === 0 ? [] : [{ truckIds, startDate, endDate }];
  if (!hasActivityFilter(filters)) {
    return periods;
  }
  const truckDays = selectActivity(reader, 'routeRuns', request)
    .select(['truckId', 'businessDate'])
    .union(
      selectActivity(reader, 'orders', request)
        .select(['truckId', 'businessDate'])
        .where('kind', '=', 'invoice'),
    );
  const usedTrucks = await reader
    .selectFrom(truckDays.as('truckDays'))
    .select(({ fn }) => [
      'truckId',
      fn.min('businessDate').as('startDate'),
      fn.max('businessDate').as('endDate'),
    ])
    .groupBy('truckId')
    .execute();
  for (const { truckId, ...range } of usedTrucks) {
    if (truckId !== null && !truckIds.includes(truckId)) {
      periods.push({ truckIds: [truckId], ...range });
    }
  }
  return periods;
}

/** False on a seller's phone when they used a truck that is no longer theirs, whose moves it lacks. */
export async function hasAllTrucks(reader: Reader, request: ReportRequest): Promise<boolean> {
  const truckIds = (await listTruckPeriods(reader, request)).flatMap((period) => period.truckIds);
  return (await reader.findRows('trucks', truckIds)).size === truckIds.length;
}
