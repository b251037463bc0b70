import Big from 'big.js';
import { calculateLineAmounts } from './lineAmounts';
import type { OrderLineFields } from '../models/order';
import type { Decimal, Quantity } from '../models/primitives';
import type { Product } from '../models/product';
import type { User } from '../models/user';

const COMMERCIAL_DISCOUNT_CODE = '07';

interface LineTerms {
  quantity: Quantity;
  unitPrice: Decimal;
  discountPercent: Decimal;
}

export function buildOrderLine(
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
    discountCode: amounts.discountCents > 0 ? COMMERCIAL_DISCOUNT_CODE : null,
    ...amounts,
  };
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
