import type { BusinessDate, Instant, Quantity } from './primitives';

/** The closing of a route run. Its id is the run's. */
export interface RouteSettlement {
  id: string;
  number: string;
  sellerId: string;
  truckId: string;
  routeId: string | null;
  openingCashCents: number;
  cashSalesCents: number;
  cashCollectionsCents: number;
  cashRefundsCents: number;
  cashExpensesCents: number;
  depositsCents: number;
  expectedCashCents: number;
  countedCashCents: number;
  note: string | null;
  approvedAt: Instant | null;
  approvedBy: string | null;
  occurredAt: Instant;
  businessDate: BusinessDate;
}

/** A product counted on the truck when a route run starts or closes. */
export interface StockCount {
  id: string;
  routeRunId: string;
  phase: 'opening' | 'closing';
  sellerId: string;
  truckId: string;
  productId: string;
  expectedQuantity: Quantity;
  countedQuantity: Quantity;
  occurredAt: Instant;
  businessDate: BusinessDate;
}
