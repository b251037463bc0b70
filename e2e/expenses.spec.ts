import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildExpenseInput, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { recordExpense } from '@carreta/mobile/services/entities/expenseService';
import { expect, test } from './support/fixtures';

test('deducts an expense paid from route cash at closing', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  await startScenarioRun(scenario, { openingCashCents: 20_000_00 });
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.seller.email);

  await phone.pressRow('Expense');
  await phone.fillField('Amount', '15000');
  await phone.pressButton('Save expense');
  await phone.pressRow('Close day');
  await phone.pressButton('Continue');
  await phone.pressButton('Continue');

  await expect(phone.getText('₡5,000.00')).toBeVisible();
});

test('refuses an expense without a truck or route', async ({ phone, server }) => {
  await phone.signIn((await createRouteScenario(server)).admin.email);
  await phone.openMenuEntry('ExpenseList');

  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '15000');
  await phone.selectOption('Truck', 'None');
  await phone.pressButton('Save expense');

  await expect(phone.getText('Choose a truck or a route.')).toBeVisible();
});

test('shows the receipt photo of an expense saved offline', async ({ phone, server }) => {
  await phone.signIn((await createRouteScenario(server)).seller.email);
  await phone.setConnected(false);
  await phone.openMenuEntry('ExpenseList');

  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '800');
  await phone.chooseOption('Toll');
  await phone.pressRow('Receipt photo');
  await phone.pressRow('Choose from the gallery');
  await phone.pressButton('Save expense');
  await phone.pressRow('₡800');

  await expect(phone.page.getByRole('img', { name: 'Photo' }).first()).toBeVisible();
});

test('leaves a voided expense out of the total', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server);
  await recordExpense(scenario.seller, buildExpenseInput(scenario, { paidFrom: 'company' }));
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.admin.email);
  await phone.openMenuEntry('ExpenseList');

  await phone.pressRow('Fuel');
  await phone.pressButton('Void expense');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Void expense' }).click();
  await phone.goBack();

  await expect(phone.getText('₡0.00')).toBeVisible();
});
