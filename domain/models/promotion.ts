import { z } from 'zod';
import {
  businessDateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  percentSchema,
  positiveQuantitySchema,
  type EditableRow,
} from './primitives';

export const MAX_TIER_COUNT = 5;

const bonusOfferSchema = z.strictObject({
  kind: z.literal('bonus'),
  paidQuantity: positiveQuantitySchema,
  /** Given on top of each full paidQuantity. */
  freeQuantity: positiveQuantitySchema,
});

const tierSchema = z.strictObject({
  minimumQuantity: positiveQuantitySchema,
  discountPercent: percentSchema,
});
export type Tier = z.infer<typeof tierSchema>;

const volumeOfferSchema = z.strictObject({
  kind: z.literal('volume'),
  tiers: z.array(tierSchema).min(1).max(MAX_TIER_COUNT),
});

const offerSchema = z.discriminatedUnion('kind', [bonusOfferSchema, volumeOfferSchema]);
export type Offer = z.infer<typeof offerSchema>;

export const promotionFieldsSchema = z.strictObject({
  name: nameSchema,
  /** The id of a product or of a category. It is one field, so that merged edits cannot set both. */
  targetId: idSchema,
  offer: offerSchema,
  startDate: businessDateSchema,
  /** The last day. Null for a promotion that runs until it is archived. */
  endDate: businessDateSchema.nullable(),
  archivedAt: instantSchema.nullable(),
});
export type PromotionFields = z.infer<typeof promotionFieldsSchema>;

export interface Promotion extends PromotionFields, EditableRow {}

export interface PromotionRow extends Omit<Promotion, 'offer'> {
  /** An Offer as JSON. */
  offer: string;
}

export function parseOffer(json: string): Offer {
  return offerSchema.parse(JSON.parse(json));
}

export type PromotionTerms = Pick<Promotion, 'id' | 'name' | 'offer'>;

/** The copy of a promotion that a document line keeps. Later edits of the promotion never change it. */
const linePromotionSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  offer: offerSchema,
  /** The part of the line's discountPercent that the promotion gives. */
  discountPercent: percentSchema,
});
export type LinePromotion = z.infer<typeof linePromotionSchema>;

export function parseLinePromotion(line: { promotion: string | null }): LinePromotion | null {
  return line.promotion === null ? null : linePromotionSchema.parse(JSON.parse(line.promotion));
}

function isLinePromotionJson(json: string): boolean {
  try {
    return parseLinePromotion({ promotion: json }) !== null;
  } catch {
    return false;
  }
}

export const linePromotionJsonSchema = z
  .string()
  .max(2000)
  .refine(isLinePromotionJson, 'promotion must be a LinePromotion as JSON');
