import type { ReturnCondition } from '@carreta/domain/models/creditNote';
import type { OrderLine } from '@carreta/domain/models/order';
import type { Quantity } from '@carreta/domain/models/primitives';
import { calculateTotals } from '@carreta/domain/rules/lineAmounts';
import { listUnearnedBonuses, type UnearnedBonus } from '@carreta/domain/rules/promotionChecks';
import {
  priceReturnLines,
  type ExcessReturnError,
  type ReturnLineInput,
} from '@carreta/domain/rules/returns';
import { useState } from 'react';

export interface ReturnDraft {
  lines: ReturnLineInput[];
  /** The credit for the valid lines. */
  totalCents: number;
  errors: ExcessReturnError[];
  unearnedBonuses: UnearnedBonus[];
  getQuantity(orderLineId: string, condition: ReturnCondition): Quantity;
  setLine(line: ReturnLineInput): void;
}

export function useReturnDraft(invoiceLines: readonly OrderLine[]): ReturnDraft {
  const [lines, setLines] = useState<ReturnLineInput[]>([]);
  const results = invoiceLines.map((invoiceLine) =>
    priceReturnLines(
      [invoiceLine],
      lines.filter((line) => line.orderLineId === invoiceLine.id),
    ),
  );

  function findLine(orderLineId: string, condition: ReturnCondition): ReturnLineInput | undefined {
    return lines.find((line) => line.orderLineId === orderLineId && line.condition === condition);
  }

  return {
    lines,
    totalCents: calculateTotals(results.flatMap((result) => (result.ok ? result.value : []))).totalCents,
    errors: results.flatMap((result) => (result.ok ? [] : [result.error])),
    unearnedBonuses: listUnearnedBonuses(invoiceLines, lines),
    getQuantity: (orderLineId, condition) => findLine(orderLineId, condition)?.quantity ?? 0,
    setLine(newLine) {
      const previousLine = findLine(newLine.orderLineId, newLine.condition);
      setLines([...lines, newLine].filter((line) => line !== previousLine && line.quantity > 0));
    },
  };
}
