import { createTestCompany } from '@carreta/dev/testing/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('settings', async ({ phone, server }) => {
  const { t, page } = phone;
  await phone.signIn((await createTestCompany(server)).email);
  await phone.openMenuEntry('Settings');
  await captureScreen(phone, 'settings');

  await phone.pressRow(t('printing.settings.title'));
  await phone.pressButton(t('printing.settings.search'));
  await phone.chooseOption('MTP-II');
  await captureScreen(phone, 'printer-settings');

  await page.evaluate(() => window.device.setPrinterFailure('permission_denied'));
  await phone.pressButton(t('printing.settings.testPrint'));
  await captureScreen(phone, 'printer-settings-denied');

  await phone.goBack();
  await phone.pressRow(t('settings.password.title'));
  await phone.fillField(t('settings.password.current'), 'wrong password');
  await phone.fillField(t('auth.newPassword'), 'a new password');
  await phone.pressButton(t('settings.password.title'));
  await expect(phone.getText(t('auth.refusals.wrong_password'))).toBeVisible();
  await captureScreen(phone, 'change-password-invalid');
});
