import type { SyncedTableName } from '@carreta/domain/database/tables';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/**
 * Holds when the parent row that table.column refers to meets condition. PostgreSQL can answer this form
 * through the primary key, whereas "column in (select …)" reads every parent that the company ever had.
 */
export function buildParentCondition(
  table: SyncedTableName,
  column: string,
  parentTable: SyncedTableName,
  condition: RawBuilder<SqlBool>,
): RawBuilder<SqlBool> {
  return sql`exists (select 1 from ${sql.table(parentTable)} as parent
    where parent.id = ${sql.id(table, column)} and parent.company_id = ${sql.id(table, 'companyId')} and ${condition})`;
}

/** Escaped literals, because the lists of one query can exceed the limit on parameters. */
export function buildIdList(ids: readonly string[]): RawBuilder<unknown> {
  return ids.length === 0 ? sql`(null)` : sql`(${sql.join(ids.map((id) => sql.lit(id)))})`;
}
