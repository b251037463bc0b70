import type { Connection } from '@carreta/server/database/serverDatabase';
import { sql } from 'kysely';

/** The names of the PostgreSQL tables in which any column of any row contains one of the texts. */
export async function listTablesContaining(
  connection: Connection,
  texts: readonly string[],
): Promise<string[]> {
  const patterns = texts.map((text) => `%${text}%`);
  const tableNames: string[] = [];
  for (const { name } of await connection.introspection.getTables()) {
    const { rows } =
      await sql`select from ${sql.table(name)} as searched where searched::text ilike any(${patterns}) limit 1`.execute(
        connection,
      );
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}
