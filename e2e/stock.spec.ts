import { createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect, test } from './support/fixtures';
import { Phone } from './support/phone';

const PRODUCT_NAME = 'Agua Volcán 600 ml';

async function enterUnits(phone: Phone, text: string) {
  await phone.pressRow(PRODUCT_NAME);
  await phone.fillField('Units', text);
  await phone.pressButton('Done');
}

async function openTruck(phone: Phone, options = {}) {
  const { admin } = await createRouteScenario(phone.server, options);
  await phone.signIn(admin.email);
  await phone.openTab('Trucks');
  await phone.pressRow('CL 284913');
}

function getRowQuantity(phone: Phone) {
  return phone.getRow(PRODUCT_NAME).getByText(/^\d+$/);
}

test('loads 20 of 50 units onto a truck', { tag: '@acceptance' }, async ({ phone }) => {
  await openTruck(phone, { warehouseUnits: 50, truckUnits: 0 });

  await phone.pressButton('Load');
  await enterUnits(phone, '20');
  await phone.getButton('Load Truck A').dblclick();

  await expect(getRowQuantity(phone)).toHaveText('20');
  await phone.pressRow(PRODUCT_NAME);
  await phone.pressRow('Main depot');
  await expect(getRowQuantity(phone)).toHaveText('30');
  await phone.pressButton('Stock moves');
  await expect(phone.page.getByText('Load · Main depot → Truck A')).toHaveCount(1);
});

test('refuses a load above the stock of the warehouse', async ({ phone }) => {
  await openTruck(phone);
  await phone.pressButton('Load');

  await enterUnits(phone, '51');
  await phone.pressButton('Load Truck A');

  await expect(phone.getText(`Main depot does not have enough of ${PRODUCT_NAME}.`)).toBeVisible();
  await expect(phone.getText('50 available')).toBeVisible();
});

test('asks before discarding unsaved quantities', async ({ phone }) => {
  await openTruck(phone);
  await phone.pressButton('Load');
  await phone.pressButton(`Add ${PRODUCT_NAME}`);

  await phone.goBack();

  await expect(phone.getText('Discard your changes?')).toBeVisible();
});

test('archives a truck only after it is unloaded', async ({ phone }) => {
  await openTruck(phone);

  await phone.pressButton('Archive');
  await phone.pressButton('Transfer stock');
  await phone.pressButton('Move everything');
  await phone.pressButton('Unload into Main depot');
  await expect(phone.getText('This truck is empty')).toBeVisible();
  await phone.pressButton('Archive');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Archive' }).click();

  await expect(phone.getText('CL 284913 · Archived')).toBeVisible();
});

test('saves an adjustment only with a reason', async ({ phone }) => {
  await openTruck(phone);
  await phone.pressButton('Adjust');
  await enterUnits(phone, '17');

  await phone.pressButton('Save adjustment');
  await expect(phone.getText('Fill in this field.')).toBeVisible();
  await phone.selectOption('Reason', 'Expired');
  await phone.pressButton('Save adjustment');

  await expect(getRowQuantity(phone)).toHaveText('17');
  await phone.pressButton('Stock moves');
  await expect(phone.getText('Adjustment · Truck A · Expired')).toBeVisible();
});

test("keeps a truck's count when an earlier sale syncs after it", async ({ phone, server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  await sellUnits(scenario.seller, scenario, 15);
  await phone.signIn(scenario.admin.email);
  await phone.openTab('Trucks');
  await phone.pressRow('CL 284913');
  await phone.pressButton('Adjust');
  await enterUnits(phone, '4');
  await phone.selectOption('Reason', 'Stock count');
  await phone.pressButton('Save adjustment');
  await expect(phone.getText('Stock adjusted')).toBeVisible();
  await phone.goBack();
  await phone.syncNow();

  await synchronizeSessions(scenario.seller);
  await phone.syncNow();

  await phone.pressRow('CL 284913');
  await expect(getRowQuantity(phone)).toHaveText('4');
});

test('starts an adjustment from the count that awaits approval', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const countedQuantities = { [scenario.productId]: 18_000 };
  await closeBalancedRun(scenario.seller, await startScenarioRun(scenario), { countedQuantities });
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.admin.email);

  await phone.openScreen('StockAdjustment', { locationId: scenario.truckId });
  await expect(phone.getText(/^Includes .2 awaiting approval$/)).toBeVisible();
  await phone.pressRow(PRODUCT_NAME);

  await expect(phone.getField('Units')).toHaveValue('18');
});

test('leads a new company offline through everything that its first load needs', async ({
  phone,
  server,
}) => {
  await phone.signIn((await createTestCompany(server)).email);
  await phone.setConnected(false);
  await phone.openTab('Inventory');
  await phone.pressButton('Add product');
  await phone.fillField('Name', PRODUCT_NAME);
  await phone.fillField('Units per case', '24');
  await phone.fillField('Price before tax', '450');
  await phone.pressButton('Save product');

  await phone.pressButton('Load');
  await phone.pressButton('Add warehouse');
  await phone.fillField('Name', 'Main depot');
  await phone.pressButton('Save warehouse');
  await phone.pressButton('Add truck');
  await phone.fillField('Name', 'Truck A');
  await phone.fillField('Plate', 'CL 284913');
  await phone.selectOption('Seller', 'Ana Rojas');
  await phone.pressButton('Save truck');
  await phone.pressButton('Receive stock');
  await phone.pressRow(PRODUCT_NAME);
  await phone.fillField('Cases of 24', '5');
  await phone.fillField('Unit cost', '300');
  await phone.pressButton('Done');
  await phone.pressButton('Receive into Main depot');
  await expect(phone.getText('120 in depot · 0 on truck')).toBeVisible();
  await enterUnits(phone, '53');
  await phone.pressButton('Load Truck A');

  await phone.openTab('Trucks');
  await phone.pressRow('CL 284913');
  await expect(phone.getRow(PRODUCT_NAME)).toContainText('2 cases + 5');
  await expect(phone.getText('₡15,900.00')).toBeVisible();
});

test("shows a seller their truck without the administrator's actions", async ({ phone, server }) => {
  const { seller } = await createRouteScenario(server);
  await phone.signIn(seller.email);

  await phone.openTab('Truck');

  await expect(getRowQuantity(phone)).toHaveText('20');
  await expect(phone.getButton(/^(Adjust|Load|Unload)$/)).toBeHidden();
  await expect(phone.getText('Stock value at cost')).toBeHidden();
});

test('opens the invoice of a sale move', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  const invoice = await seller.reader.getRow('orders', await sellUnits(seller, scenario, 3));
  await synchronizeSessions(seller);
  await phone.signIn(seller.email);
  await phone.openTab('Truck');
  await phone.pressButton('Stock moves');

  await phone.pressRow(invoice.number);

  await expect(phone.getText('₡30.00')).toBeVisible();
});

test('asks before discarding a supplier reference without lines', async ({ phone, server }) => {
  await phone.signIn((await createRouteScenario(server)).admin.email);
  await phone.openTab('Inventory');
  await phone.pressButton('Receive');
  await phone.fillField('Supplier reference', 'FE-88340');

  await phone.goBack();

  await expect(phone.getText('Discard your changes?')).toBeVisible();
});
