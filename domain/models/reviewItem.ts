import type { BusinessDate, Instant, Quantity } from './primitives';

export type ReviewKind =
  | 'negative_stock'
  | 'credit_limit_exceeded'
  | 'discount_limit_exceeded'
  | 'unjustified_promotion'
  | 'unearned_bonus'
  | 'stale_price'
  | 'arithmetic_mismatch'
  | 'double_payment'
  | 'excess_return'
  | 'closed_preorder'
  | 'cash_mismatch'
  | 'missing_fiscal_document'
  | 'voided_fiscal_document'
  | 'reassigned_customer'
  | 'reassigned_route'
  | 'reassigned_truck';

/** Something irregular about a command that was applied all the same. */
export interface ReviewFlag {
  kind: ReviewKind;
  /** The document to review. For negative stock, the operation that made the level negative. */
  referenceId: string;
  referenceNumber: string | null;
  customerId?: string | null;
  productId?: string | null;
  locationId?: string | null;
  amountCents?: number | null;
  quantity?: Quantity | null;
}

export interface ReviewItem extends Required<ReviewFlag> {
  id: string;
  userId: string;
  resolvedAt: Instant | null;
  /** Null when a later command removed the cause. */
  resolvedBy: string | null;
  occurredAt: Instant;
  businessDate: BusinessDate;
}

/** A stock level has at most one review item, however many commands made it negative. */
export function getNegativeStockReviewId(locationId: string, productId: string): string {
  return `negative_stock:${locationId}:${productId}`;
}
