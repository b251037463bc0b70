import Big from 'big.js';
import { roundUnitAmount } from './money';
import type { Decimal, Quantity } from '../models/primitives';

interface AverageCostInput {
  onHandQuantity: Quantity;
  currentUnitCost: Decimal;
  receivedQuantity: Quantity;
  receivedUnitCost: Decimal;
}

export function calculateAverageCost(input: AverageCostInput): Decimal {
  if (input.onHandQuantity <= 0) {
    return roundUnitAmount(input.receivedUnitCost);
  }
  const currentValue = new Big(input.currentUnitCost).times(input.onHandQuantity);
  const receivedValue = new Big(input.receivedUnitCost).times(input.receivedQuantity);
  return roundUnitAmount(currentValue.plus(receivedValue).div(input.onHandQuantity + input.receivedQuantity));
}
