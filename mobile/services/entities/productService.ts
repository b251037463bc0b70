import { createProductCommand, updateProductCommand } from '@carreta/domain/commands/catalog/productCommands';
import type { Decimal } from '@carreta/domain/models/primitives';
import type { ProductFields } from '@carreta/domain/models/product';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export function createProduct(session: Session, fields: ProductFields, unitCost: Decimal): Promise<string> {
  return runTransaction(session, async (transaction) => {
    const id = transaction.createId();
    await submitCommand(
      transaction,
      createProductCommand,
      { id, fields, unitCost },
      { subject: 'product', name: fields.name },
    );
    return id;
  });
}

export function updateProduct(
  session: Session,
  id: string,
  changes: Partial<ProductFields>,
  unitCost?: Decimal,
): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const product = await transaction.reader.getRow('products', id);
    await submitCommand(
      transaction,
      updateProductCommand,
      { id, changes, unitCost },
      { subject: 'product', name: changes.name ?? product.name },
    );
  });
}
