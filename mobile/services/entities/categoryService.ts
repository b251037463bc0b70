import {
  createCategoryCommand,
  updateCategoryCommand,
} from '@carreta/domain/commands/catalog/categoryCommands';
import type { CategoryFields } from '@carreta/domain/models/category';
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

export function updateCategory(
  session: Session,
  id: string,
  changes: Partial<CategoryFields>,
): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const category = await transaction.reader.getRow('categories', id);
    await submitCommand(
      transaction,
      updateCategoryCommand,
      { id, changes },
      { subject: 'category', name: changes.name ?? category.name },
    );
  });
}
