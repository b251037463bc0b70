import { z } from 'zod';
import {
  centsSchema,
  createTextSchema,
  idSchema,
  MAX_QUANTITY,
  positiveCentsSchema,
  quantitySchema,
  type BusinessDate,
  type Instant,
} from './primitives';

export const MAX_DEPOSITS_PER_SETTLEMENT = 20;

export const bankDepositSchema = z.strictObject({
  amountCents: positiveCentsSchema,
  reference: createTextSchema(60).nullable(),
});
export type BankDeposit = z.infer<typeof bankDepositSchema>;

export const bankDepositsSchema = z.array(bankDepositSchema).max(MAX_DEPOSITS_PER_SETTLEMENT);

/** The cash that a route run started with, received and paid out. */
export const cashFlowSchema = z.strictObject({
  openingCashCents: centsSchema,
  cashSalesCents: centsSchema,
  cashCollectionsCents: centsSchema,
  cashRefundsCents: centsSchema,
  cashExpensesCents: centsSchema,
});
export type CashFlow = z.infer<typeof cashFlowSchema>;

/** The closing of a route run. Its id is the run's. */
export interface RouteSettlement extends CashFlow {
  id: string;
  number: string;
  sellerId: string;
  truckId: string;
  routeId: string | null;
  depositsCents: number;
  /** An array of BankDeposit as JSON. */
  deposits: string;
  expectedCashCents: number;
  countedCashCents: number;
  note: string | null;
  /** Null when the stock stayed on the truck. */
  unloadWarehouseId: string | null;
  approvedAt: Instant | null;
  approvedBy: string | null;
  occurredAt: Instant;
  /** The day of the run, also when it was closed on a later day. */
  businessDate: BusinessDate;
}

export const stockCountLineSchema = z.strictObject({
  productId: idSchema,
  expectedQuantity: z.int().min(-MAX_QUANTITY).max(MAX_QUANTITY),
  countedQuantity: quantitySchema,
});
export type StockCountLine = z.infer<typeof stockCountLineSchema>;

/**
 * A product counted on the truck: each difference when a route run starts, and every product when it closes.
 * expectedQuantity includes the differences of earlier counts, so each count holds only a new difference.
 */
export interface StockCount extends StockCountLine {
  id: string;
  routeRunId: string;
  phase: 'opening' | 'closing';
  sellerId: string;
  truckId: string;
  /** When the approval of the run's settlement added the difference to the stock level. */
  postedAt: Instant | null;
  occurredAt: Instant;
  businessDate: BusinessDate;
}
