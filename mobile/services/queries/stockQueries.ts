import {
  MAX_STOCK_MOVE_ROWS,
  searchStockMovesEndpoint,
  type StockMoveEntry,
  type StockMoveFilter,
} from '@carreta/domain/api/stockMoves';
import type { Decimal, Quantity } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import type { LocationType } from '@carreta/domain/models/stock';
import { listNamedRows, type NamedRow } from './namedRows';
import type { Session } from '../session/session';

export interface StockLocation extends NamedRow {
  type: LocationType;
}

export interface StockedProduct extends Product {
  quantity: Quantity;
  /** "0" on a seller's phone, which holds no costs. */
  unitCost: Decimal;
}

/** The active warehouses, then the active trucks. */
export async function listStockLocations(session: Session): Promise<StockLocation[]> {
  const warehouses = await listNamedRows(session, 'warehouses');
  const trucks = await listNamedRows(session, 'trucks');
  return [
    ...warehouses.map((warehouse): StockLocation => ({ ...warehouse, type: 'warehouse' })),
    ...trucks.map((truck): StockLocation => ({ ...truck, type: 'truck' })),
  ];
}

export async function fetchStockMoves(
  { api }: Session,
  filter: StockMoveFilter,
  limit: number,
): Promise<StockMoveEntry[]> {
  const { moves } = await api.sendRequest(searchStockMovesEndpoint, {
    filter,
    limit: Math.min(limit, MAX_STOCK_MOVE_ROWS),
  });
  return moves;
}
