import { addTestUser, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildCustomerFields } from '@carreta/dev/testing/builders';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { changeAccessEndpoint } from '@carreta/domain/api/team';
import { createCustomer } from '@carreta/mobile/services/entities/customerService';
import { updateRoute } from '@carreta/mobile/services/entities/routeService';
import { createTruck } from '@carreta/mobile/services/entities/truckService';
import { expect, test } from './support/fixtures';

async function createThreeStopRoute(server) {
  const scenario = await createRouteScenario(server);
  for (const name of ['Soda El Parque', 'Súper Las Flores']) {
    await createCustomer(scenario.admin, buildCustomerFields({ name }), scenario.routeId);
  }
  await synchronizeSessions(scenario.admin);
  return scenario;
}

async function openRouteDetail(phone, email) {
  await phone.signIn(email);
  await phone.openMenuEntry('RouteList');
  await phone.pressRow('Heredia Centro');
}

async function expectSavedStops(phone, names) {
  await expect(phone.getButton('Add or reorder')).toBeVisible();
  await expect(phone.getText(`${names.length} stops`)).toBeVisible();
  // Recycled rows keep their document order, so the stop numbers show the visiting order.
  for (const [index, name] of names.entries()) {
    await expect(phone.getRow(name)).toContainText(`${index + 1}${name}`);
  }
}

test('creates a route with its customers in the order of selection', async ({ phone, server }) => {
  await phone.signIn((await createThreeStopRoute(server)).admin.email);
  await phone.openMenuEntry('RouteList');

  await phone.pressButton('Add route');
  await phone.fillField('Name', 'Barva');
  await phone.selectOption('Seller', 'Ana Rojas');
  await phone.page.getByRole('checkbox', { name: 'Friday' }).click();
  await phone.page.getByRole('checkbox', { name: 'Monday' }).click();
  await phone.pressButton('Add customers');
  await phone.page.getByRole('checkbox', { name: 'Súper Las Flores' }).click();
  await phone.page.getByRole('checkbox', { name: 'Soda El Parque' }).click();
  await phone.pressButton('Add 2 customers');
  await phone.pressButton('Save route');

  await expectSavedStops(phone, ['Súper Las Flores', 'Soda El Parque']);
  await expect(phone.page.getByRole('img', { name: 'Mon, Fri' })).toBeVisible();
});

test('reorders a stop by dragging', async ({ phone, server }) => {
  await openRouteDetail(phone, (await createThreeStopRoute(server)).admin.email);
  await phone.pressButton('Edit');
  const target = await phone.getButton('Drag Súper Las Flores').boundingBox();

  await phone.getButton('Drag Pulpería La Esquina').hover();
  await phone.page.mouse.down();
  // Pressable reports onPressIn after a delay, and only then does the drag begin.
  await phone.page.waitForTimeout(500);
  await phone.page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await phone.page.mouse.up();
  await expect(phone.getButton('3. Pulpería La Esquina')).toBeVisible();
  await phone.pressButton('Save route');

  await expectSavedStops(phone, ['Soda El Parque', 'Súper Las Flores', 'Pulpería La Esquina']);
});

test("offers the seller's truck for a new route", async ({ phone, server }) => {
  const { admin, seller, truckId } = await createRouteScenario(server);
  await createTruck(admin, { name: 'Truck B', plate: 'CL 300200', sellerId: null, archivedAt: null });
  await synchronizeSessions(admin);
  await phone.signIn(admin.email);
  await phone.openMenuEntry('RouteList');
  await phone.pressButton('Add route');

  await phone.page.getByRole('combobox', { name: 'Seller' }).selectOption(seller.userId);

  await expect(phone.page.getByRole('combobox', { name: 'Truck' })).toHaveValue(truckId);
});

test('warns of a route without a truck', async ({ phone, server }) => {
  const { admin, routeId } = await createRouteScenario(server);
  await updateRoute(admin, routeId, { truckId: null });
  await synchronizeSessions(admin);

  await openRouteDetail(phone, admin.email);

  await expect(phone.getText('Assign a truck')).toBeVisible();
});

test('warns of a route whose seller was deactivated', async ({ phone, server }) => {
  const { admin, seller } = await createRouteScenario(server);
  await admin.api.sendRequest(changeAccessEndpoint, { userId: seller.userId, isActive: false });

  await openRouteDetail(phone, admin.email);

  await expect(phone.getText('Assign a seller')).toBeVisible();
});

test('moves a stop up without dragging', async ({ phone, server }) => {
  await openRouteDetail(phone, (await createThreeStopRoute(server)).admin.email);

  await phone.pressButton('Edit');
  await phone.pressButton('3. Súper Las Flores');
  await phone.pressRow('Move up');
  await phone.pressButton('Save route');

  await expectSavedStops(phone, ['Pulpería La Esquina', 'Súper Las Flores', 'Soda El Parque']);
});

test('removes a stop', async ({ phone, server }) => {
  await openRouteDetail(phone, (await createThreeStopRoute(server)).admin.email);

  await phone.pressButton('Edit');
  await phone.pressButton('2. Soda El Parque');
  await phone.pressRow('Remove from route');
  await phone.pressButton('Save route');

  await expectSavedStops(phone, ['Pulpería La Esquina', 'Súper Las Flores']);
});

test('reassigning a route moves its customers between phones', async ({ phone, secondPhone, server }) => {
  const scenario = await createRouteScenario(server);
  const newSeller = await addTestUser(server, scenario.admin, { name: 'Marta Solís' });
  await sellUnits(scenario.seller, scenario, 4, 'credit');
  await synchronizeSessions(scenario.seller);
  await secondPhone.signIn(newSeller.email);
  await openRouteDetail(phone, scenario.admin.email);

  await phone.pressButton('Edit');
  await phone.selectOption('Seller', 'Marta Solís');
  await phone.pressButton('Save route');
  await expect(phone.getText('Route saved')).toBeVisible();
  await phone.goBack();
  await phone.goBack();
  await phone.syncNow();
  await secondPhone.syncNow();
  await synchronizeSessions(scenario.seller);

  await secondPhone.pressRow('Pulpería La Esquina');
  await expect(secondPhone.getRow('F02-000001')).toContainText('₡40.00');
  expect(await scenario.seller.reader.findRow('customers', scenario.customerId)).toBeNull();
});

test('offers no collection on the invoice of a reassigned customer', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller, routeId } = scenario;
  await sellUnits(seller, scenario, 4, 'credit');
  await updateRoute(admin, routeId, { sellerId: admin.userId });
  await synchronizeSessions(seller, admin);
  await phone.signIn(seller.email);
  await phone.openTab('Sales');

  await phone.pressRow('F02-000001');

  await expect(phone.getText('This customer is no longer on your routes')).toBeVisible();
  await expect(phone.getButton(phone.t('orders.start.payment'))).toBeHidden();
});
