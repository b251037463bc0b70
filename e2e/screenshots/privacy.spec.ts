import { TEST_PASSWORD } from '@carreta/dev/testing/accounts';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('deleting an account', async ({ phone, server }) => {
  const { t } = phone;
  const { admin, seller } = await createRouteScenario(server);
  await phone.signIn(admin.email);
  await phone.openMenuEntry('Settings');
  await phone.pressRow(t('privacy.deletion.title'));
  await captureScreen(phone, 'delete-account-last-admin');

  await phone.signIn(seller.email);
  await phone.openMenuEntry('Settings');
  await phone.pressRow(t('privacy.deletion.title'));
  await phone.fillField(t('auth.password'), TEST_PASSWORD);
  await captureScreen(phone, 'delete-account');
  await phone.pressButton(t('privacy.deletion.account.action'));
  await captureScreen(phone, 'delete-account-dialog');
  await phone.confirmDialog(t('privacy.deletion.account.action'));
  await expect(phone.getText(t('auth.signedOut.account_deleted.title'))).toBeVisible();
  await captureScreen(phone, 'sign-in-account-deleted');
});
