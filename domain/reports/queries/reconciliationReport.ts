import { listLevelChanges, listStockLevelsAt, selectMoveSums, type LocatedQuantity } from './stockHistory';
import { hasActivityFilter, listTruckPeriods, selectActivity, type TruckPeriod } from './truckPeriods';
import type { Reader } from '../../database/store';
import type { StockMove } from '../../models/stock';
import { calculatePercent, sumFigures, type Figures, type Measure } from '../figures';
import type { Report } from '../report';
import type { ReportRequest } from '../reportRequest';
import { addRowNames, sortRows, sumIntoRows } from '../reportRows';

const SUMMED_MEASURES: Measure[] = [
  'loadedQuantity',
  'returnedQuantity',
  'soldQuantity',
  'unloadedQuantity',
  'adjustedQuantity',
  'otherQuantity',
  'closingQuantity',
  'expectedQuantity',
  'countedQuantity',
  'shortageQuantity',
  'surplusQuantity',
];

type Entry = Figures & { truckId: string; productId: string };

function classifyChange(
  { kind, toLocationId }: Pick<StockMove, 'kind' | 'toLocationId'>,
  { locationId, quantity }: LocatedQuantity,
): Figures {
  switch (kind) {
    case 'sale':
      return { soldQuantity: -quantity };
    case 'return':
      return { returnedQuantity: quantity };
    case 'adjust':
      return { adjustedQuantity: quantity };
    default:
      return locationId === toLocationId ? { loadedQuantity: quantity } : { unloadedQuantity: -quantity };
  }
}

/** Sales and returns outside the seller and route filters go to otherQuantity, so that the equation still holds. */
async function listMoveEntries(
  reader: Reader,
  request: ReportRequest,
  { truckIds, startDate, endDate }: TruckPeriod,
): Promise<Entry[]> {
  const documentIds = selectActivity(reader, 'orders', request)
    .select('id')
    .unionAll(selectActivity(reader, 'creditNotes', request).select('id'));
  const groupColumn = request.grouping === 'product' ? 'productId' : 'businessDate';
  // With every truck selected, it is cheaper to drop the warehouses' sums than to test each move.
  const isFiltered = hasActivityFilter(request.filters) || request.filters.truck !== undefined;
  const truckIdSet = new Set(truckIds);
  const moves = await selectMoveSums(reader, isFiltered ? truckIds : null, groupColumn)
    .where('businessDate', '>=', startDate)
    .where('businessDate', '<=', endDate)
    .$if(hasActivityFilter(request.filters), (sums) =>
      sums
        .select((eb) => {
          const isOther = eb('kind', 'in', ['sale', 'return']).and('referenceId', 'not in', documentIds);
          return isOther.as('isOther');
        })
        .groupBy('isOther'),
    )
    .execute();
  return moves.flatMap((move) =>
    listLevelChanges(move)
      .filter((change) => truckIdSet.has(change.locationId))
      .map((change) => ({
        truckId: change.locationId,
        productId: change.productId,
        ...(move.isOther ? { otherQuantity: change.quantity } : classifyChange(move, change)),
      })),
  );
}

async function listClosingEntries(reader: Reader, { truckIds, endDate }: TruckPeriod): Promise<Entry[]> {
  const levels = await listStockLevelsAt(reader, endDate, truckIds);
  return levels.map(({ locationId, productId, quantity }) => ({
    truckId: locationId,
    productId,
    closingQuantity: quantity,
  }));
}

/** The net difference of each product over the opening and closing counts of the matching route runs. */
async function listDifferenceEntries(reader: Reader, request: ReportRequest): Promise<Entry[]> {
  const differences = await reader
    .selectFrom('stockCounts')
    .select((eb) => [
      'truckId',
      'productId',
      eb.fn.sum<number>(eb('countedQuantity', '-', eb.ref('expectedQuantity'))).as('quantity'),
    ])
    .where('routeRunId', 'in', selectActivity(reader, 'routeRuns', request).select('id'))
    .whereRef('countedQuantity', '!=', 'expectedQuantity')
    .groupBy(['productId', 'truckId'])
    .execute();
  return differences.map(({ quantity, ...entry }) => ({
    ...entry,
    shortageQuantity: Math.max(0, -quantity),
    surplusQuantity: Math.max(0, quantity),
  }));
}

