import type { Language } from '@carreta/domain/api/auth';
import type { ReportRow } from '@carreta/domain/reports/report';
import { buildTestRequest } from '@carreta/dev/testing/reports';
import { expect, test } from 'vitest';
import { buildReportCsv } from './reportCsv';
import { createTranslator } from '../../locales/createTranslator';
import { getDecimalMark } from '../../utils/formatters';

function buildRow(name: string, valueCents = 1_00): ReportRow {
  return { id: name, name, figures: { productCount: 2, valueCents } };
}

/** The chunks of a stock valuation by location. */
async function writeChunks(language: Language, rows: ReportRow[], country = 'CR') {
  const report = {
    rows,
    totals: { productCount: 2, valueCents: 1234_50 },
    breakdown: [],
    hasMoreRows: false,
  };
  const chunks: unknown[] = [];
  const file = buildReportCsv(
    { t: createTranslator(language).t, decimalMark: getDecimalMark(language, country) },
    buildTestRequest('stock'),
    report,
    async () => [],
  );
  await file.writeContent((chunk) => chunks.push(chunk));
  return chunks;
}

test('writes the format that Excel reads in English', async () => {
  expect((await writeChunks('en', [buildRow('Camión 1, Heredia', 1234_50)])).join('')).toBe(
    '\uFEFFLocation,Products,Value at cost\r\n"Camión 1, Heredia",2,1234.50\r\nTotal,2,1234.50\r\n',
  );
});

test('writes the format that Excel reads in Mexican Spanish', async () => {
  expect((await writeChunks('es', [buildRow('Camión 1', 1234_50)], 'MX')).join('')).toBe(
    '\uFEFFUbicación,Productos,Valor al costo\r\nCamión 1,2,1234.50\r\nTotal,2,1234.50\r\n',
  );
});

test('writes the format that Excel reads in Costa Rican Spanish', async () => {
  expect((await writeChunks('es', [buildRow('Camión 1', 1234_50)])).join('')).toBe(
    '\uFEFFUbicación;Productos;Valor al costo\r\nCamión 1;2;1234,50\r\nTotal;2;1234,50\r\n',
  );
});

test.for(['=SUM(A1)', '+506 Norte', '-2+3', '@Bodega', '=1\n+1'])(
  'keeps the name %j as text',
  async (name) => {
    expect((await writeChunks('en', [buildRow(name)]))[1]).toBe(`"'${name}",2,1.00\r\n`);
  },
);

test('keeps a negative amount as a number', async () => {
  expect((await writeChunks('es', [buildRow('Bodega', -12_50)]))[1]).toBe('Bodega;2;-12,50\r\n');
});

test('writes 1,200 rows as three chunks of their own', async () => {
  const rows = Array.from({ length: 1200 }, (_, index) => buildRow(`Bodega ${index}`));

  expect(await writeChunks('en', rows)).toHaveLength(5);
});
