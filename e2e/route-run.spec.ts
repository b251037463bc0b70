import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { backdateSession, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { createCreditOverride } from '@carreta/mobile/services/entities/creditOverrideService';
import { updateRoute } from '@carreta/mobile/services/entities/routeService';
import { expect, test } from './support/fixtures';
import { CUSTOMER_NAME, enterQuantity } from './support/sales';

async function signInWithOpenRun(phone, server) {
  const scenario = await createRouteScenario(server);
  await startScenarioRun(scenario, { openingCashCents: 20_000_00 });
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.seller.email);
}

test('an administrator starts their own route', async ({ phone, server }) => {
  const { admin, routeId } = await createRouteScenario(server);
  await updateRoute(admin, routeId, { sellerId: admin.userId });
  await synchronizeSessions(admin);
  await phone.signIn(admin.email);
  await phone.openMenuEntry('TodayRoute');

  await phone.pressButton('Start route');
  await phone.pressButton('Confirm load and start');
  await phone.pressButton('Agree and continue');

  await expect(phone.getText('Next · stop 1')).toBeVisible();
});

test('an administrator loads an empty truck while starting the route', async ({ phone, server }) => {
  const { admin, routeId } = await createRouteScenario(server, { truckUnits: 0 });
  await updateRoute(admin, routeId, { sellerId: admin.userId });
  await synchronizeSessions(admin);
  await phone.signIn(admin.email);
  await phone.pressRow('Your route');
  await phone.pressButton('Start route');

  await phone.pressButton('Load truck');
  await enterQuantity(phone, '12');
  await phone.pressButton('Load Truck A');

  await expect(phone.getButton('Confirm load and start')).toBeVisible();
  await expect(phone.getText('12 units')).toBeVisible();
});

test("runs another weekday's route on a day without one", async ({ phone, server }) => {
  const { admin, seller, routeId } = await createRouteScenario(server);
  await updateRoute(admin, routeId, { weekdays: '' });
  await synchronizeSessions(admin);
  await phone.signIn(seller.email);

  await phone.pressButton('Choose a route');
  await phone.pressRow('Heredia Centro');
  await phone.pressButton('Confirm load and start');
  await phone.pressButton('Agree and continue');

  await expect(phone.getText('0 of 1')).toBeVisible();
});

test('opens the visit of a customer added as a stop', async ({ phone, server }) => {
  await signInWithOpenRun(phone, server);
  await phone.pressRow('Add stop');
  await phone.pressButton('New customer');

  await phone.fillField('Name', 'Soda El Parque');
  await phone.pressButton('Save customer');

  await expect(phone.getText('Stop 2 of 2')).toBeVisible();
});

test('expects the reported load at closing', async ({ phone, server }) => {
  await phone.signIn((await createRouteScenario(server, { truckUnits: 20 })).seller.email);

  await phone.pressButton('Start route');
  await phone.pressButton('Report a difference');
  await phone.pressButton('Remove one Agua Volcán 600 ml');
  await phone.pressButton('Start with 1 difference');
  await phone.pressButton('Agree and continue');
  await phone.pressRow('Close day');
  await phone.pressButton('Continue');

  await expect(phone.getText('Expected 19 units')).toBeVisible();
});

test('records a visit without a sale with its reason', async ({ phone, server }) => {
  await signInWithOpenRun(phone, server);

  await phone.pressButton('Start visit');
  await phone.pressRow('No sale');
  await phone.chooseOption('Still has stock');

  await expect(phone.getRow(CUSTOMER_NAME)).toContainText('Still has stock');
});

test('asks to close a day left open before starting the next', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  await startScenarioRun({ ...scenario, seller: backdateSession(scenario.seller, 1) });
  await synchronizeSessions(scenario.seller);

  await phone.signIn(scenario.seller.email);

  await expect(phone.getButton('Close the day')).toBeVisible();
  await expect(phone.getButton('Start route')).toBeHidden();
});

