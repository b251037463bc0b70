import { readFile } from 'node:fs/promises';
import { createTestCompany } from '@carreta/dev/testing/accounts';
import { importFile } from '@carreta/dev/testing/imports';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { buildWorkbook } from '@carreta/dev/testing/workbook';
import { expect, test } from './support/fixtures';
import { openImport, pickFile } from './support/imports';

test('importing customers twice from the empty state duplicates nothing', async ({ phone, server }) => {
  const content = Buffer.from('Clientes 2027\n\nNombre;Cédula\nSoda Ñata;1-1234-0567\nBar Sol;123', 'latin1');
  await phone.signIn((await createTestCompany(server)).email);
  await phone.openTab('Customers');
  await phone.pressButton('Import a spreadsheet');
  await pickFile(phone, 'clientes.csv', content);
  await expect(phone.getText('Row 5')).toBeVisible();
  await expect(phone.getText(/^Tax ID: “123” is not valid/)).toBeVisible();
  await phone.pressButton('Import 1 customer');

  await phone.pressButton('Import another file');
  await pickFile(phone, 'clientes.csv', content);

  await expect(phone.getText('Unchanged 1')).toBeVisible();
  await phone.goBack();
  await phone.goBack();
  await expect(phone.getText('All 1')).toBeVisible();
});

test('the user settles how an unclear product file is read', async ({ phone, server }) => {
  await phone.signIn((await createTestCompany(server)).email);
  await openImport(phone, 'products');
  await pickFile(phone, 'productos.csv', 'Mercadería;Precio\nCafé Tarrazú;1.250');

  await phone.selectOption('Mercadería', 'Name');
  await phone.pressButton('Review rows');
  await phone.pressRow('How do you read 1.250?');
  await phone.chooseOption('Decimal comma');
  await phone.pressButton('Import 1 product');
  await phone.pressButton('Done');

  await phone.openTab('Inventory');
  await phone.pressRow('Café Tarrazú');
  await expect(phone.getText('₡1,250.00')).toBeVisible();
});

test('a filled-in template becomes the opening stock', async ({ phone, server }) => {
  const { admin } = await createRouteScenario(server);
  await importFile(admin, 'products', 'Name,Price,Cost\nPiña,900,600');
  await phone.signIn(admin.email);
  await openImport(phone, 'stock');
  const download = phone.page.waitForEvent('download');
  await phone.pressRow('Share a template');
  const template = await readFile(await (await download).path(), 'utf8');

  await pickFile(phone, 'opening-stock.csv', template.replace('Piña,,0', 'Piña,,30'));
  await phone.pressButton('Receive 1 product');

  await expect(phone.getText('Import complete')).toBeVisible();
  await expect(phone.getText('₡18,000.00')).toBeVisible();
});

test("an opening balance from a workbook opens from the customer's page", async ({ phone, server }) => {
  const workbook = buildWorkbook({
    Saldos: [
      ['Cliente', 'Factura', 'Vence', 'Saldo'],
      ['Pulpería La Esquina', 'A-481', new Date('2025-03-04'), 300],
    ],
  });
  await phone.signIn((await createRouteScenario(server)).admin.email);
  await openImport(phone, 'balances');
  await pickFile(phone, 'saldos.xlsx', workbook);
  await phone.pressButton('Import 1 balance');
  await phone.pressButton('Done');

  await phone.openTab('Customers');
  await phone.pressRow('Pulpería La Esquina');
  await phone.pressRow(/SI\d+-000001/);

  await expect(phone.getText('A-481')).toBeVisible();
  await expect(phone.getText('4 Mar 2025')).toBeVisible();
});
