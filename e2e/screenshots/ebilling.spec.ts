import { createTestCredentials } from '@carreta/dev/fakes/hacienda/testCredentials';
import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import {
  buildEBillingSetup,
  createBillableScenario,
  createEBillingScenario,
  createIssuerId,
  enableEBilling,
  setHaciendaMode,
  transmitFiscalDocument,
  UNREGISTERED_TAX_ID,
} from '@carreta/dev/testing/eBilling';
import { sellUnits } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import {
  fillSecret,
  fillSetupForm,
  HACIENDA_ANSWER,
  openCheckoutWithOneUnit,
  openEBilling,
} from '../support/eBilling';
import { expect, test } from '../support/fixtures';
import { openCustomer, openInvoiceEditor, PRODUCT_NAME } from '../support/sales';
import { captureScreen } from '../support/screenshots';

const INCOMPLETE_DATA = { product: { cabys: null }, customer: { taxIdNumber: '40123' } };

test('e-billing setup', async ({ server, phone }) => {
  const { t } = phone;
  await openEBilling(phone, (await createBillableScenario(server)).admin.email);
  await phone.pressButton(t('eBilling.introduction.action'));
  await phone.pressButton(t('eBilling.setup.submit'));
  await captureScreen(phone, 'ebilling-setup-invalid');
  await phone.pressButton(t('eBilling.lookup.action'));
  await expect(phone.getText(t('eBilling.lookup.chooseActivity'))).toBeVisible();
  await captureScreen(phone, 'ebilling-activities');
  await phone.chooseOption(/Venta al por mayor/);
  await fillSetupForm(phone, createIssuerId());
  await fillSecret(phone, t('eBilling.setup.pin'), '0000');
  await phone.pressButton(t('eBilling.setup.submit'));
  await phone.getText(t('eBilling.setup.errors.wrong_pin')).evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, 'ebilling-setup-wrong-pin');
  await fillSecret(phone, t('eBilling.setup.pin'), '1234');
  await phone.pressButton(t('eBilling.setup.submit'));
  await phone.pressRow(t('eBilling.list.title'));
  await captureScreen(phone, 'ebilling-list-empty');
  await phone.goBack();
  await phone.pressRow(t('eBilling.archive.title'));
  await phone.pressButton(t('eBilling.archive.submit'));
  await expect(phone.getText(t('eBilling.archive.empty'))).toBeVisible();
  await captureScreen(phone, 'ebilling-archive');
});

test('e-billing readiness', async ({ server, phone }) => {
  const { t } = phone;
  await openEBilling(phone, (await createEBillingScenario(server, INCOMPLETE_DATA)).admin.email);
  await phone.pressButton(t('eBilling.disable.action'));
  await captureScreen(phone, 'ebilling-disable');
  await phone.confirmDialog(t('common.cancel'));
  await phone.pressRow(t('eBilling.readiness.title'));
  await captureScreen(phone, 'ebilling-readiness');
  await phone.pressRow(PRODUCT_NAME);
  await phone.pressButton(t('eBilling.cabys.title'));
  const searchField = phone.page.getByPlaceholder(t('eBilling.cabys.placeholder'));
  await searchField.fill('frijoles');
  await expect(phone.getText('0170102000500')).toBeVisible();
  await captureScreen(phone, 'ebilling-cabys');
  await phone.setConnected(false);
  await searchField.fill('arroz');
  await expect(phone.getText(t('eBilling.cabys.failedTitle'))).toBeVisible();
  await captureScreen(phone, 'ebilling-cabys-offline');
});

