import type { BusinessDate, Instant } from './primitives';

export type VisitStatus = 'pending' | 'visited' | 'no_sale' | 'skipped';

export const VISIT_REASONS = [
  'closed',
  'has_stock',
  'no_money',
  'buyer_absent',
  'no_time',
  'no_access',
  'other',
] as const;
export type VisitReason = (typeof VISIT_REASONS)[number];

export interface Visit {
  id: string;
  routeRunId: string;
  customerId: string;
  sellerId: string;
  /** The index in the route, or null for an unplanned stop. */
  position: number | null;
  status: VisitStatus;
  reason: VisitReason | null;
  note: string | null;
  /** Null while the visit is pending. */
  occurredAt: Instant | null;
  businessDate: BusinessDate;
}

export function getVisitId(routeRunId: string, customerId: string): string {
  return `${routeRunId}:${customerId}`;
}
