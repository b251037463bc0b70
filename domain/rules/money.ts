import Big from 'big.js';
import { QUANTITY_SCALE, type Decimal, type Quantity } from '../models/primitives';

const UNIT_AMOUNT_DECIMALS = 5;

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
  return roundToCents(new Big(unitAmount).times(quantity).div(QUANTITY_SCALE));
}

export function addTax(price: Decimal, taxPercent: Decimal): Decimal {
  return roundDecimal(new Big(taxPercent).plus(100).times(price).div(100), 2).toFixed();
}

export function removeTax(priceWithTax: Decimal, taxPercent: Decimal): Decimal {
  return roundUnitAmount(new Big(priceWithTax).times(100).div(new Big(taxPercent).plus(100)));
}
