import { createTestCompany } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { getCompany } from '@carreta/domain/queries/company';
import { expect } from 'vitest';
import { createCompanyReader } from './companyScope';

/** The reader of a company without customers, beside a company that has one. */
async function createEmptyCompanyReader(server) {
  await createRouteScenario(server);
  const company = await getCompany((await createTestCompany(server)).reader);
  return createCompanyReader(server.context.database.connection, company.id);
}

test('restricts a plain query', async ({ server }) => {
  const reader = await createEmptyCompanyReader(server);

  expect(await reader.selectFrom('customers').select('id').execute()).toEqual([]);
});

test('restricts an aliased join', async ({ server }) => {
  const reader = await createEmptyCompanyReader(server);

  const rows = await reader
    .selectFrom('companies')
    .leftJoin('customers as customer', (join) => join.onTrue())
    .select('customer.id')
    .execute();

  expect(rows).toEqual([{ id: null }]);
});

test('restricts a subquery', async ({ server }) => {
  const reader = await createEmptyCompanyReader(server);

  const rows = await reader
    .selectFrom('companies')
    .select((eb) => eb.selectFrom('customers').select('id').limit(1).as('customerId'))
    .execute();

  expect(rows).toEqual([{ customerId: null }]);
});
