import { DEMO_ADMIN } from '@carreta/dev/seed/demoUsers';
import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { reportTrackingStateEndpoint } from '@carreta/domain/api/tracking';
import { updateCustomer } from '@carreta/mobile/services/entities/customerService';
import { expect, test } from '../support/fixtures';
import { createRouteDayScenario, recordFirstStops } from '../support/routeDayScenario';
import { captureScreen, signInToDemoCompany } from '../support/screenshots';
import { acceptDisclosure, driveRoute, getMarker, startRoute } from '../support/tracking';

const STOP_PINS = [
  { latitude: 9.995, longitude: -84.122 },
  { latitude: 9.998, longitude: -84.12 },
  { latitude: 10.002, longitude: -84.116 },
  { latitude: 10.001, longitude: -84.112 },
  { latitude: 9.997, longitude: -84.113 },
  { latitude: 9.994, longitude: -84.116 },
];
const WAYPOINTS = [
  STOP_PINS[0],
  { latitude: 9.995, longitude: -84.12 },
  { latitude: 10, longitude: -84.12 },
  { latitude: 10, longitude: -84.118 },
];

async function createPinnedScenario(server) {
  const scenario = await createRouteDayScenario(server);
  for (const [index, customerId] of scenario.customerIds.entries()) {
    await updateCustomer(scenario.admin, customerId, STOP_PINS[index]);
  }
  await synchronizeSessions(scenario.admin, scenario.seller);
  return scenario;
}

test("the demo company's maps", async ({ phone }) => {
  const { t } = phone;
  await signInToDemoCompany(phone, DEMO_ADMIN.email);
  await phone.openTab('Trucks');
  await expect(phone.page.getByTestId(/map-track/)).toBeAttached();
  await captureScreen(phone, 'map-trucks');
  await phone.chooseOption(t('customers.title'));
  await captureScreen(phone, 'map-trucks-customers');
  await phone.pressButton(t('tracking.days.today'));
  await captureScreen(phone, 'map-trucks-days');
  await phone.pressButton(t('common.close'));
  await phone.pressRow(t('tracking.trucks.onRoute'));
  await captureScreen(phone, 'map-truck-track');
  await phone.page.getByRole('button', { expanded: false }).last().click();
  await captureScreen(phone, 'map-truck-visits');
  await phone.goBack();
  await phone.setConnected(false);
  await captureScreen(phone, 'map-trucks-offline');
  await phone.openTab('Customers');
  await phone.pressButton(t('tracking.map.title'));
  await captureScreen(phone, 'map-customers');
});

test('a company without positions', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  await phone.signIn(scenario.admin.email);
  await phone.openTab('Customers');
  await phone.pressButton(phone.t('tracking.map.title'));
  await captureScreen(phone, 'map-customers-empty');
  await phone.goBack();
  await phone.openTab('Trucks');
  await expect(phone.getText(phone.t('tracking.trucks.noPositionsToday'))).toBeVisible();
  await captureScreen(phone, 'map-trucks-empty');

  const routeRunId = await startScenarioRun(scenario);
  await synchronizeSessions(scenario.seller);
  await scenario.seller.api.sendRequest(reportTrackingStateEndpoint, { routeRunId, trackingState: 'off' });
  await phone.syncNow();
  await captureScreen(phone, 'map-trucks-tracking-off');
  await phone.page.evaluate(() => window.device.removeMap());
  await phone.syncNow();
  await captureScreen(phone, 'map-unavailable');
});

test('a tracked route', async ({ phone, server }) => {
  const { t } = phone;
  const scenario = await createPinnedScenario(server);
  await recordFirstStops(scenario);
  await phone.signIn(scenario.seller.email);
  await phone.pressRow(t('tracking.stateTitles.off'));
  await acceptDisclosure(phone);
  await driveRoute(phone, WAYPOINTS);
  await captureScreen(phone, 'tracking-on');
  await phone.pressButton(t('tracking.map.title'));
  await captureScreen(phone, 'tracking-on-map');
});

for (const answer of ['denied', 'foreground'] as const) {
  test(`a route with the location answer "${answer}"`, async ({ phone, server }) => {
    await phone.signIn((await createPinnedScenario(server)).seller.email);
    await startRoute(phone);
    await acceptDisclosure(phone, answer);
    await captureScreen(phone, `tracking-${answer}`);
    await phone.pressButton(phone.t('tracking.map.title'));
    await captureScreen(phone, `tracking-${answer}-map`);
    await phone.goBack();
    await phone.pressRow(phone.t(`tracking.statusMessages.${answer}`));
    await captureScreen(phone, `tracking-${answer}-details`);
  });
}

test("a customer's pin", async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createPinnedScenario(server)).seller.email);
  await phone.openTab('Customers');
  await phone.pressButton(t('tracking.map.title'));
  await getMarker(phone, /^Supermercado/).click();
  await captureScreen(phone, 'pin-selected');
  await phone.pressButton(t('tracking.customerMap.open'));
  await phone.pressButton(t('common.edit'));
  await captureScreen(phone, 'pin-field');
  await phone.pressButton(t('tracking.pin.adjust'));
  await captureScreen(phone, 'pin-picker');
  await phone.goBack();
  await phone.pressButton(t('tracking.pin.remove'));
  await phone.page.evaluate(() => window.device.setLocationAnswer('denied'));
  await phone.pressButton(t('tracking.pin.useLocation'));
  await captureScreen(phone, 'pin-denied');
  await phone.page.evaluate(() => {
    window.device.setLocationAccess('foreground');
    window.device.setPosition(null);
  });
  await phone.pressButton(t('tracking.pin.useLocation'));
  await captureScreen(phone, 'pin-no-signal');
});
