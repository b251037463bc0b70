import {
  createWarehouseCommand,
  updateWarehouseCommand,
} from '@carreta/domain/commands/stock/warehouseCommands';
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

export function updateWarehouse(
  session: Session,
  id: string,
  changes: Partial<WarehouseFields>,
): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const warehouse = await transaction.reader.getRow('warehouses', id);
    await submitCommand(
      transaction,
      updateWarehouseCommand,
      { id, changes },
      { subject: 'warehouse', name: changes.name ?? warehouse.name },
    );
  });
}
