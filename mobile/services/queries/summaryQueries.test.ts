import { test } from '@carreta/dev/testing/fixtures';
import { backdateSession, closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { collectCents, preorderUnits, returnUnits } from '@carreta/dev/testing/salesActions';
import { addDays, getBusinessDate } from '@carreta/domain/utils/dates';
import { expect } from 'vitest';
import {
  getSalesSince,
  sumCollectionsByMethod,
  sumOpenPreorders,
  sumUnappliedCredit,
  sumUnapprovedCash,
} from './summaryQueries';

function getYesterday({ runtime }) {
  return addDays(getBusinessDate(runtime.getTime(), 'America/Costa_Rica'), -1);
}

test('collections leave out what was paid at a sale', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  await sellUnits(seller, scenario, 1, 'cash');
  await sellUnits(seller, scenario, 5, 'credit');
  await collectCents(seller, scenario, 30_00);

  const collections = await sumCollectionsByMethod(seller, getYesterday(seller));

  expect(collections).toEqual({ totalCents: 30_00, subtotals: [{ key: 'transfer', totalCents: 30_00 }] });
});

test('open pre-orders are split by delivery date', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  await preorderUnits(seller, scenario, 3, '2099-01-11');
  await preorderUnits(seller, scenario, 1, '2099-01-09');
  await preorderUnits(seller, scenario, 2, '2099-01-10');

  const { subtotals } = await sumOpenPreorders(seller, '2099-01-10');

  expect(subtotals).toEqual([
    { key: 'late', totalCents: 10_00 },
    { key: 'today', totalCents: 20_00 },
    { key: 'upcoming', totalCents: 30_00 },
  ]);
});

test("a customer's sales are net of returns", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller, customerId } = scenario;
  await returnUnits(seller, await sellUnits(seller, scenario, 5), 2);

  const sales = await getSalesSince(seller, { dimension: 'customer', id: customerId }, getYesterday(seller));

  expect(sales).toEqual({ invoiceCount: 1, totalCents: 30_00 });
});

test("a customer's sales leave out invoices before startDate", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller, customerId } = scenario;
  await sellUnits(backdateSession(seller, 2), scenario, 5);

  const sales = await getSalesSince(seller, { dimension: 'customer', id: customerId }, getYesterday(seller));

  expect(sales).toEqual({ invoiceCount: 0, totalCents: 0 });
});

test('a return on a paid invoice counts as unapplied credit', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  await returnUnits(seller, await sellUnits(seller, scenario, 5), 2);

  expect(await sumUnappliedCredit(seller)).toBe(20_00);
});

test("one closing's surplus does not hide another's shortage", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  for (const countedCashCents of [90_00, 110_00]) {
    const routeRunId = await startScenarioRun(scenario, { openingCashCents: 100_00 });
    await closeBalancedRun(scenario.seller, routeRunId, { countedCashCents, note: 'Vuelto' });
  }

  const cash = await sumUnapprovedCash(scenario.seller);

  expect(cash).toEqual({
    settlementCount: 2,
    countedCents: 200_00,
    shortageCents: 10_00,
    overageCents: 10_00,
  });
});
