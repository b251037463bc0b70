import Big from 'big.js';
import { calculateLineAmounts } from './lineAmounts';
import type { AppliedPromotion } from './promotions';
import { DISCOUNT_CODES, type OrderLineFields } from '../models/order';
import type { Decimal, Quantity } from '../models/primitives';
import type { Product } from '../models/product';
import { parseLinePromotion, type LinePromotion } from '../models/promotion';
import type { User } from '../models/user';

const FULL_DISCOUNT_PERCENT = '100';

interface LineTerms {
  quantity: Quantity;
  unitPrice: Decimal;
  discountPercent: Decimal;
}

function buildOrderLine(
  product: Product,
  { quantity, unitPrice, discountPercent }: LineTerms,
): OrderLineFields {
  const amounts = calculateLineAmounts({
    quantity,
    unitPrice,
    discountPercent,
    taxPercent: product.taxPercent,
  });
  return {
    productId: product.id,
    productName: product.name,
    sku: product.sku,
    unit: product.unit,
    taxPercent: product.taxPercent,
    taxRateCode: product.taxRateCode,
    factoryTaxCode: product.factoryTaxCode,
    cabys: product.cabys,
    quantity,
    unitPrice,
    discountPercent,
    discountCode: amounts.discountCents > 0 ? DISCOUNT_CODES.commercial : null,
    promotion: null,
    ...amounts,
  };
}

function serializePromotion(
  { promotion: { id, name, offer } }: AppliedPromotion,
  discountPercent: Decimal,
): string {
  return JSON.stringify({ id, name, offer, discountPercent } satisfies LinePromotion);
}

/** The seller's percentage is added to the tier's. */
function buildVolumeLine(product: Product, terms: LineTerms, applied: AppliedPromotion): OrderLineFields {
  const percentSum = new Big(applied.discountPercent).plus(terms.discountPercent);
  const discountPercent = percentSum.gt(FULL_DISCOUNT_PERCENT) ? FULL_DISCOUNT_PERCENT : percentSum.toFixed();
  return {
    ...buildOrderLine(product, { ...terms, discountPercent }),
    discountCode: DISCOUNT_CODES.volume,
    promotion: serializePromotion(applied, applied.discountPercent),
  };
}

/** Hacienda takes free goods as a line of their own, at the normal price with a full discount. */
function buildBonusLine(
  product: Product,
  { unitPrice }: LineTerms,
  applied: AppliedPromotion,
): OrderLineFields {
  return {
    ...buildOrderLine(product, {
      quantity: applied.freeQuantity,
      unitPrice,
      discountPercent: FULL_DISCOUNT_PERCENT,
    }),
    discountCode: DISCOUNT_CODES.bonus,
    promotion: serializePromotion(applied, FULL_DISCOUNT_PERCENT),
  };
}

/** The paid line, followed by a bonus line if the promotion gives free goods. */
export function buildProductLines(
  product: Product,
  terms: LineTerms,
  applied: AppliedPromotion | null,
): OrderLineFields[] {
  if (applied === null) {
    return [buildOrderLine(product, terms)];
  }
  if (applied.promotion.offer.kind === 'volume') {
    return [buildVolumeLine(product, terms, applied)];
  }
  const paidLine = { ...buildOrderLine(product, terms), promotion: serializePromotion(applied, '0') };
  return [paidLine, buildBonusLine(product, terms, applied)];
}

export function isBonusLine(line: Pick<OrderLineFields, 'discountCode'>): boolean {
  return line.discountCode === DISCOUNT_CODES.bonus;
}

/** The part of a line's discount that no promotion gave. Only this part counts against the seller's limit. */
export function getSellerDiscountPercent(
  line: Pick<OrderLineFields, 'discountPercent' | 'promotion'>,
): Decimal {
  const percent = new Big(line.discountPercent).minus(parseLinePromotion(line)?.discountPercent ?? 0);
  return percent.gt(0) ? percent.toFixed() : '0';
}

export interface DiscountLimitError {
  code: 'discount_limit_exceeded';
  maxDiscountPercent: Decimal;
}

export function checkDiscountLimit(
  user: Pick<User, 'role' | 'maxDiscountPercent'>,
  discountPercent: Decimal,
): DiscountLimitError | null {
  if (user.role === 'admin' || new Big(discountPercent).lte(user.maxDiscountPercent)) {
    return null;
  }
  return { code: 'discount_limit_exceeded', maxDiscountPercent: user.maxDiscountPercent };
}
