import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { businessDateSchema, idSchema } from '../models/primitives';
import { stockMoveKindSchema } from '../models/stock';

export const MAX_STOCK_MOVE_ROWS = 10_000;

/** A null field does not filter. */
const stockMoveFilterSchema = z.object({
  /** Matches the product's name or codes. */
  query: z
    .string()
    .max(100)
    .overwrite((text) => text.replaceAll('\0', '')),
  productId: idSchema.nullable(),
  locationId: idSchema.nullable(),
  kind: stockMoveKindSchema.nullable(),
  dateRange: z.object({ startDate: businessDateSchema, endDate: businessDateSchema }).nullable(),
});
export type StockMoveFilter = z.infer<typeof stockMoveFilterSchema>;

const stockMoveEntrySchema = z.object({
  id: z.string(),
  kind: stockMoveKindSchema,
  quantity: z.int(),
  productName: z.string(),
  fromLocationId: z.string().nullable(),
  toLocationId: z.string().nullable(),
  /** Null also for a truck that a seller's phone does not hold. */
  fromLocationName: z.string().nullable(),
  toLocationName: z.string().nullable(),
  userName: z.string().nullable(),
  occurredAt: z.string(),
  referenceNumber: z.string().nullable(),
  reason: z.string().nullable(),
  orderId: z.string().nullable(),
  creditNoteId: z.string().nullable(),
});
export type StockMoveEntry = z.infer<typeof stockMoveEntrySchema>;

export const searchStockMovesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/stock/moves/search',
  summary: "List stock moves, including those older than a phone's history",
  access: 'admin',
  input: z.object({ filter: stockMoveFilterSchema, limit: z.int().min(1).max(MAX_STOCK_MOVE_ROWS) }),
  output: z.object({ moves: z.array(stockMoveEntrySchema) }),
});
