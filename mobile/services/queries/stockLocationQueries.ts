import type { Reader } from '@carreta/domain/database/store';
import type { TableQuery } from '@carreta/domain/database/tables';
import type { Quantity } from '@carreta/domain/models/primitives';
import type { Unit } from '@carreta/domain/models/product';
import type { Truck } from '@carreta/domain/models/truck';
import type { Warehouse } from '@carreta/domain/models/warehouse';
import { summarizeStock, type StockSummary } from '@carreta/domain/rules/stockSummary';
import { indexById } from '@carreta/domain/utils/collections';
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

/** One JSON text is several times faster to read than a row for each of thousands of products. */
function selectLevelsJson(
  reader: Reader,
  locationIds: string[],
): TableQuery<'stockLevels', { id: string; levelsJson: string }> {
  const unitCost = reader
    .selectFrom('productCosts')
    .select('unitCost')
    .where('id', '=', sql.ref<string>('productId'));
  const level = sql`json_object('quantity', quantity, 'unitCost', coalesce(${unitCost}, '0'))`;
  return reader
    .selectFrom('stockLevels')
    .select(['locationId as id', sql<string>`json_group_array(${level})`.as('levelsJson')])
    .where('locationId', 'in', locationIds)
    .groupBy('locationId');
}

function summarizeLevelsJson(levelsJson = '[]'): StockSummary {
  return summarizeStock(JSON.parse(levelsJson));
}

async function addStockSummaries<Location extends { id: string }>(
  { reader }: Session,
  locations: Location[],
): Promise<(Location & { stock: StockSummary })[]> {
  const locationIds = locations.map((location) => location.id);
  const rowsById = indexById(await selectLevelsJson(reader, locationIds).execute());
  return locations.map((location) => ({
    ...location,
    stock: summarizeLevelsJson(rowsById.get(location.id)?.levelsJson),
  }));
}

export interface LocationStockSummary extends StockSummary {
  unitTotals: { unit: Unit; quantity: Quantity }[];
}

export async function getLocationStockSummary(
  { reader }: Session,
  locationId: string,
): Promise<LocationStockSummary> {
  const unitTotals = await reader
    .selectFrom('stockLevels')
    .innerJoin('products', 'products.id', 'stockLevels.productId')
    .select((eb) => ['unit', eb.fn.sum<number>('quantity').as('quantity')])
    .where('locationId', '=', locationId)
    .where('quantity', '!=', 0)
    .groupBy('unit')
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .execute();
  const levels = await selectLevelsJson(reader, [locationId]).executeTakeFirst();
  return { ...summarizeLevelsJson(levels?.levelsJson), unitTotals };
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
