import { randomBytes } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/carreta_dev';

/** A problem with the developer's machine. Its message says what to do, so no stack is printed. */
export class SetupError extends Error {}

export function getDatabaseUrl(databaseName?: string): URL {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName ?? url.pathname;
  return url;
}

async function connectToMaintenanceDatabase(): Promise<Client> {
  const url = getDatabaseUrl('postgres');
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 5_000 });
  try {
    await client.connect();
    return client;
  } catch (cause) {
    const message =
      cause instanceof DatabaseError
        ? `PostgreSQL at ${url.host} refused user "${url.username}" (${cause.message}). Set DATABASE_URL to a login that may create databases.`
        : `PostgreSQL is not reachable at ${url.host}. Start it, or set DATABASE_URL to its address.`;
    throw new SetupError(message, { cause });
  }
}

async function runMaintenanceQuery(query: string, parameters: string[] = []): Promise<number> {
  const client = await connectToMaintenanceDatabase();
  try {
    return (await client.query(query, parameters)).rows.length;
  } finally {
    await client.end();
  }
}

function formatDatabaseIdentifier(url: URL): string {
  return escapeIdentifier(url.pathname.slice(1));
}

export async function hasDatabase(url: URL): Promise<boolean> {
  return (
    (await runMaintenanceQuery('select from pg_database where datname = $1', [url.pathname.slice(1)])) > 0
  );
}

export async function createDatabaseIfMissing(url: URL): Promise<void> {
  if (!(await hasDatabase(url))) {
    await runMaintenanceQuery(
      `create database ${formatDatabaseIdentifier(url)} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(url: URL): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${formatDatabaseIdentifier(url)}`);
}

export async function renameDatabase(oldUrl: URL, newUrl: URL): Promise<void> {
  await runMaintenanceQuery(
    `alter database ${formatDatabaseIdentifier(oldUrl)} rename to ${formatDatabaseIdentifier(newUrl)}`,
  );
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const url = getDatabaseUrl(`carreta_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return { url: url.href, drop: () => dropDatabase(url) };
}
