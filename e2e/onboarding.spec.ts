import { createTestEmail, TEST_PASSWORD } from '@carreta/dev/testing/accounts';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { CUSTOMER_NAME, enterQuantity, PRODUCT_NAME } from './support/sales';

/** Returns the administrator's email. */
async function createCompany(phone: Phone) {
  const email = createTestEmail();
  await phone.launchApp();
  await phone.pressButton('Create a company');
  await phone.fillField('Company name', 'Distribuidora Los Ángeles');
  await phone.selectOption('Country', 'Costa Rica');
  await phone.fillField('Tax ID', '3101123456');
  await phone.fillField('Your name', 'Ana Rojas');
  await phone.fillField('Email', email);
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressButton('Create company');
  await expect(phone.getText('Get ready to sell')).toBeVisible();
  return email;
}

async function addProduct(phone: Phone) {
  await phone.pressRow('Add your first product');
  await phone.fillField('Name', PRODUCT_NAME);
  await phone.fillField('Price with tax', '500');
  await phone.pressButton('Save product');
}

async function addCustomer(phone: Phone) {
  await phone.pressRow('Add your first customer');
  await phone.fillField('Name', CUSTOMER_NAME);
  await phone.fillField('Credit limit', '50000');
  await phone.fillField('Credit days', '8');
  await phone.pressButton('Save customer');
  await expect(phone.getButton('New invoice')).toBeVisible();
  await phone.goBack();
}

async function stockWarehouse(phone: Phone) {
  await phone.pressRow('Stock a warehouse');
  await phone.pressButton('Add warehouse');
  await phone.fillField('Name', 'Main depot');
  await phone.pressButton('Save warehouse');
  await phone.pressRow(PRODUCT_NAME);
  await phone.fillField('Units', '50');
  await phone.fillField('Unit cost', '300');
  await phone.pressButton('Done');
  await phone.pressButton('Receive into Main depot');
}

async function loadTruck(phone: Phone) {
  await phone.pressRow('Load a truck');
  await phone.pressButton('Add truck');
  await phone.fillField('Name', 'Truck A');
  await phone.fillField('Plate', 'CL 284913');
  await phone.pressButton('Save truck');
  await enterQuantity(phone, '20');
  await phone.pressButton('Load Truck A');
}

async function invoiceOnCredit(phone: Phone) {
  await phone.pressRow('Make your first invoice');
  await phone.pressRow(CUSTOMER_NAME);
  await enterQuantity(phone, '10');
  await phone.pressButton('Continue');
  await phone.chooseOption('Credit');
  await phone.pressButton('Save invoice');
  await phone.pressButton('Done');
}

async function collectPayment(phone: Phone) {
  await phone.openTab('Customers');
  await phone.pressRow(CUSTOMER_NAME);
  await phone.pressButton('Collect');
  await phone.fillField('Amount', '2000');
  await phone.pressButton('Collect ₡2,000.00');
  await phone.pressButton('Done');
  await phone.goBack();
}

test(
  'opens an empty Dashboard for the administrator of a new company',
  { tag: '@acceptance' },
  async ({ phone }) => {
    await createCompany(phone);

    for (const [tile, value] of [
      ['Today’s sales', '₡0'],
      ['Collections', '₡0'],
      ['Open credit', '₡0'],
      ['Trucks on route', '0 of 0'],
      ['Low stock', '0 products'],
    ]) {
      await expect(phone.getRow(tile).getByText(value, { exact: true })).toBeVisible();
    }
    await expect(phone.getRow('Add your first product')).toBeVisible();
    await phone.openTab('More');
    await expect(phone.getText('Ana Rojas · Administrator')).toBeVisible();
  },
);

test(
  "brings a new company's first offline trade to a second device",
  { tag: '@acceptance' },
  async ({ phone, secondPhone }) => {
    test.slow();
    const email = await createCompany(phone);
    await addProduct(phone);
    await addCustomer(phone);
    await stockWarehouse(phone);
    await loadTruck(phone);
    await expect(phone.getText('4 of 6')).toBeVisible();
    await expect(phone.getText('Synced')).toBeVisible();

    await phone.setConnected(false);
    await invoiceOnCredit(phone);
    await expect(phone.getRow('Today’s sales')).toContainText('₡5,000');
    await expect(phone.getText('Get ready to sell')).toBeHidden();
    await collectPayment(phone);
    await expect(phone.getText(/2 pending/)).toBeVisible();
    await phone.setConnected(true);
    await expect(phone.getText('Synced')).toBeVisible();

    await secondPhone.launchApp();
    await secondPhone.fillField('Email', email);
    await secondPhone.fillField('Password', TEST_PASSWORD);
    await secondPhone.pressButton('Sign in');
    await expect(secondPhone.getRow('Today’s sales')).toContainText('₡5,000');
    await expect(secondPhone.getRow('Collections')).toContainText('₡2,000');
    await expect(secondPhone.getRow('Open credit')).toContainText('₡3,000');
  },
);
