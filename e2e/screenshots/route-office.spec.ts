import { createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { closeBalancedRun } from '@carreta/dev/testing/routeRuns';
import { sellUnits } from '@carreta/dev/testing/routeScenario';
import { createCreditOverride } from '@carreta/mobile/services/entities/creditOverrideService';
import { updateProduct } from '@carreta/mobile/services/entities/productService';
import { createRoute } from '@carreta/mobile/services/entities/routeService';
import { expect, test } from '../support/fixtures';
import { createRouteDayScenario, recordFirstStops } from '../support/routeDayScenario';
import { captureScreen } from '../support/screenshots';

test('an invalid route', async ({ phone, server }) => {
  await phone.signIn((await createTestCompany(server)).email);
  await phone.openMenuEntry('RouteList');
  await phone.pressButton(phone.t('routes.add'));
  await phone.pressButton(phone.t('routes.form.submit'));
  await captureScreen(phone, 'route-form-invalid');
});

test('editing a route', async ({ phone, server }) => {
  const { t } = phone;
  const { admin, truckId, customerIds } = await createRouteDayScenario(server);
  await createRoute(
    admin,
    { name: 'Barva y San Rafael', weekdays: '0123456', sellerId: admin.userId, truckId, archivedAt: null },
    customerIds.slice(2),
  );
  await synchronizeSessions(admin);
  await phone.signIn(admin.email);
  await phone.openMenuEntry('TodayRoute');
  await captureScreen(phone, 'today-administrator');
  await phone.goBack();
  await phone.openMenuEntry('RouteList');
  await phone.fillField(t('common.search'), 'Cartago');
  await captureScreen(phone, 'route-list-no-results');
  await phone.pressButton(t('common.clearSearch'));
  await phone.pressRow('Barva y San Rafael');
  await phone.pressButton(t('common.archive.archive'));
  await captureScreen(phone, 'route-archive');
  await phone.pressButton(t('common.archive.archive'));
  await phone.pressButton(t('common.archive.restore'));
  await phone.pressButton(t('common.edit'));
  await expect(phone.getButton(t('routes.form.submit'))).toBeVisible();
  await phone.pressButton('2. Minisúper San Josecito');
  await captureScreen(phone, 'route-form-stop-actions');
  await phone.pressRow(t('routes.form.moveUp'));
  await phone.pressButton(t('routes.form.addCustomers'));
  await phone.page.getByRole('checkbox', { name: 'Soda El Parque' }).click();
  await captureScreen(phone, 'route-customer-picker');
});

test('approving a closing', async ({ phone, server }) => {
  const scenario = await createRouteDayScenario(server);
  const { admin, seller, productId } = scenario;
  await closeBalancedRun(seller, await recordFirstStops(scenario), {
    countedCashCents: 53_000_00,
    note: 'Di mal un vuelto',
    countedQuantities: { [productId]: 218_000 },
  });
  await synchronizeSessions(seller);
  await phone.signIn(admin.email);
  await phone.openMenuEntry('SettlementList');
  await captureScreen(phone, 'settlement-list');
  await phone.pressRow('Heredia Centro');
  await captureScreen(phone, 'settlement-detail');
  await phone.pressButton(phone.t('settlements.approval.action'));
  await captureScreen(phone, 'settlement-approval');
});

test('review items', async ({ phone, server }) => {
  const { t } = phone;
  const scenario = await createRouteDayScenario(server);
  const { admin, seller, productId, customerIds } = scenario;
  await sellUnits(admin, scenario, 300);
  await updateProduct(admin, productId, { price: '475' });
  await sellUnits(seller, scenario, 24);
  await createCreditOverride(seller, {
    customerId: customerIds[2],
    amountCents: 32_500_00,
    reason: 'Pedido para las fiestas patronales',
  });
  await synchronizeSessions(admin, seller);
  await phone.signIn(admin.email);
  await phone.openMenuEntry('ReviewList');
  await expect(phone.getText(t('reviews.override.title'))).toBeVisible();
  await captureScreen(phone, 'review-list');
  await phone.pressButton(t('reviews.override.grant'));
  await expect(phone.getText(t('reviews.override.title'))).toBeHidden();
  await captureScreen(phone, 'review-list-flags');
  await phone.pressButton(t('reviews.markReviewed'));
  await phone.chooseOption(t('reviews.resolvedFilter'));
  await expect(phone.getText(t('reviews.reviewedBy', { name: 'Ana Rojas' }))).toBeVisible();
  await captureScreen(phone, 'review-list-resolved');
});
