import { sql, type Kysely } from 'kysely';

/** With the searched columns in the index by date, a search with few matches skips the orders' wide rows. */
export async function extendOrderDateIndex(database: Kysely<unknown>): Promise<void> {
  await sql`drop index orders_by_business_date_occurred_at_kind_status_total_cents`.execute(database);
  await sql`create index orders_by_date on orders (
    business_date, occurred_at, kind, status, total_cents, number, customer_name, customer_id
  )`.execute(database);
}
