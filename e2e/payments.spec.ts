import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect, test } from './support/fixtures';
import { openCustomer } from './support/sales';

const OLDER_INVOICE = 'F02-000001';
const NEWER_INVOICE = 'F02-000002';

// Opens the payment form of a customer with open invoices of 40 (older) and 60.
test.beforeEach(async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 4, 'credit');
  await sellUnits(scenario.seller, scenario, 6, 'credit');
  await synchronizeSessions(scenario.seller);
  await openCustomer(phone, scenario.seller.email);
  await phone.pressButton('Collect');
});

test('applies a payment to the oldest invoice first', { tag: '@acceptance' }, async ({ phone }) => {
  await phone.fillField('Amount', '50');
  await phone.pressButton('Collect ₡50.00');

  await expect(phone.getText('Receipt R03-000001 saved')).toBeVisible();
  await expect(phone.getRow(OLDER_INVOICE)).toContainText('Paid');
  await phone.pressButton('Done');
  await expect(phone.getRow(NEWER_INVOICE)).toContainText('₡50.00');
});

test('applies a payment to the invoice that the seller chooses', async ({ phone }) => {
  await phone.pressButton('Allocate manually');
  await phone.fillField(NEWER_INVOICE, '60');
  await phone.pressButton('Collect ₡60.00');

  await expect(phone.getRow(NEWER_INVOICE)).toContainText('Paid');
});

test('refuses a payment above the balance at its field', async ({ phone }) => {
  await phone.fillField('Amount', '150');
  await phone.pressButton('Collect ₡150.00');

  await expect(phone.getText('The customer owes only ₡100.00. Correct the amount.')).toBeVisible();
  await expect(phone.getField('Amount')).toHaveValue('150');
});
