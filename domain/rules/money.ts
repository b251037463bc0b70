import Big from 'big.js';
import { QUANTITY_SCALE, type Decimal, type Quantity } from '../models/primitives';

const UNIT_AMOUNT_DECIMALS = 5;

/** The value of a quantity of 1 at a unit amount of 1. big.js multiplies much faster than it divides. */
const CENTS_PER_QUANTITY_STEP = new Big(100).div(QUANTITY_SCALE);

/** The only rounding rule: half away from zero. */
export function roundDecimal(value: Big.BigSource, decimalPlaces: number): Big {
  return new Big(value).round(decimalPlaces, Big.roundHalfUp);
}

export function roundToCents(amount: Big.BigSource): number {
  return roundDecimal(new Big(amount).times(100), 0).toNumber();
}

export function roundUnitAmount(amount: Big.BigSource): Decimal {
  return roundDecimal(amount, UNIT_AMOUNT_DECIMALS).toFixed();
}

export function convertCentsToDecimal(cents: number): string {
  return new Big(cents).div(100).toFixed(2);
}

export function convertQuantityToDecimal(quantity: Quantity): string {
  return new Big(quantity).div(QUANTITY_SCALE).toFixed();
}

export function convertDecimalToQuantity(units: Big.BigSource): Quantity {
  return roundDecimal(new Big(units).times(QUANTITY_SCALE), 0).toNumber();
}

export function calculateValueCents(quantity: Quantity, unitAmount: Decimal): number {
  return roundDecimal(CENTS_PER_QUANTITY_STEP.times(unitAmount).times(quantity), 0).toNumber();
}

export function addTax(price: Decimal, taxPercent: Decimal): Decimal {
  return roundDecimal(new Big(taxPercent).plus(100).times(price).div(100), 2).toFixed();
}

export function removeTax(priceWithTax: Decimal, taxPercent: Decimal): Decimal {
  return roundUnitAmount(new Big(priceWithTax).times(100).div(new Big(taxPercent).plus(100)));
}
