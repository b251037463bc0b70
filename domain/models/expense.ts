import { z } from 'zod';
import type { DocumentHeader } from './document';
import type { Instant } from './primitives';

export const expenseCategorySchema = z.enum(['fuel', 'toll', 'maintenance', 'other']);
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;

export interface Expense extends DocumentHeader {
  id: string;
  category: ExpenseCategory;
  amountCents: number;
  paidFrom: 'route_cash' | 'company';
  note: string | null;
  photoId: string | null;
  voidedAt: Instant | null;
}
