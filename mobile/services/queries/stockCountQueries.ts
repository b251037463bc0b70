import type { Quantity } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import { getExpectedStock } from '@carreta/domain/queries/routeRuns';
import type { Session } from '../session/session';

export interface CountableProduct extends Pick<Product, 'id' | 'name' | 'unit' | 'caseSize' | 'searchText'> {
  expectedQuantity: Quantity;
}

/** Every active product, because a count may find one that was never loaded, and archived ones still on the truck. */
export async function listCountableProducts(
  { reader }: Session,
  truckId: string,
): Promise<CountableProduct[]> {
  const expectedStock = await getExpectedStock(reader, truckId);
  const products = await reader
    .selectFrom('products')
    .select(['id', 'name', 'unit', 'caseSize', 'searchText', 'archivedAt'])
    .orderBy('searchText')
    .execute();
  return products
    .map((product) => ({ ...product, expectedQuantity: expectedStock.get(product.id) ?? 0 }))
    .filter((product) => product.archivedAt === null || product.expectedQuantity !== 0);
}
