import { sql } from 'kysely';
import type { Reader } from '../../database/store';
import type { TableQuery } from '../../database/tables';
import type { BusinessDate, Quantity } from '../../models/primitives';
import { getStockLevelId, type StockLevel, type StockMove } from '../../models/stock';
import { selectSellerTruckIds } from '../../queries/sellerScope';
import { NULL_ROW_ID, type ReportFilters } from '../reportRequest';

type MoveSum = Pick<StockMove, 'fromLocationId' | 'toLocationId' | 'productId' | 'kind' | 'quantity'>;
export type LocatedQuantity = Pick<StockLevel, 'locationId' | 'productId' | 'quantity'>;

/**
 * A null locationIds selects the moves of all locations. A sum per day covers all products and has NULL_ROW_ID
 * as its productId. It follows the order of an index, so it needs no sort.
 */
export function selectMoveSums(
  reader: Reader,
  locationIds: string[] | null,
  groupColumn: 'productId' | 'businessDate' = 'productId',
): TableQuery<'stockMoves', MoveSum> {
  const columns = ['fromLocationId', 'toLocationId', 'kind'] as const;
  const productId = groupColumn === 'productId' ? sql.ref<string>('productId') : sql.lit<string>(NULL_ROW_ID);
  const sums = reader
    .selectFrom('stockMoves')
    .select((eb) => [...columns, productId.as('productId'), eb.fn.sum<number>('quantity').as('quantity')])
    .groupBy([groupColumn, ...columns]);
  return locationIds === null
    ? sums
    : sums.where((eb) => eb('fromLocationId', 'in', locationIds).or('toLocationId', 'in', locationIds));
}

/** The signed change that a move makes at each of its locations. */
export function listLevelChanges({
  fromLocationId,
  toLocationId,
  productId,
  quantity,
}: MoveSum): LocatedQuantity[] {
  return [
    ...(fromLocationId === null ? [] : [{ locationId: fromLocationId, productId, quantity: -quantity }]),
    ...(toLocationId === null ? [] : [{ locationId: toLocationId, productId, quantity }]),
  ];
}

async function listChangesAfter(
  reader: Reader,
  date: BusinessDate,
  locationIds: string[] | null,
): Promise<LocatedQuantity[]> {
  const moves = await selectMoveSums(reader, locationIds).where('businessDate', '>', date).execute();
  return moves.flatMap(listLevelChanges);
}

/** The non-zero levels at the end of date: the current ones less the later moves, which a phone holds. */
export async function listStockLevelsAt(
  reader: Reader,
  date: BusinessDate,
  locationIds: string[] | null,
): Promise<LocatedQuantity[]> {
  const currentLevels = await reader
    .selectFrom('stockLevels')
    .select(['locationId', 'productId', 'quantity'])
    .where('quantity', '!=', 0)
    .$call((levels) => (locationIds === null ? levels : levels.where('locationId', 'in', locationIds)))
    .execute();
  const laterChanges = await listChangesAfter(reader, date, locationIds);
  if (laterChanges.length === 0) {
    return currentLevels;
  }
  const levels = new Map(
    currentLevels.map((level) => [getStockLevelId(level.locationId, level.productId), level]),
  );
  for (const change of laterChanges) {
    const id = getStockLevelId(change.locationId, change.productId);
    levels.set(id, { ...change, quantity: (levels.get(id)?.quantity ?? 0) - change.quantity });
  }
  return [...levels.values()].filter(
    ({ locationId, quantity }) =>
      quantity !== 0 && (locationIds === null || locationIds.includes(locationId)),
  );
}

/** Each product's quantity over all locations at the end of date. */
export async function getCompanyStockAt(reader: Reader, date: BusinessDate): Promise<Map<string, Quantity>> {
  const currentLevels = await reader
    .selectFrom('stockLevels')
    .select((eb) => ['productId', eb.fn.sum<number>('quantity').as('quantity')])
    .groupBy('productId')
    .execute();
  const stock = new Map(currentLevels.map((level) => [level.productId, level.quantity]));
  for (const { productId, quantity } of await listChangesAfter(reader, date, null)) {
    stock.set(productId, (stock.get(productId) ?? 0) - quantity);
  }
  return stock;
}

/** The trucks that match the truck filter and are now assigned to the filtered seller and route. */
export async function listAssignedTruckIds(
  reader: Reader,
  { seller, route, truck }: ReportFilters,
): Promise<string[]> {
  let trucks =
    seller === undefined ? reader.selectFrom('trucks').select('id') : selectSellerTruckIds(reader, seller);
  if (route !== undefined) {
    trucks = trucks.where('id', 'in', reader.selectFrom('routes').select('truckId').where('id', '=', route));
  }
  if (truck !== undefined) {
    trucks = trucks.where('id', '=', truck);
  }
  return (await trucks.execute()).map(({ id }) => id);
}
