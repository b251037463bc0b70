import { createTestCompany } from '@carreta/dev/testing/accounts';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, server }) => {
  await phone.signIn((await createTestCompany(server)).email);
  await phone.openMenuEntry('Settings');
});

test('the chosen language survives a restart', async ({ phone }) => {
  await phone.chooseOption('Español');

  await phone.launchApp();

  await expect(phone.page.getByRole('tab', { name: 'Clientes' })).toBeVisible();
});

test('company details are edited without signal', async ({ phone }) => {
  await phone.setConnected(false);
  await phone.pressRow('Company details');

  await phone.fillField('Company name', 'Distribuidora El Roble');
  await phone.pressButton('Save details');

  await expect(phone.getRow('Company details')).toContainText('Distribuidora El Roble');
});
