import type { SyncedTableName } from '@carreta/domain/database/tables';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/**
 * Holds when the parent row that table.column refers to meets condition. PostgreSQL answers a scalar subquery
 * through the primary key, whereas for IN or EXISTS it may read every parent that the company ever had.
 */
export function buildParentCondition(
  table: SyncedTableName,
  column: string,
  parentTable: SyncedTableName,
  condition: RawBuilder<SqlBool>,
): RawBuilder<SqlBool> {
  return sql`(select ${condition} from ${sql.table(parentTable)} as parent
    where parent.id = ${sql.id(table, column)} and parent.company_id = ${sql.id(table, 'companyId')})`;
}

/** Escaped literals, because the lists of one query can exceed the limit on parameters. */
export function buildIdList(ids: readonly string[]): RawBuilder<unknown> {
  return ids.length === 0 ? sql`(null)` : sql`(${sql.join(ids.map((id) => sql.lit(id)))})`;
}
