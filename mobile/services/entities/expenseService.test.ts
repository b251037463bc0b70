import { addTestUser, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { unwrapResult } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { buildExpenseInput, closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { recordExpense, voidExpense } from './expenseService';
import { getExpenseOrigin } from '../queries/expenseQueries';

async function createExpenseScenario(server) {
  const scenario = await createRouteScenario(server);
  const runId = await startScenarioRun(scenario, { openingCashCents: 100_00 });
  const expenseId = unwrapResult(await recordExpense(scenario.seller, buildExpenseInput(scenario)));
  await synchronizeSessions(scenario.seller, scenario.admin);
  return { ...scenario, runId, expenseId };
}

test('refuses route cash without an open run', async ({ server }) => {
  const scenario = await createRouteScenario(server);

  const result = await recordExpense(
    scenario.seller,
    buildExpenseInput(scenario, { paidFrom: 'route_cash' }),
  );

  expect(result).toEqual({ ok: false, error: { code: 'no_open_route_run' } });
});

test('returns a voided expense to the expected cash', async ({ server }) => {
  const { seller, runId, expenseId } = await createExpenseScenario(server);

  await voidExpense(seller, expenseId);
  await closeBalancedRun(seller, runId);

  expect((await seller.reader.getRow('routeSettlements', runId)).expectedCashCents).toBe(100_00);
});

test("rejects an expense on another seller's run", async ({ server }) => {
  const scenario = await createExpenseScenario(server);
  const otherSeller = await addTestUser(server, scenario.admin);
  const { truckId, routeId, ...fields } = buildExpenseInput(scenario);

  const outcome = await pushRawCommand(otherSeller, 'recordExpense', {
    id: randomUUID(),
    ...fields,
    origin: { truckId, routeId, routeRunId: scenario.runId },
  });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test("rejects the void of another seller's expense", async ({ server }) => {
  const { admin, expenseId } = await createExpenseScenario(server);

  const outcome = await pushRawCommand(await addTestUser(server, admin), 'voidExpense', { id: expenseId });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test.for([
  ['seller', 'rejected'],
  ['admin', 'applied'],
])('a void by the %s after closing is %s', async ([role, status], { server }) => {
  const scenario = await createExpenseScenario(server);
  await closeBalancedRun(scenario.seller, scenario.runId);
  await synchronizeSessions(scenario.seller);

  const outcome = await pushRawCommand(scenario[role], 'voidExpense', { id: scenario.expenseId });

  expect(outcome).toMatchObject({ status });
});

test("offers an administrator the company's only truck", async ({ server }) => {
  const { admin, truckId } = await createRouteScenario(server);

  expect((await getExpenseOrigin(admin)).truckId).toBe(truckId);
});
