import { createTestCompany, TEST_PASSWORD } from '@carreta/dev/testing/accounts';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { expect, test } from './support/fixtures';
import { openCustomer } from './support/sales';

async function openDeletion(phone) {
  await phone.openMenuEntry('Settings');
  await phone.pressRow('Delete account and data');
  await phone.fillField('Password', TEST_PASSWORD);
}

test('deleting an account wipes the phone', async ({ phone, server }) => {
  const { seller } = await createRouteScenario(server);
  await phone.signIn(seller.email);
  await openDeletion(phone);

  await phone.pressButton('Delete my account');
  await phone.confirmDialog('Delete my account');

  await expect(phone.getText('Your account was deleted')).toBeVisible();
  expect(await phone.page.evaluate(() => window.device.deletedDatabases)).toContain(
    `carreta-${seller.userId}.db`,
  );
});

test('the last administrator closes the company after exporting it', async ({ phone, server }) => {
  await phone.signIn((await createTestCompany(server)).email);
  await openDeletion(phone);
  const download = phone.page.waitForEvent('download');
  await phone.pressButton('Export all company data');
  expect((await download).suggestedFilename()).toMatch(/^carreta-.*\.zip$/);

  await phone.pressButton('Close the company');
  await phone.confirmDialog('Close the company');

  await expect(phone.getText('Your account was deleted')).toBeVisible();
});

test('deletion is refused while a change is pending', async ({ phone, server }) => {
  await openCustomer(phone, (await createRouteScenario(server)).seller.email);
  await phone.setConnected(false);
  await phone.pressButton('Edit');
  await phone.fillField('Phone', '8888 0000');
  await phone.pressButton('Save customer');
  await expect(phone.getText('8888 0000')).toBeVisible();
  await phone.goBack();

  await openDeletion(phone);

  await expect(phone.getText('1 change has not been sent')).toBeVisible();
  await expect(phone.getButton('Delete my account')).toBeDisabled();
});

test("an administrator erases a customer's personal data", async ({ phone, server }) => {
  await openCustomer(phone, (await createRouteScenario(server)).admin.email);

  await phone.pressButton('Erase personal data');
  await phone.confirmDialog('Erase personal data');

  await expect(phone.page.getByRole('heading', { name: 'Anonymous customer', exact: true })).toBeVisible();
});
