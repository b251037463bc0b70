import { readFile } from 'node:fs/promises';
import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import {
  backdateSession,
  buildExpenseInput,
  closeBalancedRun,
  startScenarioRun,
} from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { collectCents, preorderUnits } from '@carreta/dev/testing/salesActions';
import { recordExpense } from '@carreta/mobile/services/entities/expenseService';
import { updateRoute } from '@carreta/mobile/services/entities/routeService';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { chooseStartDate, getFigure, openReport } from './support/reports';
import { PRODUCT_NAME } from './support/sales';

async function openReportList(phone: Phone, email: string) {
  await phone.signIn(email);
  await phone.openMenuEntry('ReportList');
}

/** The sales report of a company that sold 30 two months ago and 20 today, with 90 days entered as its range. */
async function enterRangeBeforeHistory(phone: Phone) {
  const scenario = await createRouteScenario(phone.server);
  await sellUnits(backdateSession(scenario.admin, 60), scenario, 3);
  await sellUnits(scenario.admin, scenario, 2);
  await synchronizeSessions(scenario.admin);
  await openReportList(phone, scenario.admin.email);
  await openReport(phone, 'sales');
  await phone.pressButton('Last 7 days');
  await chooseStartDate(phone, 90);
}

test('limits a seller to their own data', { tag: '@acceptance' }, async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.admin, scenario, 7);
  await sellUnits(scenario.seller, scenario, 2);
  await synchronizeSessions(scenario.admin, scenario.seller);

  await openReportList(phone, scenario.seller.email);

  await expect(phone.getText('Only your own figures')).toBeVisible();
  await expect(phone.getText('Cost and margin')).toBeHidden();
  await expect(phone.getText('Stock valuation')).toBeHidden();
  await openReport(phone, 'sales');
  await expect(getFigure(phone, 'Sales with tax', '₡20')).toBeVisible();
  await expect(phone.getButton('Seller')).toBeHidden();
  await phone.goBack();
  await phone.goBack();
  await phone.openTab('Truck');
  await expect(phone.getText(PRODUCT_NAME)).toBeVisible();
  await expect(phone.getButton('Adjust')).toBeHidden();
});

test(
  'reports a margin of 20 that nets 15 after expenses',
  { tag: '@acceptance' },
  async ({ phone, server }) => {
    const scenario = await createRouteScenario(server, { unitCost: '4', product: { price: '6' } });
    await sellUnits(scenario.seller, scenario, 10);
    await recordExpense(
      scenario.seller,
      buildExpenseInput(scenario, { amountCents: 5_00, paidFrom: 'company' }),
    );
    await synchronizeSessions(scenario.seller);
    await openReportList(phone, scenario.admin.email);

    await openReport(phone, 'margin');

    await expect(getFigure(phone, 'Margin', '₡20.00')).toBeVisible();
    await expect(getFigure(phone, 'Net', '₡15.00')).toBeVisible();
  },
);

test('each Dashboard tile equals the total of the report that it opens', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server, { product: { minimumQuantity: 60_000 } });
  await startScenarioRun(scenario);
  await sellUnits(scenario.seller, scenario, 3);
  await sellUnits(scenario.seller, scenario, 9, 'credit');
  await collectCents(scenario.seller, scenario, 25_00);
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.admin.email);
  await phone.setConnected(false);

  for (const { tile, total, value } of [
    { tile: 'Today’s sales', total: 'Sales with tax', value: '₡120' },
    { tile: 'Collections', total: 'Collected', value: '₡55' },
    { tile: 'Open credit', total: 'Owed by 1 customer', value: '₡65' },
    { tile: 'Trucks on route', total: 'Trucks on route', value: '1 of 1' },
    { tile: 'Low stock', total: 'At or below their minimum', value: '1 product' },
  ]) {
    await phone.getRow(tile).getByText(value, { exact: true }).click();
    await expect(getFigure(phone, total, value)).toBeVisible();
    await phone.goBack();
  }
});

test('exports the report on the screen as CSV', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server, {
    customer: { name: '=Pulpería Ñata' },
    product: { taxPercent: '13', taxRateCode: '08' },
  });
  await sellUnits(scenario.admin, scenario, 10);
  await synchronizeSessions(scenario.admin);
  await phone.signIn(scenario.admin.email);
  await phone.pressRow('Today’s sales');
  await phone.chooseOption('By customer');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton('Export as CSV'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^sales_\d{4}-\d{2}-\d{2}\.csv$/);
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    '\uFEFFCustomer,Invoices,Invoiced,Credit notes,Discounts,Sales before tax,Tax,Sales with tax',
    `"'=Pulpería Ñata",1,113.00,0.00,0.00,100.00,13.00,113.00`,
    'Total,1,113.00,0.00,0.00,100.00,13.00,113.00',
    '',
  ]);
});

test("leads from a customer's debt to its invoice", async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(backdateSession(scenario.admin, 20), scenario, 9, 'credit');
  await synchronizeSessions(scenario.admin);
  await phone.signIn(scenario.admin.email);

  await phone.pressRow('1 customer overdue');
  await phone.pressRow('12 days');
  await phone.pressRow('F01-000001');

  await expect(phone.getText(PRODUCT_NAME)).toBeVisible();
});

test("opens an invoice from before the phone's history", async ({ phone }) => {
  await enterRangeBeforeHistory(phone);
  await phone.pressButton('Show report');
  await expect(getFigure(phone, 'Sales with tax', '₡50')).toBeVisible();

  await phone.chooseOption('Itemized');
  await phone.pressRow('F01-000001');

  await expect(phone.getText(PRODUCT_NAME)).toBeVisible();
});

test("shows no total offline for a range before the phone's history", async ({ phone }) => {
  await enterRangeBeforeHistory(phone);
  await phone.setConnected(false);

  await phone.pressButton('Show report');

  await expect(phone.getText('This report needs signal')).toBeVisible();
  await expect(phone.getText('Sales with tax')).toBeHidden();
});

test('counts waiting work on the entries of More', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  const runId = await startScenarioRun(scenario);
  const { businessDate } = await scenario.seller.reader.getRow('routeRuns', runId);
  await preorderUnits(scenario.seller, scenario, 2, businessDate);
  await closeBalancedRun(scenario.seller, runId);
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.admin.email);

  await phone.openTab('More');

  await expect(phone.getRow('Pre-orders')).toContainText('1 due');
  await expect(phone.getRow('Day closings')).toContainText('1 to review');
});

test("opens an administrator's own route from the Dashboard", async ({ phone, server }) => {
  const { admin, routeId } = await createRouteScenario(server);
  await updateRoute(admin, routeId, { sellerId: admin.userId });
  await synchronizeSessions(admin);
  await phone.signIn(admin.email);

  await phone.pressRow('Heredia Centro');

  await expect(phone.getButton('Start route')).toBeVisible();
});
