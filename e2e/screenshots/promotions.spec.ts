import { createTestCompany } from '@carreta/dev/testing/accounts';
import { expect, test } from '../support/fixtures';
import { createPromotedCatalogScenario } from '../support/promotionScenario';
import { enterQuantity, openCustomer, openInvoiceEditor, pressStepper, PRODUCT_NAME } from '../support/sales';
import { captureScreen } from '../support/screenshots';

test('an invalid promotion', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createTestCompany(server)).email);
  await phone.openMenuEntry('PromotionList');
  await phone.pressButton(t('promotions.add'));
  await phone.pressButton(t('promotions.form.submit'));
  await captureScreen(phone, 'promotion-form-invalid');
});

test('managing promotions', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createPromotedCatalogScenario(server)).admin.email);
  await phone.openMenuEntry('PromotionList');
  await phone.pressRow('Docena de trece');
  await captureScreen(phone, 'promotion-detail-bonus');
  await phone.pressButton(t('common.archive.archive'));
  await captureScreen(phone, 'promotion-archive');
  await phone.confirmDialog(t('common.cancel'));
  await phone.goBack();
  await phone.pressRow('Snacks al por mayor');
  await captureScreen(phone, 'promotion-detail-tiers');
  await phone.pressButton(t('common.edit'));
  await captureScreen(phone, 'promotion-form-tiers');
  await phone.chooseOption(t('promotions.targetTypes.product'));
  await phone.pressButton(`${t('promotions.targetTypes.product')}: ${t('common.choose')}`);
  await captureScreen(phone, 'promotion-form-product');
});

test('selling with promotions', async ({ phone, server }) => {
  const { t } = phone;
  await openInvoiceEditor(phone, (await createPromotedCatalogScenario(server)).seller.email);
  await captureScreen(phone, 'promotion-editor-offers');
  await enterQuantity(phone, '68');
  await captureScreen(phone, 'promotion-editor-shortage');
  await enterQuantity(phone, '32');
  await phone.pressRow(t('suggestions.order.add'));
  await captureScreen(phone, 'promotion-editor-applied');
  await phone.pressButton(t('common.continue'));
  await captureScreen(phone, 'promotion-checkout');
  await phone.pressButton(t('orders.checkout.submit'));
  await expect(phone.getButton(t('common.done'))).toBeVisible();
  await captureScreen(phone, 'promotion-result');
});

test('returning promoted goods', async ({ phone, server }) => {
  const { t } = phone;
  await openCustomer(phone, (await createPromotedCatalogScenario(server)).seller.email);
  await phone.pressButton(t('returns.action'));
  await phone.pressRow(/F\d+-000001/);
  await pressStepper(phone, `${PRODUCT_NAME} (${t('returns.conditions.resaleable')})`, 2);
  await captureScreen(phone, 'promotion-return');
  await phone.pressButton(t('common.continue'));
  await captureScreen(phone, 'promotion-return-confirm');
});
