import { integer, text } from '@carreta/domain/database/migrations/schemaBuilder';
import { sql, type Kysely } from 'kysely';
import { createServerTable } from './createServerTable';

const DATED_TABLES = [
  'allocations',
  'costChanges',
  'creditNotes',
  'creditOverrides',
  'expenses',
  'orders',
  'payments',
  'reviewItems',
  'routeRuns',
  'routeSettlements',
  'stockCounts',
  'stockMoveCosts',
  'stockMoves',
  'visits',
];

export async function createSnapshotIndexes(database: Kysely<unknown>): Promise<void> {
  await createServerTable(database, 'businessDateVersions', {
    columns: { companyId: text, businessDate: text, previousVersion: integer },
    primaryKey: ['companyId', 'businessDate'],
  });
  // The versions at which the existing dates were first written are unknown, so they count from 0.
  const dateQueries = DATED_TABLES.map(
    (table) => sql`select company_id, business_date from ${sql.table(table)}`,
  );
  await sql`insert into business_date_versions
    select company_id, max(business_date), 0
    from (${sql.join(dateQueries, sql` union all `)} union all select company_id, reversal_date from payments) as dates
    group by company_id`.execute(database);

  await sql`create index fiscal_documents_by_order_id on fiscal_documents (company_id, order_id)`.execute(
    database,
  );
  await sql`create index unallocated_payments on payments (company_id, customer_id) where unallocated_cents > 0`.execute(
    database,
  );
}
