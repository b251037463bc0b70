import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { unwrapResult } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { createDocumentContext } from '@carreta/dev/testing/printing';
import { createPromotionScenario, returnFreeUnit, VOLUME_OFFER } from '@carreta/dev/testing/promotions';
import { runOnBothDatabases } from '@carreta/dev/testing/reports';
import { buildInvoiceInput, getStockUnits, sellUnits } from '@carreta/dev/testing/routeScenario';
import {
  buildReturnLine,
  listReviewKinds,
  preorderUnits,
  returnUnits,
} from '@carreta/dev/testing/salesActions';
import { listOrderLines } from '@carreta/domain/queries/orders';
import { listUnearnedBonuses } from '@carreta/domain/rules/promotionChecks';
import { expect } from 'vitest';
import { voidCreditNote } from './creditNoteService';
import { issueInvoice, voidInvoice } from './invoiceService';
import { getOrderEditorData } from '../queries/orderEditorQueries';
import { updatePromotion } from './promotionService';
import { cancelInvoiceByCreditNote, recordReturn } from './returnService';
import { describeOrder } from '../printing/describeOrder';

const TAXED_PRODUCT = { product: { price: '1000.25', taxPercent: '13', taxRateCode: '08' } };

test('takes free goods from the truck', async ({ server }) => {
  const scenario = await createPromotionScenario(server);

  await sellUnits(scenario.seller, scenario, 5);

  expect(await getStockUnits(scenario.seller, scenario.truckId, scenario.productId)).toBe(13);
});

test.for([
  { truckUnits: 6, expectedQuantities: [5000, 1000] },
  { truckUnits: 5, expectedQuantities: [5000] },
])('limits free goods to a stock of $truckUnits', async ({ truckUnits, expectedQuantities }, { server }) => {
  const scenario = await createPromotionScenario(server, {}, { truckUnits });

  const orderId = await sellUnits(scenario.seller, scenario, 5);

  const lines = await listOrderLines(scenario.seller.reader, orderId);
  expect(lines.map((line) => line.quantity)).toEqual(expectedQuantities);
});

test('does not flag free goods that the stock limited', async ({ server }) => {
  const scenario = await createPromotionScenario(server, {}, { truckUnits: 6 });
  await sellUnits(scenario.seller, scenario, 5);

  await synchronizeSessions(scenario.seller, scenario.admin);

  expect(await listReviewKinds(scenario.admin)).toEqual([]);
});

test('refuses a promoted quantity above the stock', async ({ server }) => {
  const scenario = await createPromotionScenario(server, {}, { truckUnits: 6 });

  const result = await issueInvoice(scenario.seller, buildInvoiceInput(scenario, 7));

  expect(result.error).toMatchObject({
    code: 'insufficient_stock',
    shortages: [{ availableQuantity: 6000 }],
  });
});

test('restores free goods when the invoice is voided', async ({ server }) => {
  const scenario = await createPromotionScenario(server);

  await voidInvoice(scenario.seller, await sellUnits(scenario.seller, scenario, 5), 'Wrong customer');

  expect(await getStockUnits(scenario.seller, scenario.truckId, scenario.productId)).toBe(20);
});

test.for([
  { status: 'scheduled', fields: { startDate: '2027-01-13' } },
  { status: 'ended', fields: { endDate: '2027-01-11' } },
  { status: 'archived', fields: { archivedAt: '2027-01-01T00:00:00.000Z' } },
])('does not apply a promotion that is $status', async ({ fields }, { server }) => {
  const scenario = await createPromotionScenario(server, fields);

  const orderId = await sellUnits(scenario.seller, scenario, 5);

  expect(await listOrderLines(scenario.seller.reader, orderId)).toMatchObject([{ promotion: null }]);
});

test('delivers the quoted promotion after it was changed', async ({ server }) => {
  const scenario = await createPromotionScenario(server);
  const { admin, seller } = scenario;
  const preorderId = await preorderUnits(seller, scenario, 5);
  await synchronizeSessions(seller);
  await updatePromotion(admin, scenario.promotionId, { offer: VOLUME_OFFER, endDate: '2027-01-11' });
  await synchronizeSessions(admin, seller);

  const orderId = unwrapResult(await issueInvoice(seller, { ...buildInvoiceInput(scenario, 3), preorderId }));

  await synchronizeSessions(seller, admin);
  expect(await listOrderLines(admin.reader, orderId)).toMatchObject([
    { quantity: 3000 },
    { quantity: 1000, totalCents: 0 },
  ]);
  expect(await listReviewKinds(admin)).toEqual([]);
});

