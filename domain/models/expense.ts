import { z } from 'zod';
import type { DocumentHeader } from './document';
import { idSchema, noteSchema, positiveCentsSchema, type Instant } from './primitives';

export const expenseCategorySchema = z.enum(['fuel', 'toll', 'maintenance', 'other']);
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;

export const expenseFieldsSchema = z.strictObject({
  category: expenseCategorySchema,
  amountCents: positiveCentsSchema,
  paidFrom: z.enum(['route_cash', 'company']),
  note: noteSchema.nullable(),
  photoId: idSchema.nullable(),
});
export type ExpenseFields = z.infer<typeof expenseFieldsSchema>;

export interface Expense extends ExpenseFields, DocumentHeader {
  id: string;
  voidedAt: Instant | null;
}
