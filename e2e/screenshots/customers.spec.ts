import { createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = 'Supermercado y Licorera Hermanos Rodríguez de San Rafael S.A.';

test('a company without customers', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createTestCompany(server)).email);
  await phone.openTab('Customers');
  await expect(phone.getText(t('customers.emptyTitle'))).toBeVisible();
  await captureScreen(phone, 'customer-list-empty');

  await phone.pressButton(t('customers.add'));
  await phone.fillField(t('customers.form.creditLimit'), '12x');
  await phone.pressButton(t('customers.form.submit'));
  await captureScreen(phone, 'customer-form-invalid');

  await phone.goBack();
  await captureScreen(phone, 'customer-form-discard');
});

test('editing a customer without signal', async ({ phone, server }) => {
  const { t } = phone;
  const scenario = await createRouteScenario(server, {
    product: { price: '123456789' },
    customer: {
      name: LONG_NAME,
      creditLimitCents: 200_000_000_00,
      phone: '2260 1234',
      address: '100 m norte de la iglesia',
    },
  });
  await sellUnits(scenario.seller, scenario, 1, 'credit');
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.admin.email);
  await phone.openTab('Customers');
  await expect(phone.getRow(LONG_NAME)).toBeVisible();
  await captureScreen(phone, 'customer-list-long');

  await phone.pressButton(t('common.fields.route'));
  await captureScreen(phone, 'customer-list-route-filter');
  await phone.chooseOption('Heredia Centro');

  await phone.setConnected(false);
  await phone.pressRow(LONG_NAME);
  await captureScreen(phone, 'customer-detail-long');
  await phone.pressButton(t('common.edit'));
  await phone.fillField(t('common.fields.phone'), '8888 0000');
  await phone.pressButton(t('customers.form.submit'));
  await expect(phone.getText('8888 0000')).toBeVisible();
  await phone.goBack();
  await phone.openSyncStatus();
  await captureScreen(phone, 'sync-status-offline');
});
