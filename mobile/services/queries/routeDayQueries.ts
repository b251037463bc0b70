import type { Reader } from '@carreta/domain/database/store';
import type { Order } from '@carreta/domain/models/order';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { Route } from '@carreta/domain/models/route';
import type { RouteRun } from '@carreta/domain/models/routeRun';
import type { RouteSettlement } from '@carreta/domain/models/routeSettlement';
import { listRunPayments } from '@carreta/domain/queries/routeRuns';
import { selectCreditNotes, selectInvoices } from '@carreta/domain/reports/documentFacts';
import { groupBy, indexById, sumBy } from '@carreta/domain/utils/collections';
import { getWeekday } from '@carreta/domain/utils/dates';
import { findOpenRouteRun, getCurrentOrigin } from './documentOrigin';
import { listNamedRows, type NamedRow } from './namedRows';
import { listRoutes, type RouteListItem } from './routeQueries';
import { listPlannedStops, listRunStops, type Stop } from './stopQueries';
import type { Session } from '../session/session';

export interface StopSummary extends Stop {
  /** Invoiced during the run, less its credit notes. */
  soldCents: number;
  overdueCents: number;
  duePreorderCount: number;
  lastSaleDate: BusinessDate | null;
}

export interface RouteDay {
  /** The open run, or else the last one that the user ran today. Null before the day starts. */
  run: RouteRun | null;
  /** Set once the run is closed. */
  settlement: RouteSettlement | null;
  /** The run's route or, before the day starts, the user's route for today's weekday. */
  route: RouteListItem | null;
  availableRoutes: RouteListItem[];
  stops: StopSummary[];
  soldCents: number;
  collectedCents: number;
}

async function findCurrentRun({ reader, userId }: Session, today: BusinessDate): Promise<RouteRun | null> {
  const lastRunToday = reader
    .selectFrom('routeRuns')
    .selectAll()
    .where('sellerId', '=', userId)
    .where('businessDate', '=', today)
    .orderBy('startedAt', 'desc');
  return (await findOpenRouteRun(reader, userId)) ?? (await lastRunToday.executeTakeFirst()) ?? null;
}

type RunSale = Pick<Order, 'customerId' | 'totalCents'>;

/** The run's invoices, and its credit notes with negative totals, as the sales report counts them. */
export async function listRunSales(reader: Reader, routeRunId: string): Promise<RunSale[]> {
  const columns = ['customerId', 'totalCents'] as const;
  const invoices = await selectInvoices(reader)
    .select(columns)
    .where('routeRunId', '=', routeRunId)
    .execute();
  const creditNotes = await selectCreditNotes(reader)
    .select(columns)
    .where('routeRunId', '=', routeRunId)
    .execute();
  return [...invoices, ...creditNotes.map((note) => ({ ...note, totalCents: -note.totalCents }))];
}

/** Net of refunds, as the collections report counts it. */
async function getCollectedCents(reader: Reader, routeRunId: string): Promise<number> {
  const payments = (await listRunPayments(reader, routeRunId)).filter(
    ({ reversedAt }) => reversedAt === null,
  );
  return sumBy(payments, ({ kind, amountCents }) => (kind === 'refund' ? -amountCents : amountCents));
}

async function summarizeStops(
  reader: Reader,
  stops: readonly Stop[],
  runSales: readonly RunSale[],
  today: BusinessDate,
): Promise<StopSummary[]> {
  const accounts = await reader
    .selectFrom('customers')
    .select((eb) => {
      const orders = eb.selectFrom('orders').whereRef('orders.customerId', '=', 'customers.id');
      const openOrders = orders.where('status', '=', 'open');
      return [
        'id',
        openOrders
          .select(({ fn }) => fn.sum<number>('balanceDueCents').as('sum'))
          .where('dueDate', '<', today)
          .as('overdueCents'),
        openOrders
          .select(({ fn }) => fn.countAll<number>().as('count'))
          .where('kind', '=', 'preorder')
          .where('deliveryDate', '<=', today)
          .as('duePreorderCount'),
        orders
          .select('businessDate')
          .where('kind', '=', 'invoice')
          .where('status', '!=', 'voided')
          .orderBy('occurredAt', 'desc')
          .limit(1)
          .as('lastSaleDate'),
      ];
    })
    .where(
      'id',
      'in',
      stops.map((stop) => stop.id),
    )
    .execute();
  const accountsById = indexById(accounts);
  const salesByCustomerId = groupBy(runSales, (sale) => sale.customerId);
  return stops.map((stop) => {
    const account = accountsById.get(stop.id);
    return {
      ...stop,
      soldCents: sumBy(salesByCustomerId.get(stop.id) ?? [], (sale) => sale.totalCents),
      overdueCents: account?.overdueCents ?? 0,
      duePreorderCount: account?.duePreorderCount ?? 0,
      lastSaleDate: account?.lastSaleDate ?? null,
    };
  });
}

export async function getRouteDay(session: Session, today: BusinessDate): Promise<RouteDay> {
  const { reader, userId } = session;
  const availableRoutes = (await listRoutes(session)).filter((route) => route.archivedAt === null);
  const run = await findCurrentRun(session, today);
  if (!run) {
    const weekday = String(getWeekday(today));
    const route =
      availableRoutes.find(({ sellerId, weekdays }) => sellerId === userId && weekdays.includes(weekday)) ??
      null;
    const stops = await summarizeStops(reader, await listPlannedStops(reader, route?.id ?? null), [], today);
    return { run, settlement: null, route, availableRoutes, stops, soldCents: 0, collectedCents: 0 };
  }

  const sales = await listRunSales(reader, run.id);
  return {
    run,
    settlement: await reader.findRow('routeSettlements', run.id),
    route: availableRoutes.find((route) => route.id === run.routeId) ?? null,
    availableRoutes,
    stops: await summarizeStops(reader, await listRunStops(reader, run), sales, today),
    soldCents: sumBy(sales, (sale) => sale.totalCents),
    collectedCents: await getCollectedCents(reader, run.id),
  };
}

export interface RouteStartOptions {
  route: Route | null;
  trucks: NamedRow[];
  /** The route's truck, or else the user's own, or else the first. Null when the user has no truck. */
  defaultTruckId: string | null;
  /** Of the user's latest run, or 0. */
  previousOpeningCashCents: number;
}

export async function getRouteStartOptions(
  session: Session,
  routeId: string | null,
): Promise<RouteStartOptions> {
  const route = routeId === null ? null : await session.reader.getRow('routes', routeId);
  const trucks = await listNamedRows(session, 'trucks');
  const origin = await getCurrentOrigin(session.reader, session.userId);
  const defaultTruck =
    trucks.find(({ id }) => id === route?.truckId) ??
    trucks.find(({ id }) => id === origin.truckId) ??
    trucks[0];
  const previousRun = await session.reader
    .selectFrom('routeRuns')
    .select('openingCashCents')
    .where('sellerId', '=', session.userId)
    .orderBy('startedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    route,
    trucks,
    defaultTruckId: defaultTruck?.id ?? null,
    previousOpeningCashCents: previousRun?.openingCashCents ?? 0,
  };
}
