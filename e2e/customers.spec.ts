import { createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { updateCustomer } from '@carreta/mobile/services/entities/customerService';
import { expect, test } from './support/fixtures';

async function openCustomer(phone, email) {
  await phone.signIn(email);
  await phone.openTab('Customers');
  await phone.pressRow('Pulpería La Esquina');
}

async function openNewCustomerForm(phone, server) {
  await phone.signIn((await createTestCompany(server)).email);
  await phone.openTab('Customers');
  await phone.pressButton('Add customer');
  await phone.fillField('Name', 'Soda El Parque');
}

test('an ID that does not fit its type gets a message at its field', async ({ phone, server }) => {
  await openNewCustomerForm(phone, server);
  await phone.fillField('Tax ID', '1-234');

  await phone.pressButton('Save customer');

  await expect(phone.getText('This number does not fit the ID type. Check its digits.')).toBeVisible();
  await expect(phone.getField('Tax ID')).toBeFocused();
});

test('leaving a changed form asks first', async ({ phone, server }) => {
  await openNewCustomerForm(phone, server);

  await phone.goBack();
  await phone.confirmDialog('Keep editing');

  await expect(phone.getField('Name')).toHaveValue('Soda El Parque');
});

test('edits from two offline phones merge per field', async ({ phone, server }) => {
  const { admin, seller, customerId } = await createRouteScenario(server);
  await openCustomer(phone, seller.email);
  await phone.setConnected(false);
  await updateCustomer(admin, customerId, { address: 'Beside the park' });
  await synchronizeSessions(admin);
  await phone.pressButton('Edit');
  await phone.fillField('Phone', '8888 0000');
  await phone.pressButton('Save customer');

  await phone.setConnected(true);

  await expect(phone.getText('Beside the park')).toBeVisible();
  await expect(phone.getText('8888 0000')).toBeVisible();
});

test("a customer's phone number opens the dialer", async ({ phone, server }) => {
  const { seller } = await createRouteScenario(server, { customer: { phone: '2260-1234' } });
  await openCustomer(phone, seller.email);

  await phone.pressRow('2260-1234');

  expect(await phone.page.evaluate(() => window.device.openedUrls)).toEqual(['tel:22601234']);
});

test('an archived customer moves to the Archived filter', async ({ phone, server }) => {
  const { admin } = await createRouteScenario(server);
  await openCustomer(phone, admin.email);

  await phone.pressButton('Archive');
  await phone.confirmDialog('Archive');

  await phone.goBack();
  await expect(phone.getText('No results')).toBeVisible();
  await phone.chooseOption('Archived 1');
  await expect(phone.getRow('Pulpería La Esquina')).toBeVisible();
});
