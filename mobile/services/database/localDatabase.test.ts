import { requestCredentials } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createPromotionScenario } from '@carreta/dev/testing/promotions';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createCategory } from '../entities/categoryService';
import { listInvoices } from '../queries/salesListQueries';
import { openSession } from '../session/session';
import { countCommands } from '../sync/outbox';
import { synchronizeSession } from '../sync/synchronizeSession';

/** Reverts the promotions migration, then opens the database again. */
async function upgradeFromOlderSchema(server, session) {
  await sql`drop table promotions`.execute(session.database);
  await sql`delete from migrations where name = '008-promotions'`.execute(session.database);
  return openSession(session.runtime, await requestCredentials(server, session.email));
}

test('pulls the existing rows of a table that an upgrade adds', async ({ server }) => {
  const { seller, promotionId } = await createPromotionScenario(server);
  const upgradedSession = await upgradeFromOlderSchema(server, seller);

  await synchronizeSession(upgradedSession);

  expect(await upgradedSession.database.selectFrom('promotions').select('id').execute()).toEqual([
    { id: promotionId },
  ]);
});

test('keeps pending commands through an upgrade', async ({ server }) => {
  const { admin } = await createPromotionScenario(server);
  await createCategory(admin, 'Snacks');

  const upgradedSession = await upgradeFromOlderSchema(server, admin);

  expect(await countCommands(upgradedSession.database, 'pending')).toBe(1);
});

test('keeps the stock levels of a database from before count times', async ({ server }) => {
  const { seller, truckId, productId } = await createRouteScenario(server, { truckUnits: 20 });
  await sql`alter table stock_levels drop column counted_at`.execute(seller.database);
  await sql`alter table stock_levels drop column counted_by`.execute(seller.database);
  await sql`delete from migrations where name = '011-stock-count-times'`.execute(seller.database);

  const { reader } = await openSession(seller.runtime, await requestCredentials(server, seller.email));

  expect(await reader.selectFrom('stockLevels').selectAll().execute()).toMatchObject([
    { locationId: truckId, productId, quantity: 20_000, countedAt: null },
  ]);
});

test('finds an invoice from before the search index', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { database, runtime, email } = scenario.seller;
  await sql`drop index orders_by_date`.execute(database);
  await sql`create index orders_by_business_date_occurred_at_kind_status_total_cents on orders (business_date)`.execute(
    database,
  );
  await sql`delete from migrations where name = '012-local-invoice-search'`.execute(database);
  const orderId = await sellUnits(scenario.seller, scenario, 1);

  const session = await openSession(runtime, await requestCredentials(server, email));

  const filter = { query: 'esquina', status: 'all', routeId: null } as const;
  expect(await listInvoices(session, filter, '2027-01-12', 50)).toMatchObject([{ id: orderId }]);
});
