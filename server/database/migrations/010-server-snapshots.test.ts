import { signInOnNewDevice, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createSnapshotIndexes } from './010-server-snapshots';
import { ROWS_PER_PAGE } from '../../sync/changePage';

test('keeps an invoice from before the migration in a snapshot', async ({ server }) => {
  const { connection } = server.context.database;
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(scenario.seller, scenario, 1, 'cash');
  await synchronizeSessions(scenario.seller);
  await sql`update company_counters set version = version + ${ROWS_PER_PAGE}`.execute(connection);
  await sql`drop table business_date_versions`.execute(connection);
  await sql`drop index fiscal_documents_by_order_id, unallocated_payments`.execute(connection);

  await createSnapshotIndexes(connection);

  const { reader } = await signInOnNewDevice(server, scenario.admin.email);
  expect(await reader.listRows('orders')).toMatchObject([{ id: orderId }]);
});
