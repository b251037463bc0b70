import type { Reader } from '@carreta/domain/database/store';
import type { TableQuery } from '@carreta/domain/database/tables';
import { MAX_LINES_PER_DOCUMENT, type BusinessDate, type Quantity } from '@carreta/domain/models/primitives';
import { getStockByProductId } from '@carreta/domain/queries/stockLevels';
import { addDays, getWeekday } from '@carreta/domain/utils/dates';
import type { ProductQuantity } from '@carreta/domain/rules/stockCheck';
import { buildSuggestedLoad } from '@carreta/domain/rules/suggestedLoad';
import type { Session } from '../session/session';

/** A weekly route's last four runs are within every phone's history. */
const SAMPLED_RUN_COUNT = 4;

export interface LoadSuggestion {
  date: BusinessDate;
  routeName: string;
  preorderCount: number;
  lines: ProductQuantity[];
}

/** Today's route, or the next one once the truck has closed today's run. */
async function findNextRoute(
  reader: Reader,
  truckId: string,
  today: BusinessDate,
): Promise<{ id: string; name: string; date: BusinessDate } | null> {
  const routes = await reader
    .selectFrom('routes')
    .select(['id', 'name', 'weekdays'])
    .where('truckId', '=', truckId)
    .where('archivedAt', 'is', null)
    .orderBy('name')
    .execute();
  const closedRun = await reader
    .selectFrom('routeRuns')
    .select('id')
    .where('truckId', '=', truckId)
    .where('businessDate', '=', today)
    .where('closedAt', 'is not', null)
    .executeTakeFirst();
  for (let dayOffset = closedRun ? 1 : 0; dayOffset <= 7; dayOffset++) {
    const date = addDays(today, dayOffset);
    const route = routes.find(({ weekdays }) => weekdays.includes(String(getWeekday(date))));
    if (route) {
      return { ...route, date };
    }
  }
  return null;
}

async function sumLinesByProductId(
  reader: Reader,
  orderIds: TableQuery<'orders', { id: string }>,
): Promise<Map<string, Quantity>> {
  const totals = await reader
    .selectFrom('orderLines')
    .innerJoin('products', 'products.id', 'orderLines.productId')
    .select((eb) => ['productId', eb.fn.sum<number>('quantity').as('quantity')])
    .where('orderId', 'in', orderIds)
    .where('products.archivedAt', 'is', null)
    .groupBy('productId')
    .execute();
  return new Map(totals.map((total) => [total.productId, total.quantity]));
}

/** Null when the truck has no route or needs nothing. */
export async function findLoadSuggestion(
  { reader }: Session,
  { warehouseId, truckId, today }: { warehouseId: string; truckId: string; today: BusinessDate },
): Promise<LoadSuggestion | null> {
  const route = await findNextRoute(reader, truckId, today);
  if (!route) {
    return null;
  }
  const runIds = reader
    .selectFrom('routeRuns')
    .select('id')
    .where('routeId', '=', route.id)
    .where('closedAt', 'is not', null)
    .orderBy('startedAt', 'desc')
    .limit(SAMPLED_RUN_COUNT);
  const customerIds = reader
    .selectFrom('routeStops')
    .select('customerId')
    .where('routeId', '=', route.id)
    .where('removedAt', 'is', null);
  // Delivered pre-orders are left out of the usual sales, because the pre-orders that are due are added.
  const invoiceIds = reader
    .selectFrom('orders')
    .select('id')
    .where('routeRunId', 'in', runIds)
    .where('kind', '=', 'invoice')
    .where('status', '!=', 'voided')
    .where('preorderId', 'is', null);
  const preorderIds = reader
    .selectFrom('orders')
    .select('id')
    .where('status', '=', 'open')
    .where('customerId', 'in', customerIds)
    .where('kind', '=', 'preorder')
    .where('deliveryDate', '<=', route.date);

  const lines = buildSuggestedLoad({
    sold: await sumLinesByProductId(reader, invoiceIds),
    runCount: (await runIds.execute()).length,
    preordered: await sumLinesByProductId(reader, preorderIds),
    truckStock: await getStockByProductId(reader, truckId),
    warehouseStock: await getStockByProductId(reader, warehouseId),
  }).slice(0, MAX_LINES_PER_DOCUMENT);
  const preorderCount = (await preorderIds.execute()).length;
  return lines.length === 0 ? null : { date: route.date, routeName: route.name, preorderCount, lines };
}
