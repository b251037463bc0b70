import type { ImportRow } from '@carreta/domain/api/imports';
import { createCategoryCommand } from '@carreta/domain/commands/catalog/categoryCommands';
import { createProductCommand, updateProductCommand } from '@carreta/domain/commands/catalog/productCommands';
import { normalizeSearchText } from '@carreta/domain/utils/search';
import { submitCommand, type Transaction } from '../commands/transaction';

export async function saveProductRows(transaction: Transaction, rows: readonly ImportRow[]): Promise<void> {
  const categories = await transaction.reader
    .selectFrom('categories')
    .select(['id', 'name'])
    .where('archivedAt', 'is', null)
    .execute();
  const categoryIdsByName = new Map(categories.map(({ id, name }) => [normalizeSearchText(name), id]));

  async function findOrCreateCategory(name: string): Promise<string> {
    const existingId = categoryIdsByName.get(normalizeSearchText(name));
    if (existingId !== undefined) {
      return existingId;
    }
    const id = transaction.createId();
    await submitCommand(
      transaction,
      createCategoryCommand,
      { id, fields: { name, archivedAt: null } },
      { subject: 'category', name },
    );
    categoryIdsByName.set(normalizeSearchText(name), id);
    return id;
  }

  async function assignCategory<Fields>(
    fields: Fields,
    newCategoryName: string | undefined,
  ): Promise<Fields> {
    return newCategoryName === undefined
      ? fields
      : { ...fields, categoryId: await findOrCreateCategory(newCategoryName) };
  }

  for (const { name, action } of rows) {
    if (action?.type === 'createProduct') {
      const fields = await assignCategory(action.fields, action.newCategoryName);
      await submitCommand(
        transaction,
        createProductCommand,
        { id: transaction.createId(), fields, unitCost: action.unitCost },
        { subject: 'product', name },
      );
    } else if (action?.type === 'updateProduct') {
      const changes = await assignCategory(action.changes, action.newCategoryName);
      await submitCommand(
        transaction,
        updateProductCommand,
        { id: action.id, changes, unitCost: action.unitCost },
        { subject: 'product', name },
      );
    }
  }
}
