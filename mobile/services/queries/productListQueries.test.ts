import { buildProductFields } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { expect } from 'vitest';
import { countProductsByStatus, findScannedProduct, listStockedProducts } from './productListQueries';
import { createProduct, updateProduct } from '../entities/productService';

const ARCHIVED = { archivedAt: '2027-01-01T00:00:00.000Z' };
const ALL_PRODUCTS = { scope: 'all', locationId: null } as const;

async function listSkus(session, filter, limit = 50) {
  const products = await listStockedProducts(
    session,
    { scope: 'active', locationId: null, ...filter },
    limit,
  );
  return products.map((product) => product.sku);
}

/** Adds AC-1, which has no stock and precedes the scenario's AG-600 by name. */
async function createCatalogScenario(server, options = {}) {
  const scenario = await createRouteScenario(server, options);
  await createProduct(scenario.admin, buildProductFields({ name: 'Aceite', sku: 'AC-1' }), '4');
  return scenario;
}

test("lists a seller's truck stock without its cost", async ({ server }) => {
  const { seller, truckId } = await createRouteScenario(server);

  const products = await listStockedProducts(seller, { scope: 'inStock', locationId: truckId });

  expect(products).toMatchObject([{ quantity: 20_000, unitCost: '0' }]);
});

test('finds a UPC-A typed with a leading zero', async ({ server }) => {
  const { admin } = await createCatalogScenario(server, { product: { barcode: '712345678904' } });

  expect(await listSkus(admin, { query: '0712345678904' })).toEqual(['AG-600']);
});

test('does not take a part of a barcode for a scanned product', async ({ server }) => {
  const { admin } = await createRouteScenario(server, { product: { barcode: '712345678904' } });

  expect(await findScannedProduct(admin, ALL_PRODUCTS, '12345678')).toBeNull();
});

test.for([
  { minimumQuantity: 69_000, lowStock: 0 },
  { minimumQuantity: 70_000, lowStock: 1 },
])(
  'compares a minimum of $minimumQuantity with the stock of all locations',
  async ({ minimumQuantity, lowStock }, { server }) => {
    const options = { product: { minimumQuantity }, warehouseUnits: 50, truckUnits: 20 };
    const { admin } = await createCatalogScenario(server, options);

    expect(await countProductsByStatus(admin)).toEqual({ active: 2, lowStock, archived: 0 });
  },
);

test.for([
  { scope: 'active', expectedSkus: ['AC-1'] },
  { scope: 'available', expectedSkus: ['AG-600'] },
  { scope: 'activeOrInStock', expectedSkus: ['AC-1', 'AG-600'] },
  { scope: 'activeAndAvailable', expectedSkus: [] },
])(
  'lists $expectedSkus as $scope when the product on the truck is archived',
  async ({ scope, expectedSkus }, { server }) => {
    const { admin, productId, truckId } = await createCatalogScenario(server);
    await updateProduct(admin, productId, ARCHIVED);

    expect(await listSkus(admin, { scope, locationId: truckId })).toEqual(expectedSkus);
  },
);

test('lists the included products outside the scope', async ({ server }) => {
  const { admin, productId } = await createCatalogScenario(server);

  expect(await listSkus(admin, { scope: 'none', includedIds: [productId] })).toEqual(['AG-600']);
});

test('sorts the products in stock first', async ({ server }) => {
  const { admin, truckId } = await createCatalogScenario(server);

  expect(await listSkus(admin, { locationId: truckId, sortFirst: 'inStock' })).toEqual(['AG-600', 'AC-1']);
});

test('limits a page to the first products by name', async ({ server }) => {
  const { admin } = await createCatalogScenario(server);

  expect(await listSkus(admin, {}, 1)).toEqual(['AC-1']);
});
