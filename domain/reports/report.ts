import { z } from 'zod';
import { figuresSchema } from './figures';
import { documentCursorSchema } from './reportRequest';
import { unitSchema } from '../models/product';

const reportDocumentSchema = z.object({
  type: z.enum(['invoice', 'creditNote', 'payment', 'expense', 'visit']),
  /** The row that the app opens: the document or, for a visit, its customer. */
  targetId: z.string(),
  /** The document's number, an expense's category or a visit's reason. */
  reference: z.string().nullable(),
  businessDate: z.string(),
  occurredAt: z.string(),
});
export type ReportDocument = z.infer<typeof reportDocumentSchema>;

const reportRowSchema = z.object({
  /** A value of the grouping: a row id, a date, an enum value or NULL_ROW_ID. */
  id: z.string(),
  /** Null where the app derives the text from id. */
  name: z.string().nullable(),
  figures: figuresSchema,
  product: z.object({ sku: z.string(), unit: unitSchema }).optional(),
  document: reportDocumentSchema.optional(),
});
export type ReportRow = z.infer<typeof reportRowSchema>;

export const reportSchema = z.object({
  totals: figuresSchema,
  /** The totals split by the report's own key: payment method, category, location type or reason. */
  breakdown: z.array(reportRowSchema),
  rows: z.array(reportRowSchema),
  /** More documents match than the request's documentLimit. */
  hasMoreRows: z.boolean(),
  /** Requests those documents. Absent in aged receivables, which has a single page. */
  nextCursor: documentCursorSchema.optional(),
});
export type Report = z.infer<typeof reportSchema>;