test.for([
  { kind: 'bonus', fields: {} },
  { kind: 'volume', fields: { offer: VOLUME_OFFER } },
])('reopens a pre-order without its $kind benefit in the draft', async ({ fields }, { server }) => {
  const scenario = await createPromotionScenario(server, fields);
  const { seller, customerId, productId } = scenario;
  const preorderId = await preorderUnits(seller, scenario, 12);

  const data = await getOrderEditorData(seller, { kind: 'invoice', customerId, preorderId }, null);

  expect(data.initialLines).toEqual([{ productId, quantity: 12_000, discountPercent: '0' }]);
});

test.for([
  { returnedUnits: 1, expected: [] },
  { returnedUnits: 2, expected: [{ quantity: 1000, valueCents: 10_00 }] },
  { returnedUnits: 5, expected: [{ quantity: 2000, valueCents: 20_00 }] },
])(
  'finds the unearned free goods after returning $returnedUnits of 5',
  async ({ returnedUnits, expected }, { server }) => {
    const scenario = await createPromotionScenario(server);
    const orderId = await sellUnits(scenario.seller, scenario, 5);
    const invoiceLines = await listOrderLines(scenario.seller.reader, orderId);

    expect(listUnearnedBonuses(invoiceLines, [buildReturnLine(orderId, returnedUnits)])).toMatchObject(
      expected,
    );
  },
);

test('flags free goods that successive returns leave unearned', async ({ server }) => {
  const scenario = await createPromotionScenario(server);
  const orderId = await sellUnits(scenario.seller, scenario, 5);
  await returnUnits(scenario.seller, orderId, 1);
  await returnUnits(scenario.seller, orderId, 1);

  await synchronizeSessions(scenario.seller, scenario.admin);

  expect(await listReviewKinds(scenario.admin)).toEqual(['unearned_bonus']);
});

test('takes free goods back without credit', async ({ server }) => {
  const scenario = await createPromotionScenario(server);
  const { admin, seller } = scenario;
  const orderId = await sellUnits(seller, scenario, 5);
  const lines = [
    buildReturnLine(orderId, 2),
    { ...buildReturnLine(orderId, 1), orderLineId: `${orderId}:1` },
  ];

  const creditNoteId = unwrapResult(await recordReturn(seller, { orderId, lines }));

  await synchronizeSessions(seller, admin);
  expect((await admin.reader.getRow('creditNotes', creditNoteId)).totalCents).toBe(20_00);
  expect(await getStockUnits(admin, scenario.truckId, scenario.productId)).toBe(16);
  expect(await listReviewKinds(admin)).toEqual([]);
});

test('leaves nothing to apply on a credit note for free goods alone', async ({ server }) => {
  const scenario = await createPromotionScenario(server);
  const { admin, seller } = scenario;

  const creditNoteId = await returnFreeUnit(seller, await sellUnits(seller, scenario, 5, 'credit'));

  await synchronizeSessions(seller, admin);
  expect(await admin.reader.getRow('creditNotes', creditNoteId)).toMatchObject({
    status: 'applied',
    totalCents: 0,
    remainingCents: 0,
  });
});

test('takes the goods off the truck again when a credit note of 0 is voided', async ({ server }) => {
  const scenario = await createPromotionScenario(server);
  const { admin, seller } = scenario;
  const creditNoteId = await returnFreeUnit(seller, await sellUnits(seller, scenario, 5));

  unwrapResult(await voidCreditNote(seller, creditNoteId, 'Mistake'));

  await synchronizeSessions(seller, admin);
  expect(await getStockUnits(admin, scenario.truckId, scenario.productId)).toBe(13);
});

test("counts the issuer's IVA on free goods as cost", async ({ server }) => {
  const scenario = await createPromotionScenario(server, {}, TAXED_PRODUCT);
  await sellUnits(scenario.admin, scenario, 5);

  const { totals } = await runOnBothDatabases(scenario.admin, 'margin');

  // 7 units at a cost of 4, plus 13% of 2,000.50, which is 260.065.
  expect(totals).toMatchObject({ subtotalCents: 5001_25, costCents: 288_07 });
});

test('gives back the whole cost of returned free goods', async ({ server }) => {
  const scenario = await createPromotionScenario(server, {}, TAXED_PRODUCT);
  await cancelInvoiceByCreditNote(scenario.admin, await sellUnits(scenario.admin, scenario, 5), 'Refused');

  expect((await runOnBothDatabases(scenario.admin, 'margin')).totals.costCents).toBe(0);
});

test('explains free goods on the printed invoice', async ({ server }) => {
  const scenario = await createPromotionScenario(server);
  const orderId = await sellUnits(scenario.seller, scenario, 5);

  const document = await describeOrder(await createDocumentContext(scenario.seller, 'en'), orderId);

  expect(document.tables[0].rows[1].cells[0]).toBe('Agua Volcán 600 ml (free)');
  expect(document.notes).toEqual(['Verano: Buy 2, get 1 free', 'Discounts included: 20.00']);
});
