import { addTestUser, signInOnNewDevice, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { buildExpenseInput, closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { getVisitId } from '@carreta/domain/models/visit';
import { getRunCashFlow } from '@carreta/domain/queries/routeRuns';
import { calculateCashFlow } from '@carreta/domain/rules/routeCash';
import { expect } from 'vitest';
import { recordExpense } from './expenseService';
import { recordPayment } from './paymentService';
import { closeRouteRun } from './settlementService';

const FORTY_DAYS_MS = 40 * 24 * 60 * 60 * 1000;

function buildClosingPayload(routeRunId) {
  return {
    routeRunId,
    number: 'L09-000001',
    skippedCustomerIds: [],
    skipReason: 'no_time',
    counts: [],
    unloadWarehouseId: null,
    cashFlow: calculateCashFlow(0, [], []),
    deposits: [],
    countedCashCents: 0,
    note: null,
  };
}

test("stores the expected cash of the run's documents", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller, customerId } = scenario;
  const runId = await startScenarioRun(scenario, { openingCashCents: 200_00 });
  await sellUnits(seller, scenario, 5);
  await sellUnits(seller, scenario, 4, 'credit');
  await recordPayment(seller, { customerId, method: 'cash', amountCents: 30_00 });
  await recordExpense(seller, buildExpenseInput(scenario, { amountCents: 20_00 }));

  await closeBalancedRun(seller, runId, { deposits: [{ amountCents: 100_00, reference: '5521' }] });
  await synchronizeSessions(seller, admin);

  expect(await admin.reader.getRow('routeSettlements', runId)).toMatchObject({
    cashSalesCents: 50_00,
    cashCollectionsCents: 30_00,
    cashExpensesCents: 20_00,
    depositsCents: 100_00,
    expectedCashCents: 160_00,
  });
});

test('refuses a cash difference without a note', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const routeRunId = await startScenarioRun(scenario, { openingCashCents: 200_00 });

  const result = await closeRouteRun(scenario.seller, { routeRunId, countedCashCents: 190_00 });

  expect(result).toEqual({ ok: false, error: { code: 'note_required', differenceCents: -10_00 } });
});

test('skips the pending stops at closing', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const runId = await startScenarioRun(scenario);

  await closeBalancedRun(scenario.seller, runId, { skipReason: 'no_access' });

  expect(await scenario.seller.reader.getRow('visits', getVisitId(runId, scenario.customerId))).toMatchObject(
    { status: 'skipped', reason: 'no_access' },
  );
});

test('dates a late closing on the day of its run', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const runId = await startScenarioRun(scenario);
  server.clock.setTime('2027-01-13T13:00:00Z');

  await closeBalancedRun(scenario.seller, runId);

  expect((await scenario.seller.reader.getRow('routeSettlements', runId)).businessDate).toBe('2027-01-12');
});

test('keeps the first of two closings of a run', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller } = scenario;
  const runId = await startScenarioRun(scenario);
  await closeBalancedRun(seller, runId);
  await synchronizeSessions(seller);

  await pushRawCommand(seller, 'closeRouteRun', buildClosingPayload(runId));
  await synchronizeSessions(admin);

  expect((await admin.reader.getRow('routeSettlements', runId)).number).toBe('L02-000001');
});

test('flags a closing that omits a cash sale', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller } = scenario;
  const runId = await startScenarioRun(scenario);
  await sellUnits(seller, scenario, 5);
  await synchronizeSessions(seller);

  await pushRawCommand(seller, 'closeRouteRun', buildClosingPayload(runId));
  await synchronizeSessions(admin);

  expect(await admin.reader.selectFrom('reviewItems').selectAll().execute()).toMatchObject([
    { kind: 'cash_mismatch', amountCents: 50_00 },
  ]);
});

test("rejects the closing of another seller's run", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const runId = await startScenarioRun(scenario);
  await synchronizeSessions(scenario.seller);
  const otherSeller = await addTestUser(server, scenario.admin);

  const outcome = await pushRawCommand(otherSeller, 'closeRouteRun', buildClosingPayload(runId));

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test('rejects an approval by a seller', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const id = await startScenarioRun(scenario);
  await closeBalancedRun(scenario.seller, id);
  await synchronizeSessions(scenario.seller);

  const outcome = await pushRawCommand(scenario.seller, 'approveSettlement', { id });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test('delivers the cash documents of an old open run in a snapshot', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const runId = await startScenarioRun(scenario);
  await sellUnits(scenario.seller, scenario, 5);
  await recordExpense(scenario.seller, buildExpenseInput(scenario, { amountCents: 20_00 }));
  await synchronizeSessions(scenario.seller);
  server.clock.advanceTime(FORTY_DAYS_MS);

  const { reader } = await signInOnNewDevice(server, scenario.seller.email);

  expect(await getRunCashFlow(reader, await reader.getRow('routeRuns', runId))).toMatchObject({
    cashSalesCents: 50_00,
    cashExpensesCents: 20_00,
  });
});

test.for(['routeRuns', 'stockCounts', 'visits'])(
  'delivers the %s of an old unapproved run in a snapshot',
  async (table, { server }) => {
    const scenario = await createRouteScenario(server);
    await closeBalancedRun(scenario.seller, await startScenarioRun(scenario));
    await synchronizeSessions(scenario.seller);
    server.clock.advanceTime(FORTY_DAYS_MS);

    const { reader } = await signInOnNewDevice(server, scenario.admin.email);

    expect(await reader.selectFrom(table).select('id').execute()).toHaveLength(1);
  },
);

test("approves an administrator's settlement at closing", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin } = scenario;
  const runId = await startScenarioRun({ ...scenario, seller: admin });

  await closeBalancedRun(admin, runId);
  await synchronizeSessions(admin);

  expect(await admin.reader.getRow('routeSettlements', runId)).toMatchObject({ approvedBy: admin.userId });
});
