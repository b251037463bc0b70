import { adjustStockCommand, type AdjustStockPayload } from '@carreta/domain/commands/stock/adjustStock';
import { receiveStockCommand, type ReceiveStockPayload } from '@carreta/domain/commands/stock/receiveStock';
import {
  transferStockCommand,
  type TransferStockPayload,
} from '@carreta/domain/commands/stock/transferStock';
import type { Reader } from '@carreta/domain/database/store';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { getStockOfLines } from '@carreta/domain/queries/stockLevels';
import { checkStock, type InsufficientStockError } from '@carreta/domain/rules/stockCheck';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

async function getLocationName(reader: Reader, locationId: string): Promise<string> {
  const location =
    (await reader.findRow('trucks', locationId)) ?? (await reader.getRow('warehouses', locationId));
  return location.name;
}

export function receiveStock(session: Session, receipt: Omit<ReceiveStockPayload, 'id'>): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const { name } = await transaction.reader.getRow('warehouses', receipt.warehouseId);
    await submitCommand(
      transaction,
      receiveStockCommand,
      { id: transaction.createId(), ...receipt },
      { subject: 'stockReceipt', name },
    );
  });
}

export function transferStock(
  session: Session,
  transfer: Omit<TransferStockPayload, 'id'>,
): Promise<Result<null, InsufficientStockError>> {
  return runTransaction(session, async (transaction) => {
    const { reader } = transaction;
    const stock = await getStockOfLines(reader, transfer.fromLocationId, transfer.lines);
    const stockError = checkStock(transfer.lines, stock);
    if (stockError) {
      return createFailure(stockError);
    }
    const name = await getLocationName(reader, transfer.toLocationId);
    await submitCommand(
      transaction,
      transferStockCommand,
      { id: transaction.createId(), ...transfer },
      { subject: 'stockTransfer', name },
    );
    return createSuccess(null);
  });
}

export function adjustStock(session: Session, adjustment: Omit<AdjustStockPayload, 'id'>): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const name = await getLocationName(transaction.reader, adjustment.locationId);
    await submitCommand(
      transaction,
      adjustStockCommand,
      { id: transaction.createId(), ...adjustment },
      { subject: 'stockAdjustment', name },
    );
  });
}
