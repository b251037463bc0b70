import { DEMO_ADMIN, DEMO_SELLERS } from '@carreta/dev/seed/demoUsers';
import { createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { backdateSession, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { REPORT_DEFINITIONS } from '@carreta/domain/reports/reportRequest';
import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { chooseStartDate, openReport } from '../support/reports';
import { captureScreen, signInToDemoCompany } from '../support/screenshots';

// Seeding moves the server's clock, which would change the date of a test that runs meanwhile.
test.describe.configure({ mode: 'default' });

async function scrollDown({ page }: Phone, distance: number) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

test("the demo company's figures", async ({ phone }) => {
  test.slow();
  const { t } = phone;
  await signInToDemoCompany(phone, DEMO_ADMIN.email);
  await captureScreen(phone, 'dashboard');
  await scrollDown(phone, 900);
  await captureScreen(phone, 'dashboard-attention');
  await phone.openTab('More');
  await captureScreen(phone, 'more-badges');

  await phone.openMenuEntry('ReportList');
  await captureScreen(phone, 'report-list');
  for (const kind of Object.keys(REPORT_DEFINITIONS)) {
    await openReport(phone, kind);
    await captureScreen(phone, `report-${kind}`);
    await phone.goBack();
  }

  await openReport(phone, 'reconciliation');
  await phone.pressButton(t('reports.presets.today'));
  await captureScreen(phone, 'report-dates');
  await phone.chooseOption(t('reports.presets.last30Days'));
  await phone.pressRow(DEMO_SELLERS[0].truck.name);
  await captureScreen(phone, 'report-truck');
  await scrollDown(phone, 620);
  await captureScreen(phone, 'report-truck-rows');
  await phone.goBack();
  await phone.goBack();

  await openReport(phone, 'sales');
  await phone.chooseOption(t('reports.groupBy.taxRate'));
  await captureScreen(phone, 'report-tax-rates');
  await phone.goBack();

  await openReport(phone, 'visits');
  await phone.chooseOption(t('reports.groupBy.document'));
  await scrollDown(phone, 420);
  await captureScreen(phone, 'report-visits-itemized');
});

test('a new company', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createTestCompany(server)).email);
  await scrollDown(phone, 900);
  await captureScreen(phone, 'dashboard-zeros');
  await phone.pressRow(t('dashboard.todaySales'));

  await phone.setConnected(false);
  await phone.pressButton(t('reports.presets.today'));
  await chooseStartDate(phone, 400);
  await captureScreen(phone, 'report-dates-invalid');
  await chooseStartDate(phone, 90);
  await phone.pressButton(t('reports.dates.apply'));
  await captureScreen(phone, 'report-offline');
});

test('a solo operator with large amounts', async ({ phone, server }) => {
  const { t } = phone;
  const name = 'Supermercado y Licorera Hermanos Rodríguez de San Joaquín SA';
  const scenario = await createRouteScenario(server, {
    product: { price: '41152263.25', minimumQuantity: 100_000 },
    customer: { name, creditLimitCents: 900_000_000_00 },
  });
  const { admin } = scenario;
  await sellUnits(backdateSession(admin, 112), scenario, 3, 'credit');
  await sellUnits(backdateSession(admin, 7), scenario, 2, 'credit');
  await startScenarioRun({ ...scenario, seller: admin });
  await sellUnits(admin, scenario, 3);
  await synchronizeSessions(admin);
  await phone.signIn(admin.email);
  await captureScreen(phone, 'dashboard-own-route');

  await phone.pressRow(t('dashboard.openCredit'));
  await captureScreen(phone, 'report-long-name');
  await phone.pressRow(name);
  await captureScreen(phone, 'report-itemized');
});
