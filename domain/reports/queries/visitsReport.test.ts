import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildCustomerFields, unwrapResult } from '@carreta/dev/testing/builders';
import { test, type TestServer } from '@carreta/dev/testing/fixtures';
import { runOnBothDatabases, tabulateRows } from '@carreta/dev/testing/reports';
import { startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { preorderUnits, returnUnits } from '@carreta/dev/testing/salesActions';
import { createCustomer } from '@carreta/mobile/services/entities/customerService';
import { cancelInvoiceByCreditNote } from '@carreta/mobile/services/entities/returnService';
import { recordVisit } from '@carreta/mobile/services/entities/routeRunService';
import { expect } from 'vitest';

/** Five stops: two invoices at one, a pre-order, a closed shop, a skipped stop and a pending one. */
async function createRunWithEveryOutcome(server: TestServer) {
  const scenario = await createRouteScenario(server);
  const { admin, seller, routeId } = scenario;
  const addStop = (name: string) => createCustomer(admin, buildCustomerFields({ name }), routeId);
  const preorderCustomerId = await addStop('Soda El Parque');
  const closedCustomerId = await addStop('Bar La Cima');
  const skippedCustomerId = await addStop('Súper Mercedes');
  await addStop('Licorera Barva');
  await synchronizeSessions(admin, seller);
  const routeRunId = await startScenarioRun(scenario);
  await sellUnits(seller, scenario, 1);
  await sellUnits(seller, scenario, 1);
  await preorderUnits(seller, { ...scenario, customerId: preorderCustomerId }, 1);
  await recordVisit(seller, {
    routeRunId,
    customerId: closedCustomerId,
    status: 'no_sale',
    reason: 'closed',
    note: null,
  });
  await recordVisit(seller, {
    routeRunId,
    customerId: skippedCustomerId,
    status: 'skipped',
    reason: 'no_time',
    note: null,
  });
  return { seller, closedCustomerId };
}

test('counts each stop under its outcome', async ({ server }) => {
  const { seller } = await createRunWithEveryOutcome(server);

  const { totals } = await runOnBothDatabases(seller, 'visits');

  expect(totals).toEqual({
    plannedCount: 5,
    unplannedCount: 0,
    visitedCount: 3,
    soldCount: 1,
    otherVisitCount: 1,
    noSaleCount: 1,
    skippedCount: 1,
    pendingCount: 1,
    effectivenessPercent: 33.3,
  });
});

test('counts no sale for an invoice that a credit note cancelled', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await startScenarioRun(scenario);
  const orderId = await sellUnits(scenario.seller, scenario, 2);
  unwrapResult(await cancelInvoiceByCreditNote(scenario.seller, orderId, 'Refused'));

  const { totals } = await runOnBothDatabases(scenario.seller, 'visits');

  expect(totals).toMatchObject({ visitedCount: 1, soldCount: 0 });
});

test('counts a sale for an invoice with a return', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await startScenarioRun(scenario);
  await returnUnits(scenario.seller, await sellUnits(scenario.seller, scenario, 2), 1);

  const { totals } = await runOnBothDatabases(scenario.seller, 'visits');

  expect(totals.soldCount).toBe(1);
});

test('counts the reasons of visits without a sale', async ({ server }) => {
  const { seller } = await createRunWithEveryOutcome(server);

  const { breakdown } = await runOnBothDatabases(seller, 'visits');

  expect(tabulateRows(breakdown, 'noSaleCount')).toEqual([['closed', 1]]);
});

test('links an itemized visit to its customer', async ({ server }) => {
  const { seller, closedCustomerId } = await createRunWithEveryOutcome(server);

  const { rows } = await runOnBothDatabases(seller, 'visits', {
    grouping: 'document',
    filters: { customer: closedCustomerId },
  });

  expect(rows).toMatchObject([{ name: 'Bar La Cima', document: { targetId: closedCustomerId } }]);
});
