import { MAX_COUNT_AGE_MS, type AdjustmentLine } from '@carreta/domain/commands/stock/adjustStock';
import type { Quantity } from '@carreta/domain/models/primitives';

export interface EnteredCount extends Pick<AdjustmentLine, 'productId' | 'quantityChange'> {
  countedQuantity: Quantity;
  entryTime: Date;
}

export function buildCountLine({ entryTime, ...line }: EnteredCount, saveTime: Date): AdjustmentLine {
  // The device's clock may have been changed meanwhile, which must not make the command invalid.
  const ageMs = Math.max(0, saveTime.getTime() - entryTime.getTime());
  return { ...line, countAgeMs: Math.min(ageMs, MAX_COUNT_AGE_MS) };
}
