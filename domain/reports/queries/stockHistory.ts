import type { Reader } from '../../database/store';
import type { TableQuery } from '../../database/tables';
import type { BusinessDate } from '../../models/primitives';
import { getStockLevelId, type StockLevel, type StockMove } from '../../models/stock';
import { selectSellerTruckIds } from '../../queries/sellerScope';
import type { ReportFilters } from '../reportRequest';

type MoveSum = Pick<StockMove, 'fromLocationId' | 'toLocationId' | 'productId' | 'kind' | 'quantity'>;
export type LocatedQuantity = Omit<StockLevel, 'id'>;

/** A null locationIds selects the moves of all locations. */
export function selectMoveSums(
  reader: Reader,
  locationIds: string[] | null,
): TableQuery<'stockMoves', MoveSum> {
  const columns = ['fromLocationId', 'toLocationId', 'productId', 'kind'] as const;
  const sums = reader
    .selectFrom('stockMoves')
    .select((eb) => [...columns, eb.fn.sum<number>('quantity').as('quantity')])
    .groupBy(columns);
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
    .execute();
  const laterMoves = await selectMoveSums(reader, locationIds).where('businessDate', '>', date).execute();
  const levels = new Map(
    currentLevels.map((level) => [getStockLevelId(level.locationId, level.productId), level]),
  );
  for (const change of laterMoves.flatMap(listLevelChanges)) {
    const id = getStockLevelId(change.locationId, change.productId);
    levels.set(id, { ...change, quantity: (levels.get(id)?.quantity ?? 0) - change.quantity });
  }
  return [...levels.values()].filter(
    ({ locationId, quantity }) =>
      quantity !== 0 && (locationIds === null || locationIds.includes(locationId)),
  );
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
