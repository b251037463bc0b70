import Big from 'big.js';
import { MAX_QUANTITY, type BusinessDate, type Decimal, type Quantity } from '../models/primitives';
import type { Offer, Promotion, PromotionTerms, Tier } from '../models/promotion';

export type PromotionStatus = 'running' | 'scheduled' | 'ended' | 'archived';

export function getPromotionStatus(
  { startDate, endDate, archivedAt }: Pick<Promotion, 'startDate' | 'endDate' | 'archivedAt'>,
  businessDate: BusinessDate,
): PromotionStatus {
  if (archivedAt !== null) {
    return 'archived';
  }
  if (endDate !== null && endDate < businessDate) {
    return 'ended';
  }
  return startDate > businessDate ? 'scheduled' : 'running';
}

/** Both offers must come from a schema, which fixes the order of their keys. */
export function isSameOffer(first: Offer, second: Offer): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The tier with the highest minimum that quantity reaches. */
export function findTier(tiers: readonly Tier[], quantity: Quantity): Tier | undefined {
  return tiers
    .filter((tier) => tier.minimumQuantity <= quantity)
    .sort((first, second) => second.minimumQuantity - first.minimumQuantity)[0];
}

export interface Benefit {
  freeQuantity: Quantity;
  discountPercent: Decimal;
}

export function calculateBenefit(offer: Offer, paidQuantity: Quantity): Benefit {
  if (offer.kind === 'volume') {
    return { freeQuantity: 0, discountPercent: findTier(offer.tiers, paidQuantity)?.discountPercent ?? '0' };
  }
  const freeQuantity = Math.floor(paidQuantity / offer.paidQuantity) * offer.freeQuantity;
  return { freeQuantity: Math.min(freeQuantity, MAX_QUANTITY), discountPercent: '0' };
}

export interface AppliedPromotion extends Benefit {
  promotion: PromotionTerms;
  paidQuantity: Quantity;
}

/** The benefit as a quantity of the product, which makes free goods and discounts comparable. */
function calculateSavedQuantity({ paidQuantity, freeQuantity, discountPercent }: AppliedPromotion): Big {
  return new Big(discountPercent).times(paidQuantity).div(100).plus(freeQuantity);
}

/** Compares code units, because localeCompare differs between Hermes and Node. */
function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/**
 * Promotions never add up: the one that is worth most at paidQuantity wins, and on a tie the first by name.
 * Free goods are limited to the part of stockQuantity that paidQuantity leaves.
 */
export function selectPromotion(
  promotions: readonly PromotionTerms[],
  paidQuantity: Quantity,
  stockQuantity: Quantity = Infinity,
): AppliedPromotion | null {
  const maxFreeQuantity = Math.max(0, stockQuantity - paidQuantity);
  const candidates = promotions
    .map((promotion) => {
      const { freeQuantity, discountPercent } = calculateBenefit(promotion.offer, paidQuantity);
      return {
        promotion,
        paidQuantity,
        discountPercent,
        freeQuantity: Math.min(freeQuantity, maxFreeQuantity),
      };
    })
    .filter((candidate) => calculateSavedQuantity(candidate).gt(0))
    .sort(
      (first, second) =>
        calculateSavedQuantity(second).cmp(calculateSavedQuantity(first)) ||
        compareText(first.promotion.name, second.promotion.name) ||
        compareText(first.promotion.id, second.promotion.id),
    );
  return candidates[0] ?? null;
}

function listNextThresholds(offer: Offer, paidQuantity: Quantity): Quantity[] {
  return offer.kind === 'volume'
    ? offer.tiers.map((tier) => tier.minimumQuantity).filter((threshold) => threshold > paidQuantity)
    : [(Math.floor(paidQuantity / offer.paidQuantity) + 1) * offer.paidQuantity];
}

/** The nearest larger quantity that earns more. A threshold at which another promotion wins does not count. */
export function findNextPromotionStep(
  promotions: readonly PromotionTerms[],
  paidQuantity: Quantity,
): AppliedPromotion | null {
  const steps: AppliedPromotion[] = [];
  for (const promotion of promotions) {
    for (const threshold of listNextThresholds(promotion.offer, paidQuantity)) {
      const step = selectPromotion(promotions, threshold);
      if (step?.promotion === promotion) {
        steps.push(step);
      }
    }
  }
  return steps.sort((first, second) => first.paidQuantity - second.paidQuantity)[0] ?? null;
}
