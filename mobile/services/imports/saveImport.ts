import type { ImportAction, ImportReview, ImportRow } from '@carreta/domain/api/imports';
import { recordOpeningBalanceCommand } from '@carreta/domain/commands/customers/recordOpeningBalance';
import { receiveStockCommand } from '@carreta/domain/commands/stock/receiveStock';
import { OPENING_STOCK_ID_PREFIX } from '@carreta/domain/models/import';
import { getStockLevelId } from '@carreta/domain/models/stock';
import { countSavableRows } from '@carreta/domain/rules/importTotals';
import { groupBy } from '@carreta/domain/utils/collections';
import { listImportRows } from './importRows';
import { saveCustomerRows } from './saveCustomerRows';
import { saveProductRows } from './saveProductRows';
import { takeDocumentNumber } from '../commands/documentNumbers';
import { runTransaction, submitCommand, type Transaction } from '../commands/transaction';
import type { Session } from '../session/session';

const ROWS_PER_TRANSACTION = 200;

function getLevelId({ warehouseId, productId }: Extract<ImportAction, { type: 'receiveStock' }>): string {
  return getStockLevelId(warehouseId, productId);
}

async function saveStockRows(transaction: Transaction, rows: readonly ImportRow[]): Promise<void> {
  const { reader } = transaction;
  const actions = rows.flatMap(({ action }) => (action?.type === 'receiveStock' ? [action] : []));
  // Another phone may have imported the same rows since the preview.
  const levels = await reader.findRows('stockLevels', actions.map(getLevelId));
  const newActions = actions.filter((action) => !levels.has(getLevelId(action)));
  for (const [warehouseId, group] of groupBy(newActions, (action) => action.warehouseId)) {
    const lines = group.map(({ productId, quantity, unitCost }) => ({ productId, quantity, unitCost }));
    await submitCommand(
      transaction,
      receiveStockCommand,
      { id: OPENING_STOCK_ID_PREFIX + transaction.createId(), warehouseId, supplierReference: null, lines },
      { subject: 'stockReceipt', name: (await reader.getRow('warehouses', warehouseId)).name },
    );
  }
}

async function saveBalanceRows(transaction: Transaction, rows: readonly ImportRow[]): Promise<void> {
  for (const { name, action } of rows) {
    if (action?.type === 'recordOpeningBalance') {
      const number = await takeDocumentNumber(transaction, 'openingBalance');
      await submitCommand(
        transaction,
        recordOpeningBalanceCommand,
        { ...action.balance, number },
        { subject: 'import', number, name, amountCents: action.balance.amountCents },
      );
    }
  }
}

const ROW_SAVERS = {
  customers: saveCustomerRows,
  products: saveProductRows,
  stock: saveStockRows,
  balances: saveBalanceRows,
};

interface SaveControl {
  /** Stops the import after the current transaction. */
  signal?: AbortSignal;
  onProgress?(savedRowCount: number): void;
}

/** Saves the new and changed rows in order. After an interruption, a new preview yields the remaining ones. */
export async function saveImport(
  session: Session,
  review: ImportReview,
  { signal, onProgress }: SaveControl = {},
): Promise<void> {
  let savedRowCount = 0;
  let afterRowNumber = 0;
  while (savedRowCount < countSavableRows(review) && !signal?.aborted) {
    const filter = { reviewId: review.id, statuses: ['new', 'changed'] as const, afterRowNumber };
    const storedRows = await listImportRows(session, filter, ROWS_PER_TRANSACTION);
    const rows = storedRows.filter((row) => row.status !== 'faulty');
    const lastRow = rows.at(-1);
    if (!lastRow) {
      throw new Error(`review "${review.id}" has no stored row after row ${afterRowNumber}`);
    }
    await runTransaction(session, (transaction) => ROW_SAVERS[review.kind](transaction, rows));
    afterRowNumber = lastRow.rowNumber;
    savedRowCount += rows.length;
    onProgress?.(savedRowCount);
  }
}
