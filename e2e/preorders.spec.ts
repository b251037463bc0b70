import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { backdateSession } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { preorderUnits } from '@carreta/dev/testing/salesActions';
import { getBusinessDate } from '@carreta/domain/utils/dates';
import { updateProduct } from '@carreta/mobile/services/entities/productService';
import { expect, test } from './support/fixtures';
import { enterQuantity, openCustomer, openVisit } from './support/sales';

/** Opens a pre-order of 5 units at 10, whose product has since gone up to 12. */
async function openPreorder(phone, server) {
  const scenario = await createRouteScenario(server);
  await preorderUnits(scenario.seller, scenario, 5);
  await updateProduct(scenario.admin, scenario.productId, { price: '12' });
  await synchronizeSessions(scenario.seller, scenario.admin);
  await phone.signIn(scenario.seller.email);
  await phone.openMenuEntry('PreorderList');
  await phone.pressRow('P02-000001');
}

test('takes a pre-order for more than the truck holds', async ({ phone, server }) => {
  await openCustomer(phone, (await createRouteScenario(server, { truckUnits: 0 })).seller.email);
  await phone.pressButton('Pre-order');

  await enterQuantity(phone, '48');
  await phone.pressButton('Continue');
  await phone.pressButton('Save pre-order');

  await expect(phone.getText('Pre-order P03-000001 saved')).toBeVisible();
});

test('edits a pre-order at its quoted price', async ({ phone, server }) => {
  await openPreorder(phone, server);

  await phone.pressButton('Edit');
  await enterQuantity(phone, '8');
  await phone.pressButton('Continue');
  await phone.pressButton('Save pre-order');

  await expect(phone.getText('8 × ₡10.00')).toBeVisible();
  await expect(phone.getText('₡80.00')).toBeVisible();
});

test('converts a pre-order to an invoice at its quoted price', async ({ phone, server }) => {
  await openPreorder(phone, server);

  await phone.pressButton('Deliver and invoice');
  await enterQuantity(phone, '4');
  await phone.pressButton('Continue');
  await phone.pressButton('Save invoice');
  await phone.pressButton('Done');

  await expect(phone.getRow('F03-000001')).toContainText('₡40.00');
  await expect(phone.getButton('Deliver and invoice')).toBeHidden();
});

test('delivers a due pre-order from the visit', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  const today = getBusinessDate(new Date(), 'America/Costa_Rica');
  await preorderUnits(backdateSession(scenario.seller, 1), scenario, 5, today);
  await openVisit(phone, scenario);

  await phone.pressButton('Deliver and invoice');
  await phone.pressButton('Continue');
  await phone.pressButton('Save invoice');
  await phone.pressButton('Back to visit');

  await expect(phone.getRow('F03-000001')).toContainText('₡50.00');
  await expect(phone.getButton('Deliver and invoice')).toBeHidden();
});
