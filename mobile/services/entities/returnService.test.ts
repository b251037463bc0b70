import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { unwrapResult } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import {
  buildInvoiceInput,
  createRouteScenario,
  getStockUnits,
  sellUnits,
} from '@carreta/dev/testing/routeScenario';
import {
  buildReturnLine,
  getBalanceCents,
  listReviewKinds,
  returnUnits,
} from '@carreta/dev/testing/salesActions';
import { expect } from 'vitest';
import { issueInvoice } from './invoiceService';
import { updateProduct } from './productService';
import { cancelInvoiceByCreditNote, recordReturn } from './returnService';

async function getCreditCents(session, creditNoteId) {
  return (await session.reader.getRow('creditNotes', creditNoteId)).totalCents;
}

test('credits a return with its original discount', async ({ server }) => {
  const scenario = await createRouteScenario(server, { product: { price: '82.50' } });
  const { seller, productId } = scenario;
  const lines = [{ productId, quantity: 10_000, discountPercent: '15' }];
  const orderId = unwrapResult(
    await issueInvoice(scenario.admin, { ...buildInvoiceInput(scenario, 10), lines }),
  );
  await synchronizeSessions(scenario.admin, seller);

  const creditNoteId = await returnUnits(seller, orderId, 10);

  expect(await getCreditCents(seller, creditNoteId)).toBe(701_25);
});

test('makes partial returns add up to an invoice of 1,500.01', async ({ server }) => {
  const scenario = await createRouteScenario(server, { product: { price: '442.48', taxPercent: '13' } });
  const { seller } = scenario;
  const orderId = await sellUnits(seller, scenario, 3);
  const returnOneUnit = async () => getCreditCents(seller, await returnUnits(seller, orderId, 1));

  const amounts = [await returnOneUnit(), await returnOneUnit(), await returnOneUnit()];

  expect(amounts).toEqual([500_00, 500_00, 500_01]);
});

test('refuses a third return of two sold units', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  const orderId = await sellUnits(seller, scenario, 2);
  await returnUnits(seller, orderId, 1);
  await returnUnits(seller, orderId, 1);

  const result = await recordReturn(seller, { orderId, lines: [buildReturnLine(orderId, 1)] });

  expect(result.error).toMatchObject({ code: 'return_exceeds_invoice', returnableQuantity: 0 });
});

test('sums both conditions of a line against the sold quantity', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(scenario.seller, scenario, 4);
  const lines = [buildReturnLine(orderId, 3), buildReturnLine(orderId, 2, 'damaged')];

  const result = await recordReturn(scenario.seller, { orderId, lines });

  expect(result.error).toMatchObject({ code: 'return_exceeds_invoice', returnableQuantity: 4000 });
});

test('puts resaleable goods back on the truck', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 10 });
  const { seller, truckId, productId } = scenario;

  await returnUnits(seller, await sellUnits(seller, scenario, 10), 3);

  expect(await getStockUnits(seller, truckId, productId)).toBe(3);
});

test('records damaged goods as a loss outside every location', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;

  const creditNoteId = await returnUnits(seller, await sellUnits(seller, scenario, 10), 2, 'damaged');

  expect(await seller.reader.getRow('stockMoves', `${creditNoteId}:0`)).toMatchObject({
    kind: 'loss',
    fromLocationId: null,
    toLocationId: null,
    quantity: 2000,
  });
});

test('costs returned goods at the cost of their sale', async ({ server }) => {
  const scenario = await createRouteScenario(server, { unitCost: '4' });
  const { admin, seller, productId } = scenario;
  const orderId = await sellUnits(seller, scenario, 10);
  server.clock.advanceTime(60_000);
  await updateProduct(admin, productId, {}, '9');

  const creditNoteId = await returnUnits(seller, orderId, 3);
  await synchronizeSessions(admin, seller, admin);

  expect((await admin.reader.getRow('stockMoveCosts', `${creditNoteId}:0`)).costCents).toBe(12_00);
});

test('flags the same goods returned on two offline phones', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller } = scenario;
  const orderId = await sellUnits(seller, scenario, 2);
  await synchronizeSessions(seller, admin);
  await returnUnits(seller, orderId, 2);
  await returnUnits(admin, orderId, 1);

  await synchronizeSessions(seller, admin);

  expect((await admin.reader.getRow('orderLines', `${orderId}:0`)).returnedQuantity).toBe(3000);
  expect(await listReviewKinds(admin)).toEqual(['excess_return']);
});

test('settles a credit invoice with its cancellation', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;

  await cancelInvoiceByCreditNote(seller, await sellUnits(seller, scenario, 5, 'credit'), 'Mistake');

  expect(await getBalanceCents(seller, scenario)).toBe(0);
});

test('cancels only what was not yet returned', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  const orderId = await sellUnits(seller, scenario, 5);
  await returnUnits(seller, orderId, 2);

  const creditNoteId = unwrapResult(await cancelInvoiceByCreditNote(seller, orderId, 'Mistake'));

  expect(await seller.reader.getRow('creditNotes', creditNoteId)).toMatchObject({
    kind: 'cancellation',
    totalCents: 30_00,
  });
});
