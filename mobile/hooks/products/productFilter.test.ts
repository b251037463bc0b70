import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { expect } from 'vitest';
import { EMPTY_PRODUCT_FILTER, filterProducts } from './productFilter';
import { listStockedProducts } from '../../services/queries/stockQueries';

async function listSkus(admin, filter) {
  const products = await listStockedProducts(admin, null);
  return filterProducts(products, { ...EMPTY_PRODUCT_FILTER, ...filter }).map((product) => product.sku);
}

test('finds a UPC-A typed with a leading zero', async ({ server }) => {
  const { admin } = await createRouteScenario(server, { product: { barcode: '712345678904' } });

  expect(await listSkus(admin, { query: '0712345678904' })).toEqual(['AG-600']);
});

test('counts the stock on trucks towards the minimum', async ({ server }) => {
  const { admin } = await createRouteScenario(server, {
    product: { minimumQuantity: 60_000 },
    warehouseUnits: 50,
    truckUnits: 20,
  });

  expect(await listSkus(admin, { status: 'lowStock' })).toEqual([]);
});

test('hides an archived product by default', async ({ server }) => {
  const { admin } = await createRouteScenario(server, {
    product: { archivedAt: '2027-01-01T00:00:00.000Z' },
  });

  expect(await listSkus(admin, {})).toEqual([]);
});
