import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { runOnBothDatabases, tabulateRows } from '@carreta/dev/testing/reports';
import { buildExpenseInput, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { buildInvoiceInput, createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import { recordExpense } from '@carreta/mobile/services/entities/expenseService';
import { issueInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { receiveStock } from '@carreta/mobile/services/entities/stockService';
import { expect } from 'vitest';

const OPTIONS = { unitCost: '4', product: { price: '6', taxPercent: '13', taxRateCode: '08' } } as const;

test.for([
  { grouping: 'route', name: 'Heredia Centro' },
  { grouping: 'truck', name: 'Truck A' },
] as const)('nets the expenses of a $grouping against its margin', async ({ grouping, name }, { server }) => {
  const scenario = await createRouteScenario(server, OPTIONS);
  await startScenarioRun(scenario);
  await sellUnits(scenario.seller, scenario, 10);
  await recordExpense(scenario.seller, buildExpenseInput(scenario, { amountCents: 5_00 }));
  await synchronizeSessions(scenario.seller);

  const { rows } = await runOnBothDatabases(scenario.admin, 'margin', { grouping });

  expect(tabulateRows(rows, 'marginCents', 'marginPercent', 'netCents')).toEqual([
    [name, 20_00, 33.3, 15_00],
  ]);
});

test('keeps expenses in a row apart from the products', async ({ server }) => {
  const scenario = await createRouteScenario(server, OPTIONS);
  await sellUnits(scenario.admin, scenario, 10);
  await recordExpense(scenario.admin, buildExpenseInput(scenario, { paidFrom: 'company' }));

  const { rows } = await runOnBothDatabases(scenario.admin, 'margin');

  expect(tabulateRows(rows, 'netCents')).toEqual([
    ['Agua Volcán 600 ml', 20_00],
    ['none', -5_00],
  ]);
});

test('uses the cost at the time of the sale', async ({ server }) => {
  const scenario = await createRouteScenario(server, OPTIONS);
  const { admin, warehouseId, productId } = scenario;
  await sellUnits(admin, scenario, 10);
  await receiveStock(admin, {
    warehouseId,
    supplierReference: null,
    lines: [{ productId, quantity: 60_000, unitCost: '9' }],
  });

  expect((await runOnBothDatabases(admin, 'margin')).totals.costCents).toBe(40_00);
});

test('gives back the cost of resaleable returns', async ({ server }) => {
  const scenario = await createRouteScenario(server, OPTIONS);
  await returnUnits(scenario.admin, await sellUnits(scenario.admin, scenario, 10), 2);

  const { totals } = await runOnBothDatabases(scenario.admin, 'margin');

  expect(totals).toMatchObject({ subtotalCents: 48_00, costCents: 32_00, lossCents: 0, netCents: 16_00 });
});

test('deducts damaged goods once, as a loss', async ({ server }) => {
  const scenario = await createRouteScenario(server, OPTIONS);
  await returnUnits(scenario.admin, await sellUnits(scenario.admin, scenario, 10), 2, 'damaged');

  const { totals } = await runOnBothDatabases(scenario.admin, 'margin', { grouping: 'document' });

  expect(totals).toMatchObject({ marginCents: 16_00, lossCents: 8_00, netCents: 8_00 });
});

test('charges the cost of free goods', async ({ server }) => {
  const scenario = await createRouteScenario(server, OPTIONS);
  const input = buildInvoiceInput(scenario, 10);
  const freeLine = { productId: scenario.productId, quantity: 1000, discountPercent: '100' };
  await issueInvoice(scenario.admin, { ...input, lines: [...input.lines, freeLine] });

  const { totals } = await runOnBothDatabases(scenario.admin, 'margin');

  expect(totals).toMatchObject({ subtotalCents: 60_00, costCents: 44_00 });
});
