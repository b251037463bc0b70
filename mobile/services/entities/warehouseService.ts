import { createWarehouseCommand } from '@carreta/domain/commands/stock/warehouseCommands';
import type { WarehouseFields } from '@carreta/domain/models/warehouse';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export function createWarehouse(session: Session, fields: WarehouseFields): Promise<string> {
  return runTransaction(session, async (transaction) => {
    const id = transaction.createId();
    await submitCommand(
      transaction,
      createWarehouseCommand,
      { id, fields },
      { subject: 'warehouse', name: fields.name },
    );
    return id;
  });
}
