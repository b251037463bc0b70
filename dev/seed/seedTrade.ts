import type { BusinessDate } from '@carreta/domain/models/primitives';
import { addDays, getWeekday } from '@carreta/domain/utils/dates';
import { createCreditOverride } from '@carreta/mobile/services/entities/creditOverrideService';
import { savePreorder } from '@carreta/mobile/services/entities/preorderService';
import { approveSettlement } from '@carreta/mobile/services/entities/settlementService';
import type { DemoCompany, DemoRoute } from './demoCompany';
import { getItemAt } from '@carreta/domain/utils/collections';
import { enableDemoEBilling } from './seedEBilling';
import { seedRouteRun, seedSettlement } from './seedRouteRun';
import { loadTruck, restockWarehouse } from './seedStock';
import { buildUsualLines } from './seedVisit';
import { synchronizeSessions } from '../testing/accounts';
import { unwrapResult } from '../testing/builders';

const HOUR_MS = 3_600_000;
const SUNDAY = 0;
const MONDAY = 1;
const THURSDAY = 4;
/** How far the first sellers have come today. The others have not started. */
const TODAY_PROGRESS = [0.5, 0.75];

export function getCostaRicaTimeMs(date: BusinessDate, hour: number): number {
  return Date.parse(`${date}T00:00:00-06:00`) + hour * HOUR_MS;
}

function filterRoutesByDate(routes: readonly DemoRoute[], date: BusinessDate): DemoRoute[] {
  return routes.filter((route) => route.weekdays.includes(String(getWeekday(date))));
}

/** The office approves the closings before yesterday's and loads the trucks. */
async function prepareTrucks(company: DemoCompany, date: BusinessDate): Promise<void> {
  const { admin, sellers } = company;
  const sellerSessions = sellers.map((seller) => seller.session);
  await synchronizeSessions(...sellerSessions, admin);
  const settlements = await admin.reader
    .selectFrom('routeSettlements')
    .select('id')
    .where('approvedAt', 'is', null)
    .where('businessDate', '<', addDays(date, -1))
    .orderBy('occurredAt')
    .execute();
  for (const { id } of settlements) {
    await approveSettlement(admin, id);
  }
  for (const { truckId } of sellers) {
    await loadTruck(company, truckId);
  }
  await synchronizeSessions(admin, ...sellerSessions);
}

export async function seedPastDay(
  company: DemoCompany,
  routes: readonly DemoRoute[],
  date: BusinessDate,
): Promise<void> {
  const weekday = getWeekday(date);
  company.clock.setTime(getCostaRicaTimeMs(date, 6));
  if (weekday === MONDAY) {
    await restockWarehouse(company);
  }
  if (weekday === MONDAY || weekday === THURSDAY) {
    await prepareTrucks(company, date);
  }
  for (const route of weekday === SUNDAY ? [] : filterRoutesByDate(routes, date)) {
    const shift = {
      startTimeMs: getCostaRicaTimeMs(date, 7),
      endTimeMs: getCostaRicaTimeMs(date, 15),
      progress: 1,
    };
    await seedSettlement(company, route.seller, await seedRouteRun(company, route, shift));
  }
}

/** The last two stops of each route have a pre-order for the route's next day. */
export async function seedPreorders(
  { random }: DemoCompany,
  routes: readonly DemoRoute[],
  today: BusinessDate,
): Promise<void> {
  for (const deliveryDate of [today, addDays(today, 2)]) {
    for (const { seller, customers } of filterRoutesByDate(routes, deliveryDate)) {
      for (const customer of customers.slice(-2)) {
        unwrapResult(
          await savePreorder(seller.session, {
            customerId: customer.id,
            lines: buildUsualLines(random, customer),
            deliveryDate,
          }),
        );
      }
    }
  }
}

/** Fits today's work between midnight and nowMs, whatever the hour. */
export async function seedToday(
  company: DemoCompany,
  routes: readonly DemoRoute[],
  today: BusinessDate,
  nowMs: number,
): Promise<void> {
  const startTimeMs = Math.max(getCostaRicaTimeMs(today, 0), nowMs - 4 * HOUR_MS);
  const todayRoutes = filterRoutesByDate(routes, today);
  company.clock.setTime(startTimeMs);
  await enableDemoEBilling(company);
  await prepareTrucks(company, today);
  for (const [index, progress] of TODAY_PROGRESS.entries()) {
    await seedRouteRun(company, getItemAt(todayRoutes, index), { startTimeMs, endTimeMs: nowMs, progress });
  }

  const { session } = getItemAt(company.sellers, 1);
  const debtor = await session.reader
    .selectFrom('customers')
    .select('id')
    .orderBy('balanceCents', 'desc')
    .executeTakeFirstOrThrow();
  await createCreditOverride(session, {
    customerId: debtor.id,
    amountCents: 25_000_00,
    reason: 'Pedido para las fiestas patronales',
  });
}
