import {
  createTestCompany,
  createTestEmail,
  synchronizeSessions,
  TEST_PASSWORD,
} from '@carreta/dev/testing/accounts';
import { findMailedCode } from '@carreta/dev/testing/mail';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { expect, test } from './support/fixtures';

async function waitForMailedCode(server, email) {
  await expect.poll(() => findMailedCode(server, email)).toBeDefined();
  return findMailedCode(server, email);
}

async function openTeamMember(phone, adminEmail, name) {
  await phone.signIn(adminEmail);
  await phone.openMenuEntry('TeamList');
  await phone.pressRow(name);
}

test("a mailed invite leads to the seller's first sync", async ({ phone, secondPhone, server }) => {
  const email = createTestEmail();
  await phone.signIn((await createTestCompany(server)).email);
  await phone.openMenuEntry('TeamList');
  await phone.pressButton('Invite someone');
  await phone.fillField('Email', email);
  await phone.pressButton('Send invite');

  await secondPhone.launchApp();
  await secondPhone.pressButton('I have an invite code');
  await secondPhone.fillField('Invite code', await waitForMailedCode(server, email));
  await secondPhone.fillField('Email', email);
  await secondPhone.fillField('Your name', 'Karla Jiménez');
  await secondPhone.fillField('Password', TEST_PASSWORD);
  await secondPhone.pressButton('Join the company');

  await secondPhone.openTab('More');
  await expect(secondPhone.getRow('Distribuidora La Prueba')).toContainText('Karla Jiménez · Seller');
});

test('a forgotten password is reset with a mailed code', async ({ phone, server }) => {
  const { email } = await createTestCompany(server);
  await phone.launchApp();
  await phone.fillField('Email', email);
  await phone.pressButton('Forgot password?');
  await phone.pressButton('Send the code');

  await phone.fillField('Code', await waitForMailedCode(server, email));
  await phone.fillField('New password', 'a new password');
  await phone.pressButton('Save and sign in');

  await expect(phone.page.getByRole('tablist')).toBeVisible();
});

test("a new discount limit reaches the seller's phone", async ({ phone, server }) => {
  const { admin, seller } = await createRouteScenario(server);
  await openTeamMember(phone, admin.email, 'Luis Mora');

  await phone.pressRow('Maximum discount');
  await phone.fillField('Discount (%)', '12,5');
  await phone.pressButton('Save limit');

  await expect(async () => {
    await synchronizeSessions(seller);
    expect((await seller.reader.getRow('users', seller.userId)).maxDiscountPercent).toBe('12.5');
  }).toPass();
});

test("a deactivated seller's offline change counts after approval", async ({
  phone,
  secondPhone,
  server,
}) => {
  const { admin, seller } = await createRouteScenario(server);
  await secondPhone.signIn(seller.email);
  await secondPhone.setConnected(false);
  await secondPhone.openTab('Customers');
  await secondPhone.pressButton('Add customer');
  await secondPhone.fillField('Name', 'Soda El Parque');
  await secondPhone.pressButton('Save customer');
  await openTeamMember(phone, admin.email, 'Luis Mora');
  await phone.pressButton('Deactivate');
  await phone.confirmDialog('Deactivate');
  await expect(phone.getButton('Reactivate')).toBeVisible();
  await secondPhone.setConnected(true);
  await expect(secondPhone.getText('Your access was removed')).toBeVisible();

  await openTeamMember(phone, admin.email, 'To approve');
  await phone.pressButton('Apply');

  await expect(phone.getText('Changes applied')).toBeVisible();
  await phone.launchApp();
  await phone.openTab('Customers');
  await expect(phone.getRow('Soda El Parque')).toBeVisible();
});
