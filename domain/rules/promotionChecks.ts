import Big from 'big.js';
import { getRequiredValue, sumBy } from '../utils/collections';
import { calculateLineAmounts } from './lineAmounts';
import { isBonusLine } from './orderLines';
import { listProductPromotions, type OrderPricing } from './orderPricing';
import { calculateBenefit, isSameOffer } from './promotions';
import { getReturnableQuantity, type ReturnLineInput } from './returns';
import { DISCOUNT_CODES, type OrderLine, type OrderLineFields } from '../models/order';
import type { Quantity } from '../models/primitives';
import { parseLinePromotion } from '../models/promotion';

/** The free quantity in lines, of bonusLine's product and promotion, beyond what their paid quantity earns. */
function calculateUnearnedQuantity(lines: readonly OrderLineFields[], bonusLine: OrderLineFields): Quantity {
  const promotion = parseLinePromotion(bonusLine);
  if (promotion === null) {
    return bonusLine.quantity;
  }
  const promotedLines = lines.filter(
    (line) => line.productId === bonusLine.productId && parseLinePromotion(line)?.id === promotion.id,
  );
  const freeQuantity = sumBy(promotedLines, (line) => (isBonusLine(line) ? line.quantity : 0));
  const paidQuantity = sumBy(promotedLines, (line) => line.quantity) - freeQuantity;
  return Math.max(0, freeQuantity - calculateBenefit(promotion.offer, paidQuantity).freeQuantity);
}

function isPromotionJustified(
  pricing: OrderPricing,
  lines: readonly OrderLineFields[],
  line: OrderLineFields,
): boolean {
  const promotion = parseLinePromotion(line);
  if (promotion === null) {
    return line.discountCode === null || line.discountCode === DISCOUNT_CODES.commercial;
  }
  const isOffered = listProductPromotions(pricing, getRequiredValue(pricing.products, line.productId)).some(
    ({ id, offer }) => id === promotion.id && isSameOffer(offer, promotion.offer),
  );
  if (!isOffered) {
    return false;
  }
  return isBonusLine(line)
    ? calculateUnearnedQuantity(lines, line) === 0
    : new Big(promotion.discountPercent).lte(
        calculateBenefit(promotion.offer, line.quantity).discountPercent,
      );
}

/** The first line with free goods or a volume discount that no running or quoted promotion gives. */
export function findUnjustifiedPromotionLine(
  pricing: OrderPricing,
  lines: readonly OrderLineFields[],
): OrderLineFields | undefined {
  return lines.find((line) => !isPromotionJustified(pricing, lines, line));
}

export interface UnearnedBonus {
  orderLineId: string;
  productId: string;
  productName: string;
  quantity: Quantity;
  /** What the customer would pay for quantity, with tax. */
  valueCents: number;
}

/** The free goods that the customer would keep after a return, although the remaining paid goods do not earn them. */
export function listUnearnedBonuses(
  invoiceLines: readonly OrderLine[],
  returnLines: readonly ReturnLineInput[],
): UnearnedBonus[] {
  const getReturnQuantity = ({ id }: OrderLine): Quantity =>
    sumBy(returnLines, (line) => (line.orderLineId === id ? line.quantity : 0));
  const returnedProductIds = new Set(
    invoiceLines
      .filter((line) => !isBonusLine(line) && getReturnQuantity(line) > 0)
      .map((line) => line.productId),
  );
  const remainingLines = invoiceLines
    .filter((line) => returnedProductIds.has(line.productId))
    .map((line) => ({
      ...line,
      quantity: Math.max(0, getReturnableQuantity(line) - getReturnQuantity(line)),
    }));

  return remainingLines
    .filter(isBonusLine)
    .map((line) => {
      const { id: orderLineId, productId, productName } = line;
      const quantity = Math.min(line.quantity, calculateUnearnedQuantity(remainingLines, line));
      const valueCents = calculateLineAmounts({ ...line, quantity, discountPercent: '0' }).totalCents;
      return { orderLineId, productId, productName, quantity, valueCents };
    })
    .filter((bonus) => bonus.quantity > 0);
}
