import { createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { backdateSession, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { recordPayment } from '@carreta/mobile/services/entities/paymentService';
import { expect, test } from '../support/fixtures';
import { createRouteDayScenario, LONG_CUSTOMER_NAME, recordFirstStops } from '../support/routeDayScenario';
import { captureScreen } from '../support/screenshots';

test('starting the route', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createRouteDayScenario(server)).seller.email);
  await captureScreen(phone, 'today-not-started');
  await phone.pressRow(t('routeRuns.changeRoute'));
  await captureScreen(phone, 'today-route-choice');
  await phone.pressRow('Heredia Centro');
  await phone.fillField(t('settlements.cash.opening'), '20000');
  await captureScreen(phone, 'today-start');
  await phone.pressButton(t('routeRuns.start.reportDifference'));
  await phone.pressButton(t('common.quantity.decrease', { name: 'Café Tarrazú 250 g' }));
  await captureScreen(phone, 'today-start-difference');
});

test('an administrator without a route or truck', async ({ phone, server }) => {
  await phone.signIn((await createTestCompany(server)).email);
  await phone.openMenuEntry('TodayRoute');
  await captureScreen(phone, 'today-no-route');
  await phone.pressButton(phone.t('routeRuns.workWithoutRoute'));
  await captureScreen(phone, 'today-start-no-truck');
});

test('a day left open with a large sale', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server, {
    product: { price: '123456789' },
    customer: { name: LONG_CUSTOMER_NAME },
  });
  const seller = backdateSession(scenario.seller, 1);
  await startScenarioRun({ ...scenario, seller });
  await sellUnits(seller, scenario, 1);
  await synchronizeSessions(scenario.seller);
  await phone.signIn(seller.email);
  await captureScreen(phone, 'today-left-open');
  await phone.pressButton(phone.t('settlements.form.title'));
  await phone.pressButton(phone.t('common.continue'));
  await phone.pressButton(phone.t('common.continue'));
  await phone.pressButton(phone.t('common.continue'));
  await captureScreen(phone, 'closing-cash-invalid');
});

test('a route in progress', async ({ phone, server }) => {
  const { t } = phone;
  const scenario = await createRouteDayScenario(server);
  await recordFirstStops(scenario);
  await phone.signIn(scenario.seller.email);
  await phone.setConnected(false);
  await expect(phone.getButton(t('routeRuns.startVisit'))).toBeVisible();
  await captureScreen(phone, 'today-open');
  await phone.pressButton(t('routeRuns.startVisit'));
  await captureScreen(phone, 'visit');
  await phone.pressRow(t('routeRuns.statuses.no_sale'));
  await captureScreen(phone, 'visit-no-sale');
  await phone.chooseOption(t('routeRuns.reasons.has_stock'));
  await phone.pressRow('Súper Las Flores');
  await captureScreen(phone, 'visit-with-sale');
  await phone.goBack();
  await phone.pressRow(t('routeRuns.actions.addStop'));
  await captureScreen(phone, 'today-unplanned-stop');
});

test('skipping the last stop', async ({ phone, server }) => {
  const { t } = phone;
  const scenario = await createRouteScenario(server);
  await startScenarioRun(scenario);
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.seller.email);
  await phone.pressButton(t('routeRuns.skip'));
  await phone.chooseOption(t('routeRuns.reasons.other'));
  await phone.fillField(t('common.fields.reason'), 'Pidió que pase mañana');
  await captureScreen(phone, 'today-skip-note');
  await phone.pressButton(t('routeRuns.outcomes.skipped.submit'));
  await expect(phone.getText(t('routeRuns.completeTitle'))).toBeVisible();
  await captureScreen(phone, 'today-complete');
});

test('closing the day', async ({ phone, server }) => {
  const { t } = phone;
  const scenario = await createRouteDayScenario(server);
  const { seller, customerIds } = scenario;
  await recordFirstStops(scenario);
  await recordPayment(seller, {
    customerId: customerIds[2],
    method: 'sinpe',
    amountCents: 10_000_00,
    reference: '48201177',
  });
  await synchronizeSessions(seller);
  await phone.signIn(seller.email);
  await phone.pressRow(t('routeRuns.actions.closeDay'));
  await captureScreen(phone, 'closing-stops');
  await phone.pressButton(t('common.continue'));
  await phone.chooseOption(t('settlements.stock.unload'));
  await phone.pressButton(t('common.quantity.decrease', { name: 'Café Tarrazú 250 g' }));
  await captureScreen(phone, 'closing-stock');
  await phone.pressButton(t('common.continue'));
  await phone.pressRow(t('settlements.deposits.add'));
  await phone.fillField(t('settlements.deposits.amount'), '20000');
  await phone.fillField(t('settlements.deposits.reference'), 'BN 553021');
  await captureScreen(phone, 'closing-deposit');
  await phone.pressButton(t('settlements.deposits.submit'));
  await phone.pressButton(t('settlements.cash.countByBills'));
  await phone.page.getByRole('textbox', { name: /^₡10\D000$/ }).fill('3');
  await phone.page.getByRole('textbox', { name: /^₡500$/ }).fill('6');
  await captureScreen(phone, 'closing-denominations');
  await phone.pressButton(/₡33\D000/);
  await phone.fillField(t('common.fields.note'), 'Di mal un vuelto');
  await captureScreen(phone, 'closing-cash');
  await phone.pressButton(t('common.continue'));
  await captureScreen(phone, 'closing-confirm');
  await phone.pressButton(t('settlements.form.title'));
  await expect(phone.getText(t('settlements.awaitingApproval'))).toBeVisible();
  await phone.goBack();
  await expect(phone.getButton(t('routeRuns.viewClosing'))).toBeVisible();
  await captureScreen(phone, 'today-closed');
});

test('expenses', async ({ phone, server }) => {
  const { t } = phone;
  const scenario = await createRouteDayScenario(server);
  await recordFirstStops(scenario);
  await phone.signIn(scenario.seller.email);
  await phone.openMenuEntry('ExpenseList');
  await phone.pressButton(t('expenses.add'));
  await phone.pressButton(t('expenses.form.submit'));
  await captureScreen(phone, 'expense-form-invalid');
  await phone.fillField(t('expenses.form.amount'), '8500');
  await phone.chooseOption(t('expenses.categories.maintenance'));
  await phone.fillField(t('common.fields.note'), 'Reparación de llanta');
  await phone.pressRow(t('expenses.receiptPhoto'));
  await phone.pressRow(t('camera.choosePhoto'));
  await captureScreen(phone, 'expense-form');
  await phone.pressButton(t('expenses.form.submit'));
  await expect(phone.getRow(t('expenses.categories.maintenance'))).toBeVisible();
  await phone.pressRow(t('expenses.categories.maintenance'));
  await expect(phone.getText(t('expenses.recordedBy'))).toBeVisible();
  await phone.pressButton(t('expenses.void.action'));
  await captureScreen(phone, 'expense-void');
});
