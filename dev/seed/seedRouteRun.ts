import { QUANTITY_SCALE } from '@carreta/domain/models/primitives';
import { getExpectedStock, getRunCashFlow } from '@carreta/domain/queries/routeRuns';
import { calculateExpectedCash } from '@carreta/domain/rules/routeCash';
import { recordExpense } from '@carreta/mobile/services/entities/expenseService';
import { startRouteRun } from '@carreta/mobile/services/entities/routeRunService';
import { closeRouteRun } from '@carreta/mobile/services/entities/settlementService';
import type { DemoCompany, DemoRoute, DemoSeller } from './demoCompany';
import { seedVisit } from './seedVisit';
import { unwrapResult } from '../testing/builders';

const EXPENSES = [
  { category: 'fuel', amountCents: 15_000_00, note: 'Diésel' },
  { category: 'fuel', amountCents: 12_000_00, note: 'Diésel' },
  { category: 'toll', amountCents: 1_250_00, note: 'Peaje' },
  { category: 'maintenance', amountCents: 8_500_00, note: 'Reparación de llanta' },
  { category: 'other', amountCents: 2_000_00, note: 'Parqueo' },
] as const;

interface Shift {
  startTimeMs: number;
  endTimeMs: number;
  /** The share of the stops that is visited by endTimeMs. */
  progress: number;
}

/** Starts the route and visits its stops. Returns the run's id. */
export async function seedRouteRun(
  { clock, random }: DemoCompany,
  route: DemoRoute,
  shift: Shift,
): Promise<string> {
  const { session, truckId } = route.seller;
  clock.setTime(shift.startTimeMs);
  const routeRunId = unwrapResult(
    await startRouteRun(session, { routeId: route.id, truckId, openingCashCents: 20_000_00 }),
  );
  if (random.getBoolean(0.6)) {
    unwrapResult(
      await recordExpense(session, {
        ...random.pickItem(EXPENSES),
        paidFrom: 'route_cash',
        truckId,
        routeId: route.id,
        photoId: null,
      }),
    );
  }

  const customers = route.customers.slice(0, Math.round(route.customers.length * shift.progress));
  for (const [index, customer] of customers.entries()) {
    clock.setTime(
      shift.startTimeMs + ((shift.endTimeMs - shift.startTimeMs) * (index + 1)) / customers.length,
    );
    await seedVisit(route.seller, random, routeRunId, customer);
  }
  return routeRunId;
}

/** Now and then a unit or a bill is missing. */
export async function seedSettlement(
  { random }: DemoCompany,
  { session, truckId }: DemoSeller,
  routeRunId: string,
): Promise<void> {
  const { reader } = session;
  const expectedCashCents = calculateExpectedCash(
    await getRunCashFlow(reader, await reader.getRow('routeRuns', routeRunId)),
    0,
  );
  const isCashShort = random.getBoolean(0.12);
  const [productId, quantity] = random.pickItem([...(await getExpectedStock(reader, truckId))]);
  const isStockShort = quantity > 0 && random.getBoolean(0.15);
  unwrapResult(
    await closeRouteRun(session, {
      routeRunId,
      countedCashCents: isCashShort ? expectedCashCents - 1_000_00 : expectedCashCents,
      note: isCashShort ? 'Di mal un vuelto' : null,
      countedQuantities: isStockShort ? { [productId]: quantity - QUANTITY_SCALE } : {},
    }),
  );
}
