import { createProductCommand, updateProductCommand } from '@carreta/domain/commands/catalog/productCommands';
import { pickChangedFields } from '@carreta/domain/commands/fieldChanges';
import type { Decimal } from '@carreta/domain/models/primitives';
import type { ProductFields } from '@carreta/domain/models/product';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { checkProductCodes, generateSku, type DuplicateCodeError } from '@carreta/domain/rules/productCodes';
import type { ProductWithCost } from '../queries/catalogQueries';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export interface ProductInput extends Omit<ProductFields, 'sku'> {
  /** Null requests a generated SKU. */
  sku: string | null;
  unitCost: Decimal;
}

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

/** Creates a product, or sends what differs from the original, unless another product uses one of its codes. */
export async function saveProduct(
  session: Session,
  { sku, unitCost, ...input }: ProductInput,
  original: ProductWithCost | null,
): Promise<Result<string, DuplicateCodeError>> {
  const products = await session.reader
    .selectFrom('products')
    .select(['id', 'name', 'sku', 'barcode', 'caseBarcode'])
    .execute();
  const otherProducts = products.filter((product) => product.id !== original?.id);
  const existingSkus = otherProducts.map((product) => product.sku);
  const fields = { ...input, sku: sku ?? generateSku(input.name, existingSkus) };
  const duplicateError = checkProductCodes(fields, otherProducts);
  if (duplicateError) {
    return createFailure(duplicateError);
  }
  if (!original) {
    return createSuccess(await createProduct(session, fields, unitCost));
  }
  const editedCost = Number(unitCost) === Number(original.unitCost) ? undefined : unitCost;
  await updateProduct(session, original.id, pickChangedFields(original, fields), editedCost);
  return createSuccess(original.id);
}
