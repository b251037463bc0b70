import { getRunCashFlow } from '@carreta/domain/queries/routeRuns';
import { calculateExpectedCash, sumAmounts } from '@carreta/domain/rules/routeCash';
import type { ExpenseInput } from '@carreta/mobile/services/entities/expenseService';
import { startRouteRun, type RouteRunInput } from '@carreta/mobile/services/entities/routeRunService';
import { closeRouteRun, type SettlementInput } from '@carreta/mobile/services/entities/settlementService';
import type { Session } from '@carreta/mobile/services/session/session';
import { unwrapResult } from './builders';
import type { RouteScenario } from './routeScenario';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Starts the scenario's route on the seller's phone without syncing, and returns the run's id. */
export async function startScenarioRun(
  { seller, routeId, truckId }: RouteScenario,
  overrides: Partial<RouteRunInput> = {},
): Promise<string> {
  return unwrapResult(await startRouteRun(seller, { routeId, truckId, openingCashCents: 0, ...overrides }));
}

/** Closes a run with exactly the expected cash, without syncing. */
export async function closeBalancedRun(
  session: Session,
  routeRunId: string,
  overrides: Partial<SettlementInput> = {},
): Promise<void> {
  const cashFlow = await getRunCashFlow(session.reader, await session.reader.getRow('routeRuns', routeRunId));
  const countedCashCents = calculateExpectedCash(cashFlow, sumAmounts(overrides.deposits ?? []));
  unwrapResult(await closeRouteRun(session, { routeRunId, countedCashCents, ...overrides }));
}

/** By default, fuel for 5 paid from route cash. */
export function buildExpenseInput(
  { truckId, routeId }: RouteScenario,
  overrides: Partial<ExpenseInput> = {},
): ExpenseInput {
  return {
    category: 'fuel',
    amountCents: 5_00,
    paidFrom: 'route_cash',
    truckId,
    routeId,
    note: null,
    photoId: null,
    ...overrides,
  };
}

/** The same phone on an earlier day, for arranging history. Sync through the original session. */
export function backdateSession(session: Session, dayCount: number): Session {
  const getTime = (): Date => new Date(session.runtime.getTime().getTime() - dayCount * DAY_MS);
  return { ...session, runtime: { ...session.runtime, getTime } };
}
