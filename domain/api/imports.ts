import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { openingBalanceSchema } from '../commands/customers/recordOpeningBalance';
import { customerFieldsSchema } from '../models/customer';
import {
  dateOrderSchema,
  decimalMarkSchema,
  importFieldSchema,
  importIssueSchema,
  importKindSchema,
  importValuesSchema,
  MAX_IMPORT_BYTES,
} from '../models/import';
import { idSchema, nameSchema, positiveQuantitySchema, unitAmountSchema } from '../models/primitives';
import { productFieldsSchema } from '../models/product';

/** What the phone does to save a row. */
const importActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createCustomer'), fields: customerFieldsSchema, routeId: idSchema.nullable() }),
  z.object({
    type: z.literal('updateCustomer'),
    id: idSchema,
    changes: customerFieldsSchema.partial(),
    /** A route that the customer is not yet on. */
    routeId: idSchema.nullable(),
  }),
  z.object({
    type: z.literal('createProduct'),
    fields: productFieldsSchema,
    unitCost: unitAmountSchema,
    newCategoryName: nameSchema.optional(),
  }),
  z.object({
    type: z.literal('updateProduct'),
    id: idSchema,
    changes: productFieldsSchema.partial(),
    unitCost: unitAmountSchema.optional(),
    newCategoryName: nameSchema.optional(),
  }),
  z.object({
    type: z.literal('receiveStock'),
    warehouseId: idSchema,
    productId: idSchema,
    quantity: positiveQuantitySchema,
    unitCost: unitAmountSchema,
  }),
  z.object({ type: z.literal('recordOpeningBalance'), balance: openingBalanceSchema }),
]);
export type ImportAction = z.infer<typeof importActionSchema>;

const importRowSchema = z.object({
  /** As a spreadsheet numbers it, counting title and empty rows. */
  rowNumber: z.int(),
  status: z.enum(['new', 'changed', 'unchanged']),
  name: z.string(),
  values: importValuesSchema,
  /** The current value of each field that the row changes. An empty string means none. */
  previousValues: importValuesSchema.optional(),
  /** Absent in an unchanged row. */
  action: importActionSchema.optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importErrorSchema = importIssueSchema.extend({
  rowNumber: z.int(),
  name: z.string().optional(),
  message: z.string(),
});
export type ImportError = z.infer<typeof importErrorSchema>;

const importOptionsSchema = z.object({
  kind: importKindSchema,
  /** Replaces the recognized mapping: one field per column, empty to ignore the column, as in "name,,price". */
  columns: z.string().optional(),
  sheet: z.string().optional(),
  /** For columns whose own values do not settle it. */
  decimalMark: decimalMarkSchema.optional(),
  /** For columns whose own values do not settle it. */
  dateOrder: dateOrderSchema.optional(),
  /** For stock rows that name no warehouse. */
  warehouseId: idSchema.optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importPreviewSchema = z.object({
  /** The sheet that was read. Empty for CSV. */
  sheetName: z.string(),
  sheetNames: z.array(z.string()),
  headerRowNumber: z.int(),
  columns: z.array(z.object({ header: z.string(), sample: z.string(), field: importFieldSchema.nullable() })),
  /** A value of the file whose reading depends on the decimalMark option. */
  ambiguousNumber: z.string().optional(),
  /** A value of the file whose reading depends on the dateOrder option. */
  ambiguousDate: z.string().optional(),
  /** Totals, notes and repeated headers. */
  skippedRowNumbers: z.array(z.int()),
  rows: z.array(importRowSchema),
  errors: z.array(importErrorSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const previewImportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/imports/preview',
  summary: 'Reads the CSV or XLSX file in the body and returns its rows and errors, without saving',
  access: 'admin',
  maxFileBytes: MAX_IMPORT_BYTES,
  input: importOptionsSchema,
  output: importPreviewSchema,
});

/** What needs the most attention comes first. */
export const REVIEW_STATUSES = ['faulty', 'changed', 'new', 'unchanged'] as const;

export const reviewedRowSchema = z.discriminatedUnion('status', [
  importRowSchema,
  z.object({
    rowNumber: z.int(),
    status: z.literal('faulty'),
    name: z.string().optional(),
    issues: z.array(importErrorSchema),
  }),
]);
export type ReviewedRow = z.infer<typeof reviewedRowSchema>;

/** A preview whose rows travel separately, in pages. */
const importReviewSchema = importPreviewSchema.omit({ rows: true, errors: true }).extend({
  id: idSchema,
  kind: importKindSchema,
  pageCount: z.int(),
  headerErrors: z.array(importErrorSchema),
  rowCounts: z.record(z.enum(REVIEW_STATUSES), z.int()),
  /** The debt, or the stock at cost, that saving the rows adds. */
  valueCents: z.number(),
});
export type ImportReview = z.infer<typeof importReviewSchema>;

export const createImportReviewEndpoint = defineEndpoint({
  method: 'POST',
  path: '/imports/reviews',
  summary: 'Reads a file like /imports/preview, but returns a summary and only the first page of rows',
  access: 'admin',
  maxFileBytes: MAX_IMPORT_BYTES,
  input: importOptionsSchema,
  output: z.object({ review: importReviewSchema, rows: z.array(reviewedRowSchema) }),
});

export const takeImportPageEndpoint = defineEndpoint({
  method: 'POST',
  path: '/imports/pages',
  summary: "Returns one of a review's later pages, from index 1, and deletes it",
  access: 'admin',
  input: z.object({ reviewId: idSchema, pageIndex: z.int().min(1) }),
  output: z.object({ rows: z.array(reviewedRowSchema) }),
});
