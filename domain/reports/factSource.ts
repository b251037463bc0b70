import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
  type StringReference,
} from 'kysely';
import { MEASURES, type Figures, type Measure } from './figures';
import type { ReportDocument, ReportRow } from './report';
import {
  DIMENSIONS,
  NULL_ROW_ID,
  type Dimension,
  type Grouping,
  type ReportFilters,
  type ReportRequest,
} from './reportRequest';

/** A column's qualified name, or an expression. */
type Column<Name extends string = string> = Name | Expression<unknown>;

interface FactColumns<Name extends string> {
  /** A dimension that is left out is null in every fact. */
  groupings: Partial<Record<Dimension, Name>> & { day: Name; document: Name };
  breakdown?: Column<Name>;
  /** Aggregate expressions. */
  measures: Partial<Record<Measure, Expression<number>>>;
  documentType: ReportDocument['type'];
  document: Record<'targetId' | 'reference' | 'name' | 'occurredAt', Column<Name>>;
}

export type FactSum = Figures & { rowId: string | null; breakdownId: string | null };
export type DocumentRow = ReportRow & { document: ReportDocument };
type DocumentSum = Figures & Omit<ReportDocument, 'type'> & { rowId: string; name: string | null };

/** One kind of dated row that a report adds up, such as invoice lines or expenses. */
export interface FactSource {
  measures: Measure[];
  /** One sum per value of grouping and of the breakdown. A null grouping yields only the breakdown. */
  sumFacts(request: ReportRequest, grouping: Grouping | null): Promise<FactSum[]>;
  /** Newest first. */
  listDocuments(request: ReportRequest, limit: number): Promise<DocumentRow[]>;
}

export function buildColumn(column: Column | undefined): RawBuilder<string | null> {
  if (column === undefined) {
    return sql`cast(null as text)`;
  }
  return typeof column === 'string' ? sql.ref(column) : sql`${column}`;
}

export function buildSum(column: Column, condition?: Expression<unknown>): RawBuilder<number> {
  const value = buildColumn(column);
  return condition
    ? sql`sum(case when ${condition} then ${value} else 0 end)`
    : sql`coalesce(sum(${value}), 0)`;
}

export function buildNegatedSum(column: Column): RawBuilder<number> {
  return sql`-${buildSum(column)}`;
}

export function buildCount(condition?: Expression<unknown>): RawBuilder<number> {
  return condition ? buildSum(sql.lit(1), condition) : sql`count(*)`;
}

export function buildEquality(column: string, value: string | number): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = ${value}`;
}

export function buildFilterCondition(
  columns: Partial<Record<Dimension, string>>,
  filters: ReportFilters,
): RawBuilder<SqlBool> {
  const conditions = DIMENSIONS.filter((dimension) => filters[dimension] !== undefined).map((dimension) => {
    const column = buildColumn(columns[dimension]);
    return filters[dimension] === NULL_ROW_ID
      ? sql`${column} is null`
      : sql`${column} = ${filters[dimension]}`;
  });
  return sql`${sql.join([sql`true`, ...conditions], sql` and `)}`;
}

/** query holds the FROM, JOIN and WHERE clauses that yield the facts. The source adds the rest. */
export function createFactSource<Tables, Table extends keyof Tables>(
  query: SelectQueryBuilder<Tables, Table, object>,
  columns: FactColumns<NoInfer<StringReference<Tables, Table>>>,
): FactSource {
  const measures = MEASURES.filter((measure) => columns.measures[measure] !== undefined);
  const { groupings, breakdown, documentType } = columns;
  const aggregates = measures.map((measure) => sql`${columns.measures[measure]}`.as(measure));

  function selectSums(
    { startDate, endDate, filters }: ReportRequest,
    grouping: Grouping | null,
  ): SelectQueryBuilder<Tables, Table, object> {
    return query
      .where(sql<SqlBool>`${sql.ref(groupings.day)} between ${startDate} and ${endDate}`)
      .where(buildFilterCondition(groupings, filters))
      .select([buildColumn(grouping === null ? undefined : groupings[grouping]).as('rowId'), ...aggregates]);
  }

  return {
    measures,
    sumFacts(request, grouping) {
      const keys = breakdown ? ['rowId', 'breakdownId'] : ['rowId'];
      return selectSums(request, grouping)
        .groupBy(keys.map((key) => sql.ref(key)))
        .select(buildColumn(breakdown).as('breakdownId'))
        .$castTo<FactSum>()
        .execute();
    },
    async listDocuments(request, limit) {
      const header = Object.entries({ ...columns.document, businessDate: groupings.day });
      const sums = await selectSums(request, 'document')
        .select(header.map(([alias, column]) => sql`max(${buildColumn(column)})`.as(alias)))
        // Grouped by id alone, SQLite would scan the primary key instead of the range of dates.
        .groupBy([sql.ref(groupings.day), sql.ref('rowId')])
        .orderBy(sql.ref('occurredAt'), 'desc')
        .orderBy(sql.ref('reference'), 'desc')
        .limit(limit)
        .$castTo<DocumentSum>()
        .execute();
      return sums.map(({ rowId, name, targetId, reference, businessDate, occurredAt, ...figures }) => ({
        id: rowId,
        name,
        figures,
        document: { type: documentType, targetId, reference, businessDate, occurredAt },
      }));
    },
  };
}
