import { randomBytes } from 'node:crypto';
import { createCachingStore, type CachingStore } from '@carreta/domain/database/cachingStore';
import { listBusinessDates, recordBusinessDateVersion } from './businessDateVersions';
import { createCompanyStore } from './companyScope';
import type { Connection } from './serverDatabase';
import type { ServerContext } from '../serverContext';

/** A transaction that holds the company's write lock. No network call belongs inside one. */
export interface CompanyTransaction {
  companyId: string;
  /** For the server's own tables. Synced tables are written through the store. */
  connection: Connection;
  store: CachingStore;
  /** The rows that this transaction writes have higher versions. */
  startVersion: number;
  takeVersion(): number;
}

export function createHistoryToken(version: number): string {
  return `${version}:${randomBytes(9).toString('base64url')}`;
}

/** Locks the company within an open transaction. Versions thus commit in ascending order, and no pull skips one. */
export async function lockCompany<Value>(
  context: ServerContext,
  { connection, companyId }: Pick<CompanyTransaction, 'connection' | 'companyId'>,
  write: (transaction: CompanyTransaction) => Promise<Value>,
): Promise<Value> {
  const counters = connection.updateTable('companyCounters').where('companyId', '=', companyId);
  const { version: startVersion } = await counters
    .set((eb) => ({ version: eb.ref('version') }))
    .returning('version')
    .executeTakeFirstOrThrow();

  let version = startVersion;
  const takeVersion = (): number => ++version;
  const writtenDates = new Set<string>();
  const store = createCachingStore(
    createCompanyStore(connection, companyId, (values) => {
      listBusinessDates(values).forEach((date) => writtenDates.add(date));
      return { version: takeVersion() };
    }),
  );
  const value = await write({ companyId, connection, store, startVersion, takeVersion });

  if (version !== startVersion) {
    const token = createHistoryToken(version);
    await counters.set({ version, historyToken: token }).execute();
    const createdAt = context.clock.getTime().toISOString();
    await connection.insertInto('historyTokens').values({ companyId, token, createdAt }).execute();
  }
  const businessDate = [...writtenDates].sort().at(-1);
  if (businessDate !== undefined) {
    await recordBusinessDateVersion(connection, { companyId, businessDate, previousVersion: startVersion });
  }
  return value;
}

export function writeCompanyData<Value>(
  context: ServerContext,
  companyId: string,
  write: (transaction: CompanyTransaction) => Promise<Value>,
): Promise<Value> {
  return context.database.connection
    .transaction()
    .execute((connection) => lockCompany(context, { connection, companyId }, write));
}
