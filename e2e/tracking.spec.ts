import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { backdateSession, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { buildWaypoints, uploadWaypoints } from '@carreta/dev/testing/tracking';
import { expect, test } from './support/fixtures';
import { acceptDisclosure, dragMap, driveRoute, getMarker, startRoute } from './support/tracking';

const CUSTOMER_NAME = 'Pulpería La Esquina';
const PINNED_CUSTOMER = { customer: { latitude: 10.001, longitude: -84.117 } };

async function openCustomerForm(phone, server, options = {}) {
  await phone.signIn((await createRouteScenario(server, options)).seller.email);
  await phone.openTab('Customers');
  await phone.pressRow(CUSTOMER_NAME);
  await phone.pressButton('Edit');
}

test(
  'runs the route with "tracking off" on the map when location is denied',
  { tag: '@acceptance' },
  async ({ phone, server }) => {
    await phone.signIn((await createRouteScenario(server)).seller.email);

    await startRoute(phone);
    await acceptDisclosure(phone, 'denied');
    await phone.pressButton('Map');

    await expect(phone.getText('tracking off')).toBeVisible();
    await expect(phone.getText('Next · stop 1')).toBeVisible();
  },
);

test('shows the administrator "tracking off" when the seller declines', async ({
  phone,
  secondPhone,
  server,
}) => {
  const { admin, seller } = await createRouteScenario(server);
  await phone.signIn(seller.email);
  await startRoute(phone);
  await phone.pressButton('Not now');
  await phone.syncNow();

  await secondPhone.signIn(admin.email);
  await secondPhone.openTab('Trucks');

  await expect(secondPhone.getRow('CL 284913')).toContainText('tracking off');
});

test("draws an offline drive on the administrator's map after reconnecting", async ({
  phone,
  secondPhone,
  server,
}) => {
  const { admin, seller } = await createRouteScenario(server);
  await phone.signIn(seller.email);
  await phone.setConnected(false);
  await startRoute(phone);
  await acceptDisclosure(phone);
  await driveRoute(phone, buildWaypoints(10));

  await phone.setConnected(true);
  await phone.syncNow();
  await secondPhone.signIn(admin.email);
  await secondPhone.openTab('Trucks');

  await expect(secondPhone.page.getByTestId('map-track-10-points')).toBeAttached();
  await getMarker(secondPhone, 'Truck A').click();
  await expect(secondPhone.getText('2 km')).toBeVisible();
});

test('says that a foreground permission tracks only with the app open', async ({ phone, server }) => {
  await phone.signIn((await createRouteScenario(server)).seller.email);

  await startRoute(phone);
  await acceptDisclosure(phone, 'foreground');

  await expect(phone.getText('Tracking only with the app open')).toBeVisible();
});

test('shows the distance to the next stop', async ({ phone, server }) => {
  await phone.signIn((await createRouteScenario(server, PINNED_CUSTOMER)).seller.email);
  await phone.setConnected(false);
  await startRoute(phone);
  await acceptDisclosure(phone);

  await driveRoute(phone, buildWaypoints(1));

  await expect(phone.getText('Next · stop 1 · 330 m')).toBeVisible();
});

test('opens the navigation app for the next stop', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server, PINNED_CUSTOMER);
  await startScenarioRun(scenario);
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.seller.email);

  await phone.pressButton('Directions');

  expect(await phone.page.evaluate(() => window.device.openedUrls)).toEqual([
    'geo:10.001000,-84.117000?q=10.001000,-84.117000',
  ]);
});

test("shows yesterday's track only when yesterday is chosen", async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  const routeRunId = await startScenarioRun({ ...scenario, seller: backdateSession(scenario.seller, 1) });
  await synchronizeSessions(scenario.seller);
  await uploadWaypoints(scenario.seller, routeRunId, buildWaypoints(4));
  await phone.signIn(scenario.admin.email);
  await phone.openTab('Trucks');
  await expect(phone.getText('No positions yet today.')).toBeVisible();

  await phone.pressButton('Today');
  await phone.chooseOption('Yesterday');

  await expect(phone.page.getByTestId('map-track-4-points')).toBeAttached();
});

test('keeps the truck list on a phone without a map', async ({ phone, server }) => {
  await phone.signIn((await createRouteScenario(server)).admin.email);
  await phone.page.evaluate(() => window.device.removeMap());

  await phone.openTab('Trucks');

  await expect(phone.getText('The map is not available')).toBeVisible();
  await expect(phone.getRow('CL 284913')).toBeVisible();
});

test('opens a customer from their pin', async ({ phone, server }) => {
  await phone.signIn((await createRouteScenario(server, PINNED_CUSTOMER)).seller.email);
  await phone.openTab('Customers');
  await phone.pressButton('Map');

  await getMarker(phone, CUSTOMER_NAME).click();
  await phone.pressButton('Open customer');

  await expect(phone.getText('Balance')).toBeVisible();
});

test("saves the phone's location as a customer's pin", async ({ phone, server }) => {
  await openCustomerForm(phone, server);

  await phone.pressButton('Use my location');
  await expect(phone.getText('9.99800, -84.11700')).toBeVisible();
  await phone.pressButton('Save customer');
  await phone.pressRow('Directions');

  expect(await phone.page.evaluate(() => window.device.openedUrls)).toEqual([
    'geo:9.998000,-84.117000?q=9.998000,-84.117000',
  ]);
});

test('moves a pin north when the map is dragged down', async ({ phone, server }) => {
  await openCustomerForm(phone, server, PINNED_CUSTOMER);
  await phone.pressButton('Adjust on the map');
  await expect(phone.page.getByTestId('map').locator('svg')).toBeVisible();

  await dragMap(phone, 0, 220);
  await phone.pressButton('Put the pin here');

  await expect(phone.getText(/^10\.002\d\d, -84\.11700$/)).toBeVisible();
});
