import Big from 'big.js';
import { z } from 'zod';
import { getRequiredValue, sumBy } from '../utils/collections';
import {
  buildProductLines,
  checkDiscountLimit,
  getSellerDiscountPercent,
  isBonusLine,
  type DiscountLimitError,
} from './orderLines';
import { selectPromotion } from './promotions';
import { orderLineFieldsSchema, type OrderLineFields } from '../models/order';
import { MAX_CENTS, MAX_LINES_PER_DOCUMENT, type Decimal, type Quantity } from '../models/primitives';
import type { Product } from '../models/product';
import { parseLinePromotion, type Promotion, type PromotionTerms } from '../models/promotion';
import type { User } from '../models/user';

/** What the user enters for a product: the paid quantity and the seller's own discount. */
export const draftLineSchema = orderLineFieldsSchema.pick({
  productId: true,
  quantity: true,
  discountPercent: true,
});
export type DraftLine = z.infer<typeof draftLineSchema>;

export function convertToDraftLine(line: OrderLineFields): DraftLine {
  return {
    productId: line.productId,
    quantity: line.quantity,
    discountPercent: getSellerDiscountPercent(line),
  };
}

interface QuotedLine extends DraftLine {
  unitPrice: Decimal;
  promotion: PromotionTerms | null;
}

/** A pre-order's paid lines by product id. Pricing them again restores the bonus lines. */
export function indexQuotedLines(lines: readonly OrderLineFields[]): Map<string, QuotedLine> {
  const quotedLines = lines
    .filter((line) => !isBonusLine(line))
    .map((line) => ({
      ...convertToDraftLine(line),
      unitPrice: line.unitPrice,
      promotion: parseLinePromotion(line),
    }));
  return new Map(quotedLines.map((line) => [line.productId, line]));
}

/** Everything besides its draft lines that determines an order's amounts. All maps are keyed by product id. */
export interface OrderPricing {
  /** At least those of the lines. */
  products: Pick<ReadonlyMap<string, Product>, 'get'>;
  priceOverrides: ReadonlyMap<string, Decimal>;
  /** The lines of the pre-order that is being edited or converted. */
  quotedLines: ReadonlyMap<string, QuotedLine>;
  /** Those that run on the order's business date. */
  promotions: readonly Promotion[];
  /** The truck's stock, which limits free goods. Null for a pre-order, which stock does not limit. */
  stock: ReadonlyMap<string, Quantity> | null;
}

export function isOnSale({ products }: OrderPricing, productId: string): boolean {
  return products.get(productId)?.archivedAt === null;
}

/** Infinity when stock does not limit the order. */
export function getAvailableQuantity({ stock }: OrderPricing, productId: string): Quantity {
  return stock ? Math.max(0, stock.get(productId) ?? 0) : Infinity;
}

export function getUnitPrice({ quotedLines, priceOverrides }: OrderPricing, product: Product): Decimal {
  return quotedLines.get(product.id)?.unitPrice ?? priceOverrides.get(product.id) ?? product.price;
}

/** The promotions that compete for a product's line. A quoted promotion replaces the running ones. */
export function listProductPromotions(
  { quotedLines, promotions }: OrderPricing,
  product: Product,
): PromotionTerms[] {
  const quotedPromotion = quotedLines.get(product.id)?.promotion;
  return quotedPromotion
    ? [quotedPromotion]
    : promotions.filter(({ targetId }) => targetId === product.id || targetId === product.categoryId);
}

/** The only path from draft lines to priced lines: the editor's live totals and the saved document share it. */
export function priceOrderLines(pricing: OrderPricing, lines: readonly DraftLine[]): OrderLineFields[] {
  return lines.flatMap(({ productId, quantity, discountPercent }) => {
    const product = getRequiredValue(pricing.products, productId);
    const terms = { quantity, discountPercent, unitPrice: getUnitPrice(pricing, product) };
    return buildProductLines(
      product,
      terms,
      selectPromotion(
        listProductPromotions(pricing, product),
        quantity,
        getAvailableQuantity(pricing, productId),
      ),
    );
  });
}

export type OrderPricer = (lines: readonly DraftLine[]) => OrderLineFields[];

/** priceOrderLines that prices each line object once, so that an edit of a long order costs one line. */
export function createOrderPricer(pricing: OrderPricing): OrderPricer {
  const pricedLinesByLine = new WeakMap<DraftLine, OrderLineFields[]>();
  return (lines) =>
    lines.flatMap((line) => {
      const pricedLines = pricedLinesByLine.get(line) ?? priceOrderLines(pricing, [line]);
      pricedLinesByLine.set(line, pricedLines);
      return pricedLines;
    });
}

/** A quoted discount is honored even where it exceeds the limit of the seller who delivers. */
export function checkLineDiscount(
  { quotedLines }: OrderPricing,
  user: User,
  { productId, discountPercent }: Pick<DraftLine, 'productId' | 'discountPercent'>,
): DiscountLimitError | null {
  const quotedPercent = quotedLines.get(productId)?.discountPercent ?? '0';
  return new Big(discountPercent).lte(quotedPercent) ? null : checkDiscountLimit(user, discountPercent);
}

export interface OrderSizeError {
  code: 'no_lines' | 'too_many_lines' | 'total_too_large';
}

export function checkOrderSize(lines: readonly OrderLineFields[]): OrderSizeError | null {
  if (lines.length === 0) {
    return { code: 'no_lines' };
  }
  if (lines.length > MAX_LINES_PER_DOCUMENT) {
    return { code: 'too_many_lines' };
  }
  const largestSumCents = sumBy(lines, (line) => Math.max(line.grossCents, line.totalCents));
  return largestSumCents > MAX_CENTS ? { code: 'total_too_large' } : null;
}
