import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { ServerDatabase } from './serverDatabase';
import type { ServerTables } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;

function logConnectionError(error: Error): void {
  console.error(`PostgreSQL connection lost: ${error.message}`);
}

export function createPostgresDatabase(connectionString: string): ServerDatabase {
  // pg returns bigint, count and sum as strings. Cents and quantities stay far below 2^53.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  typeParsers.setTypeParser(types.builtins.NUMERIC, Number);

  const pool = new Pool({
    connectionString,
    types: typeParsers,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without listeners a lost connection ends the process. The pool opens a new one on demand.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const dialect = new PostgresDialect({ pool });
  const connection = new Kysely<ServerTables>({ dialect, plugins: [new CamelCasePlugin()] });
  return {
    connection,
    dialect,
    buildJsonArray: (values) => sql`json_build_array(${sql.join(values)})::text`,
    readSnapshot: (read, options) =>
      connection
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(async (transaction) => {
          // Compiling the many filters of a pull takes PostgreSQL far longer than evaluating them.
          await sql`set local jit = off`.execute(transaction);
          if (options?.prefersIndexScans) {
            await sql`set local random_page_cost = 1.1`.execute(transaction);
          }
          return read(transaction);
        }),
  };
}
