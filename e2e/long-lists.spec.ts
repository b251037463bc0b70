import { createTestCompany } from '@carreta/dev/testing/accounts';
import { importFile } from '@carreta/dev/testing/imports';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { expect, test } from './support/fixtures';
import { openImport, pickFile } from './support/imports';
import type { Phone } from './support/phone';
import { openCustomer, pressStepper, PRODUCT_NAME } from './support/sales';

/** Refresco 10 to Refresco 69, which is more than the 50 rows of a list's first page. */
const PRODUCT_FILE = [
  'Nombre,Precio,IVA',
  ...Array.from({ length: 60 }, (_, index) => `Refresco ${index + 10},700,0`),
].join('\n');
const LAST_PRODUCT_NAME = 'Refresco 69';

async function createCatalog(server) {
  const { admin } = await createRouteScenario(server);
  await importFile(admin, 'products', PRODUCT_FILE);
  return admin;
}

async function expectTextAfterScrolling(phone: Phone, text: string) {
  await phone.page.mouse.move(100, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.getText(text)).toBeVisible({ timeout: 200 });
  }).toPass({ timeout: 30_000 });
}

test("loads the inventory's next page on scrolling", async ({ phone, server }) => {
  await phone.signIn((await createCatalog(server)).email);

  await phone.openTab('Inventory');

  await expectTextAfterScrolling(phone, LAST_PRODUCT_NAME);
});

test("keeps a product from beyond the first page in an order's total", async ({ phone, server }) => {
  await openCustomer(phone, (await createCatalog(server)).email);
  await phone.pressButton('Pre-order');
  const searchField = phone.page.getByPlaceholder('Name, SKU or barcode');
  await searchField.fill(LAST_PRODUCT_NAME);
  await pressStepper(phone, LAST_PRODUCT_NAME, 1);
  await searchField.clear();

  await pressStepper(phone, PRODUCT_NAME, 1);

  await expect(phone.getText(/^Subtotal .710/)).toBeVisible();
});

test("loads an import preview's next page on scrolling", async ({ phone, server }) => {
  await phone.signIn((await createTestCompany(server)).email);
  await openImport(phone, 'products');

  await pickFile(phone, 'productos.csv', PRODUCT_FILE);

  await expectTextAfterScrolling(phone, LAST_PRODUCT_NAME);
});
