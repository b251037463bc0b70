import { buildSearchFilter } from './searchFilter';
import type { StockMoveEntry, StockMoveFilter } from '../api/stockMoves';
import type { Reader } from '../database/store';
import type { TableQuery } from '../database/tables';

export const EMPTY_STOCK_MOVE_FILTER: StockMoveFilter = {
  query: '',
  productId: null,
  locationId: null,
  kind: null,
  dateRange: null,
};

function selectProductIds(reader: Reader, query: string): TableQuery<'products', { id: string }> {
  return reader.selectFrom('products').select('id').where(buildSearchFilter('searchText', query));
}

function selectMoves(reader: Reader, filter: StockMoveFilter): TableQuery<'stockMoves'> {
  const { query, productId, locationId, kind, dateRange } = filter;
  let moves = reader.selectFrom('stockMoves');
  if (query !== '') {
    moves = moves.where('productId', 'in', selectProductIds(reader, query));
  }
  if (productId !== null) {
    moves = moves.where('productId', '=', productId);
  }
  if (locationId !== null) {
    moves = moves.where((eb) => eb('fromLocationId', '=', locationId).or('toLocationId', '=', locationId));
  }
  if (kind !== null) {
    moves = moves.where('kind', '=', kind);
  }
  if (dateRange !== null) {
    moves = moves.where((eb) => eb.between('businessDate', dateRange.startDate, dateRange.endDate));
  }
  return moves;
}

/** Newest first. */
export async function listStockMoves(
  reader: Reader,
  filter: StockMoveFilter,
  limit: number,
): Promise<StockMoveEntry[]> {
  // No index leads with the product, so a query that matches few products scans many moves.
  const [firstProduct, secondProduct] = await selectProductIds(reader, filter.query).limit(2).execute();
  if (!firstProduct) {
    return [];
  }
  const isSingleProduct = !secondProduct && filter.productId === null;
  const moveFilter = isSingleProduct ? { ...filter, query: '', productId: firstProduct.id } : filter;
  const latestMoves = selectMoves(reader, moveFilter)
    .selectAll()
    .orderBy('businessDate', 'desc')
    .orderBy('occurredAt', 'desc')
    .orderBy('id')
    .limit(limit);
  return reader
    .selectFrom(latestMoves.as('moves'))
    .innerJoin('products', 'products.id', 'moves.productId')
    .leftJoin('users', 'users.id', 'moves.userId')
    .leftJoin('warehouses as fromWarehouse', 'fromWarehouse.id', 'moves.fromLocationId')
    .leftJoin('trucks as fromTruck', 'fromTruck.id', 'moves.fromLocationId')
    .leftJoin('warehouses as toWarehouse', 'toWarehouse.id', 'moves.toLocationId')
    .leftJoin('trucks as toTruck', 'toTruck.id', 'moves.toLocationId')
    .leftJoin('orders', 'orders.id', 'moves.referenceId')
    .leftJoin('creditNotes', 'creditNotes.id', 'moves.referenceId')
    .select((eb) => [
      'moves.id',
      'moves.kind',
      'moves.quantity',
      'moves.fromLocationId',
      'moves.toLocationId',
      'moves.occurredAt',
      'moves.referenceNumber',
      'moves.reason',
      'products.name as productName',
      'users.name as userName',
      'orders.id as orderId',
      'creditNotes.id as creditNoteId',
      eb.fn.coalesce('fromWarehouse.name', 'fromTruck.name').as('fromLocationName'),
      eb.fn.coalesce('toWarehouse.name', 'toTruck.name').as('toLocationName'),
    ])
    .orderBy('moves.occurredAt', 'desc')
    .orderBy('moves.id')
    .execute();
}
