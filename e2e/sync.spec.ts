import { synchronizeSessions, TEST_PASSWORD } from '@carreta/dev/testing/accounts';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { changePasswordEndpoint } from '@carreta/domain/api/passwords';
import { changeAccessEndpoint } from '@carreta/domain/api/team';
import { expect, test } from './support/fixtures';
import { openCustomer } from './support/sales';

async function openCheckout(phone) {
  await phone.pressButton('New invoice');
  await phone.pressButton('Add Agua Volcán 600 ml');
  await phone.pressButton('Continue');
}

async function editPhoneNumberOffline(phone, email) {
  await openCustomer(phone, email);
  await phone.setConnected(false);
  await phone.pressButton('Edit');
  await phone.fillField('Phone', '8888 0000');
  await phone.pressButton('Save customer');
  await expect(phone.getText('8888 0000')).toBeVisible();
  await phone.goBack();
}

test(
  'an offline sale with its payment syncs after reconnecting',
  { tag: '@acceptance' },
  async ({ phone, server }) => {
    const { admin, seller } = await createRouteScenario(server);
    await openCustomer(phone, seller.email);
    await phone.page.context().setOffline(true);
    await openCheckout(phone);
    await phone.chooseOption('Credit');
    await phone.pressButton('Save invoice');
    await phone.pressButton('Done');
    await phone.pressButton('Collect');
    await phone.fillField('Amount', '10');
    await phone.pressButton('Collect ₡10.00');
    await phone.pressButton('Done');
    await phone.goBack();
    await phone.openSyncStatus();
    await expect(phone.getText('2 pending')).toBeVisible();

    await phone.page.context().setOffline(false);

    await expect(phone.getText('0 pending')).toBeVisible();
    await synchronizeSessions(admin);
    const invoices = await admin.reader.selectFrom('orders').select(['terms', 'status']).execute();
    expect(invoices).toEqual([{ terms: 'credit', status: 'paid' }]);
  },
);

test('a 401 returns to sign-in without losing a pending change', async ({ phone, server }) => {
  const { seller, customerId } = await createRouteScenario(server);
  await editPhoneNumberOffline(phone, seller.email);
  await seller.api.sendRequest(changePasswordEndpoint, {
    currentPassword: TEST_PASSWORD,
    newPassword: 'a new password',
  });
  await phone.setConnected(true);
  await expect(phone.getText('Your session ended')).toBeVisible();

  await phone.fillField('Email', seller.email);
  await phone.fillField('Password', 'a new password');
  await phone.pressButton('Sign in');

  await expect(phone.getButton('Sync status: Synced')).toBeVisible();
  await synchronizeSessions(seller);
  expect((await seller.reader.getRow('customers', customerId)).phone).toBe('8888 0000');
});

test('signing out is refused while a change is pending', async ({ phone, server }) => {
  await editPhoneNumberOffline(phone, (await createRouteScenario(server)).seller.email);
  await phone.openTab('More');

  await phone.pressButton('Sign out');

  await expect(phone.getText('1 change has not been sent')).toBeVisible();
});

test('signing out lasts through a restart', async ({ phone, server }) => {
  await phone.signIn((await createRouteScenario(server)).seller.email);
  await phone.openTab('More');
  await phone.pressButton('Sign out');
  await phone.confirmDialog('Sign out');
  await expect(phone.getButton('Sign in')).toBeVisible();

  await phone.launchApp();

  await expect(phone.getButton('Sign in')).toBeVisible();
});

test('a rejected change stays in Sync status with its reason', async ({ phone, server }) => {
  const { admin, seller } = await createRouteScenario(server);
  await editPhoneNumberOffline(phone, admin.email);
  await admin.api.sendRequest(changeAccessEndpoint, { userId: seller.userId, role: 'admin' });
  await admin.api.sendRequest(changeAccessEndpoint, { userId: admin.userId, role: 'seller' });

  await phone.setConnected(true);

  await phone.openTab('Sales');
  await phone.pressButton('Sync status: 1 failed');
  await expect(
    phone.getText('Your account is not allowed to make this change. Ask an administrator.'),
  ).toBeVisible();
});

test('a sale that a full disk refused is saved from its draft later', async ({ phone, server }) => {
  await openCustomer(phone, (await createRouteScenario(server)).seller.email);
  await phone.setConnected(false);
  await openCheckout(phone);
  await expect(phone.getButton('Save invoice')).toBeVisible();
  await phone.page.evaluate(() => window.device.setDiskFault('full'));
  await phone.pressButton('Save invoice');
  await expect(phone.getText(/nothing was saved/)).toBeVisible();
  expect(phone.consoleErrors.splice(0)).toEqual([expect.stringContaining('disk is full')]);

  await phone.launchApp();
  await phone.openTab('Customers');
  await phone.pressRow('Pulpería La Esquina');
  await phone.pressButton('New invoice');
  await phone.pressButton('Continue');
  await phone.pressButton('Save invoice');

  await expect(phone.getText('Invoice F03-000001 saved')).toBeVisible();
});
