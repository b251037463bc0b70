import { CompiledQuery, sql, type QueryExecutorProvider, type RawBuilder } from 'kysely';
import type { SyncedTableName } from './tables';

const MAX_CACHED_TEXT_COUNT = 500;

/** Everything that the SQL text of one of the store's statements depends on. */
type RowStatement = { table: SyncedTableName; keyColumns: string[] } & (
  | { kind: 'selectAll' }
  | { kind: 'select'; rowCount: number }
  | { kind: 'insert' | 'upsert'; columns: string[]; rowCount: number }
  | { kind: 'update'; columns: string[] }
);

const PLACEHOLDER = sql.val(null);

/** Compiling one of these statements costs more than running it, so each dialect keeps their texts. */
const textsByDialect = new WeakMap<object, Map<string, string>>();

function buildRepetition(item: RawBuilder<unknown>, count: number): RawBuilder<unknown> {
  return sql.join(Array.from({ length: count }, () => item));
}

function buildColumnList(columns: readonly string[]): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.ref(column)));
}

function buildEqualities(columns: readonly string[]): RawBuilder<unknown>[] {
  return columns.map((column) => sql`${sql.ref(column)} = ${PLACEHOLDER}`);
}

function buildKeyFilter(keyColumns: readonly string[], idCount: number): RawBuilder<unknown> {
  const idFilter = sql`id in (${buildRepetition(PLACEHOLDER, idCount)})`;
  return sql.join([idFilter, ...buildEqualities(keyColumns)], sql` and `);
}

function buildConflictClause(columns: readonly string[], keyColumns: readonly string[]): RawBuilder<unknown> {
  const assignments = columns.map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
  return sql`on conflict (${buildColumnList(['id', ...keyColumns])}) do update set ${sql.join(assignments)}`;
}

function buildStatement(statement: RowStatement): RawBuilder<unknown> {
  const table = sql.table(statement.table);
  const { keyColumns } = statement;
  if (statement.kind === 'selectAll') {
    return sql`select * from ${table} where ${sql.join([sql`true`, ...buildEqualities(keyColumns)], sql` and `)}`;
  }
  if (statement.kind === 'select') {
    return sql`select * from ${table} where ${buildKeyFilter(keyColumns, statement.rowCount)}`;
  }
  const { columns } = statement;
  if (statement.kind === 'update') {
    return sql`update ${table} set ${sql.join(buildEqualities(columns))} where ${buildKeyFilter(keyColumns, 1)}`;
  }
  const tuple = sql`(${buildRepetition(PLACEHOLDER, columns.length)})`;
  const insert = sql`insert into ${table} (${buildColumnList(columns)}) values ${buildRepetition(tuple, statement.rowCount)}`;
  return statement.kind === 'insert' ? insert : sql`${insert} ${buildConflictClause(columns, keyColumns)}`;
}

/** parameters holds the values of columns row by row and then, in a select or update, the ids and the key. */
export async function executeRowStatement<Row>(
  database: QueryExecutorProvider,
  statement: RowStatement,
  parameters: unknown[],
): Promise<Row[]> {
  const executor = database.getExecutor();
  const texts = textsByDialect.get(executor.adapter) ?? new Map<string, string>();
  textsByDialect.set(executor.adapter, texts);
  if (texts.size >= MAX_CACHED_TEXT_COUNT) {
    texts.clear();
  }
  const cacheKey = JSON.stringify(statement);
  const text = texts.get(cacheKey) ?? buildStatement(statement).compile(database).sql;
  texts.set(cacheKey, text);
  return (await executor.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
}