test('e-billing receipts', async ({ server, phone }) => {
  const { t } = phone;
  const scenario = await createEBillingScenario(server, {
    product: { price: '112500' },
    customer: { name: 'Supermercado y Licorera Hermanos Rodríguez', email: 'compras@carreta.test' },
  });
  const { admin, seller, issuerId } = scenario;
  const credentials = createTestCredentials(issuerId, new Date(Date.now() + 12 * 86_400_000));
  await enableEBilling(admin, { ...buildEBillingSetup(issuerId), credentials });
  const { sourceId } = await transmitFiscalDocument(seller, await sellUnits(seller, scenario, 12));
  await transmitFiscalDocument(seller, await returnUnits(seller, sourceId, 1));
  for (const mode of ['rechazado', 'unreachable'] as const) {
    await setHaciendaMode(scenario, mode);
    await transmitFiscalDocument(seller, await sellUnits(seller, scenario, 2));
  }

  await phone.signIn(admin.email);
  await phone.getText(t('dashboard.attention.title')).evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, 'ebilling-dashboard');
  await phone.openMenuEntry('SyncStatus');
  await captureScreen(phone, 'ebilling-sync-status');
  await phone.pressButton(t('eBilling.issue.retry'));
  await captureScreen(phone, 'ebilling-retry');
  await phone.goBack();
  await phone.goBack();
  await phone.openMenuEntry('Settings');
  await phone.pressRow(t('eBilling.title'));
  await captureScreen(phone, 'ebilling-on');
  await phone.pressRow(t('eBilling.list.title'));
  await captureScreen(phone, 'ebilling-list');
  await phone.pressRow('F02-000002');
  await captureScreen(phone, 'ebilling-invoice-rejected');
  await phone.goBack();
  await phone.pressRow('F02-000001');
  await captureScreen(phone, 'ebilling-invoice-accepted');
  await phone.pressButton(t('eBilling.cancellation.action'));
  await captureScreen(phone, 'ebilling-invoice-cancel');
});

test('e-billing sale', async ({ server, phone }) => {
  const { t } = phone;
  const scenario = await createEBillingScenario(server);
  await setHaciendaMode(scenario, 'rechazado');
  await openInvoiceEditor(phone, scenario.seller.email);
  await phone.setConnected(false);
  await openCheckoutWithOneUnit(phone);
  await phone.pressButton(t('orders.checkout.submit'));
  await expect(phone.getText(t('eBilling.standaloneStatuses.queued'))).toBeVisible();
  await captureScreen(phone, 'ebilling-result-queued');
  await phone.setConnected(true);
  await expect(phone.getButton(t('eBilling.issue.retry'))).toBeVisible(HACIENDA_ANSWER);
  await captureScreen(phone, 'ebilling-result-rejected');
});

test('e-billing blocked sale', async ({ server, phone }) => {
  await openInvoiceEditor(phone, (await createEBillingScenario(server, INCOMPLETE_DATA)).seller.email);
  await openCheckoutWithOneUnit(phone);
  await captureScreen(phone, 'ebilling-checkout-blocked');
});

test('e-billing missing receipt', async ({ server, phone }) => {
  const scenario = await createBillableScenario(server);
  await enableEBilling(scenario.admin);
  await sellUnits(scenario.seller, scenario, 6);
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.admin.email);
  await phone.openMenuEntry('ReviewList');
  await captureScreen(phone, 'ebilling-review');
  await phone.pressButton('F02-000001');
  await captureScreen(phone, 'ebilling-invoice-missing');
});

test('e-billing overdue receipt', async ({ server, phone }) => {
  const scenario = await createEBillingScenario(server);
  await setHaciendaMode(scenario, 'unreachable');
  await transmitFiscalDocument(scenario.seller, await sellUnits(scenario.seller, scenario, 6));
  await phone.page.clock.setSystemTime(Date.now() + 4 * 86_400_000);
  await phone.signIn(scenario.seller.email);
  await phone.openSyncStatus();
  await captureScreen(phone, 'ebilling-overdue');
});

test('e-billing unknown customer ID', async ({ server, phone }) => {
  const { seller } = await createBillableScenario(server, { customer: { taxIdNumber: UNREGISTERED_TAX_ID } });
  await openCustomer(phone, seller.email);
  await phone.pressButton(phone.t('common.edit'));
  await phone.pressButton(phone.t('eBilling.lookup.action'));
  await expect(phone.getText(phone.t('eBilling.lookup.unknownTitle'))).toBeVisible();
  await captureScreen(phone, 'ebilling-customer-unknown');
});
