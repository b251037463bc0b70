import { getStockByProductId } from './stockLevels';
import type { Reader } from '../database/store';
import type { Expense } from '../models/expense';
import type { Payment } from '../models/payment';
import type { BusinessDate, Instant, Quantity } from '../models/primitives';
import type { RouteRun } from '../models/routeRun';
import type { CashFlow, StockCount } from '../models/routeSettlement';
import { calculateCashFlow } from '../rules/routeCash';
import { calculateCountDifference } from '../rules/stockCounts';

export function listRunPayments(reader: Reader, routeRunId: string): Promise<Payment[]> {
  return reader
    .selectFrom('payments')
    .selectAll()
    .where('routeRunId', '=', routeRunId)
    .orderBy('occurredAt')
    .execute();
}

export function listRunExpenses(reader: Reader, routeRunId: string): Promise<Expense[]> {
  return reader
    .selectFrom('expenses')
    .selectAll()
    .where('routeRunId', '=', routeRunId)
    .orderBy('occurredAt')
    .execute();
}

export function listRunStockCounts(reader: Reader, routeRunId: string): Promise<StockCount[]> {
  return reader.selectFrom('stockCounts').selectAll().where('routeRunId', '=', routeRunId).execute();
}

export async function getRunCashFlow(reader: Reader, run: RouteRun): Promise<CashFlow> {
  return calculateCashFlow(
    run.openingCashCents,
    await listRunPayments(reader, run.id),
    await listRunExpenses(reader, run.id),
  );
}

function addQuantity(stock: Map<string, Quantity>, productId: string, quantity: Quantity): void {
  stock.set(productId, (stock.get(productId) ?? 0) + quantity);
}

export function listUnpostedCounts(reader: Reader, truckId: string): Promise<StockCount[]> {
  return reader
    .selectFrom('stockCounts')
    .selectAll()
    .where('truckId', '=', truckId)
    .where('postedAt', 'is', null)
    .execute();
}

/** What a count should find on a truck: its stock levels plus the differences that await approval. */
export async function getExpectedStock(reader: Reader, truckId: string): Promise<Map<string, Quantity>> {
  const stock = await getStockByProductId(reader, truckId);
  for (const count of await listUnpostedCounts(reader, truckId)) {
    addQuantity(stock, count.productId, calculateCountDifference(count));
  }
  return stock;
}

/** getExpectedStock without the moves, counts and approvals that happened after the given time. */
export async function getExpectedStockAt(
  reader: Reader,
  truckId: string,
  { occurredAt, businessDate }: { occurredAt: Instant; businessDate: BusinessDate },
): Promise<Map<string, Quantity>> {
  const stock = await getStockByProductId(reader, truckId);
  const laterMoves = await reader
    .selectFrom('stockMoves')
    .select(['productId', 'fromLocationId', 'quantity'])
    .where('businessDate', '>=', businessDate)
    .where('occurredAt', '>', occurredAt)
    .where((eb) => eb.or([eb('fromLocationId', '=', truckId), eb('toLocationId', '=', truckId)]))
    .execute();
  for (const move of laterMoves) {
    addQuantity(stock, move.productId, move.fromLocationId === truckId ? move.quantity : -move.quantity);
  }
  const unpostedCounts = await reader
    .selectFrom('stockCounts')
    .selectAll()
    .where('truckId', '=', truckId)
    .where('occurredAt', '<=', occurredAt)
    .where((eb) => eb.or([eb('postedAt', 'is', null), eb('postedAt', '>', occurredAt)]))
    .execute();
  for (const count of unpostedCounts) {
    addQuantity(stock, count.productId, calculateCountDifference(count));
  }
  return stock;
}
