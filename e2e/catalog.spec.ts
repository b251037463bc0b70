import { createTestCompany } from '@carreta/dev/testing/accounts';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { expect, test } from './support/fixtures';
import { Phone } from './support/phone';

const PRODUCT_NAME = 'Agua Volcán 600 ml';

async function openInventory(phone: Phone, product = {}) {
  const { admin } = await createRouteScenario(phone.server, { product });
  await phone.signIn(admin.email);
  await phone.openTab('Inventory');
}

test('derives the stored price from a price typed with tax', async ({ phone }) => {
  await openInventory(phone);
  await phone.pressButton('Add product');

  await phone.fillField('Name', 'Café Tarrazú 250 g');
  await phone.fillField('Price with tax', '500');
  await phone.pressButton('Save product');

  await expect(phone.getRow('Café Tarrazú 250 g')).toContainText('₡442.48');
});

test('keeps a price typed with tax when the rate changes', async ({ phone }) => {
  await openInventory(phone);
  await phone.pressButton('Add product');
  await phone.fillField('Price with tax', '505');

  await phone.selectOption('Tax', 'IVA 1%');

  await expect(phone.getField('Price before tax')).toHaveValue('500');
});

test('names the product that already uses a SKU', async ({ phone }) => {
  await openInventory(phone);
  await phone.pressButton('Add product');

  await phone.fillField('Name', 'Agua Volcán 1 L');
  await phone.fillField('SKU', 'ag-600');
  await phone.fillField('Price before tax', '700');
  await phone.pressButton('Save product');

  await expect(phone.getText(`${PRODUCT_NAME} already uses this SKU.`)).toBeVisible();
});

test('shows a plain tax percentage outside Costa Rica', async ({ phone, server }) => {
  const admin = await createTestCompany(server, { country: 'MX', currency: 'MXN' });
  await phone.signIn(admin.email);
  await phone.openTab('Inventory');

  await phone.pressButton('Add product');

  await expect(phone.getField('Tax (%)')).toHaveValue('16');
  await expect(phone.getField('CABYS code')).toBeHidden();
});

test('opens the product of a scanned barcode', async ({ phone }) => {
  await openInventory(phone, { barcode: '012345678905' });

  await phone.openScanner();
  await phone.scanBarcode('0012345678905');

  await expect(phone.getText('70 units')).toBeVisible();
});

test('offers to create the product of an unknown barcode', async ({ phone }) => {
  await openInventory(phone);

  await phone.openScanner();
  await phone.scanBarcode('7441000000017');
  await phone.pressButton('Create product');

  await expect(phone.getField('Barcode')).toHaveValue('7441000000017');
});

test('restores an archived product from the archived filter', async ({ phone }) => {
  await openInventory(phone, { archivedAt: '2027-01-01T00:00:00.000Z' });

  await phone.chooseOption('Archived 1');
  await phone.pressRow(PRODUCT_NAME);
  await phone.pressButton('Restore');
  await expect(phone.getButton('Archive')).toBeVisible();
  await phone.goBack();

  await expect(phone.getText('All 1')).toBeVisible();
});

test('creates a category from the product form', async ({ phone }) => {
  await openInventory(phone);
  await phone.pressRow(PRODUCT_NAME);
  await phone.pressButton('Edit');

  await phone.selectOption('Category', 'New category…');
  await phone.page.getByRole('dialog').getByRole('textbox').fill('Bebidas');
  await phone.pressButton('Save category');
  await phone.pressButton('Save product');

  await expect(phone.getText('Details')).toBeVisible();
  await expect(phone.getText('Bebidas')).toBeVisible();
});

test('sets a price list override from a price with tax', async ({ phone }) => {
  await openInventory(phone, { price: '450', taxPercent: '13', taxRateCode: '08' });
  await phone.openMenuEntry('PriceListList');
  await phone.pressButton('Add price list');
  await phone.fillField('Name', 'Mayoreo');
  await phone.pressButton('Save price list');

  await phone.pressRow(PRODUCT_NAME);
  await phone.fillField('Price with tax', '452');
  await phone.pressButton('Save price');

  await expect(phone.getRow(PRODUCT_NAME)).toContainText('₡400.00');
});

test('logs no cost change for a product saved with its rounded average cost', async ({ phone, server }) => {
  await phone.signIn((await createRouteScenario(server, { unitCost: '4.12345' })).admin.email);
  await phone.openTab('Inventory');
  await phone.pressRow(PRODUCT_NAME);
  await phone.pressButton('Edit');
  await expect(phone.getField('Unit cost')).toHaveValue('4.12');

  await phone.fillField('Name', 'Agua Volcán 1 L');
  await phone.pressButton('Save product');

  await expect(phone.page.getByRole('heading', { name: 'Agua Volcán 1 L' })).toBeVisible();
  await expect(phone.getText('Edited by hand')).toBeHidden();
});
