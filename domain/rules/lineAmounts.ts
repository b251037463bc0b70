import Big from 'big.js';
import { sumBy } from '../utils/collections';
import { roundDecimal, roundToCents } from './money';
import type { OrderTotals } from '../models/order';
import { QUANTITY_SCALE, type Decimal, type Quantity } from '../models/primitives';

export interface LineInput {
  quantity: Quantity;
  unitPrice: Decimal;
  discountPercent: Decimal;
  taxPercent: Decimal;
}

export interface LineAmounts {
  grossCents: number;
  discountCents: number;
  netCents: number;
  taxCents: number;
  totalCents: number;
}

export function calculateLineAmounts({
  quantity,
  unitPrice,
  discountPercent,
  taxPercent,
}: LineInput): LineAmounts {
  const gross = new Big(unitPrice).times(quantity).div(QUANTITY_SCALE);
  const grossCents = roundToCents(gross);
  const netCents = roundToCents(gross.times(new Big(100).minus(discountPercent)).div(100));
  // Tax is taken on the rounded net amount, so that every total is an exact sum of printed figures.
  const taxCents = roundDecimal(new Big(netCents).times(taxPercent).div(100), 0).toNumber();
  return {
    grossCents,
    discountCents: grossCents - netCents,
    netCents,
    taxCents,
    totalCents: netCents + taxCents,
  };
}

export function calculateTotals(lines: readonly LineAmounts[]): OrderTotals {
  return {
    subtotalCents: sumBy(lines, (line) => line.netCents),
    discountCents: sumBy(lines, (line) => line.discountCents),
    taxCents: sumBy(lines, (line) => line.taxCents),
    totalCents: sumBy(lines, (line) => line.totalCents),
  };
}

export function hasCorrectAmounts(line: LineInput & LineAmounts): boolean {
  const expected = calculateLineAmounts(line);
  return (
    line.grossCents === expected.grossCents &&
    line.discountCents === expected.discountCents &&
    line.netCents === expected.netCents &&
    line.taxCents === expected.taxCents &&
    line.totalCents === expected.totalCents
  );
}
