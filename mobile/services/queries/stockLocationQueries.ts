import type { Reader } from '@carreta/domain/database/store';
import type { TableQuery } from '@carreta/domain/database/tables';
import type { Quantity } from '@carreta/domain/models/primitives';
import type { Unit } from '@carreta/domain/models/product';
import type { Truck } from '@carreta/domain/models/truck';
import type { Warehouse } from '@carreta/domain/models/warehouse';
import type { StockSummary } from '@carreta/domain/rules/stockSummary';
import { sumBy } from '@carreta/domain/utils/collections';
import { sql } from 'kysely';
import { getCurrentOrigin } from './documentOrigin';
import type { Session } from '../session/session';

export interface WarehouseListItem extends Warehouse {
  stock: StockSummary;
}

export interface TruckWithSeller extends Truck {
  sellerName: string | null;
}

export interface TruckListItem extends TruckWithSeller {
  stock: StockSummary;
}

/** calculateValueCents in integer arithmetic: thousandths of a unit times thousandths of a cent. */
const LEVEL_VALUE_CENTS = sql<number>`sign(quantity) *
  cast((abs(quantity) * cast(round(unit_cost * 100000) as integer) + 500000) / 1000000 as integer)`;

/** summarizeStock in SQL, which is several times faster than reading thousands of levels. */
function selectStockSummary(reader: Reader): TableQuery<'stockLevels', StockSummary> {
  const valueCents = reader
    .selectFrom('productCosts')
    .select(LEVEL_VALUE_CENTS.as('valueCents'))
    .where('id', '=', sql.ref<string>('productId'));
  return reader
    .selectFrom('stockLevels')
    .select(({ fn }) => [
      fn.countAll<number>().as('productCount'),
      sql<number>`coalesce(sum(${valueCents}), 0)`.as('valueCents'),
    ])
    .where('quantity', '!=', 0);
}

async function addStockSummaries<Location extends { id: string }>(
  { reader }: Session,
  locations: Location[],
): Promise<(Location & { stock: StockSummary })[]> {
  const locationIds = locations.map((location) => location.id);
  const rows = await selectStockSummary(reader)
    .select('locationId')
    .where('locationId', 'in', locationIds)
    .groupBy('locationId')
    .execute();
  const summaries = new Map(rows.map(({ locationId, ...summary }) => [locationId, summary]));
  return locations.map((location) => ({
    ...location,
    stock: summaries.get(location.id) ?? { productCount: 0, valueCents: 0 },
  }));
}

export interface LocationStockSummary extends StockSummary {
  unitTotals: { unit: Unit; quantity: Quantity }[];
}

export async function getLocationStockSummary(
  { reader }: Session,
  locationId: string,
): Promise<LocationStockSummary> {
  const unitTotals = await selectStockSummary(reader)
    .innerJoin('products', 'products.id', 'stockLevels.productId')
    .select(({ fn }) => ['unit', fn.sum<number>('quantity').as('quantity')])
    .where('locationId', '=', locationId)
    .groupBy('unit')
    .orderBy('productCount', 'desc')
    .execute();
  return {
    productCount: sumBy(unitTotals, (total) => total.productCount),
    valueCents: sumBy(unitTotals, (total) => total.valueCents),
    unitTotals,
  };
}

export async function listWarehouses(session: Session): Promise<WarehouseListItem[]> {
  const warehouses = await session.reader.selectFrom('warehouses').selectAll().orderBy('name').execute();
  return addStockSummaries(session, warehouses);
}

export async function listTrucks(session: Session): Promise<TruckListItem[]> {
  const trucks = await session.reader
    .selectFrom('trucks')
    .leftJoin('users', 'users.id', 'trucks.sellerId')
    .selectAll('trucks')
    .select('users.name as sellerName')
    .orderBy('trucks.name')
    .execute();
  return addStockSummaries(session, trucks);
}

export async function getTruck({ reader }: Session, truckId: string): Promise<TruckWithSeller> {
  const truck = await reader.getRow('trucks', truckId);
  const seller = truck.sellerId === null ? null : await reader.findRow('users', truck.sellerId);
  return { ...truck, sellerName: seller?.name ?? null };
}

/** The truck that the user's sales draw from now. */
export async function findCurrentTruck({ reader, userId }: Session): Promise<Truck | null> {
  const { truckId } = await getCurrentOrigin(reader, userId);
  return truckId === null ? null : reader.findRow('trucks', truckId);
}
