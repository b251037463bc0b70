import { getRequiredValue, indexById } from '../utils/collections';
import { calculateLineAmounts, type LineAmounts } from './lineAmounts';
import type { ReturnLine } from '../models/creditNote';
import type { OrderLine } from '../models/order';
import type { Quantity } from '../models/primitives';
import { createFailure, createSuccess, type Result } from '../models/result';

export type ReturnLineInput = Pick<ReturnLine, 'orderLineId' | 'condition' | 'quantity'>;

export interface ExcessReturnError {
  code: 'return_exceeds_invoice';
  orderLineId: string;
  returnableQuantity: Quantity;
}

export function getReturnableQuantity(line: Pick<OrderLine, 'quantity' | 'returnedQuantity'>): Quantity {
  return Math.max(0, line.quantity - line.returnedQuantity);
}

export function hasReturns(lines: readonly OrderLine[]): boolean {
  return lines.some((line) => line.returnedQuantity > 0);
}

/**
 * The amount for the cumulative returned quantity less what was already credited, so that partial
 * returns add up to the invoice line despite rounding.
 */
export function calculateReturnAmounts(line: OrderLine, quantity: Quantity): LineAmounts {
  const previous = calculateLineAmounts({ ...line, quantity: line.returnedQuantity });
  const cumulative = calculateLineAmounts({ ...line, quantity: line.returnedQuantity + quantity });
  const totalCents = Math.max(0, cumulative.totalCents - line.creditedCents);
  const taxCents = Math.min(totalCents, cumulative.taxCents - previous.taxCents);
  const discountCents = Math.max(0, cumulative.discountCents - previous.discountCents);
  const netCents = totalCents - taxCents;
  return { grossCents: netCents + discountCents, discountCents, netCents, taxCents, totalCents };
}

/** Negative values take a voided return off the line. */
export function addReturnToLine(line: OrderLine, quantity: Quantity, totalCents: number): OrderLine {
  return {
    ...line,
    returnedQuantity: line.returnedQuantity + quantity,
    creditedCents: line.creditedCents + totalCents,
  };
}

/** An invoice line may appear in inputs once per condition. */
export function priceReturnLines(
  invoiceLines: readonly OrderLine[],
  inputs: readonly ReturnLineInput[],
): Result<ReturnLine[], ExcessReturnError> {
  const originalLines = indexById(invoiceLines);
  const updatedLines = indexById(invoiceLines);
  const returnLines: ReturnLine[] = [];
  for (const { orderLineId, condition, quantity } of inputs) {
    const line = getRequiredValue(updatedLines, orderLineId);
    if (quantity > getReturnableQuantity(line)) {
      const returnableQuantity = getReturnableQuantity(getRequiredValue(originalLines, orderLineId));
      return createFailure({ code: 'return_exceeds_invoice', orderLineId, returnableQuantity });
    }
    const amounts = calculateReturnAmounts(line, quantity);
    returnLines.push({ orderLineId, condition, quantity, ...amounts });
    updatedLines.set(orderLineId, addReturnToLine(line, quantity, amounts.totalCents));
  }
  return createSuccess(returnLines);
}
