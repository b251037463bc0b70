import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { createPromotionScenario, VOLUME_OFFER } from '@carreta/dev/testing/promotions';
import { createRouteScenario, getStockUnits, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect, test } from './support/fixtures';
import {
  CUSTOMER_NAME,
  enterQuantity,
  openCustomer,
  openInvoiceEditor,
  pressStepper,
  PRODUCT_NAME,
} from './support/sales';

test('a promotion created offline gives free goods on the next invoice', async ({ phone, server }) => {
  await phone.signIn((await createRouteScenario(server)).admin.email);
  await phone.setConnected(false);
  await phone.openMenuEntry('PromotionList');
  await phone.pressButton('Add promotion');
  await phone.fillField('Name', 'Verano');
  await phone.pressButton(/^Product: /);
  await phone.pressRow(PRODUCT_NAME);
  await phone.fillField('For every', '2');
  await phone.fillField('Give free', '1');
  await phone.pressButton('Save promotion');
  await expect(phone.getRow('Verano')).toContainText('Running');
  await phone.goBack();
  await phone.openTab('Customers');
  await phone.pressRow(CUSTOMER_NAME);
  await phone.pressButton('New invoice');

  await pressStepper(phone, PRODUCT_NAME, 1);
  await expect(phone.getText('1 more for 1 free')).toBeVisible();
  await pressStepper(phone, PRODUCT_NAME, 4);
  await expect(phone.getText('+2 free · Buy 2, get 1 free')).toBeVisible();
  await phone.pressButton('Continue');
  await expect(phone.getText('2 free · Verano')).toBeVisible();
  await phone.pressButton('Save invoice');

  await expect(phone.getText(/^Invoice .* saved$/)).toBeVisible();
  await expect(phone.getText('2 free · Verano')).toBeVisible();
  await expect(phone.getText('₡50.00')).toBeVisible();
});

test('the last units on the truck sell with fewer free goods', async ({ phone, server }) => {
  const { seller } = await createPromotionScenario(server, {}, { truckUnits: 6 });
  await openInvoiceEditor(phone, seller.email);
  await enterQuantity(phone, '5');
  await expect(phone.getText('No stock for 1 of the free goods')).toBeVisible();

  await phone.pressButton('Continue');

  await expect(phone.getText('1 free · Verano')).toBeVisible();
});

test("the editor's total follows the quantity tiers", async ({ phone, server }) => {
  const { seller } = await createPromotionScenario(server, { offer: VOLUME_OFFER });
  await openInvoiceEditor(phone, seller.email);
  await enterQuantity(phone, '11');
  await expect(phone.getText('1 more for 15% off')).toBeVisible();
  await expect(phone.getText('₡104.50')).toBeVisible();

  await pressStepper(phone, PRODUCT_NAME, 1);

  await expect(phone.getText('15% off from 12')).toBeVisible();
  await expect(phone.getText('₡102.00')).toBeVisible();
});

test('a return offers to take back the free goods that it leaves unearned', async ({ phone, server }) => {
  const scenario = await createPromotionScenario(server);
  const { admin, seller, truckId, productId } = scenario;
  await sellUnits(seller, scenario, 5);
  await synchronizeSessions(seller);
  await openCustomer(phone, seller.email);
  await phone.pressButton('Return');
  await phone.pressRow(/F\d+-000001/);
  await pressStepper(phone, `${PRODUCT_NAME} (Resaleable)`, 4);
  await phone.pressButton('Continue');
  await expect(phone.getText('2 free no longer earned')).toBeVisible();

  await phone.pressButton('Take back 2 free');
  await phone.pressButton(phone.t('returns.submit'));

  await expect
    .poll(async () => {
      await synchronizeSessions(admin);
      return getStockUnits(admin, truckId, productId);
    })
    .toBe(19);
});

test('an edit turns free goods into quantity tiers', async ({ phone, server }) => {
  await phone.signIn((await createPromotionScenario(server)).admin.email);
  await phone.openMenuEntry('PromotionList');
  await phone.pressRow('Verano');
  await phone.pressButton('Edit');

  await phone.chooseOption('Quantity discount');
  await phone.fillField('Tier 1: from', '6');
  await phone.fillField('Tier 1: % off', '5');
  await phone.pressButton('Add a tier');
  await phone.fillField('Tier 2: from', '12');
  await phone.fillField('Tier 2: % off', '7,5');
  await phone.pressButton('Save promotion');

  await expect(phone.getText('Up to 7.5% off')).toBeVisible();
});

test('an archived promotion can be restored', async ({ phone, server }) => {
  await phone.signIn((await createPromotionScenario(server)).admin.email);
  await phone.openMenuEntry('PromotionList');
  await phone.pressRow('Verano');
  await phone.pressButton('Archive');
  await phone.confirmDialog('Archive');
  await expect(phone.getText('Archived')).toBeVisible();

  await phone.pressButton('Restore');

  await expect(phone.getText('Running')).toBeVisible();
});
