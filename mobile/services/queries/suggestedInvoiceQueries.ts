import type { OrderLineFields } from '@carreta/domain/models/order';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import { getOrderPricing } from '@carreta/domain/queries/orders';
import { getStockOfLines } from '@carreta/domain/queries/stockLevels';
import { calculateTotals } from '@carreta/domain/rules/lineAmounts';
import { priceOrderLines } from '@carreta/domain/rules/orderPricing';
import {
  buildSuggestedOrder,
  convertSuggestionToDraft,
  type SuggestedLine,
} from '@carreta/domain/rules/suggestedOrder';
import { resolveTruck } from './orderEditorQueries';
import { listRecentPurchases } from './recentPurchases';
import type { Session } from '../session/session';

export interface SuggestedInvoice {
  lines: SuggestedLine[];
  /** What is in stock, at today's prices and promotions. */
  pricedLines: OrderLineFields[];
  totalCents: number;
}

/** Null when the user has no truck, or the customer's invoices suggest nothing. */
export async function findSuggestedInvoice(
  session: Session,
  customerId: string,
  today: BusinessDate,
): Promise<SuggestedInvoice | null> {
  const { reader } = session;
  const { truckId } = await resolveTruck(session, null);
  if (truckId === null) {
    return null;
  }
  const invoices = await listRecentPurchases(session, customerId);
  const productIds = invoices.flat().map((purchase) => purchase.productId);
  const pricing = await getOrderPricing(reader, {
    products: await reader.getRows('products', productIds),
    customer: await reader.getRow('customers', customerId),
    preorderId: null,
    stock: await getStockOfLines(reader, truckId, invoices.flat()),
    businessDate: today,
  });
  const lines = buildSuggestedOrder({ invoices, pricing });
  if (lines.length === 0) {
    return null;
  }
  const pricedLines = priceOrderLines(pricing, convertSuggestionToDraft(lines));
  return { lines, pricedLines, totalCents: calculateTotals(pricedLines).totalCents };
}
