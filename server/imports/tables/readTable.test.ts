import { createTestCompany } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { previewFile, requestPreview } from '@carreta/dev/testing/imports';
import { buildWorkbook } from '@carreta/dev/testing/workbook';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect } from 'vitest';

const SPANISH_CSV = 'Nombre;Código de barras;Precio;Costo\r\nPiña;096619663712;₡1.000,99;0\r\n';
const WORKBOOK_ROWS = [
  ['Nombre', 'Código de barras', 'Precio', 'Costo'],
  ['Piña', 96619663712, 1000.9899999999999, 0],
];

const EQUIVALENT_FILES = {
  'English headers': 'Name,Barcode,Price,Cost\nPiña,096619663712,1000.99,0',
  'upper-case headers': 'NOMBRE\tCODIGO_BARRAS\tPRECIO (₡)\tCOSTO\nPiña\t096619663712\t1 000,99\t0',
  semicolons: SPANISH_CSV,
  'a byte-order mark': `\uFEFF${SPANISH_CSV}`,
  'Windows-1252': iconv.encode(SPANISH_CSV, 'windows-1252'),
  'UTF-16': iconv.encode(SPANISH_CSV, 'utf-16'),
  'a title row': `Lista de precios, enero, 2027\n\n${SPANISH_CSV}`,
  'empty rows': SPANISH_CSV.replaceAll('\r\n', '\r\n;;;\r\n\r\n'),
  'a totals row': `${SPANISH_CSV}Total;;1.000,99;0`,
  'a separator row': `${SPANISH_CSV}=====;=====`,
  'a footer note': `${SPANISH_CSV}\nImpreso el 12 de enero`,
  'numeric XLSX cells': buildWorkbook({ Productos: WORKBOOK_ROWS }),
  'a cover sheet': buildWorkbook({ Portada: [['Catálogo 2027']], Productos: WORKBOOK_ROWS }),
};

test.for(Object.entries(EQUIVALENT_FILES))('reads a file with %s', async ([, content], { server }) => {
  const { rows, errors } = await previewFile(await createTestCompany(server), 'products', content);

  expect(errors).toEqual([]);
  expect(rows.map((row) => row.values)).toEqual([
    { name: 'Piña', barcode: '096619663712', price: '1000.99', unitCost: '0' },
  ]);
});

test('numbers rows as the spreadsheet does', async ({ server }) => {
  const { errors } = await previewFile(
    await createTestCompany(server),
    'products',
    'Catálogo\n\nNombre;Precio\n\nPiña;caro',
  );

  expect(errors).toMatchObject([{ rowNumber: 5, message: 'row 5: price "caro" is not a number' }]);
});

test('keeps a customer whose name starts with "Total"', async ({ server }) => {
  const preview = await previewFile(
    await createTestCompany(server),
    'customers',
    'Nombre\nTotal Fitness\nTotal: 1',
  );

  expect(preview).toMatchObject({ rows: [{ name: 'Total Fitness' }], skippedRowNumbers: [3] });
});

test('maps columns as the option says', async ({ server }) => {
  const { rows } = await previewFile(
    await createTestCompany(server),
    'products',
    'Qué;Precio;Cuánto\nPiña;1;900',
    { columns: 'name,,price' },
  );

  expect(rows.map((row) => row.values)).toEqual([{ name: 'Piña', price: '900' }]);
});

test.for([
  ['missing_column', 'Qué;Precio\nPiña;900'],
  ['duplicate_column', 'Nombre;Precio;Precio\nPiña;900;950'],
  ['extra_cells', 'Nombre,Precio\nPiña,30,49'],
  [
    'formula_error',
    buildWorkbook({
      Productos: [
        ['Nombre', 'Precio', 'Costo'],
        ['Piña', 900, { error: '#N/A' }],
      ],
    }),
  ],
])('reports %s instead of reading the row', async ([code, content], { server }) => {
  const preview = await previewFile(await createTestCompany(server), 'products', content);

  expect(preview).toMatchObject({ rows: [], errors: [{ code }] });
});

test.for([
  ['no bytes', '', 'empty_file'],
  ['only a header', 'Nombre;Precio\n', 'empty_file'],
  ['10,001 rows', `Nombre\n${'Piña\n'.repeat(10_001)}`, 'too_many_rows'],
  ['101 columns', 'Nombre;'.repeat(101), 'too_many_columns'],
  ['an unclosed quote', 'Nombre;Precio\n"Piña;900\nMango;500', 'unbalanced_quotes'],
  ['the XLS signature', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), 'unsupported_file'],
  ['a truncated workbook', buildWorkbook({ Productos: WORKBOOK_ROWS }).slice(0, 200), 'unsupported_file'],
  [
    'a stray cell in the last row',
    buildWorkbook({ Productos: Object.assign([['Nombre']], { 1_048_575: ['x'] }) }),
    'too_many_rows',
  ],
  [
    '41 MiB of XML',
    zipSync({ 'xl/sharedStrings.xml': new Uint8Array(41 * 1024 * 1024) }),
    'request_too_large',
  ],
])('refuses a file with %s', async ([, content, error], { server }) => {
  expect(await requestPreview(await createTestCompany(server), 'products', content)).toEqual({
    ok: false,
    error,
  });
});
