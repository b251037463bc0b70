import { createTestCompany } from '@carreta/dev/testing/accounts';
import { buildProductFields, unwrapResult } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { expect } from 'vitest';
import { getProductOverview, getProductWithCost } from '../queries/catalogQueries';
import { createProduct, saveProduct } from './productService';
import { receiveStock } from './stockService';

function buildInput(overrides) {
  return { ...buildProductFields(), unitCost: '4', ...overrides };
}

test('generates the SKU of a product saved without one', async ({ server }) => {
  const admin = await createTestCompany(server);

  const productId = unwrapResult(await saveProduct(admin, buildInput({ sku: null }), null));

  expect((await admin.reader.getRow('products', productId)).sku).toBe('AGU-001');
});

test("refuses an archived product's SKU", async ({ server }) => {
  const admin = await createTestCompany(server);
  await createProduct(admin, buildProductFields({ archivedAt: '2027-01-01T00:00:00.000Z' }), '4');

  const result = await saveProduct(admin, buildInput({ name: 'Agua Volcán 1 L' }), null);

  expect(result.error).toEqual({ code: 'duplicate_code', field: 'sku', productName: 'Agua Volcán 600 ml' });
});

test('logs a manual cost edit', async ({ server }) => {
  const { admin, productId } = await createRouteScenario(server);

  await saveProduct(admin, buildInput({ unitCost: '5' }), await getProductWithCost(admin, productId));

  expect((await getProductOverview(admin, productId)).costChanges).toMatchObject([
    { source: 'manual', previousUnitCost: '4', unitCost: '5', userName: 'Ana Rojas' },
  ]);
});

test('keeps an average cost that changed while the form was open', async ({ server }) => {
  const { admin, productId, warehouseId } = await createRouteScenario(server);
  const original = await getProductWithCost(admin, productId);
  await receiveStock(admin, {
    warehouseId,
    supplierReference: null,
    lines: [{ productId, quantity: 70_000, unitCost: '6' }],
  });

  await saveProduct(admin, buildInput({ price: '12' }), original);

  expect(await getProductWithCost(admin, productId)).toMatchObject({ price: '12', unitCost: '5' });
});

test("rejects a seller's price edit", async ({ server }) => {
  const { seller, productId } = await createRouteScenario(server);

  const outcome = await pushRawCommand(seller, 'updateProduct', { id: productId, changes: { price: '1' } });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});
