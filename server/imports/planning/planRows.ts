import { isDeepStrictEqual } from 'node:util';
import type { ImportRow } from '@carreta/domain/api/imports';
import type { ImportKind, ImportValues } from '@carreta/domain/models/import';
import { createBalancePlanner } from './balancePlanner';
import { createCustomerPlanner } from './customerPlanner';
import type { PlanContext, Planner } from './planner';
import { createProductPlanner } from './productPlanner';
import { createStockPlanner } from './stockPlanner';
import { getRowName, type ValueRow } from '../cells/readValues';
import type { RowIssue } from '../importErrors';

const PLANNER_FACTORIES: Record<
  ImportKind,
  (context: PlanContext, fileValues: readonly ImportValues[]) => Promise<Planner>
> = {
  customers: createCustomerPlanner,
  products: createProductPlanner,
  stock: createStockPlanner,
  balances: createBalancePlanner,
};

/** Decides what saving each row would do. Of identical rows the first counts; rows that disagree all fail. */
export async function planRows(
  context: PlanContext,
  valueRows: readonly ValueRow[],
): Promise<{ rows: ImportRow[]; planIssues: RowIssue[] }> {
  const planRow = await PLANNER_FACTORIES[context.options.kind](
    context,
    valueRows.map((row) => row.values),
  );
  const rows: ImportRow[] = [];
  const issuesByRowNumber = new Map<number, RowIssue>();
  const firstRowsByKey = new Map<string, ImportRow>();

  function reportDuplicate({ rowNumber, name }: ImportRow, otherRow: ImportRow): void {
    issuesByRowNumber.set(rowNumber, {
      rowNumber,
      name,
      code: 'duplicate_row',
      conflict: String(otherRow.rowNumber),
    });
  }

  function claimKey(row: ImportRow, key: string): void {
    const firstRow = firstRowsByKey.get(key);
    if (!firstRow) {
      firstRowsByKey.set(key, row);
      return;
    }
    reportDuplicate(row, firstRow);
    if (!isDeepStrictEqual(row.values, firstRow.values)) {
      reportDuplicate(firstRow, row);
    }
  }

  for (const { rowNumber, values } of valueRows) {
    const plan = planRow(values);
    if (plan.ok) {
      const { keys, ...row } = { rowNumber, ...plan.value };
      rows.push(row);
      keys.forEach((key) => claimKey(row, key));
    } else {
      issuesByRowNumber.set(rowNumber, { rowNumber, name: getRowName(values), ...plan.error });
    }
  }
  return {
    rows: rows.filter((row) => !issuesByRowNumber.has(row.rowNumber)),
    planIssues: [...issuesByRowNumber.values()],
  };
}
