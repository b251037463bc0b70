import type { BusinessDate, Decimal, Instant } from './primitives';

/** A product's current weighted average cost. Its id is the product's. */
export interface ProductCost {
  id: string;
  unitCost: Decimal;
}

export interface CostChange {
  id: string;
  productId: string;
  source: 'receive' | 'manual';
  previousUnitCost: Decimal;
  unitCost: Decimal;
  userId: string;
  occurredAt: Instant;
  businessDate: BusinessDate;
}

/** The cost of the goods in a stock move. Its id is the move's. */
export interface StockMoveCost {
  id: string;
  unitCost: Decimal;
  costCents: number;
  businessDate: BusinessDate;
}
