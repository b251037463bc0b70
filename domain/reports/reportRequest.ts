import { z } from 'zod';
import {
  businessDateSchema,
  idSchema,
  instantSchema,
  percentSchema,
  type BusinessDate,
} from '../models/primitives';
import type { Role } from '../models/user';
import { countDaysBetween } from '../utils/dates';

const MAX_REPORT_DAYS = 366;
export const MAX_DOCUMENT_ROWS = 50_000;

/** The id of the row that has no value in its dimension, such as walk-in sales by customer. */
export const NULL_ROW_ID = 'none';

const reportKindSchema = z.enum([
  'sales',
  'collections',
  'receivables',
  'stock',
  'lowStock',
  'reconciliation',
  'returns',
  'margin',
  'expenses',
  'visits',
]);
export type ReportKind = z.infer<typeof reportKindSchema>;
export const REPORT_KINDS = reportKindSchema.options;

const dimensionSchema = z.enum([
  'seller',
  'route',
  'truck',
  'customer',
  'product',
  'taxRate',
  'location',
  'method',
  'category',
]);
export type Dimension = z.infer<typeof dimensionSchema>;
export const DIMENSIONS = dimensionSchema.options;

const groupingSchema = z.enum([...DIMENSIONS, 'day', 'document']);
export type Grouping = z.infer<typeof groupingSchema>;

interface ReportDefinition {
  /** The first is the default. */
  groupings: readonly [Grouping, ...Grouping[]];
  /** It shows the state at the end of endDate and ignores startDate. */
  isBalance?: boolean;
  isAdminOnly?: boolean;
}

export const REPORT_DEFINITIONS: Record<ReportKind, ReportDefinition> = {
  sales: { groupings: ['day', 'product', 'customer', 'seller', 'taxRate', 'route', 'document'] },
  collections: { groupings: ['method', 'seller', 'day', 'customer', 'document'] },
  receivables: { groupings: ['customer', 'seller', 'route', 'document'], isBalance: true },
  stock: { groupings: ['location', 'product'], isBalance: true, isAdminOnly: true },
  lowStock: { groupings: ['product'], isBalance: true, isAdminOnly: true },
  reconciliation: { groupings: ['truck', 'product'] },
  returns: { groupings: ['product', 'customer', 'seller', 'document'] },
  margin: { groupings: ['product', 'route', 'truck', 'day', 'document'], isAdminOnly: true },
  expenses: { groupings: ['category', 'truck', 'route', 'day', 'document'] },
  visits: { groupings: ['route', 'seller', 'day', 'document'] },
};

/** Includes both days. */
export interface DateRange {
  startDate: BusinessDate;
  endDate: BusinessDate;
}

export function isValidReportRange({ startDate, endDate }: DateRange): boolean {
  return startDate <= endDate && countDaysBetween(startDate, endDate) < MAX_REPORT_DAYS;
}

/** The sort key of a row of the "document" grouping. */
export const documentCursorSchema = z.object({
  businessDate: businessDateSchema,
  occurredAt: instantSchema,
  reference: z.string().nullable(),
  id: z.string(),
});
export type DocumentCursor = z.infer<typeof documentCursorSchema>;

export const reportRequestSchema = z
  .object({
    kind: reportKindSchema,
    grouping: groupingSchema,
    startDate: businessDateSchema,
    endDate: businessDateSchema,
    /** A row id per dimension. */
    filters: z.partialRecord(dimensionSchema, idSchema.or(percentSchema).optional()),
    /** The maximum number of rows of the "document" grouping. Totals cover all documents. */
    documentLimit: z.int().min(1).max(MAX_DOCUMENT_ROWS),
    /** The nextCursor of the previous page. Only the first page has totals and a breakdown. */
    cursor: documentCursorSchema.optional(),
  })
  .refine(isValidReportRange, `startDate to endDate must span 1 to ${MAX_REPORT_DAYS} days`)
  .refine(
    ({ kind, grouping }) => REPORT_DEFINITIONS[kind].groupings.includes(grouping),
    'grouping must be one of the groupings of kind',
  )
  .refine(
    ({ cursor, grouping, endDate }) => !cursor || (grouping === 'document' && cursor.businessDate <= endDate),
    'cursor needs the "document" grouping and a businessDate up to endDate',
  );
export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type ReportFilters = ReportRequest['filters'];

/** Unfiltered, in the report's default grouping. */
export function buildReportRequest(kind: ReportKind, range: DateRange): ReportRequest {
  const [grouping] = REPORT_DEFINITIONS[kind].groupings;
  return { kind, grouping, ...range, filters: {}, documentLimit: MAX_DOCUMENT_ROWS };
}

export function canReadReport(role: Role, kind: ReportKind): boolean {
  return role === 'admin' || !REPORT_DEFINITIONS[kind].isAdminOnly;
}
