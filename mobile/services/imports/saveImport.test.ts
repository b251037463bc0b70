import { createTestCompany } from '@carreta/dev/testing/accounts';
import { buildCustomerFields } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { importFile, previewFile } from '@carreta/dev/testing/imports';
import { createRouteScenario, getStockUnits } from '@carreta/dev/testing/routeScenario';
import { listRouteStops } from '@carreta/domain/commands/routes/routeStops';
import { importKindSchema } from '@carreta/domain/models/import';
import { expect } from 'vitest';
import { buildImportTemplate } from './importTemplate';
import { previewImport } from './previewImport';
import { saveImport } from './saveImport';
import { createTranslator } from '../../locales/createTranslator';
import { createCustomer } from '../entities/customerService';
import { transferStock } from '../entities/stockService';

function listRows({ reader }, table) {
  return reader.selectFrom(table).selectAll().orderBy('name').execute();
}

test.for([
  [
    'customers',
    'Nombre;Cédula;Límite;Plazo\nSúper Sol Barva;3-101-555666;50000;8\nSúper Sol Belén;3101555666;;',
  ],
  [
    'products',
    'Nombre;Categoría;Precio con IVA;IVA;Costo\nCafé;Granos;500;13%;0\nCafé molido;granos;900;1%;310,5',
  ],
])('finds nothing to change in %s that were already imported', async ([kind, content], { server }) => {
  const admin = await createTestCompany(server);
  await importFile(admin, kind, content);

  const { rows } = await previewFile(admin, kind, content);

  expect(rows.map((row) => row.status)).toEqual(['unchanged', 'unchanged']);
});

test('completes an interrupted import without duplicates', async ({ server }) => {
  const admin = await createTestCompany(server);
  const content = ['Nombre', ...Array.from({ length: 210 }, (_, index) => `Soda ${index}`)].join('\n');
  const controller = new AbortController();
  const review = await previewFile(admin, 'customers', content);
  await saveImport(admin, review, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  const preview = await importFile(admin, 'customers', content);

  expect(preview.rows.filter((row) => row.status === 'new')).toHaveLength(10);
  expect(await listRows(admin, 'customers')).toHaveLength(210);
});

test('refuses a preview while commands are unsent', async ({ server }) => {
  const admin = await createTestCompany(server);
  await createCustomer(admin, buildCustomerFields(), null);

  const result = await previewImport(admin, { sizeBytes: 1 }, { kind: 'customers' }, async () => {});

  expect(result).toEqual({ ok: false, error: 'unsynced_changes' });
});

test('changes only the product fields that have a value', async ({ server }) => {
  const { admin } = await createRouteScenario(server, {
    product: { barcode: '7441000000017', caseSize: 24 },
  });

  const { rows } = await importFile(admin, 'products', 'Código;Precio;Código de barras\nag-600;12,50;');

  expect(rows[0].previousValues).toEqual({ price: '10' });
  expect(await listRows(admin, 'products')).toMatchObject([
    { sku: 'AG-600', price: '12.5', barcode: '7441000000017', caseSize: 24 },
  ]);
});

test('creates one category for the spellings of a name', async ({ server }) => {
  const admin = await createTestCompany(server);

  await importFile(admin, 'products', 'Nombre;Precio;Categoría\nLeche;900;Lácteos\nNatilla;700;LACTEOS');

  expect(await listRows(admin, 'categories')).toMatchObject([{ name: 'Lácteos' }]);
});

test('adds an existing customer to the named route', async ({ server }) => {
  const { admin, routeId } = await createRouteScenario(server);
  await importFile(admin, 'customers', 'Nombre\nSoda Ñata');

  await importFile(
    admin,
    'customers',
    'Nombre;Ruta\nSoda Ñata;heredia centro\nPulpería La Esquina;Heredia Centro',
  );

  expect(await listRouteStops(admin.reader, routeId)).toHaveLength(2);
});

test('imports the first of two identical rows', async ({ server }) => {
  const preview = await previewFile(
    await createTestCompany(server),
    'products',
    'Nombre;Precio\nPiña;900\nPiña;900',
  );

  expect(preview).toMatchObject({
    rows: [{ rowNumber: 2 }],
    errors: [{ rowNumber: 3, code: 'duplicate_row' }],
  });
});

test('imports neither of two rows that disagree', async ({ server }) => {
  const preview = await previewFile(
    await createTestCompany(server),
    'products',
    'Nombre;Precio\nPiña;900\nPiña;950',
  );

  expect(preview).toMatchObject({ rows: [], errors: [{ conflict: '3' }, { conflict: '2' }] });
});

test.for([
  ['invalid_tax_id', 'customers', 'Nombre;Cédula\nSoda Ñata;12345'],
  ['credit_days_required', 'customers', 'Nombre;Límite\nSoda Ñata;50000'],
  ['duplicate_code', 'products', 'Código;Nombre;Precio;EAN\nPI-1;Piña;900;0096619663712'],
  ['duplicate_name', 'products', 'Código;Nombre;Precio\n600;Agua Volcán 600 ml;10'],
  ['required', 'products', 'Nombre;Precio\nPiña;'],
  ['not_found', 'stock', 'Código;Cantidad\nXX-1;5'],
  ['too_many_decimals', 'stock', 'Código;Cantidad\nAG-600;2,5'],
  ['stock_exists', 'stock', 'Código;Cantidad\nAG-600;5'],
  ['future_date', 'balances', 'Cliente;Fecha;Saldo\nPulpería La Esquina;01/12/2027;5'],
])('reports %s in a file of %s', async ([code, kind, content], { server }) => {
  const { admin } = await createRouteScenario(server, { product: { barcode: '096619663712' } });

  expect(await previewFile(admin, kind, content)).toMatchObject({
    rows: [],
    errors: [{ rowNumber: 2, code }],
  });
});

test('does not receive opening stock again after some of it has moved', async ({ server }) => {
  const { admin, warehouseId, truckId } = await createRouteScenario(server);
  const content = 'Producto;Precio;Cantidad\nPiña;900;30';
  await importFile(admin, 'products', content);
  const { productId } = (await importFile(admin, 'stock', content)).rows[0].action;
  await transferStock(admin, {
    fromLocationId: warehouseId,
    toLocationId: truckId,
    lines: [{ productId, quantity: 10_000 }],
  });

  const { errors } = await importFile(admin, 'stock', content);

  expect(errors).toEqual([]);
  expect(await getStockUnits(admin, warehouseId, productId)).toBe(20);
});

const TEMPLATES = ['en', 'es'].flatMap((language) =>
  importKindSchema.options.map((kind) => [language, kind]),
);

test.for(TEMPLATES)('imports the %s template of %s cleanly', async ([language, kind], { server }) => {
  const { admin } = await createRouteScenario(server);
  const template = await buildImportTemplate(admin, kind, { t: createTranslator(language).t, language });
  const chunks = [];
  await template.writeContent((chunk) => chunks.push(chunk));

  const { columns, rows, errors } = await importFile(admin, kind, chunks.join(''));

  expect(columns.filter((column) => column.field === null)).toEqual([]);
  expect(errors).toEqual([]);
  expect(rows).toHaveLength(1);
});
