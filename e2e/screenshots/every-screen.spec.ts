import { createCompleteScenario } from '@carreta/dev/testing/completeScenario';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { visitScreens } from '../support/visitScreens';

for (const role of ['seller', 'admin']) {
  test(`every registered screen of the ${role}`, ({ phone }) =>
    visitScreens(phone, role, (name) => captureScreen(phone, `registered/${name}`)));
}

// QueryView draws these states for all screens, in one of three layouts.
test('loading, failed and offline queries', async ({ phone, server }) => {
  const { t, page } = phone;
  const { admin, invoiceId } = await createCompleteScenario(server);
  await phone.signIn(admin.email);

  await phone.openScreen('InvoiceDetail', { orderId: 'unknown' });
  await expect(phone.getText(t('errors.load.notFound.title'))).toBeVisible();
  await captureScreen(phone, 'state-not-found');

  await page.route('**/devices', (route) => route.fulfill({ status: 500, json: {} }));
  await phone.openScreen('DeviceList');
  await expect(phone.getText(t('errors.load.server.title'))).toBeVisible();
  await captureScreen(phone, 'state-server-error');

  await phone.setConnected(false);
  await phone.pressButton(t('common.retry'));
  await expect(phone.getText(t('errors.load.offline.title'))).toBeVisible();
  await captureScreen(phone, 'state-offline');

  await page.evaluate(() => window.device.setDiskFault('stalled'));
  for (const [name, params] of [['Customers'], ['TeamList'], ['InvoiceDetail', { orderId: invoiceId }]]) {
    await phone.openScreen(name, params);
    await captureScreen(phone, `state-loading-${name}`);
  }
});
