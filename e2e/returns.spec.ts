import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { createRouteScenario, getStockUnits, sellUnits } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import { expect, test } from './support/fixtures';
import { openCustomer, pressStepper, PRODUCT_NAME } from './support/sales';

/** A synced credit invoice of 10 units, which leaves 10 on the truck. */
async function createInvoiceScenario(server) {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const orderId = await sellUnits(scenario.seller, scenario, 10, 'credit');
  await synchronizeSessions(scenario.seller);
  return { ...scenario, orderId };
}

test('returns a line split between two conditions', { tag: '@acceptance' }, async ({ phone, server }) => {
  const { admin, seller, truckId, productId } = await createInvoiceScenario(server);
  await openCustomer(phone, seller.email);
  await phone.pressButton('Return');
  await phone.pressRow('F02-000001');

  await pressStepper(phone, `${PRODUCT_NAME} (Resaleable)`, 3);
  await pressStepper(phone, `${PRODUCT_NAME} (Damaged)`, 2);
  await phone.pressButton('Continue');
  await phone.pressButton('Create credit note');

  await expect(phone.getText('Credit note NC03-000001')).toBeVisible();
  await expect(phone.getText('₡50.00')).toBeVisible();
  await phone.goBack();
  await phone.goBack();
  await phone.syncNow();
  await synchronizeSessions(admin);
  expect(await getStockUnits(admin, truckId, productId)).toBe(13);
  const losses = admin.reader.selectFrom('stockMoves').select('quantity').where('kind', '=', 'loss');
  expect(await losses.execute()).toEqual([{ quantity: 2000 }]);
});

test('blocks a return of more than is left on the invoice', async ({ phone, server }) => {
  const { seller, orderId } = await createInvoiceScenario(server);
  await returnUnits(seller, orderId, 9);
  await synchronizeSessions(seller);
  await openCustomer(phone, seller.email);
  await phone.pressButton('Return');
  await phone.chooseOption('By product');
  await phone.pressRow(PRODUCT_NAME);

  await pressStepper(phone, `${PRODUCT_NAME} (Resaleable)`, 2);

  await expect(phone.getText('Only 1 can be returned')).toBeVisible();
  await expect(phone.getButton('Fix 1 line to continue')).toBeDisabled();
});

test('applies part of a credit note', async ({ phone, server }) => {
  const { seller, orderId } = await createInvoiceScenario(server);
  await returnUnits(seller, orderId, 4);
  await synchronizeSessions(seller);
  await openCustomer(phone, seller.email);
  await phone.pressRow('NC02-000001');

  await phone.pressButton('Apply credit');
  await phone.fillField('Amount', '15');
  await phone.pressButton('Apply credit');
  await phone.goBack();

  await expect(phone.getRow('F02-000001')).toContainText('₡85.00');
});
