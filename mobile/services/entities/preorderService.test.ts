import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildProductFields, unwrapResult } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { buildInvoiceInput, createRouteScenario, getStockUnits } from '@carreta/dev/testing/routeScenario';
import { listReviewKinds, preorderUnits } from '@carreta/dev/testing/salesActions';
import { listOrderLines } from '@carreta/domain/queries/orders';
import { expect } from 'vitest';
import { issueInvoice } from './invoiceService';
import { cancelPreorder, savePreorder } from './preorderService';
import { createProduct, updateProduct } from './productService';

/** A synced pre-order of 5 units at 10, whose product has since gone up to 12. */
async function createPreorderScenario(server) {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const { admin, seller, productId } = scenario;
  const preorderId = await preorderUnits(seller, scenario, 5);
  await updateProduct(admin, productId, { price: '12' });
  await synchronizeSessions(seller, admin, seller);
  const deliverUnits = (session, unitCount) =>
    issueInvoice(session, { ...buildInvoiceInput(scenario, unitCount), preorderId });
  return { ...scenario, preorderId, deliverUnits };
}

test('leaves stock unchanged', async ({ server }) => {
  const { seller, truckId, productId } = await createPreorderScenario(server);

  expect(await getStockUnits(seller, truckId, productId)).toBe(20);
});

test('is not a debt', async ({ server }) => {
  const { seller, preorderId } = await createPreorderScenario(server);

  expect(await seller.reader.getRow('orders', preorderId)).toMatchObject({
    balanceDueCents: 0,
    dueDate: null,
  });
});

test('converts an edited quantity at the quoted price', async ({ server }) => {
  const { seller, deliverUnits } = await createPreorderScenario(server);

  const orderId = unwrapResult(await deliverUnits(seller, 4));

  expect((await seller.reader.getRow('orders', orderId)).totalCents).toBe(40_00);
});

test('does not flag a quoted price as stale', async ({ server }) => {
  const { admin, seller, deliverUnits } = await createPreorderScenario(server);
  await deliverUnits(seller, 5);

  await synchronizeSessions(seller, admin);

  expect(await listReviewKinds(admin)).toEqual([]);
});

test('converts only once', async ({ server }) => {
  const { seller, deliverUnits } = await createPreorderScenario(server);
  await deliverUnits(seller, 5);

  expect((await deliverUnits(seller, 5)).error).toEqual({ code: 'preorder_closed' });
});

test('does not convert after its cancellation', async ({ server }) => {
  const { seller, preorderId, deliverUnits } = await createPreorderScenario(server);
  await cancelPreorder(seller, preorderId, 'Shop closed');

  expect((await deliverUnits(seller, 5)).error).toEqual({ code: 'preorder_closed' });
});

test('removes an edited-out line on other phones', async ({ server }) => {
  const { admin, seller, customerId, productId } = await createRouteScenario(server);
  const coffeeId = await createProduct(admin, buildProductFields({ name: 'Café', sku: 'CF-250' }), '4');
  const lines = [productId, coffeeId].map((id) => ({ productId: id, quantity: 1000, discountPercent: '0' }));
  const input = { customerId, lines, deliveryDate: '2027-01-13' };
  const preorderId = unwrapResult(await savePreorder(admin, input));
  await synchronizeSessions(admin, seller);

  await savePreorder(admin, { ...input, preorderId, lines: lines.slice(1) });
  await synchronizeSessions(admin, seller);

  expect(await listOrderLines(seller.reader, preorderId)).toMatchObject([{ productName: 'Café' }]);
});

test('flags a conversion by a second offline phone', async ({ server }) => {
  const { admin, seller, deliverUnits } = await createPreorderScenario(server);
  await deliverUnits(seller, 5);
  await deliverUnits(admin, 5);

  await synchronizeSessions(seller, admin);

  expect(await listReviewKinds(admin)).toEqual(['closed_preorder']);
});
