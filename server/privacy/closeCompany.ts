import { SYNCED_TABLE_NAMES } from '@carreta/domain/database/tables';
import { getCompany } from '@carreta/domain/queries/company';
import { sql } from 'kysely';
import type { CompanyTransaction } from '../database/companyTransaction';
import type { ServerTables } from '../database/tables';
import { HttpError } from '../http/errors';

/** Everything but fiscalArchive, which the law requires, and sessions, through which phones learn of the closing. */
const DELETED_TABLE_NAMES: (keyof ServerTables)[] = [
  ...SYNCED_TABLE_NAMES,
  'accounts',
  'businessDateVersions',
  'commandLog',
  'companyCounters',
  'devices',
  'fiscalCredentials',
  'historyTokens',
  'importPages',
  'invites',
  'photos',
  'trackPoints',
];

export async function closeCompany({ connection, companyId, store }: CompanyTransaction): Promise<void> {
  const { eBillingEnabledAt } = await getCompany(store);
  const unsentReceipt = await store
    .selectFrom('fiscalDocuments')
    .select('id')
    .where('status', 'in', ['queued', 'sent'])
    .where('resolvedAt', 'is', null)
    .executeTakeFirst();
  if (unsentReceipt && eBillingEnabledAt !== null) {
    throw new HttpError(409, 'unresolved_receipts', 'electronic receipts are still on their way to Hacienda');
  }
  for (const table of DELETED_TABLE_NAMES) {
    await sql`delete from ${sql.table(table)} where company_id = ${companyId}`.execute(connection);
  }
}
