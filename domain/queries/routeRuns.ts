import { getCompany } from './company';
import { getStockByProductId, getStockOfLines } from './stockLevels';
import type { Reader } from '../database/store';
import type { Expense } from '../models/expense';
import type { Payment } from '../models/payment';
import type { Instant, Quantity } from '../models/primitives';
import type { RouteRun } from '../models/routeRun';
import type { CashFlow, StockCount } from '../models/routeSettlement';
import { calculateCashFlow } from '../rules/routeCash';
import { calculateStockChange } from '../rules/stockChange';
import { calculateCountDifference } from '../rules/stockCounts';
import { groupBy } from '../utils/collections';
import { getBusinessDate } from '../utils/dates';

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

export interface CountTime {
  productId: string;
  occurredAt: Instant;
}

/** getExpectedStock of each counted product, without the moves, counts and approvals that followed its count. */
export async function getExpectedStockAt(
  reader: Reader,
  locationId: string,
  countTimes: readonly CountTime[],
): Promise<Map<string, Quantity>> {
  const [startTime] = countTimes.map((count) => count.occurredAt).sort();
  if (startTime === undefined) {
    return new Map();
  }
  const { timeZone } = await getCompany(reader);
  const stock = await getStockOfLines(reader, locationId, countTimes);
  const moves = await reader
    .selectFrom('stockMoves')
    .select(['productId', 'fromLocationId', 'toLocationId', 'quantity', 'occurredAt'])
    .where('businessDate', '>=', getBusinessDate(startTime, timeZone))
    .where('occurredAt', '>', startTime)
    .where((eb) => eb.or([eb('fromLocationId', '=', locationId), eb('toLocationId', '=', locationId)]))
    .execute();
  const counts = await reader
    .selectFrom('stockCounts')
    .selectAll()
    .where('truckId', '=', locationId)
    .where((eb) => eb.or([eb('postedAt', 'is', null), eb('postedAt', '>', startTime)]))
    .execute();

  const movesByProductId = groupBy(moves, (move) => move.productId);
  const countsByProductId = groupBy(counts, (count) => count.productId);
  for (const { productId, occurredAt } of countTimes) {
    for (const move of movesByProductId.get(productId) ?? []) {
      if (move.occurredAt > occurredAt) {
        addQuantity(stock, productId, -calculateStockChange(move, locationId));
      }
    }
    for (const count of countsByProductId.get(productId) ?? []) {
      if (count.occurredAt <= occurredAt && (count.postedAt === null || count.postedAt > occurredAt)) {
        addQuantity(stock, productId, calculateCountDifference(count));
      }
    }
  }
  return stock;
}
