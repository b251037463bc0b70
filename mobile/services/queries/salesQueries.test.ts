import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { preorderUnits, returnUnits } from '@carreta/dev/testing/salesActions';
import { expect } from 'vitest';
import { saveOrderDraft } from '../entities/orderDrafts';
import { getOrderEditorData } from './orderEditorQueries';
import { cancelPreorder } from '../entities/preorderService';
import { updateProduct } from '../entities/productService';
import { cancelInvoiceByCreditNote } from '../entities/returnService';
import { getOrderDetail } from './salesDetailQueries';
import { getInvoicedTotal, listInvoices, listPreorders } from './salesListQueries';

const TODAY = '2027-01-12';
const NO_FILTER = { query: '', status: 'all', routeId: null };

test.for(['pulperia esquina', 'f02-000001'])('finds an invoice by "%s"', async (query, { server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 1);
  await sellUnits(scenario.seller, { ...scenario, customerId: null }, 1);

  const invoices = await listInvoices(scenario.seller, { ...NO_FILTER, query }, TODAY, 10);

  expect(invoices).toMatchObject([{ number: 'F02-000001' }]);
});

test('lists open pre-orders first, by delivery date', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  await preorderUnits(seller, scenario, 1, '2027-01-14');
  await preorderUnits(seller, scenario, 1, '2027-01-20');
  await cancelPreorder(seller, await preorderUnits(seller, scenario, 1, '2027-01-13'), 'Shop closed');

  const preorders = await listPreorders(seller, NO_FILTER, 10);

  expect(preorders.map((order) => order.deliveryDate)).toEqual(['2027-01-14', '2027-01-20', '2027-01-13']);
});

test("leaves a cancelled invoice out of the day's total", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  await sellUnits(seller, scenario, 2);
  await cancelInvoiceByCreditNote(seller, await sellUnits(seller, scenario, 5), 'Mistake');

  expect(await getInvoicedTotal(seller, TODAY, seller.userId)).toMatchObject({ totalCents: 20_00 });
});

test("deducts a return from the day's total", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  await returnUnits(seller, await sellUnits(seller, scenario, 5), 2);

  expect(await getInvoicedTotal(seller, TODAY, seller.userId)).toEqual({
    invoiceCount: 1,
    totalCents: 30_00,
  });
});

test('loads the detail of an opening balance, which has no lines', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin } = scenario;
  const invoice = await admin.reader.getRow('orders', await sellUnits(admin, scenario, 2, 'credit'));
  const openingBalance = { ...invoice, id: 'opening', kind: 'opening_balance', truckId: null };
  await admin.database.insertInto('orders').values(openingBalance).execute();

  expect(await getOrderDetail(admin, 'opening')).toMatchObject({
    order: { balanceDueCents: 20_00 },
    lines: [],
  });
});

test('drops an archived product from a stored draft', async ({ server }) => {
  const { admin, customerId, productId } = await createRouteScenario(server);
  const target = { kind: 'invoice', customerId };
  await saveOrderDraft(admin, target, [{ productId, quantity: 1000, discountPercent: '0' }]);

  await updateProduct(admin, productId, { archivedAt: '2027-01-12T15:00:00.000Z' });

  expect((await getOrderEditorData(admin, target, null)).initialLines).toEqual([]);
});
