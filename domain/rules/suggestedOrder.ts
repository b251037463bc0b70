import { getItemAt, groupBy } from '../utils/collections';
import {
  getAvailableQuantity,
  listProductPromotions,
  type DraftLine,
  type OrderPricing,
} from './orderPricing';
import { selectPromotion } from './promotions';
import type { ProductQuantity } from './stockCheck';
import { QUANTITY_SCALE, type Quantity } from '../models/primitives';
import type { Product } from '../models/product';
import type { PromotionTerms } from '../models/promotion';

export const SUGGESTED_ORDER_INVOICE_COUNT = 5;

interface OrderHistory {
  /** The paid quantities of the customer's latest invoices, newest first, with each product once per invoice. */
  invoices: readonly (readonly ProductQuantity[])[];
  pricing: OrderPricing;
}

export interface SuggestedLine {
  product: Product;
  medianQuantity: Quantity;
  /** medianQuantity limited to the stock. It is 0 for a product that ran out. */
  quantity: Quantity;
}

/** The lower of two middle values, so that the result is a quantity that the customer has ordered. */
function calculateMedian(quantities: readonly Quantity[]): Quantity {
  const sortedQuantities = [...quantities].sort((first, second) => first - second);
  return getItemAt(sortedQuantities, Math.floor((sortedQuantities.length - 1) / 2));
}

/** Leaves room in availableQuantity for the free goods that the result earns. */
function limitToStock(
  quantity: Quantity,
  availableQuantity: Quantity,
  promotions: readonly PromotionTerms[],
): Quantity {
  for (
    let paidQuantity = Math.min(quantity, availableQuantity);
    paidQuantity > 0;
    paidQuantity -= QUANTITY_SCALE
  ) {
    const freeQuantity = selectPromotion(promotions, paidQuantity)?.freeQuantity ?? 0;
    if (paidQuantity + freeQuantity <= availableQuantity) {
      return paidQuantity;
    }
  }
  return 0;
}

/** The products on sale that are on at least half of the invoices, each at its median quantity. */
export function buildSuggestedOrder({ invoices, pricing }: OrderHistory): SuggestedLine[] {
  const lines: SuggestedLine[] = [];
  for (const [productId, purchases] of groupBy(invoices.flat(), (purchase) => purchase.productId)) {
    const product = pricing.products.get(productId);
    if (product?.archivedAt === null && purchases.length * 2 >= invoices.length) {
      const medianQuantity = calculateMedian(purchases.map((purchase) => purchase.quantity));
      const quantity = limitToStock(
        medianQuantity,
        getAvailableQuantity(pricing, productId),
        listProductPromotions(pricing, product),
      );
      lines.push({ product, medianQuantity, quantity });
    }
  }
  return lines;
}

export function convertSuggestionToDraft(lines: readonly SuggestedLine[]): DraftLine[] {
  return lines
    .filter((line) => line.quantity > 0)
    .map(({ product, quantity }) => ({ productId: product.id, quantity, discountPercent: '0' }));
}
