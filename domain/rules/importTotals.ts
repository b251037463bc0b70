import { sumBy } from '../utils/collections';
import { calculateValueCents } from './money';
import type { ImportReview, ImportRow } from '../api/imports';

function getValueCents({ action }: ImportRow): number {
  if (action?.type === 'receiveStock') {
    return calculateValueCents(action.quantity, action.unitCost);
  }
  return action?.type === 'recordOpeningBalance' ? action.balance.amountCents : 0;
}

/** The debt, or the stock at cost, that saving the rows adds. */
export function sumImportValueCents(rows: readonly ImportRow[]): number {
  return sumBy(rows, getValueCents);
}

export function countSavableRows({ rowCounts }: ImportReview): number {
  return rowCounts.new + rowCounts.changed;
}
