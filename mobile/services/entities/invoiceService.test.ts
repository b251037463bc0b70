import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import {
  buildInvoiceInput,
  createRouteScenario,
  getStockUnits,
  sellUnits,
} from '@carreta/dev/testing/routeScenario';
import { expect } from 'vitest';
import { issueInvoice } from './invoiceService';
import { findOrderDraft, saveOrderDraft } from './orderDrafts';
import { updateProduct } from './productService';
import { receiveStock } from './stockService';

test('deducts the invoiced units from the truck', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 10 });

  await sellUnits(scenario.seller, scenario, 3);

  expect(await getStockUnits(scenario.seller, scenario.truckId, scenario.productId)).toBe(7);
});

test('takes no number for a refused invoice', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 5 });
  await issueInvoice(scenario.seller, buildInvoiceInput(scenario, 6));

  const orderId = await sellUnits(scenario.seller, scenario, 5);

  expect((await scenario.seller.reader.getRow('orders', orderId)).number).toBe('F02-000001');
});

test("dates an invoice in the company's time zone", async ({ server }) => {
  server.clock.setTime('2027-02-01T00:30:00Z');
  const scenario = await createRouteScenario(server, { customer: { creditDays: 8 } });

  const orderId = await sellUnits(scenario.seller, scenario, 1, 'credit');

  expect(await scenario.seller.reader.getRow('orders', orderId)).toMatchObject({
    businessDate: '2027-01-31',
    dueDate: '2027-02-08',
  });
});

test('counts only the financed amount against the credit limit', async ({ server }) => {
  const scenario = await createRouteScenario(server, { customer: { creditLimitCents: 60_00 } });
  const tenders = [{ method: 'cash', amountCents: 40_00 }];

  await issueInvoice(scenario.seller, { ...buildInvoiceInput(scenario, 10, 'credit'), tenders });

  expect((await scenario.seller.reader.getRow('customers', scenario.customerId)).balanceCents).toBe(60_00);
});

test('keeps the amounts of an offline sale when the price changes before sync', async ({ server }) => {
  const scenario = await createRouteScenario(server, { product: { price: '1000', taxPercent: '13' } });
  const { admin, seller, productId } = scenario;
  const orderId = await sellUnits(seller, scenario, 1);
  await updateProduct(admin, productId, { price: '1200' });

  await synchronizeSessions(admin, seller, admin);

  expect(await admin.reader.getRow('orders', orderId)).toMatchObject({
    totalCents: 1130_00,
    balanceDueCents: 0,
  });
});

test('costs an offline sale at the average in force when it was made', async ({ server }) => {
  const scenario = await createRouteScenario(server, { unitCost: '4' });
  const { admin, seller, productId, warehouseId } = scenario;
  const orderId = await sellUnits(seller, scenario, 2);
  server.clock.advanceTime(60_000);
  await receiveStock(admin, {
    warehouseId,
    supplierReference: null,
    lines: [{ productId, quantity: 70_000, unitCost: '8' }],
  });

  await synchronizeSessions(admin, seller, admin);

  expect((await admin.reader.getRow('stockMoveCosts', `${orderId}:0`)).costCents).toBe(8_00);
});

test('refuses credit to a customer without credit days', async ({ server }) => {
  const scenario = await createRouteScenario(server, { customer: { creditDays: 0 } });

  const result = await issueInvoice(scenario.seller, buildInvoiceInput(scenario, 1, 'credit'));

  expect(result.error).toEqual({ code: 'credit_not_allowed' });
});

test('refuses credit to a walk-in customer', async ({ server }) => {
  const scenario = await createRouteScenario(server);

  const result = await issueInvoice(scenario.seller, {
    ...buildInvoiceInput(scenario, 1, 'credit'),
    customerId: null,
  });

  expect(result.error).toEqual({ code: 'credit_not_allowed' });
});

test('deletes the draft of a saved invoice', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const target = { kind: 'invoice', customerId: scenario.customerId };
  const input = buildInvoiceInput(scenario, 1);
  await saveOrderDraft(scenario.seller, target, input.lines);

  await issueInvoice(scenario.seller, input);

  expect(await findOrderDraft(scenario.seller, target)).toBeNull();
});

test('keeps the draft of a refused invoice', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 5 });
  const target = { kind: 'invoice', customerId: scenario.customerId };
  const input = buildInvoiceInput(scenario, 6);
  await saveOrderDraft(scenario.seller, target, input.lines);

  await issueInvoice(scenario.seller, input);

  expect(await findOrderDraft(scenario.seller, target)).toEqual(input.lines);
});
