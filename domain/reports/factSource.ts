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
type DocumentTime = Pick<ReportDocument, 'businessDate' | 'occurredAt'>;
type DocumentSum = Figures & Omit<ReportDocument, 'type'> & { rowId: string; name: string | null };

/** One kind of dated row that a report adds up, such as invoice lines or expenses. */
export interface FactSource {
  measures: Measure[];
  /** At least one sum per value of grouping and of the breakdown. A null grouping yields only the breakdown. */
  sumFacts(request: ReportRequest, grouping: Grouping | null): Promise<FactSum[]>;
  /** Unsorted: the documents at the time of the request's cursor, and at least the next minimumCount. */
  listDocuments(request: ReportRequest, minimumCount: number): Promise<DocumentRow[]>;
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
  const occurredAt = buildColumn(columns.document.occurredAt);

  function buildTimeCondition(operator: '<' | '<=' | '>=', time?: DocumentTime): RawBuilder<SqlBool> {
    return time
      ? sql`(${sql.ref(groupings.day)}, ${occurredAt}) ${sql.raw(operator)} (${time.businessDate}, ${time.occurredAt})`
      : sql`true`;
  }

  function selectFacts({ startDate, endDate, filters }: ReportRequest): typeof query {
    return query
      .where(sql<SqlBool>`${sql.ref(groupings.day)} between ${startDate} and ${endDate}`)
      .where(buildFilterCondition(groupings, filters));
  }

  function selectSums(request: ReportRequest, grouping: Grouping | null): typeof query {
    const rowId = buildColumn(grouping === null ? undefined : groupings[grouping]).as('rowId');
    return selectFacts(request).select([rowId, ...aggregates]);
  }

  /** Undefined when fewer than documentCount documents are older than the request's cursor. */
  function findPageEnd(request: ReportRequest, documentCount: number): Promise<DocumentTime | undefined> {
    return selectFacts(request)
      .select([
        sql.ref(groupings.day).as('businessDate'),
        occurredAt.as('occurredAt'),
        sql.ref(groupings.document).as('rowId'),
      ])
      .distinct()
      .where(buildTimeCondition('<', request.cursor))
      .orderBy(sql.ref('businessDate'), 'desc')
      .orderBy(sql.ref('occurredAt'), 'desc')
      .offset(documentCount - 1)
      .limit(1)
      .$castTo<DocumentTime>()
      .executeTakeFirst();
  }

  return {
    measures,
    sumFacts(request, grouping) {
      // SQLite would sort the facts even by a constant rowId, whereas an index yields them by day.
      const rowKey = (grouping && groupings[grouping]) ?? groupings.day;
      const keys = breakdown ? [rowKey, 'breakdownId'] : [rowKey];
      return selectSums(request, grouping)
        .groupBy(keys.map((key) => sql.ref(key)))
        .select(buildColumn(breakdown).as('breakdownId'))
        .$castTo<FactSum>()
        .execute();
    },
    async listDocuments(request, minimumCount) {
      const endDate = request.cursor?.businessDate ?? request.endDate;
      // With a LIMIT on the sums instead, both databases would first add up every document of the range.
      const pageEnd = await findPageEnd({ ...request, endDate }, minimumCount);
      const startDate = pageEnd?.businessDate ?? request.startDate;
      const header = Object.entries({ ...columns.document, businessDate: groupings.day });
      const sums = await selectSums({ ...request, startDate, endDate }, 'document')
        .select(header.map(([alias, column]) => sql`max(${buildColumn(column)})`.as(alias)))
        .where(buildTimeCondition('<=', request.cursor))
        .where(buildTimeCondition('>=', pageEnd))
        // Grouped by id alone, SQLite would scan the primary key instead of the range of dates.
        .groupBy([sql.ref(groupings.day), sql.ref('rowId')])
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
