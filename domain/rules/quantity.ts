import { QUANTITY_SCALE, type Quantity } from '../models/primitives';
import type { Unit } from '../models/product';

/** Weight and volume are sold in fractions; everything else is counted. */
export function isFractionalUnit(unit: Unit): boolean {
  return unit === 'kg' || unit === 'lb' || unit === 'liter';
}

export function splitIntoCases(
  quantity: Quantity,
  caseSize: number,
): { caseCount: number; looseQuantity: Quantity } {
  const caseQuantity = caseSize * QUANTITY_SCALE;
  return { caseCount: Math.trunc(quantity / caseQuantity), looseQuantity: quantity % caseQuantity };
}
