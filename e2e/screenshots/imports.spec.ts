import { createTestCompany } from '@carreta/dev/testing/accounts';
import { importFile } from '@carreta/dev/testing/imports';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { expect, test } from '../support/fixtures';
import { openImport, pickFile } from '../support/imports';
import { captureScreen } from '../support/screenshots';

const PRODUCTS_CSV = `Lista de precios de enero
Código;Mercadería;Código de barras;Precio;Costo;IVA;Proveedor
AG-600;Agua Volcán 600 ml;;475,50;310;13%;Volcán
CA-250;Café Tarrazú 250 g;7441000000024;2.150,00;1.480;1%;Coopedota
GA-006;Galleta de avena 6 pack;7441000000031;980,00;640;13%;Trigal
PL-085;Platanitos con limón 85 g;7,441E+12;consultar;390;13%;Del Valle
Total;;;3.605,50;;;`;

const LONG_NAME = 'Supermercado y Licorera Hermanos Villalobos de San Rafael Sur';
const BALANCES_CSV = `Cliente;Factura;Fecha;Saldo
Pulpería La Esquina;00481;03/11/2025;₡86.300,00
${LONG_NAME};00502;01/12/2025;₡123.456.789,00`;

test('choosing a file to import', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createTestCompany(server)).email);
  await phone.openTab('Customers');
  await captureScreen(phone, 'import-empty-state');
  await openImport(phone, 'stock');
  await captureScreen(phone, 'import-prerequisite');
  await phone.pressRow(t('imports.prerequisites.products'));
  await captureScreen(phone, 'import-start');
  await pickFile(phone, 'productos.csv', `Nombre\n${'Piña\n'.repeat(10_001)}`);
  await expect(phone.getText(t('imports.refusals.too_many_rows.title'))).toBeVisible();
  await captureScreen(phone, 'import-refused');
  await phone.goBack();
  await phone.setConnected(false);
  await captureScreen(phone, 'import-offline');
});

test('reviewing a product import', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn(
    (await createRouteScenario(server, { product: { price: '450' }, unitCost: '310' })).admin.email,
  );
  await openImport(phone, 'products');
  await pickFile(phone, 'Precios enero.csv', PRODUCTS_CSV);
  await phone.pressRow(t('imports.columns.title'));
  await captureScreen(phone, 'import-columns');
  await phone.selectOption('Mercadería', t('imports.fields.name'));
  await phone.pressButton(t('imports.columns.confirm'));
  await expect(phone.getText(t('imports.reading.decimalMarkHint'))).toBeVisible();
  await captureScreen(phone, 'import-errors');
  await phone.pressRow(t('imports.reading.decimalMarkHint'));
  await captureScreen(phone, 'import-decimal-mark');
  await phone.chooseOption(t('imports.reading.comma.name'));
  await phone.chooseOption(`${t('imports.filters.new')} 2`);
  await captureScreen(phone, 'import-new');
  await phone.chooseOption(`${t('imports.filters.changed')} 1`);
  await captureScreen(phone, 'import-changed');
  await phone.pressButton(t('imports.kinds.products.save', { count: 3, total: 3 }));
  await captureScreen(phone, 'import-finished');
});

test('stopping an import', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createTestCompany(server)).email);
  await openImport(phone, 'customers');
  await pickFile(
    phone,
    'Clientes.csv',
    ['Nombre', ...Array.from({ length: 900 }, (_, index) => `Soda ${index}`)].join('\n'),
  );
  await phone.pressButton(t('imports.kinds.customers.save', { count: 900, total: 900 }));
  await phone.pressButton(t('imports.run.stop'));
  await expect(phone.getButton(t('imports.run.resume'))).toBeVisible();
  await captureScreen(phone, 'import-stopped');
});

test('importing opening balances', async ({ phone, server }) => {
  const { t } = phone;
  const { admin } = await createRouteScenario(server);
  await importFile(admin, 'customers', `Nombre\n${LONG_NAME}`);
  await phone.signIn(admin.email);
  await openImport(phone, 'balances');
  await pickFile(phone, 'Cuentas por cobrar.csv', BALANCES_CSV);
  await expect(phone.getText(t('imports.reading.dayFirst.name'))).toBeVisible();
  await captureScreen(phone, 'import-balances');
  await phone.pressButton(t('imports.kinds.balances.save', { count: 2, total: 2 }));
  await phone.pressButton(t('common.done'));
  await phone.openTab('Customers');
  await phone.pressRow('Pulpería La Esquina');
  await captureScreen(phone, 'import-balance-customer');
  await phone.pressRow(/SI\d+-000001/);
  await captureScreen(phone, 'import-balance-detail');
});
