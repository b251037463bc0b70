import { createTestCompany } from '@carreta/dev/testing/accounts';
import { expect, test } from '../support/fixtures';
import { createInventoryScenario, LONG_PRODUCT_NAME } from '../support/inventoryScenario';
import { Phone } from '../support/phone';
import { captureScreen } from '../support/screenshots';

const PRODUCT_NAME = 'Agua Volcán 600 ml';

async function openInventoryMenuEntry(phone: Phone, label: string) {
  await phone.pressButton(phone.t('common.moreActions'));
  await phone.page.getByRole('dialog').getByRole('button', { name: label }).click();
}

test('an invalid product', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createTestCompany(server)).email);
  await phone.openTab('Inventory');
  await phone.pressButton(t('catalog.add'));
  await phone.fillField(t('catalog.fields.cabys'), '2441');
  await phone.pressButton(t('catalog.form.submit'));
  await captureScreen(phone, 'product-form-invalid');
});

test('products', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createInventoryScenario(server)).admin.email);
  await phone.openTab('Inventory');
  await expect(phone.getRow(PRODUCT_NAME)).toBeVisible();
  await phone.openScanner();
  await phone.scanBarcode('7441000000994');
  await captureScreen(phone, 'inventory-unknown-barcode');
  await phone.pressButton(t('common.cancel'));
  await phone.fillField(t('common.search'), 'tamal');
  await captureScreen(phone, 'inventory-no-results');
  await phone.pressButton(t('common.clearSearch'));

  await phone.pressRow(PRODUCT_NAME);
  await phone.getText(t('catalog.fields.sku')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'product-detail-history');
  await phone.pressButton(t('common.edit'));
  await phone.fillField(t('catalog.fields.sku'), 'CF-250');
  await phone.pressButton(t('catalog.form.submit'));
  await captureScreen(phone, 'product-form-duplicate');
  await phone.goBack();
  await phone.pressButton(t('common.discard.confirm'));
  await phone.goBack();

  await phone.setConnected(false);
  await phone.chooseOption(t('catalog.filters.lowStock', { total: 2 }));
  await captureScreen(phone, 'inventory-low-stock-offline');
  await phone.pressRow(LONG_PRODUCT_NAME);
  await captureScreen(phone, 'product-detail-long');
  await phone.pressButton(t('common.archive.archive'));
  await captureScreen(phone, 'product-archive');
});

test('categories', async ({ phone, server }) => {
  await phone.signIn((await createInventoryScenario(server)).admin.email);
  await phone.openTab('Inventory');
  await openInventoryMenuEntry(phone, phone.t('catalog.categories.title'));
  await phone.pressRow('Bebidas');
  await captureScreen(phone, 'category-sheet');
  await phone.pressButton(phone.t('common.archive.archive'));
  await captureScreen(phone, 'category-archive');
  await phone.pressButton(phone.t('common.archive.archive'));
  await phone.chooseOption(phone.t('common.archive.filter'));
  await captureScreen(phone, 'category-list-archived');
});

test('price lists', async ({ phone, server }) => {
  await phone.signIn((await createInventoryScenario(server)).admin.email);
  await phone.openMenuEntry('PriceListList');
  await phone.pressRow('Mayoreo');
  await phone.pressRow(PRODUCT_NAME);
  await captureScreen(phone, 'price-list-override');
});
