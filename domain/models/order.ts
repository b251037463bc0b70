import { z } from 'zod';
import type { DocumentHeader } from './document';
import {
  centsSchema,
  idSchema,
  nameSchema,
  percentSchema,
  positiveQuantitySchema,
  unitAmountSchema,
  type BusinessDate,
  type Decimal,
  type Instant,
  type Quantity,
} from './primitives';
import { productFieldsSchema, taxFields, unitSchema } from './product';
import { linePromotionJsonSchema } from './promotion';

export const termsSchema = z.enum(['cash', 'credit']);
export type Terms = z.infer<typeof termsSchema>;

export interface OrderTotals {
  /** After discounts, without tax. */
  subtotalCents: number;
  discountCents: number;
  taxCents: number;
  totalCents: number;
}

export interface Order extends DocumentHeader, OrderTotals {
  id: string;
  number: string;
  /** An opening balance is an imported debt: it ages like an invoice but is not a sale. */
  kind: 'preorder' | 'invoice' | 'opening_balance';
  status: 'open' | 'paid' | 'converted' | 'voided';
  terms: Terms;
  /** Null for a walk-in sale. */
  customerId: string | null;
  customerName: string | null;
  /** A Party as JSON. */
  issuer: string;
  /** A Party as JSON, or null for a walk-in sale. */
  receiver: string | null;
  /** Units of the company's currency per unit of the document's currency. */
  exchangeRate: Decimal;
  balanceDueCents: number;
  creditDays: number;
  dueDate: BusinessDate | null;
  deliveryDate: BusinessDate | null;
  preorderId: string | null;
  note: string | null;
  voidedAt: Instant | null;
  voidReason: string | null;
}

/** Hacienda's CodigoDescuento. */
export const DISCOUNT_CODES = { bonus: '03', volume: '04', commercial: '07' } as const;

/** A line as sold. Later catalog edits never change it. */
export const orderLineFieldsSchema = z.strictObject({
  productId: idSchema,
  productName: nameSchema,
  sku: productFieldsSchema.shape.sku,
  unit: unitSchema,
  ...taxFields,
  quantity: positiveQuantitySchema,
  unitPrice: unitAmountSchema,
  /** The promotion's percentage plus the seller's. */
  discountPercent: percentSchema,
  discountCode: z.enum(DISCOUNT_CODES).nullable(),
  /** A LinePromotion as JSON. A bonus line and the paid line that earned it both have one. */
  promotion: linePromotionJsonSchema.nullable(),
  grossCents: centsSchema,
  discountCents: centsSchema,
  netCents: centsSchema,
  taxCents: centsSchema,
  totalCents: centsSchema,
});
export type OrderLineFields = z.infer<typeof orderLineFieldsSchema>;

export interface OrderLine extends OrderLineFields {
  id: string;
  orderId: string;
  position: number;
  returnedQuantity: Quantity;
  creditedCents: number;
}
