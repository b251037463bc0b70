import { signInOnNewDevice, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { buildTestRequest, runOnBothDatabases, tabulateRows } from '@carreta/dev/testing/reports';
import { backdateSession } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits, type RouteScenario } from '@carreta/dev/testing/routeScenario';
import { collectCents } from '@carreta/dev/testing/salesActions';
import { getDayRange } from '@carreta/domain/reports/dateRanges';
import { expect } from 'vitest';
import { loadReport } from './reportService';
import { updateRoute } from '../entities/routeService';
import { updateTruck } from '../entities/truckService';

async function unassignSeller({ admin, seller, routeId, truckId }: RouteScenario) {
  await synchronizeSessions(seller);
  await updateRoute(admin, routeId, { sellerId: null });
  await updateTruck(admin, truckId, { sellerId: null });
  await synchronizeSessions(admin, seller);
}

test("reads a range before the phone's history from the server", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(backdateSession(scenario.admin, 60), scenario, 3);
  await synchronizeSessions(scenario.admin);
  const newPhone = await signInOnNewDevice(server, scenario.admin.email);

  const report = await loadReport(newPhone, buildTestRequest('sales', { startDate: '2026-11-01' }));

  expect(report).toMatchObject({ source: 'server', totals: { salesCents: 30_00 } });
});

test('computes a past balance of an old open invoice on the phone', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(backdateSession(scenario.admin, 60), scenario, 10, 'credit');
  await collectCents(backdateSession(scenario.admin, 50), scenario, 20_00);
  await collectCents(scenario.admin, scenario, 30_00);
  await synchronizeSessions(scenario.admin);
  const newPhone = await signInOnNewDevice(server, scenario.admin.email);

  const { totals } = await runOnBothDatabases(newPhone, 'receivables', getDayRange('2027-01-05'));

  expect(totals.dueCents).toBe(80_00);
});

test('includes in a past balance an old invoice that was paid since', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(backdateSession(scenario.admin, 60), scenario, 10, 'credit');
  await collectCents(scenario.admin, scenario, 100_00);
  await synchronizeSessions(scenario.admin);
  const newPhone = await signInOnNewDevice(server, scenario.admin.email);

  const { totals } = await loadReport(newPhone, buildTestRequest('receivables', getDayRange('2027-01-05')));

  expect(totals.dueCents).toBe(100_00);
});

test("leaves a colleague's invoices to the seller's customer out of the seller's sales", async ({
  server,
}) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.admin, scenario, 7);
  await synchronizeSessions(scenario.admin);
  await sellUnits(scenario.seller, scenario, 2);

  expect((await runOnBothDatabases(scenario.seller, 'sales')).totals.salesCents).toBe(20_00);
});

test('names a customer who was reassigned after the sale', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 2);
  await unassignSeller(scenario);

  const { rows } = await runOnBothDatabases(scenario.seller, 'sales', { grouping: 'customer' });

  expect(tabulateRows(rows, 'salesCents')).toEqual([['Pulpería La Esquina', 20_00]]);
});

test("reconciles a seller's former truck only for the days that they used it", async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  await sellUnits(scenario.seller, scenario, 2);
  await unassignSeller(scenario);
  server.clock.setTime('2027-01-13T15:00:00Z');
  await sellUnits(scenario.admin, scenario, 7);
  await synchronizeSessions(scenario.admin);

  const report = await loadReport(
    scenario.seller,
    buildTestRequest('reconciliation', { endDate: '2027-01-13' }),
  );

  expect(report).toMatchObject({ source: 'server', totals: { soldQuantity: 2000, closingQuantity: 18_000 } });
});

test("refuses a cost report on a seller's phone", async ({ server }) => {
  const { seller } = await createRouteScenario(server);

  await expect(loadReport(seller, buildTestRequest('margin'))).rejects.toThrow('may not read the report');
});
