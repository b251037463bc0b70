import { createFakePrinter } from '@carreta/dev/fakes/device/fakePrinter';
import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createDocumentContext } from '@carreta/dev/testing/printing';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect } from 'vitest';
import { describeDocument, printDocument } from './printService';
import { renderEscPos } from './renderEscPos';
import { renderHtml } from './renderHtml';

const bluetoothPrinter = { id: '00:11', name: 'MTP-II', transport: 'classic' };

async function describeSale(server, customerName = 'Soda El Parque') {
  const scenario = await createRouteScenario(server, {
    customer: { name: customerName },
    product: { price: '1000', taxPercent: '13' },
  });
  const id = await sellUnits(scenario.seller, scenario, 2);
  const document = await describeDocument(await createDocumentContext(scenario.seller, 'en'), {
    kind: 'invoice',
    id,
  });
  return { ...scenario, document };
}

function renderReceipt(document, paperWidth = '58') {
  return Buffer.from(renderEscPos(document, paperWidth)).toString('latin1');
}

function printReceipt(session, document, { service }) {
  return printDocument(session, document, {
    printerService: service,
    printer: bluetoothPrinter,
    paperWidth: '58',
    copyMark: 'COPY',
  });
}

test('prints markup in a name as text', async ({ server }) => {
  const { document } = await describeSale(server, '<b>A&B</b>');

  expect(renderHtml(document)).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
});

test('encodes accents in code page 850', async ({ server }) => {
  const { document } = await describeSale(server, 'Doña Ángela');

  expect(renderReceipt(document)).toContain('Do\xa4a \xb5ngela');
});

test('does not pass a printer command in a name to the printer', async ({ server }) => {
  const { document } = await describeSale(server, 'Soda\x1bp0');

  expect(renderReceipt(document)).toContain('Soda p0');
});

test.for([
  ['58', 15],
  ['80', 31],
])('aligns the total with the right edge of %s mm paper', async ([paperWidth, spaceCount], { server }) => {
  const { document } = await describeSale(server);

  expect(renderReceipt(document, paperWidth)).toContain(`Total CRC${' '.repeat(spaceCount)}2,260.00`);
});

test('marks only a reprint as a copy', async ({ server }) => {
  const { seller, document } = await describeSale(server);
  const printer = createFakePrinter();

  await printReceipt(seller, document, printer);
  await printReceipt(seller, document, printer);

  expect(printer.controls.printJobs.map((job) => job.includes('COPY'))).toEqual([false, true]);
});

test('prints the original after a failed attempt', async ({ server }) => {
  const { seller, document } = await describeSale(server);
  const printer = createFakePrinter();
  printer.controls.setPrinterFailure('unreachable');
  await Promise.allSettled([printReceipt(seller, document, printer)]);
  printer.controls.setPrinterFailure(null);

  await printReceipt(seller, document, printer);

  expect(printer.controls.printJobs).toEqual([expect.not.stringContaining('COPY')]);
});

test("marks another phone's document as a copy", async ({ server }) => {
  const { admin, seller, document } = await describeSale(server);
  await synchronizeSessions(seller, admin);
  const printer = createFakePrinter();

  await printReceipt(admin, document, printer);

  expect(printer.controls.printJobs).toEqual([expect.stringContaining('COPY')]);
});
