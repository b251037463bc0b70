import { addTestUser, createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildProductFields } from '@carreta/dev/testing/builders';
import { createProduct } from '@carreta/mobile/services/entities/productService';
import { expect, test } from '../support/fixtures';
import { createInventoryScenario } from '../support/inventoryScenario';
import { Phone } from '../support/phone';
import { captureScreen } from '../support/screenshots';

const PRODUCT_NAME = 'Agua Volcán 600 ml';

async function enterUnits(phone: Phone, productName: string, unitsText: string) {
  await phone.pressRow(productName);
  await phone.fillField(phone.t('common.units.unit'), unitsText);
  await phone.pressButton(phone.t('common.done'));
}

test('a company without locations', async ({ phone, server }) => {
  const { t } = phone;
  const admin = await createTestCompany(server);
  await createProduct(admin, buildProductFields(), '4');
  await synchronizeSessions(admin);
  await phone.signIn(admin.email);
  await phone.openTab('Inventory');
  await phone.pressButton(t('stock.warehouses.title'));
  await phone.pressButton(t('stock.warehouses.add'));
  await phone.pressButton(t('stock.warehouses.submit'));
  await captureScreen(phone, 'warehouse-form-invalid');
  await phone.fillField(t('common.fields.name'), 'Bodega Heredia');
  await phone.pressButton(t('stock.warehouses.submit'));
  await phone.pressRow('Bodega Heredia');
  await expect(phone.getText(t('stock.warehouses.saved'))).toBeHidden();
  await phone.pressButton(t('stock.actions.transfer'));
  await captureScreen(phone, 'stock-transfer-no-truck');
});

test('a warehouse', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createInventoryScenario(server)).admin.email);
  await phone.openTab('Inventory');
  await phone.pressButton(t('stock.moves.title'));
  await phone.pressButton(t('stock.moves.dates'));
  await captureScreen(phone, 'stock-moves-dates');
  await phone.pressButton(t('stock.moves.applyDates'));
  await phone.goBack();
  await phone.pressButton(t('stock.warehouses.title'));
  await phone.pressRow('Bodega Heredia');
  await phone.pressButton(t('common.archive.archive'));
  await captureScreen(phone, 'warehouse-archive-blocked');
  await phone.pressButton(t('common.cancel'));

  await phone.pressButton(t('stock.actions.receive'));
  await phone.fillField(t('stock.receipt.supplierReference'), 'FE-88340');
  await enterUnits(phone, PRODUCT_NAME, '480');
  await enterUnits(phone, 'Café Tarrazú', '105');
  await captureScreen(phone, 'stock-receipt');
  await phone.pressRow('Café Tarrazú');
  await captureScreen(phone, 'stock-receipt-line');
});

test('a truck', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createInventoryScenario(server)).admin.email);
  await phone.openTab('Trucks');
  await phone.pressRow(t('tracking.trucks.allStock'));
  await captureScreen(phone, 'truck-list');
  await phone.goBack();
  await phone.pressRow('CL 284913');
  await phone.pressButton(t('common.edit'));
  await captureScreen(phone, 'truck-form');
  await phone.goBack();

  await phone.pressButton(t('stock.actions.load'));
  await enterUnits(phone, PRODUCT_NAME, '96');
  await enterUnits(phone, 'Galleta de avena', '29');
  await captureScreen(phone, 'stock-transfer-load');
  await enterUnits(phone, 'Café Tarrazú', '80');
  await captureScreen(phone, 'stock-transfer-shortage');
  await phone.goBack();
  await phone.pressButton(t('common.discard.confirm'));

  await phone.pressButton(t('stock.actions.unload'));
  await phone.pressButton(t('stock.transfer.selectAll'));
  await captureScreen(phone, 'stock-transfer-unload');
  await phone.goBack();
  await phone.pressButton(t('common.discard.confirm'));

  await phone.pressButton(t('stock.actions.adjust'));
  await enterUnits(phone, PRODUCT_NAME, '2');
  await phone.pressButton(t('stock.adjustment.submit'));
  await captureScreen(phone, 'stock-adjustment-invalid');
});

test("a seller's truck", async ({ phone, server }) => {
  await phone.signIn((await createInventoryScenario(server)).seller.email);
  await phone.openTab('Truck');
  await captureScreen(phone, 'truck-seller');
  await phone.pressRow(PRODUCT_NAME);
  await captureScreen(phone, 'truck-seller-moves');
});

test('a seller without a truck', async ({ phone, server }) => {
  const seller = await addTestUser(server, await createTestCompany(server));
  await phone.signIn(seller.email);
  await phone.openTab('Truck');
  await captureScreen(phone, 'truck-seller-unassigned');
});
