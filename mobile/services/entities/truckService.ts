import { createTruckCommand, updateTruckCommand } from '@carreta/domain/commands/stock/truckCommands';
import type { TruckFields } from '@carreta/domain/models/truck';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export function createTruck(session: Session, fields: TruckFields): Promise<string> {
  return runTransaction(session, async (transaction) => {
    const id = transaction.createId();
    await submitCommand(
      transaction,
      createTruckCommand,
      { id, fields },
      { subject: 'truck', name: fields.name },
    );
    return id;
  });
}

export function updateTruck(session: Session, id: string, changes: Partial<TruckFields>): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const truck = await transaction.reader.getRow('trucks', id);
    await submitCommand(
      transaction,
      updateTruckCommand,
      { id, changes },
      { subject: 'truck', name: changes.name ?? truck.name },
    );
  });
}
