import { writeFile } from 'node:fs/promises';
import { createRandom } from '@carreta/domain/utils/random';
import { seedProducts } from '@carreta/dev/seed/seedCatalog';
import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { unwrapResult } from '@carreta/dev/testing/builders';
import { createDocumentContext } from '@carreta/dev/testing/printing';
import { closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { collectCents, preorderUnits, returnUnits } from '@carreta/dev/testing/salesActions';
import { issueInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { receiveStock, transferStock } from '@carreta/mobile/services/entities/stockService';
import { describeDocument } from '@carreta/mobile/services/printing/printService';
import { renderEscPos } from '@carreta/mobile/services/printing/renderEscPos';
import { renderHtml } from '@carreta/mobile/services/printing/renderHtml';
import { expect, test } from '../support/fixtures';

const CUSTOMER_NAME = '<b>A&B</b>';

async function createDocuments(server) {
  const customer = {
    name: CUSTOMER_NAME,
    creditLimitCents: 900_000_00,
    address: '100 m norte de la iglesia',
  };
  const scenario = await createRouteScenario(server, {
    customer,
    product: { name: 'Piña en almíbar', price: '1250' },
  });
  const { admin, seller, warehouseId, truckId, customerId, productId } = scenario;
  const products = await seedProducts(admin, createRandom(1));
  const stock = products.map(({ id }) => ({ productId: id, quantity: 20_000 }));
  await receiveStock(admin, {
    warehouseId,
    supplierReference: null,
    lines: stock.map((line) => ({ ...line, unitCost: '100' })),
  });
  await transferStock(admin, { fromLocationId: warehouseId, toLocationId: truckId, lines: stock });
  await synchronizeSessions(admin, seller);

  async function sellLines(lineCount, terms) {
    const lines = [...stock, ...stock]
      .slice(0, lineCount)
      .map((line, index) => ({ ...line, quantity: 3_000, discountPercent: index % 7 === 1 ? '5' : '0' }));
    return unwrapResult(await issueInvoice(seller, { customerId, truckId, terms, lines }));
  }

  const routeRunId = await startScenarioRun(scenario, { openingCashCents: 20_000_00 });
  const invoiceId = await sellLines(3, 'cash');
  const documents = {
    invoice: { kind: 'invoice', id: invoiceId },
    'invoice-60-lines': { kind: 'invoice', id: await sellLines(60, 'credit') },
    preorder: { kind: 'preorder', id: await preorderUnits(seller, scenario, 12, '2030-01-15') },
    payment: { kind: 'payment', id: await collectCents(seller, scenario, 30_000_00) },
    'credit-note': { kind: 'creditNote', id: await returnUnits(seller, invoiceId, 2, 'damaged') },
    statement: { kind: 'statement', id: customerId },
    settlement: { kind: 'settlement', id: routeRunId },
  };
  await closeBalancedRun(seller, routeRunId, {
    countedCashCents: 26_000_00,
    note: 'Di mal un vuelto',
    countedQuantities: { [productId]: 19_000 },
  });
  return { seller, documents };
}

test('printed documents', async ({ phone: { page, language }, server }) => {
  const { seller, documents } = await createDocuments(server);
  const context = await createDocumentContext(seller, language);
  for (const [name, reference] of Object.entries(documents)) {
    const document = await describeDocument(context, reference);
    await page.setContent(renderHtml(document));
    await expect(
      page.getByRole('heading', { name: name === 'settlement' ? 'Truck A' : CUSTOMER_NAME }),
    ).toBeVisible();
    await page.pdf({ path: `screenshots/documents/${name}.${language}.pdf` });
    await writeFile(`screenshots/documents/${name}.${language}.escpos`, renderEscPos(document, '58'));
  }
});
