import type { BusinessDate, Instant } from './primitives';
import type { TrackingState } from './tracking';

/** One seller's working day on one truck. */
export interface RouteRun {
  id: string;
  /** Null on a day without a planned route. */
  routeId: string | null;
  sellerId: string;
  truckId: string;
  openingCashCents: number;
  startedAt: Instant;
  closedAt: Instant | null;
  /** What the seller's phone last reported. Only the server writes it. */
  trackingState: TrackingState | null;
  businessDate: BusinessDate;
}
