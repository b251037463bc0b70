import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect, test } from './support/fixtures';
import {
  confirmWithReason,
  CUSTOMER_NAME,
  enterQuantity,
  openInvoiceEditor,
  openVisit,
} from './support/sales';

/** Reaches the checkout of a credit sale of 30 to a customer with a limit of 100 who owes 80. */
async function exceedCreditLimit(phone, server, role) {
  const scenario = await createRouteScenario(server, { customer: { creditLimitCents: 100_00 } });
  await sellUnits(scenario.seller, scenario, 8, 'credit');
  await synchronizeSessions(scenario.seller);
  await openInvoiceEditor(phone, scenario[role].email);
  await enterQuantity(phone, '3');
  await phone.pressButton('Continue');
  await phone.chooseOption('Credit');
}

async function openCheckout(phone, server, price) {
  const { seller } = await createRouteScenario(server, { product: { price } });
  await openInvoiceEditor(phone, seller.email);
  await enterQuantity(phone, '1');
  await phone.pressButton('Continue');
}

test('blocks an invoice for more than the truck holds', { tag: '@acceptance' }, async ({ phone, server }) => {
  const { seller } = await createRouteScenario(server, { truckUnits: 5 });
  await openInvoiceEditor(phone, seller.email);

  await enterQuantity(phone, '6');

  await expect(phone.getText('5 available')).toBeVisible();
  await expect(phone.getButton('Fix 1 line to continue')).toBeDisabled();
});

test('refuses a credit sale above the limit', { tag: '@acceptance' }, async ({ phone, server }) => {
  await exceedCreditLimit(phone, server, 'seller');

  await expect(phone.getText('₡10.00 over the credit limit')).toBeVisible();
  await expect(phone.getButton('Save invoice')).toBeDisabled();
});

test("saves a sale above the limit on an administrator's override", async ({ phone, server }) => {
  await exceedCreditLimit(phone, server, 'admin');

  await phone.pressButton('Approve extra credit');
  await phone.fillField('Reason', 'Holiday order');
  await phone.pressButton('Approve');
  await phone.pressButton('Save invoice');

  await expect(phone.getText('Invoice F03-000001 saved')).toBeVisible();
});

test('makes one invoice on a double tap', async ({ phone, server }) => {
  await openCheckout(phone, server, '10');

  await phone.getButton('Save invoice').evaluate((button) => {
    button.click();
    button.click();
  });
  await phone.pressButton('Done');
  await phone.goBack();
  await phone.openTab('Sales');

  await expect(phone.getText('Sold today in 1 invoice')).toBeVisible();
});

test('gives change on the rounded cash part of a split payment', async ({ phone, server }) => {
  await openCheckout(phone, server, '37572.50');

  await phone.pressButton('Split payment');
  await phone.fillField('Amount', '20000');
  await phone.fillField('Cash received', '20000');
  await phone.pressButton('Save invoice');

  await expect(phone.getText('Paid by SINPE Móvil')).toBeVisible();
  await expect(phone.getText('₡2,430')).toBeVisible();
});

test('keeps an invalid quantity in its field with a message', async ({ phone, server }) => {
  await openInvoiceEditor(phone, (await createRouteScenario(server)).seller.email);

  await enterQuantity(phone, '1.5');

  await expect(phone.getText('Enter a whole number.')).toBeVisible();
  await expect(phone.getField('Units')).toHaveValue('1.5');
});

test('adds a case for each scan of the case barcode', async ({ phone, server }) => {
  const product = { caseSize: 6, caseBarcode: '17441001600019' };
  await openInvoiceEditor(phone, (await createRouteScenario(server, { product })).seller.email);
  await phone.openScanner();

  await phone.scanBarcode('17441001600019');

  await expect(phone.getText('6 in this order')).toBeVisible();
});

test('restores a draft after a restart', async ({ phone, server }) => {
  await openInvoiceEditor(phone, (await createRouteScenario(server)).seller.email);
  await enterQuantity(phone, '7');
  await phone.pressButton('Continue');
  await expect(phone.getButton('Save invoice')).toBeVisible();

  await phone.launchApp();
  await phone.openTab('Customers');
  await phone.pressRow(CUSTOMER_NAME);
  await phone.pressButton('New invoice');

  await expect(phone.getButton('Quantity of Agua Volcán 600 ml: 7')).toBeVisible();
});

test('voids an invoice with a reason', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 2);
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.seller.email);
  await phone.openTab('Sales');
  await phone.pressRow('F02-000001');

  await confirmWithReason(phone, 'Void invoice', 'Wrong customer');

  await expect(phone.getText('F02-000001 was voided')).toBeVisible();
  await expect(phone.getText('Wrong customer')).toBeVisible();
});

test('returns to the route after a sale during a visit', async ({ phone, server }) => {
  await openVisit(phone, await createRouteScenario(server));
  await phone.pressButton('New invoice');
  await enterQuantity(phone, '1');
  await phone.pressButton('Continue');
  await phone.pressButton('Save invoice');

  await phone.pressButton('Next stop');

  await expect(phone.page.getByRole('tab', { name: 'Route', selected: true })).toBeVisible();
});
