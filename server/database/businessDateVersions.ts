import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { Connection } from './serverDatabase';
import type { ServerTables } from './tables';

/** The columns by which a snapshot decides that a row is recent. */
const DATE_COLUMNS = ['businessDate', 'reversalDate'];

export function listBusinessDates(row: Record<string, unknown>): BusinessDate[] {
  return DATE_COLUMNS.map((column) => row[column]).filter((date) => typeof date === 'string');
}

/** Only the first transaction that writes a date is kept. */
export async function recordBusinessDateVersion(
  connection: Connection,
  entry: ServerTables['businessDateVersions'],
): Promise<void> {
  await connection
    .insertInto('businessDateVersions')
    .values(entry)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** No row up to this version is dated on or after businessDate. Null when no row at all is. */
export async function findVersionBeforeDate(
  connection: Connection,
  companyId: string,
  businessDate: BusinessDate,
): Promise<number | null> {
  const { version } = await connection
    .selectFrom('businessDateVersions')
    .select((eb) => eb.fn.min<number | null>('previousVersion').as('version'))
    .where('companyId', '=', companyId)
    .where('businessDate', '>=', businessDate)
    .executeTakeFirstOrThrow();
  return version;
}
