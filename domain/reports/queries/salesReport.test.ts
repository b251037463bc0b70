import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildProductFields, unwrapResult } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { runOnBothDatabases, tabulateRows } from '@carreta/dev/testing/reports';
import { backdateSession, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import {
  buildInvoiceInput,
  createRouteScenario,
  sellUnits,
  type RouteScenario,
} from '@carreta/dev/testing/routeScenario';
import { preorderUnits, returnUnits } from '@carreta/dev/testing/salesActions';
import { issueInvoice, voidInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { createProduct } from '@carreta/mobile/services/entities/productService';
import { adjustStock } from '@carreta/mobile/services/entities/stockService';
import { expect } from 'vitest';

/** One invoice of 2 units of the scenario's product and 1 × 100 at 13%. Returns the taxed product's id. */
async function sellTwoProducts(scenario: RouteScenario) {
  const { admin, truckId } = scenario;
  const fields = buildProductFields({
    name: 'Café',
    sku: 'CF',
    price: '100',
    taxPercent: '13',
    taxRateCode: '08',
  });
  const productId = await createProduct(admin, fields, '60');
  await adjustStock(admin, {
    locationId: truckId,
    reason: 'Count',
    lines: [{ productId, quantityChange: 5000 }],
  });
  const input = buildInvoiceInput(scenario, 2);
  unwrapResult(
    await issueInvoice(admin, {
      ...input,
      lines: [...input.lines, { productId, quantity: 1000, discountPercent: '0' }],
    }),
  );
  return productId;
}

test('lists the days of the range, newest first', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(backdateSession(scenario.admin, 3), scenario, 1);
  await sellUnits(backdateSession(scenario.admin, 2), scenario, 2);
  await sellUnits(scenario.admin, scenario, 3);
  await sellUnits(scenario.admin, scenario, 4, 'credit');

  const { rows } = await runOnBothDatabases(scenario.admin, 'sales', { startDate: '2027-01-10' });

  expect(tabulateRows(rows, 'invoiceCount', 'salesCents')).toEqual([
    ['2027-01-12', 2, 70_00],
    ['2027-01-10', 1, 20_00],
  ]);
});

test('splits the tax by rate', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellTwoProducts(scenario);

  const { rows } = await runOnBothDatabases(scenario.admin, 'sales', { grouping: 'taxRate' });

  expect(tabulateRows(rows, 'subtotalCents', 'taxCents')).toEqual([
    ['13', 100_00, 13_00],
    ['0', 20_00, 0],
  ]);
});

test('ranks products by their sales', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellTwoProducts(scenario);

  const { rows } = await runOnBothDatabases(scenario.admin, 'sales', { grouping: 'product' });

  expect(tabulateRows(rows, 'productQuantity', 'salesCents')).toEqual([
    ['Café', 1000, 113_00],
    ['Agua Volcán 600 ml', 2000, 20_00],
  ]);
});

test.for(['day', 'product', 'customer', 'seller', 'taxRate', 'route', 'document'] as const)(
  'has the same totals by %s',
  async (grouping, { server }) => {
    const scenario = await createRouteScenario(server);
    await sellTwoProducts(scenario);

    const { totals } = await runOnBothDatabases(scenario.admin, 'sales', { grouping });

    expect(totals).toMatchObject({
      invoiceCount: 1,
      subtotalCents: 120_00,
      taxCents: 13_00,
      salesCents: 133_00,
    });
  },
);

test("limits a product's invoices to that product's lines", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const product = await sellTwoProducts(scenario);

  const report = await runOnBothDatabases(scenario.admin, 'sales', {
    grouping: 'document',
    filters: { product },
  });

  expect(tabulateRows(report.rows, 'salesCents')).toEqual([['F01-000001', 113_00]]);
  expect(report.totals.invoiceCount).toBe(1);
});

test('counts an invoice once among the products of one tax rate', async ({ server }) => {
  const scenario = await createRouteScenario(server, { product: { taxPercent: '13', taxRateCode: '08' } });
  await sellTwoProducts(scenario);

  const { totals } = await runOnBothDatabases(scenario.admin, 'sales', {
    grouping: 'product',
    filters: { taxRate: '13' },
  });

  expect(totals.invoiceCount).toBe(1);
});

test('subtracts credit notes', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await returnUnits(scenario.admin, await sellUnits(scenario.admin, scenario, 5), 2);

  const { totals } = await runOnBothDatabases(scenario.admin, 'sales');

  expect(totals).toMatchObject({ invoicedCents: 50_00, creditedCents: 20_00, salesCents: 30_00 });
});

test('leaves out a voided invoice', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await voidInvoice(scenario.admin, await sellUnits(scenario.admin, scenario, 5), 'Wrong customer');

  expect((await runOnBothDatabases(scenario.admin, 'sales')).rows).toEqual([]);
});

test('leaves out a pre-order', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await preorderUnits(scenario.admin, scenario, 5);

  expect((await runOnBothDatabases(scenario.admin, 'sales')).rows).toEqual([]);
});

test('finds the invoices behind the row of walk-in customers', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.admin, scenario, 1);
  await issueInvoice(scenario.admin, { ...buildInvoiceInput(scenario, 2), customerId: null });

  const { rows } = await runOnBothDatabases(scenario.admin, 'sales', {
    grouping: 'document',
    filters: { customer: 'none' },
  });

  expect(tabulateRows(rows, 'salesCents')).toEqual([['F01-000002', 20_00]]);
});

test('filters by route', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 1);
  await startScenarioRun(scenario);
  await sellUnits(scenario.seller, scenario, 2);
  await synchronizeSessions(scenario.seller);

  const { totals } = await runOnBothDatabases(scenario.admin, 'sales', {
    filters: { route: scenario.routeId },
  });

  expect(totals.salesCents).toBe(20_00);
});

test('totals the documents beyond the row limit too', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.admin, scenario, 1);
  await sellUnits(scenario.admin, scenario, 2);

  const report = await runOnBothDatabases(scenario.admin, 'sales', {
    grouping: 'document',
    documentLimit: 1,
  });

  expect(report).toMatchObject({
    totals: { salesCents: 30_00 },
    rows: [{ figures: { salesCents: 20_00 } }],
    hasMoreRows: true,
  });
});
