import {
  getCompanyStockAt,
  listAssignedTruckIds,
  listStockLevelsAt,
  type LocatedQuantity,
} from './stockHistory';
import type { Reader } from '../../database/store';
import type { BusinessDate, Decimal } from '../../models/primitives';
import { isLowStock } from '../../rules/lowStock';
import { calculateValueCents, roundToCents } from '../../rules/money';
import { sumFigures } from '../figures';
import type { Report, ReportRow } from '../report';
import type { ReportFilters, ReportRequest } from '../reportRequest';
import { addRowNames, sortRows, sumIntoRows } from '../reportRows';

async function getUnitCostsAt(reader: Reader, date: BusinessDate): Promise<Map<string, Decimal>> {
  const currentCosts = await reader.selectFrom('productCosts').select(['id', 'unitCost']).execute();
  const replacedCosts = await reader
    .selectFrom('costChanges')
    .select(['productId as id', 'previousUnitCost as unitCost'])
    .where('businessDate', '>', date)
    .orderBy('occurredAt', 'desc')
    .execute();
  // A product's last entry wins: the cost that the first change after date replaced.
  return new Map([...currentCosts, ...replacedCosts].map(({ id, unitCost }) => [id, unitCost]));
}

async function listLowStockRows(reader: Reader, date: BusinessDate): Promise<ReportRow[]> {
  const stock = await getCompanyStockAt(reader, date);
  const products = await reader
    .selectFrom('products')
    .select(['id', 'name', 'sku', 'unit', 'minimumQuantity'])
    .where('archivedAt', 'is', null)
    .execute();
  return products
    .map((product) => ({
      ...product,
      quantity: stock.get(product.id) ?? 0,
    }))
    .filter(isLowStock)
    .map(({ id, name, sku, unit, quantity, minimumQuantity }) => ({
      id,
      name,
      product: { sku, unit },
      figures: {
        productQuantity: quantity,
        minimumQuantity,
        lowStockCount: 1,
        outOfStockCount: Number(quantity <= 0),
      },
    }));
}

/** The products whose company-wide stock is at or below their minimum at the end of endDate. It takes no filters. */
export async function getLowStockReport(reader: Reader, { endDate }: ReportRequest): Promise<Report> {
  const rows = await listLowStockRows(reader, endDate);
  return {
    totals: sumFigures(
      rows.map((row) => row.figures),
      ['lowStockCount', 'outOfStockCount'],
    ),
    breakdown: [],
    rows: sortRows(rows, 'outOfStockCount'),
    hasMoreRows: false,
  };
}

async function filterLevels(
  reader: Reader,
  levels: LocatedQuantity[],
  filters: ReportFilters,
): Promise<LocatedQuantity[]> {
  const { seller, route, truck, location } = filters;
  const truckIds =
    (seller ?? route ?? truck) === undefined ? null : await listAssignedTruckIds(reader, filters);
  return levels
    .filter(({ locationId }) => location === undefined || locationId === location)
    .filter(({ locationId }) => truckIds === null || truckIds.includes(locationId));
}

/** Stock at the end of endDate, at that day's average costs, broken down by location type. */
export async function getStockReport(
  reader: Reader,
  { endDate, grouping, filters }: ReportRequest,
): Promise<Report> {
  const companyLevels = await listStockLevelsAt(reader, endDate, null);
  const lowStockIds = new Set((await listLowStockRows(reader, endDate)).map((row) => row.id));
  const truckIds = new Set(await listAssignedTruckIds(reader, {}));
  const unitCosts = await getUnitCostsAt(reader, endDate);
  const getUnitCost = (productId: string): Decimal => unitCosts.get(productId) ?? '0';
  const levels = (await filterLevels(reader, companyLevels, filters)).map(
    ({ locationId, productId, quantity }) => ({
      locationId,
      productId,
      productCount: 1,
      productQuantity: quantity,
      valueCents: calculateValueCents(quantity, getUnitCost(productId)),
    }),
  );

  const productRows = sumIntoRows(levels, (level) => level.productId, ['productQuantity', 'valueCents']).map(
    (row) => ({
      ...row,
      figures: {
        ...row.figures,
        unitCostCents: roundToCents(getUnitCost(row.id)),
        lowStockCount: Number(lowStockIds.has(row.id)),
      },
    }),
  );
  const rows =
    grouping === 'product'
      ? productRows
      : sumIntoRows(levels, (level) => level.locationId, ['productCount', 'valueCents']);
  const locationTypes = sumIntoRows(
    levels,
    (level) => (truckIds.has(level.locationId) ? 'truck' : 'warehouse'),
    ['valueCents'],
  );
  return {
    totals: {
      ...sumFigures(levels, ['valueCents']),
      productCount: productRows.length,
      lowStockCount: lowStockIds.size,
    },
    breakdown: sortRows(locationTypes, 'valueCents'),
    rows: sortRows(await addRowNames(reader, grouping, rows), 'valueCents'),
    hasMoreRows: false,
  };
}
