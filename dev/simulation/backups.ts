import type { SqlValue } from '@carreta/domain/database/tables';
import type { LocalDatabase } from '@carreta/mobile/services/database/tables';
import type { Connection } from '@carreta/server/database/serverDatabase';
import { sql, type Kysely, type RawBuilder } from 'kysely';

/** The step of docs/deployment.md that keeps device numbers issued after the backup from being reused. */
const SKIPPED_DEVICE_NUMBER_COUNT = 100;

export type RestoreBackup = () => Promise<void>;

async function backUpTables<Tables>(
  database: Kysely<Tables>,
  tableNames: string[],
  filter: RawBuilder<unknown>,
): Promise<RestoreBackup> {
  const statements: RawBuilder<unknown>[] = [];
  for (const table of tableNames.map((name) => sql.table(name))) {
    const { rows } = await sql<Record<string, SqlValue>>`select * from ${table} where ${filter}`.execute(
      database,
    );
    statements.push(sql`delete from ${table} where ${filter}`);
    if (rows[0]) {
      const columns = Object.keys(rows[0]).map((column) => sql.ref(column));
      const tuples = rows.map((row) => sql`(${sql.join(Object.values(row))})`);
      statements.push(sql`insert into ${table} (${sql.join(columns)}) values ${sql.join(tuples)}`);
    }
  }
  return () =>
    database.transaction().execute(async (transaction) => {
      for (const statement of statements) {
        await statement.execute(transaction);
      }
    });
}

export async function backUpPhone(database: LocalDatabase): Promise<RestoreBackup> {
  const tables = await database.introspection.getTables();
  return backUpTables(
    database,
    tables.map((table) => table.name),
    sql`true`,
  );
}

/** Copies one company's rows, so that the companies of other seeds can share the database. */
export async function backUpCompany(connection: Connection, companyId: string): Promise<RestoreBackup> {
  const { rows: tables } = await sql<{ tableName: string }>`
    select table_name from information_schema.columns where table_schema = 'public' and column_name = 'company_id'`.execute(
    connection,
  );
  const restoreRows = await backUpTables(
    connection,
    tables.map((table) => table.tableName),
    sql`company_id = ${companyId}`,
  );
  let restoreCount = 0;
  return async () => {
    await restoreRows();
    restoreCount += 1;
    await connection
      .updateTable('companyCounters')
      .set((eb) => ({
        nextDeviceNumber: eb('nextDeviceNumber', '+', SKIPPED_DEVICE_NUMBER_COUNT * restoreCount),
      }))
      .where('companyId', '=', companyId)
      .execute();
  };
}
