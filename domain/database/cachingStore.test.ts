import { openNodeSqlite } from '@carreta/dev/fakes/nodeSqlite';
import { createLocalStore, openLocalDatabase } from '@carreta/mobile/services/database/localDatabase';
import { expect, test } from 'vitest';
import { createCachingStore } from './cachingStore';

async function createStoreWithCachedCost() {
  const store = createLocalStore(await openLocalDatabase(openNodeSqlite(':memory:')));
  const cachingStore = createCachingStore(store);
  await cachingStore.insertRows('productCosts', [{ id: 'product', unitCost: '4' }]);
  await cachingStore.getRow('productCosts', 'product');
  return { store, cachingStore };
}

test('returns a cached row with its update', async () => {
  const { cachingStore } = await createStoreWithCachedCost();

  await cachingStore.updateRow('productCosts', 'product', { unitCost: '5' });

  expect(await cachingStore.getRow('productCosts', 'product')).toEqual({ id: 'product', unitCost: '5' });
});

test('returns a cached row with its upsert', async () => {
  const { cachingStore } = await createStoreWithCachedCost();

  await cachingStore.upsertRows('productCosts', [{ id: 'product', unitCost: '6' }]);

  expect(await cachingStore.getRow('productCosts', 'product')).toEqual({ id: 'product', unitCost: '6' });
});

test('reads the database again after clearCache', async () => {
  const { store, cachingStore } = await createStoreWithCachedCost();
  await store.updateRow('productCosts', 'product', { unitCost: '7' });

  cachingStore.clearCache();

  expect(await cachingStore.getRow('productCosts', 'product')).toEqual({ id: 'product', unitCost: '7' });
});

test('lists a row that was inserted after the table was cached', async () => {
  const { cachingStore } = await createStoreWithCachedCost();
  await cachingStore.listRows('productCosts');

  await cachingStore.insertRows('productCosts', [{ id: 'other', unitCost: '8' }]);

  expect(await cachingStore.listRows('productCosts')).toMatchObject([{ id: 'product' }, { id: 'other' }]);
});

test('lists a row with an update made after the table was cached', async () => {
  const { cachingStore } = await createStoreWithCachedCost();
  await cachingStore.listRows('productCosts');

  await cachingStore.updateRow('productCosts', 'product', { unitCost: '5' });

  expect(await cachingStore.listRows('productCosts')).toEqual([{ id: 'product', unitCost: '5' }]);
});
