import type { OrderLineFields } from '@carreta/domain/models/order';
import { parseLinePromotion, type Offer, type Promotion, type Tier } from '@carreta/domain/models/promotion';
import { getItemAt } from '@carreta/domain/utils/collections';
import { getSellerDiscountPercent, isBonusLine } from '@carreta/domain/rules/orderLines';
import { findTier, type Benefit } from '@carreta/domain/rules/promotions';
import type { Quantity } from '@carreta/domain/models/primitives';
import type { TFunction } from 'i18next';
import type { Formatters } from './formatters';

export interface PromotionFormatters {
  /** Buy 2, get 1 free; Up to 10% off. With a quantity that reaches a tier: 5% off from 12. */
  formatOffer(offer: Offer, quantity?: Quantity): string;
  /** 2 free; 5% off */
  formatBenefit(benefit: Benefit): string;
  formatPeriod(promotion: Pick<Promotion, 'startDate' | 'endDate'>): string;
  /** The product's name, marked as free on a bonus line. */
  formatLineName(line: OrderLineFields): string;
  /** 2 free · Verano; 5% off · Mayoreo. Null when no promotion lowers the line's amount. */
  formatLinePromotion(line: OrderLineFields): string | null;
  /** The line's promotion, then the seller's own discount. Empty without either. */
  formatLineDiscounts(line: OrderLineFields): string;
}

export function createPromotionFormatters(
  t: TFunction,
  { formatQuantity, formatPercent, formatDate, formatDateRange }: Formatters,
): PromotionFormatters {
  function formatTier({ minimumQuantity, discountPercent }: Tier): string {
    return t('promotions.tierOffer', {
      percent: formatPercent(discountPercent),
      quantity: formatQuantity(minimumQuantity),
    });
  }

  function formatOffer(offer: Offer, quantity: Quantity = 0): string {
    if (offer.kind === 'bonus') {
      return t('promotions.bonusOffer', {
        paid: formatQuantity(offer.paidQuantity),
        free: formatQuantity(offer.freeQuantity),
      });
    }
    const tier = offer.tiers.length === 1 ? getItemAt(offer.tiers, 0) : findTier(offer.tiers, quantity);
    const maxPercent = Math.max(...offer.tiers.map(({ discountPercent }) => Number(discountPercent)));
    return tier ? formatTier(tier) : t('promotions.tiersOffer', { percent: formatPercent(maxPercent) });
  }

  function formatBenefit({ freeQuantity, discountPercent }: Benefit): string {
    return freeQuantity > 0
      ? t('promotions.freeQuantity', { quantity: formatQuantity(freeQuantity) })
      : t('orders.percentOff', { percent: formatPercent(discountPercent) });
  }

  function formatLinePromotion(line: OrderLineFields): string | null {
    const promotion = parseLinePromotion(line);
    if (promotion === null || promotion.discountPercent === '0') {
      return null;
    }
    const freeQuantity = isBonusLine(line) ? line.quantity : 0;
    return `${formatBenefit({ freeQuantity, discountPercent: promotion.discountPercent })} · ${promotion.name}`;
  }

  function formatLineDiscounts(line: OrderLineFields): string {
    const promotionText = formatLinePromotion(line);
    const sellerPercent = getSellerDiscountPercent(line);
    if (sellerPercent === '0') {
      return promotionText ?? '';
    }
    const percent = formatPercent(sellerPercent);
    return promotionText
      ? `${promotionText} · ${t('promotions.extraDiscount', { percent })}`
      : t('orders.percentOff', { percent });
  }

  return {
    formatOffer,
    formatBenefit,
    formatLinePromotion,
    formatLineDiscounts,
    formatPeriod: ({ startDate, endDate }) =>
      endDate === null
        ? t('promotions.openPeriod', { date: formatDate(startDate) })
        : formatDateRange({ startDate, endDate }),
    formatLineName: (line) =>
      isBonusLine(line) ? t('promotions.freeProduct', { name: line.productName }) : line.productName,
  };
}
