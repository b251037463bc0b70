import { createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { buildTestRequest, tabulateRows } from '@carreta/dev/testing/reports';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { runReportEndpoint } from '@carreta/domain/api/reports';
import { transferStock } from '@carreta/mobile/services/entities/stockService';
import { createTruck } from '@carreta/mobile/services/entities/truckService';
import { expect } from 'vitest';

test("answers a seller's request for a colleague's rows with their own", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller } = scenario;
  await sellUnits(admin, scenario, 7);
  await sellUnits(seller, scenario, 2);
  await synchronizeSessions(admin, seller);
  const request = buildTestRequest('sales', { grouping: 'seller', filters: { seller: admin.userId } });

  const { rows } = await seller.api.sendRequest(runReportEndpoint, request);

  expect(tabulateRows(rows, 'salesCents')).toEqual([['Luis Mora', 20_00]]);
});

test.for(['margin', 'stock', 'lowStock'] as const)(
  'refuses the %s report to a seller',
  async (kind, { server }) => {
    const { seller } = await createRouteScenario(server);

    await expect(seller.api.sendRequest(runReportEndpoint, buildTestRequest(kind))).rejects.toMatchObject({
      status: 403,
    });
  },
);

test('shows a seller nothing of a truck that they never used', async ({ server }) => {
  const { admin, seller, warehouseId, productId } = await createRouteScenario(server);
  const truck = await createTruck(admin, {
    name: 'Truck B',
    plate: 'CL 301277',
    sellerId: null,
    archivedAt: null,
  });
  await transferStock(admin, {
    fromLocationId: warehouseId,
    toLocationId: truck,
    lines: [{ productId, quantity: 5000 }],
  });
  await synchronizeSessions(admin);

  const { rows } = await seller.api.sendRequest(
    runReportEndpoint,
    buildTestRequest('reconciliation', { filters: { truck } }),
  );

  expect(rows).toEqual([]);
});

test("shows nothing of another company's truck", async ({ server }) => {
  const { truckId } = await createRouteScenario(server);
  const otherAdmin = await createTestCompany(server);

  const { rows } = await otherAdmin.api.sendRequest(
    runReportEndpoint,
    buildTestRequest('stock', { filters: { location: truckId } }),
  );

  expect(rows).toEqual([]);
});

test.for([
  { title: 'a reversed range', overrides: { startDate: '2027-01-13' } },
  { title: 'a range above a year', overrides: { startDate: '2026-01-01' } },
  { title: 'a malformed date', overrides: { startDate: 'yesterday' } },
  { title: 'a grouping that the report lacks', overrides: { grouping: 'method' } },
] as const)('refuses $title', async ({ overrides }, { server }) => {
  const admin = await createTestCompany(server);

  await expect(
    admin.api.sendRequest(runReportEndpoint, buildTestRequest('sales', overrides)),
  ).rejects.toMatchObject({ status: 400 });
});
