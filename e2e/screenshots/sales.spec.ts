import { addTestUser, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { createTruck } from '@carreta/mobile/services/entities/truckService';
import { test } from '../support/fixtures';
import {
  confirmWithReason,
  enterQuantity,
  openCustomer,
  openInvoiceEditor,
  openVisit,
} from '../support/sales';
import { createSalesScenario } from '../support/salesScenario';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = 'Supermercado y Licorera Hermanos Rodríguez de San Rafael S.A.';

test('a cash sale without signal', async ({ phone, server }) => {
  const { t } = phone;
  await openVisit(phone, await createSalesScenario(server));
  await phone.pressButton(t('orders.start.invoice'));
  await phone.setConnected(false);
  await phone.openScanner();
  await phone.scanBarcode('17441001600019');
  await captureScreen(phone, 'order-scan');
  await phone.pressButton(t('common.done'));

  await phone.chooseOption(t('orders.editor.onTruck'));
  await enterQuantity(phone, '12', 'Platanitos');
  await enterQuantity(phone, '6', 'Café');
  await captureScreen(phone, 'order-editor-short');
  await phone.pressRow('Agua');
  await phone.fillField(t('orders.editor.discount'), '15');
  await phone.pressButton(t('common.done'));
  await captureScreen(phone, 'order-line-invalid');
  await phone.pressButton(t('common.close'));

  await enterQuantity(phone, '5', 'Café');
  await phone.pressButton(t('common.continue'));
  await phone.fillField(t('orders.checkout.tendered'), '40000');
  await captureScreen(phone, 'checkout-cash');
  await phone.pressButton(t('orders.checkout.addTender.cash'));
  await phone.fillField(t('payments.amount'), '20000');
  await captureScreen(phone, 'checkout-split');
  await phone.pressButton(t('orders.checkout.removeTender'));
  await phone.fillField(t('orders.checkout.tendered'), '40000');
  await phone.pressButton(t('orders.checkout.submit'));
  await phone.getButton(t('printing.print')).waitFor();
  await captureScreen(phone, 'invoice-result');
});

test('a credit sale above the limit', async ({ phone, server }) => {
  const { t } = phone;
  await openInvoiceEditor(phone, (await createSalesScenario(server)).seller.email);
  await enterQuantity(phone, '48');
  await phone.pressButton(t('orders.editor.startOver'));
  await captureScreen(phone, 'order-start-over');
  await phone.pressButton(t('common.cancel'));
  await phone.pressButton(t('common.continue'));
  await phone.chooseOption(t('orders.terms.credit'));
  await captureScreen(phone, 'checkout-credit-exceeded');
  await phone.pressButton(t('orders.override.action.seller'));
  await phone.fillField(t('common.fields.reason'), 'Pedido para las fiestas patronales');
  await captureScreen(phone, 'checkout-credit-request');
  await phone.pressButton(t('orders.override.submit.seller'));
  await phone.getText(t('orders.credit.requestedTitle')).waitFor();
  await captureScreen(phone, 'checkout-credit-waiting');
  await phone.pressButton(t('orders.checkout.addTender.credit'));
  await phone.fillField(t('payments.amount'), '12000');
  await captureScreen(phone, 'checkout-down-payment');
  await phone.pressButton(t('orders.checkout.submit'));
  await phone.getText(t('orders.amountDue')).waitFor();
  await captureScreen(phone, 'invoice-result-credit');
});

test('a sale with a long name for a large amount', async ({ phone, server }) => {
  const { t } = phone;
  const name = 'Refresco gaseoso de zarzaparrilla sin azúcar retornable 2,5 L';
  const { admin } = await createRouteScenario(server, {
    product: { name, price: '9104482.96', taxPercent: '13' },
    customer: { name: LONG_NAME, creditLimitCents: 200_000_000_00 },
  });
  await openInvoiceEditor(phone, admin.email, LONG_NAME);
  await enterQuantity(phone, '12', name);
  await captureScreen(phone, 'order-editor-long');
  await phone.pressButton(t('common.continue'));
  await phone.chooseOption(t('orders.terms.credit'));
  await captureScreen(phone, 'checkout-long');
  await phone.pressButton(t('orders.checkout.submit'));
  await phone.getButton(t('printing.print')).waitFor();
  await captureScreen(phone, 'invoice-result-long');
  await phone.pressButton(t('common.done'));
  await phone.pressRow('F03-000001');
  await phone.pressButton(t('orders.start.payment'));
  await phone.fillField(t('payments.amount'), '100000000');
  await captureScreen(phone, 'payment-form-long');
});

test('the invoice list', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createSalesScenario(server)).seller.email);
  await phone.openTab('Sales');
  await phone.pressRow('F02-000003');
  await phone.goBack();
  await phone.chooseOption(t('orders.invoices.filters.voided'));
  await captureScreen(phone, 'invoice-list-no-results');
  await phone.pressButton(t('common.clearSearch'));
  await phone.fillField(t('common.search'), 'soda');
  await phone.pressRow('F02-000004');
  await phone.pressButton(t('orders.void.action.invoice'));
  await captureScreen(phone, 'invoice-void');
  await phone.pressButton(t('common.close'));
  await confirmWithReason(phone, t('orders.void.action.invoice'), 'Cliente equivocado');
  await phone.getText('Cliente equivocado').waitFor();
  await captureScreen(phone, 'invoice-voided');
});

test('a seller without a truck', async ({ phone, server }) => {
  const { t } = phone;
  const { admin } = await createRouteScenario(server);
  await phone.signIn((await addTestUser(server, admin)).email);
  await phone.openTab('Sales');
  await phone.pressButton(t('orders.start.invoice'));
  await phone.pressRow(t('common.walkInCustomer'));
  await captureScreen(phone, 'order-no-truck');
});

test('an administrator who picks an empty truck', async ({ phone, server }) => {
  const { admin } = await createRouteScenario(server);
  await createTruck(admin, { name: 'Isuzu Barva', plate: 'CL 301277', sellerId: null, archivedAt: null });
  await synchronizeSessions(admin);
  await openInvoiceEditor(phone, admin.email);
  await captureScreen(phone, 'order-truck-choice');
  await phone.pressRow('Isuzu Barva');
  await captureScreen(phone, 'order-empty-truck');
});

test('pre-orders', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createSalesScenario(server)).seller.email);
  await phone.openMenuEntry('PreorderList');
  await phone.pressButton(t('orders.start.preorder'));
  await captureScreen(phone, 'order-customer-picker');
  await phone.pressRow('Soda El Parque');
  await enterQuantity(phone, '53');
  await phone.pressButton(t('common.continue'));
  await captureScreen(phone, 'preorder-delivery');
  await phone.pressButton(t('orders.preorders.submit'));
  await phone.getButton(t('printing.print')).waitFor();
  await captureScreen(phone, 'preorder-result');
  await phone.pressButton(t('common.done'));
  await phone.pressRow('P02-000001');
});

test("a customer's page", async ({ phone, server }) => {
  const { t } = phone;
  await openCustomer(phone, (await createSalesScenario(server)).admin.email);
  await captureScreen(phone, 'customer-detail');
  await phone.pressRow(t('orders.override.action.admin'));
  await phone.fillField(t('orders.override.amount'), '25000');
  await phone.fillField(t('common.fields.reason'), 'Fiestas patronales');
  await phone.pressButton(t('orders.override.submit.admin'));
  await phone.getText(t('orders.override.granted')).waitFor();
  await captureScreen(phone, 'customer-detail-override');
  await phone.pressButton(t('orders.history.title'));
});
