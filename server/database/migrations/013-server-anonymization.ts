import { sql, type Kysely } from 'kysely';

/** Anonymizing a customer holds the company's lock, so it must not scan the largest tables. */
export async function createAnonymizationIndexes(database: Kysely<unknown>): Promise<void> {
  await sql`create index stock_moves_with_reason on stock_moves (company_id, reference_id)
    where reason is not null`.execute(database);
  await sql`create index visits_with_note on visits (company_id, customer_id)
    where note is not null`.execute(database);
  await sql`create index fiscal_documents_by_customer_id
    on fiscal_documents (company_id, customer_id)`.execute(database);
}
