import Big from 'big.js';
import { roundDecimal, roundToCents } from './money';
import type { Decimal } from '../models/primitives';

interface UnitMargin {
  marginCents: number;
  /** A whole percentage of the price. Null when the price is 0. */
  marginPercent: number | null;
}

/** The price is without tax. */
export function calculateUnitMargin(price: Decimal, unitCost: Decimal): UnitMargin {
  const margin = new Big(price).minus(unitCost);
  return {
    marginCents: roundToCents(margin),
    marginPercent: new Big(price).eq(0) ? null : roundDecimal(margin.times(100).div(price), 0).toNumber(),
  };
}
