import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { splitSearchTerms } from '../utils/search';

/** Matches the rows whose normalized column contains every word of the query. */
export function buildSearchFilter(column: string, query: string): RawBuilder<SqlBool> {
  const conditions = splitSearchTerms(query).map((term) => {
    const pattern = `%${term.replace(/[!%_]/g, '!$&')}%`;
    return sql`${sql.ref(column)} like ${pattern} escape '!'`;
  });
  return sql<SqlBool>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
