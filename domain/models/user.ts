import { z } from 'zod';
import type { Decimal, EditableRow, Instant } from './primitives';

export const roleSchema = z.enum(['admin', 'seller']);
export type Role = z.infer<typeof roleSchema>;

export const DEFAULT_MAX_DISCOUNT_PERCENT = '10';

export interface User extends EditableRow {
  name: string;
  /** Null on a seller's phone. */
  email: string | null;
  role: Role;
  maxDiscountPercent: Decimal;
  deactivatedAt: Instant | null;
}
