import { positiveQuantitySchema, type BusinessDate } from '@carreta/domain/models/primitives';
import {
  promotionFieldsSchema,
  type Offer,
  type PromotionFields,
  type Tier,
} from '@carreta/domain/models/promotion';
import { convertQuantityToDecimal } from '@carreta/domain/rules/money';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { PromotionWithTarget } from '../../services/queries/promotionQueries';
import type { Formatters } from '../../utils/formatters';
import { createQuantityInput, percentInput } from '../../utils/formSchemas';

const wholeQuantityInput = createQuantityInput('unit').pipe(positiveQuantitySchema);

const tierInput = z.object({
  minimumQuantity: wholeQuantityInput,
  discountPercent: percentInput.refine((percent) => Number(percent) > 0 && Number(percent) < 100, {
    params: { code: 'invalid_tier_percent' },
  }),
});

function checkTierOrder(tiers: Tier[], context: z.RefinementCtx): void {
  for (const [index, tier] of tiers.entries()) {
    const previousTier = tiers[index - 1];
    for (const field of ['minimumQuantity', 'discountPercent'] as const) {
      if (previousTier && Number(tier[field]) <= Number(previousTier[field])) {
        context.addIssue({ code: 'custom', path: [index, field], params: { code: 'tier_not_ascending' } });
      }
    }
  }
}

interface OfferValues {
  kind: Offer['kind'];
  paidQuantity: string;
  freeQuantity: string;
  tiers: z.input<typeof tierInput>[];
}

/** The form keeps the text of both kinds of offer. Only the selected kind is validated and saved. */
const offerInput = z.preprocess(
  (values: OfferValues) => values,
  z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('bonus'),
      paidQuantity: wholeQuantityInput,
      freeQuantity: wholeQuantityInput,
    }),
    z.object({ kind: z.literal('volume'), tiers: z.array(tierInput).superRefine(checkTierOrder) }),
  ]),
);

export const promotionFormSchema = promotionFieldsSchema
  .omit({ archivedAt: true })
  .extend({ offer: offerInput });

type PromotionValues = z.input<typeof promotionFormSchema>;
export type PromotionOutput = Omit<PromotionFields, 'archivedAt'>;
export type PromotionForm = UseFormReturn<PromotionValues, unknown, PromotionOutput>;

export const EMPTY_TIER = { minimumQuantity: '', discountPercent: '' };

const EMPTY_OFFER: OfferValues = { kind: 'bonus', paidQuantity: '', freeQuantity: '', tiers: [EMPTY_TIER] };

function buildOfferValues(offer: Offer, { formatInput }: Formatters): OfferValues {
  if (offer.kind === 'bonus') {
    return {
      ...EMPTY_OFFER,
      paidQuantity: convertQuantityToDecimal(offer.paidQuantity),
      freeQuantity: convertQuantityToDecimal(offer.freeQuantity),
    };
  }
  const tiers = offer.tiers.map((tier) => ({
    minimumQuantity: convertQuantityToDecimal(tier.minimumQuantity),
    discountPercent: formatInput(tier.discountPercent),
  }));
  return { ...EMPTY_OFFER, kind: 'volume', tiers };
}

export function buildPromotionValues(
  promotion: PromotionWithTarget | null,
  today: BusinessDate,
  formatters: Formatters,
): PromotionValues {
  if (promotion === null) {
    return { name: '', targetId: '', offer: EMPTY_OFFER, startDate: today, endDate: null };
  }
  const { name, targetId, offer, startDate, endDate } = promotion;
  return { name, targetId, offer: buildOfferValues(offer, formatters), startDate, endDate };
}
