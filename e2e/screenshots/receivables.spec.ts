import { test } from '../support/fixtures';
import { confirmWithReason, openCustomer, pressStepper } from '../support/sales';
import { createSalesScenario } from '../support/salesScenario';
import { captureScreen } from '../support/screenshots';

test('collecting a payment', async ({ phone, server }) => {
  const { t } = phone;
  const submitLabel = new RegExp(`^${t('payments.collect')} ₡`);
  await openCustomer(phone, (await createSalesScenario(server)).seller.email);
  await phone.pressButton(t('payments.collect'));
  await phone.fillField(t('payments.amount'), '300000');
  await phone.pressButton(submitLabel);
  await captureScreen(phone, 'payment-form-excess');
  await phone.fillField(t('payments.amount'), '30000');
  await phone.selectOption(t('payments.method'), t('common.paymentMethods.sinpe'));
  await phone.fillField(t('payments.reference'), '48201177');
  await captureScreen(phone, 'payment-form');
  await phone.pressButton(t('payments.allocateManually'));
  await captureScreen(phone, 'payment-form-manual');
  await phone.pressButton(t('payments.allocateAutomatically'));
  await phone.pressButton(submitLabel);
  await phone.getButton(t('printing.print')).waitFor();
  await captureScreen(phone, 'payment-result');
});

test('reversing a payment', async ({ phone, server }) => {
  await phone.signIn((await createSalesScenario(server)).admin.email);
  await phone.openMenuEntry('PaymentList');
  await phone.pressRow('R02-000001');
  await confirmWithReason(phone, phone.t('payments.reversal.action'), 'Cheque sin fondos');
  await phone.getText('Cheque sin fondos').waitFor();
  await captureScreen(phone, 'payment-reversed');
});

test('taking a return', async ({ phone, server }) => {
  const { t } = phone;
  await openCustomer(phone, (await createSalesScenario(server)).seller.email);
  await phone.pressButton(t('returns.action'));
  await captureScreen(phone, 'return-invoices');
  await phone.chooseOption(t('returns.modes.product'));
  await captureScreen(phone, 'return-products');
  await phone.pressRow('Platanitos');
  await pressStepper(phone, `Platanitos con limón 85 g (${t('returns.conditions.resaleable')})`, 3);
  await pressStepper(phone, `Platanitos con limón 85 g (${t('returns.conditions.damaged')})`, 2);
  await captureScreen(phone, 'return-editor');
  await phone.pressButton(t('common.continue'));
  await captureScreen(phone, 'return-confirmation');
});

test('settling a credit note', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createSalesScenario(server)).seller.email);
  await phone.openMenuEntry('CreditNoteList');
  await phone.pressRow('NC02-000001');
  await phone.pressButton(t('returns.apply.action'));
  await phone.fillField(t('payments.amount'), '1500');
  await captureScreen(phone, 'credit-note-apply');
  await phone.pressButton(t('returns.apply.action'));
  await phone.getText(t('returns.uses')).waitFor();
  await phone.pressButton(t('returns.refund.action'));
  await captureScreen(phone, 'credit-note-refund');
  await phone.pressButton(t('returns.refund.action'));
  await phone.getText(t('returns.status.applied')).waitFor();
  await captureScreen(phone, 'credit-note-applied');
});
