import { expect, test } from '../support/fixtures';
import { createPromotedCatalogScenario } from '../support/promotionScenario';
import { openVisit, pressStepper, PRODUCT_NAME } from '../support/sales';
import { captureScreen } from '../support/screenshots';
import { createSuggestionScenario } from '../support/suggestionScenario';

test('the suggested load', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createSuggestionScenario(server)).admin.email);
  await phone.openTab('Inventory');
  await phone.pressButton(t('stock.actions.load'));
  await phone.getRow(t('suggestions.load.apply', { date: '' })).waitFor();
  await captureScreen(phone, 'load-suggestion');
  await phone.pressRow(t('suggestions.load.apply', { date: '' }));
  await phone.pressButton(t('suggestions.load.pickList'));
  await captureScreen(phone, 'load-pick-list');
});

test('the suggested stop order', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createSuggestionScenario(server)).admin.email);
  await phone.openMenuEntry('RouteList');
  await phone.pressRow('Heredia Centro');
  await phone.pressButton(t('common.edit'));
  await phone.pressButton(t('suggestions.stopOrder.action'));
  await expect(phone.getButton(t('suggestions.stopOrder.undo'))).toBeVisible();
  await captureScreen(phone, 'route-form-ordered');
});

test('the usual order', async ({ phone, server }) => {
  const { t } = phone;
  await openVisit(phone, await createPromotedCatalogScenario(server));
  const invoiceButton = phone.getRow(t('suggestions.order.invoice', { amount: '' }));
  await expect(invoiceButton).toBeVisible();
  await captureScreen(phone, 'visit-usual-order');
  await phone.pressButton(t('routeRuns.visit.newInvoice'));
  await pressStepper(phone, PRODUCT_NAME, 1);
  await phone.goBack();
  await invoiceButton.click();
  await captureScreen(phone, 'visit-usual-order-draft');
});