/** The closing count of each truck's last matching route run. */
async function listLastCountEntries(reader: Reader, request: ReportRequest): Promise<Entry[]> {
  const runs = await selectActivity(reader, 'routeRuns', request)
    .select(['id', 'truckId'])
    .where('closedAt', 'is not', null)
    .orderBy('closedAt')
    .execute();
  if (runs.length === 0) {
    return [];
  }
  const lastRunIdByTruckId = new Map(runs.map((run) => [run.truckId, run.id]));
  return reader
    .selectFrom('stockCounts')
    .select(['truckId', 'productId', 'expectedQuantity', 'countedQuantity'])
    .where('routeRunId', 'in', [...lastRunIdByTruckId.values()])
    .where('phase', '=', 'closing')
    .execute();
}

/** The active trucks, and those of them with a route run of the range that is still open. */
export async function countTrucksOnRoute(reader: Reader, request: ReportRequest): Promise<Figures> {
  const truckIds = (await listTruckPeriods(reader, request)).flatMap((period) => period.truckIds);
  const trucks = [...(await reader.findRows('trucks', truckIds)).values()].filter(
    (truck) => truck.archivedAt === null,
  );
  const openRuns = await selectActivity(reader, 'routeRuns', request)
    .select('truckId')
    .where('closedAt', 'is', null)
    .execute();
  return {
    truckCount: trucks.length,
    onRouteCount: trucks.filter((truck) => openRuns.some((run) => run.truckId === truck.id)).length,
  };
}

function completeFigures(sums: Figures): Figures {
  const { loadedQuantity = 0, returnedQuantity = 0, soldQuantity = 0, unloadedQuantity = 0 } = sums;
  const { adjustedQuantity = 0, otherQuantity = 0, closingQuantity = 0 } = sums;
  const changeQuantity =
    loadedQuantity + returnedQuantity - soldQuantity - unloadedQuantity + adjustedQuantity + otherQuantity;
  const openingQuantity = closingQuantity - changeQuantity;
  const availableQuantity = openingQuantity + loadedQuantity + returnedQuantity;
  return { ...sums, openingQuantity, soldPercent: calculatePercent(soldQuantity, availableQuantity) };
}

/** Opening + loaded + returned − sold − unloaded ± adjusted = closing, beside what was counted. */
export async function getReconciliationReport(reader: Reader, request: ReportRequest): Promise<Report> {
  const periods = await listTruckPeriods(reader, request);
  const entryLists = await Promise.all([
    ...periods.map((period) => listMoveEntries(reader, request, period)),
    ...periods.map((period) => listClosingEntries(reader, period)),
    listDifferenceEntries(reader, request),
    listLastCountEntries(reader, request),
  ]);
  const entries = entryLists.flat();
  const idField = request.grouping === 'truck' ? 'truckId' : 'productId';
  const rows = sumIntoRows(entries, (entry) => entry[idField], SUMMED_MEASURES).map((row) => ({
    ...row,
    figures: completeFigures(row.figures),
  }));
  const sums = sumFigures(
    rows.map((row) => row.figures),
    SUMMED_MEASURES,
  );
  return {
    totals: { ...completeFigures(sums), ...(await countTrucksOnRoute(reader, request)) },
    breakdown: [],
    rows: sortRows(
      await addRowNames(reader, request.grouping, rows),
      'shortageQuantity',
      'surplusQuantity',
      'soldQuantity',
    ),
    hasMoreRows: false,
  };
}
