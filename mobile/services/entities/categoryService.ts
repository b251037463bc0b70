import { createCategoryCommand } from '@carreta/domain/commands/catalog/categoryCommands';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export function createCategory(session: Session, name: string): Promise<string> {
  return runTransaction(session, async (transaction) => {
    const id = transaction.createId();
    await submitCommand(
      transaction,
      createCategoryCommand,
      { id, fields: { name, archivedAt: null } },
      { subject: 'category', name },
    );
    return id;
  });
}
