import { createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import {
  createBillableScenario,
  createEBillingScenario,
  createIssuerId,
  enableEBilling,
  setHaciendaMode,
  transmitFiscalDocument,
  UNREGISTERED_TAX_ID,
} from '@carreta/dev/testing/eBilling';
import { sellUnits } from '@carreta/dev/testing/routeScenario';
import {
  fillSecret,
  fillSetupForm,
  HACIENDA_ANSWER,
  openCheckoutWithOneUnit,
  openEBilling,
} from './support/eBilling';
import { expect, test } from './support/fixtures';
import {
  confirmWithReason,
  CUSTOMER_NAME,
  openCustomer,
  openInvoiceEditor,
  PRODUCT_NAME,
} from './support/sales';

test(
  'shows the reason of a rejected invoice with a retry option',
  { tag: '@acceptance' },
  async ({ server, phone }) => {
    const scenario = await createEBillingScenario(server);
    await setHaciendaMode(scenario, 'rechazado');
    await openInvoiceEditor(phone, scenario.seller.email);

    await openCheckoutWithOneUnit(phone);
    await phone.pressButton('Save invoice');

    await expect(phone.getText('E-receipt rejected')).toBeVisible(HACIENDA_ANSWER);
    await expect(phone.getText(/does not recognize the ID number of Pulpería La Esquina/)).toBeVisible();
    await expect(phone.getText(/identificación del receptor no corresponde/)).toBeVisible();
    await expect(phone.getButton('Correct and retry')).toBeVisible();
  },
);

test('sends a receipt that was queued without signal after reconnecting', async ({ server, phone }) => {
  const scenario = await createEBillingScenario(server);
  await openInvoiceEditor(phone, scenario.seller.email);
  await phone.setConnected(false);
  await openCheckoutWithOneUnit(phone);
  await phone.pressButton('Save invoice');
  await expect(phone.getText('E-receipt queued')).toBeVisible();

  await phone.setConnected(true);

  await expect(phone.getText('E-receipt accepted')).toBeVisible(HACIENDA_ANSWER);
});

test('corrects a rejected receipt from Sync status', async ({ server, phone }) => {
  const scenario = await createEBillingScenario(server, { customer: { taxIdNumber: UNREGISTERED_TAX_ID } });
  await transmitFiscalDocument(scenario.seller, await sellUnits(scenario.seller, scenario, 1));
  await phone.signIn(scenario.seller.email);
  await phone.openSyncStatus();

  await phone.pressButton('Correct and retry');
  await phone.pressRow(CUSTOMER_NAME);
  await phone.fillField('Tax ID', '401230456');
  await phone.pressButton(phone.t('customers.form.submit'));
  await phone.pressButton('Issue new receipt');
  await expect(phone.getText('New receipt queued for Hacienda')).toBeVisible();

  await phone.goBack();
  await phone.openTab('Sales');
  await phone.pressRow(CUSTOMER_NAME);
  await expect(phone.getText('Accepted')).toBeVisible(HACIENDA_ANSWER);
});

test('names the product without CABYS before saving a sale', async ({ server, phone }) => {
  const scenario = await createEBillingScenario(server, { product: { cabys: null } });
  await openInvoiceEditor(phone, scenario.seller.email);

  await openCheckoutWithOneUnit(phone);

  await expect(phone.getText('No CABYS code')).toBeVisible();
  await expect(phone.getButton('Save invoice')).toBeDisabled();
});

test('reverses an accepted invoice with a credit note', async ({ server, phone }) => {
  const scenario = await createEBillingScenario(server);
  await transmitFiscalDocument(scenario.seller, await sellUnits(scenario.seller, scenario, 1));
  await phone.signIn(scenario.seller.email);
  await phone.openTab('Sales');
  await phone.pressRow(CUSTOMER_NAME);

  await confirmWithReason(phone, 'Cancel with credit note', 'Wrong customer');

  await expect(phone.getText('Electronic credit note')).toBeVisible();
  await expect(phone.getText('Accepted')).toBeVisible(HACIENDA_ANSWER);
});

test('turns e-billing on once the PIN is right', async ({ server, phone }) => {
  await openEBilling(phone, (await createTestCompany(server)).email);
  await phone.pressButton('Set up');
  await fillSetupForm(phone, createIssuerId());
  await fillSecret(phone, 'Key PIN', '0000');
  await phone.pressButton('Check and save');
  await expect(phone.getText('This PIN does not open the signing key.')).toBeVisible();

  await fillSecret(phone, 'Key PIN', '1234');
  await phone.pressButton('Check and save');

  await expect(phone.getText('On, in the sandbox')).toBeVisible();
});

test('completes a product from the readiness list through the CABYS search', async ({ server, phone }) => {
  await openEBilling(phone, (await createEBillingScenario(server, { product: { cabys: null } })).admin.email);
  await phone.pressRow('Products and customers');
  await phone.pressRow(PRODUCT_NAME);

  await phone.pressButton('Search CABYS');
  await phone.pressRow('2441002020000');
  await phone.pressButton(phone.t('catalog.form.submit'));

  await expect(phone.getText('All ready to bill')).toBeVisible();
});

test("fills in a customer's legal name from Hacienda", async ({ server, phone }) => {
  await openCustomer(phone, (await createBillableScenario(server)).admin.email);
  await phone.pressButton('Edit');

  await phone.pressButton('Look up at Hacienda');
  await phone.chooseOption(/Venta al por mayor/);

  await expect(phone.getField(phone.t('customers.form.legalName'))).toHaveValue(
    'MARIA FERNANDA SOLANO VARGAS',
  );
  await expect(phone.getField('Activity code')).toHaveValue('4630.4');
});

test('issues a missing receipt from its review item', async ({ server, phone }) => {
  const scenario = await createBillableScenario(server);
  await enableEBilling(scenario.admin);
  await sellUnits(scenario.seller, scenario, 1);
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.admin.email);
  await phone.openMenuEntry('ReviewList');

  await phone.pressButton('Issue receipt');
  await phone.pressButton('Issue new receipt');

  await expect(phone.getText('All clear')).toBeVisible();
});

test("exports the month's receipts", async ({ server, phone }) => {
  const scenario = await createEBillingScenario(server);
  await transmitFiscalDocument(scenario.seller, await sellUnits(scenario.seller, scenario, 1));
  await openEBilling(phone, scenario.admin.email);
  await phone.pressRow('Export a month');
  const download = phone.page.waitForEvent('download');

  await phone.pressButton('Export ZIP file');

  expect((await download).suggestedFilename()).toMatch(/^comprobantes-\d{4}-\d\d\.zip$/);
});

test('opens a rejected receipt from the Dashboard', async ({ server, phone }) => {
  const scenario = await createEBillingScenario(server, { customer: { taxIdNumber: UNREGISTERED_TAX_ID } });
  await transmitFiscalDocument(scenario.seller, await sellUnits(scenario.seller, scenario, 1));
  await phone.signIn(scenario.admin.email);

  await phone.pressRow('1 receipt rejected by Hacienda');

  await expect(phone.getText(/identificación del receptor no corresponde/)).toBeVisible();
});

test('leads from the Dashboard to a product without a CABYS code', async ({ server, phone }) => {
  const { admin } = await createEBillingScenario(server, { product: { cabys: null } });
  await phone.signIn(admin.email);

  await phone.pressRow('1 product without a CABYS code');

  await expect(phone.getRow(PRODUCT_NAME)).toContainText('No CABYS code');
});
