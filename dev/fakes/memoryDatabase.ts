import { createSqliteDatabase, createSqliteDialect } from '@carreta/mobile/services/database/sqliteDialect';
import type { ServerDatabase } from '@carreta/server/database/serverDatabase';
import type { ServerTables } from '@carreta/server/database/tables';
import { sql } from 'kysely';
import { openNodeSqlite } from './nodeSqlite';

/** Its single connection runs one transaction at a time, so each one is a snapshot. */
export function createMemoryDatabase(): ServerDatabase {
  const sqlite = openNodeSqlite(':memory:');
  const connection = createSqliteDatabase<ServerTables>(sqlite);
  return {
    connection,
    dialect: createSqliteDialect(sqlite),
    buildJsonArray: (values) => sql`json_array(${sql.join(values)})`,
    readSnapshot: (read) => connection.transaction().execute(read),
  };
}
