import type { Truck } from '@carreta/domain/models/truck';
import type { Warehouse } from '@carreta/domain/models/warehouse';
import { groupBy } from '@carreta/domain/utils/collections';
import { summarizeStock, type StockSummary } from '@carreta/domain/rules/stockSummary';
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

async function addStockSummaries<Location extends { id: string }>(
  { reader }: Session,
  locations: Location[],
): Promise<(Location & { stock: StockSummary })[]> {
  const levels = await reader
    .selectFrom('stockLevels')
    .innerJoin('productCosts', 'productCosts.id', 'stockLevels.productId')
    .select(['locationId', 'quantity', 'unitCost'])
    .where(
      'locationId',
      'in',
      locations.map((location) => location.id),
    )
    .where('quantity', '!=', 0)
    .execute();
  const levelsByLocationId = groupBy(levels, (level) => level.locationId);
  return locations.map((location) => ({
    ...location,
    stock: summarizeStock(levelsByLocationId.get(location.id) ?? []),
  }));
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
