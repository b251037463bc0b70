import { createTestCompany } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { getCompany } from '@carreta/domain/queries/company';
import { expect } from 'vitest';
import { createBufferedStore } from './bufferedStore';
import { writeCompanyData } from './companyTransaction';

/** Calls run with a buffered store of a company that has one stored cost. */
async function runWithBufferedStore(server, run) {
  const { id } = await getCompany((await createTestCompany(server)).reader);
  return writeCompanyData(server.context, id, async (transaction) => {
    await transaction.store.insertRows('productCosts', [{ id: 'stored', unitCost: '4' }]);
    return run(createBufferedStore(server.context.database, transaction));
  });
}

test('finds a buffered row by its id', async ({ server }) => {
  const row = await runWithBufferedStore(server, async (store) => {
    await store.upsertRows('productCosts', [{ id: 'stored', unitCost: '5' }]);
    return store.getRow('productCosts', 'stored');
  });

  expect(row.unitCost).toBe('5');
});

test('shows a buffered row to a subquery', async ({ server }) => {
  const rows = await runWithBufferedStore(server, async (store) => {
    await store.updateRow('productCosts', 'stored', { unitCost: '5' });
    const unitCost = store.selectFrom('productCosts').select('unitCost');
    return store.selectFrom('companies').select(unitCost.as('unitCost')).execute();
  });

  expect(rows).toEqual([{ unitCost: '5' }]);
});

test('ignores an update of a missing row', async ({ server }) => {
  const rows = await runWithBufferedStore(server, async (store) => {
    await store.updateRow('productCosts', 'missing', { unitCost: '5' });
    return store.listRows('productCosts');
  });

  expect(rows).toMatchObject([{ id: 'stored' }]);
});

test('fails to flush an insert of a stored id', async ({ server }) => {
  const flush = runWithBufferedStore(server, async (store) => {
    await store.insertRows('productCosts', [{ id: 'stored', unitCost: '5' }]);
    await store.flushWrites();
  });

  await expect(flush).rejects.toThrow('duplicate key');
});

test('refuses a second insert of a buffered id', async ({ server }) => {
  const row = { id: 'new', unitCost: '5' };

  const insert = runWithBufferedStore(server, (store) => store.insertRows('productCosts', [row, row]));

  await expect(insert).rejects.toThrow('already has a row with id "new"');
});