test('keeps the closing counts after a restart', async ({ phone, server }) => {
  await signInWithOpenRun(phone, server);
  await phone.pressRow('Close day');
  await phone.pressButton('Continue');
  await phone.pressButton('Remove one Agua Volcán 600 ml');
  await phone.pressButton('Continue');
  await phone.fillField('Cash counted', '19100');
  await phone.goBack();
  await phone.goBack();
  await phone.goBack();
  await phone.syncNow();

  await phone.launchApp();
  await phone.pressRow('Close day');
  await phone.pressButton('Continue');

  await expect(phone.getText('1 missing')).toBeVisible();
  await phone.pressButton('Continue');
  await expect(phone.getText('₡900.00 short')).toBeVisible();
});

test("grants a seller's credit request from the review list", async ({ phone, server }) => {
  const { admin, seller, customerId } = await createRouteScenario(server);
  await createCreditOverride(seller, { customerId, amountCents: 50_00, reason: 'Town fair' });
  await synchronizeSessions(seller);
  await phone.signIn(admin.email);
  await phone.openMenuEntry('ReviewList');

  await phone.pressButton('Approve');
  await expect(phone.getText('All clear')).toBeVisible();
  await phone.chooseOption('Reviewed');

  await expect(phone.getText('Approved by Ana Rojas')).toBeVisible();
});

async function invoiceOneUnit(phone, terms) {
  await phone.pressButton('Add Agua Volcán 600 ml');
  await phone.pressButton('Continue');
  if (terms === 'credit') {
    await phone.chooseOption(/^Credit/);
  }
  await phone.pressButton('Save invoice');
}

test("after a whole offline day, one sync gives the administrator the seller's figures", async ({
  phone,
  secondPhone: adminPhone,
  server,
}) => {
  const { admin, seller } = await createRouteScenario(server, { product: { price: '1000' }, truckUnits: 20 });
  await phone.signIn(seller.email);
  await adminPhone.signIn(admin.email);
  await phone.setConnected(false);

  await phone.pressButton('Start route');
  await phone.fillField('Opening cash', '20000');
  await phone.pressButton('Confirm load and start');
  await phone.pressButton('Agree and continue');
  await phone.pressButton('Start visit');
  await phone.pressButton('New invoice');
  await invoiceOneUnit(phone, 'credit');
  await phone.pressButton('Back to visit');
  await phone.pressRow('Collect');
  await phone.fillField('Amount', '400');
  await phone.pressButton('Collect ₡400.00');
  await phone.pressButton('Next stop');
  await phone.pressRow('Walk-in');
  await invoiceOneUnit(phone, 'cash');
  await phone.pressButton('Done');
  await phone.pressRow('Expense');
  await phone.fillField('Amount', '800');
  await phone.pressButton('Save expense');
  await phone.pressButton('Close the day');
  await phone.pressButton('Continue');
  await phone.fillField('Cash counted', '20600');
  await phone.pressButton('Continue');
  await phone.pressButton('Close the day');
  await expect(phone.getText('Awaiting approval')).toBeVisible();
  await phone.goBack();
  await expect(phone.getText('6 pending')).toBeVisible();
  await phone.setConnected(true);
  await expect(phone.getText('Synced')).toBeVisible();
  await adminPhone.syncNow();

  await adminPhone.openTab('Customers');
  await expect(adminPhone.getRow(CUSTOMER_NAME)).toContainText('₡600');
  await adminPhone.openTab('Trucks');
  await adminPhone.pressRow('Truck A');
  await adminPhone.pressButton('Stock');
  await expect(adminPhone.getRow('Agua Volcán 600 ml')).toContainText('18');
  await adminPhone.goBack();
  await adminPhone.goBack();
  await adminPhone.openMenuEntry('SettlementList');
  await expect(adminPhone.getRow('₡20,600')).toContainText('Cash matches');
});
