import { createTestCompany, TEST_PASSWORD } from '@carreta/dev/testing/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('an invalid company', async ({ phone }) => {
  await phone.launchApp();
  await phone.pressButton(phone.t('auth.createCompany'));
  await phone.pressButton(phone.t('auth.company.submit'));
  await captureScreen(phone, 'create-company-invalid');
});

test('password reset', async ({ phone }) => {
  const { t } = phone;
  await phone.launchApp();
  await phone.pressButton(t('auth.reset.link'));
  await phone.fillField(t('common.fields.email'), 'marta@carreta.test');
  await phone.pressButton(t('auth.reset.sendCode'));
  await phone.fillField(t('auth.reset.code'), 'K7M2QX');
  await captureScreen(phone, 'reset-password-code');
});

test('first sync', async ({ phone, server }) => {
  const { t, page } = phone;
  const admin = await createTestCompany(server);
  const pullRoute = new Promise((resolve) => page.route('**/sync/pull*', resolve));
  await phone.launchApp();
  await phone.fillField(t('common.fields.email'), admin.email);
  await phone.fillField(t('auth.password'), TEST_PASSWORD);
  await phone.pressButton(t('auth.signIn'));
  await expect(phone.getText(t('sync.firstSync.title'))).toBeVisible();
  await captureScreen(phone, 'first-sync');

  await phone.setConnected(false);
  await (await pullRoute).abort();
  await expect(phone.getText(t('sync.firstSync.failedTitle'))).toBeVisible();
  await captureScreen(phone, 'first-sync-offline');
});
