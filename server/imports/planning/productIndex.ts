import type { Reader } from '@carreta/domain/database/store';
import type { Decimal } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import { normalizeBarcode } from '@carreta/domain/rules/barcode';
import { getRequiredValue, indexById } from '@carreta/domain/utils/collections';
import { roundUnitAmount } from '@carreta/domain/rules/money';
import { createLookup, type Lookup } from './planner';

export interface ProductIndex {
  skus: string[];
  findBySku: Lookup<Product>;
  findByBarcode: Lookup<Product>;
  findByCaseBarcode: Lookup<Product>;
  findByName: Lookup<Product>;
  getUnitCost(productId: string): Decimal;
}

export function normalizeSku(sku: string): string {
  return sku.toUpperCase();
}

export async function loadProductIndex(reader: Reader): Promise<ProductIndex> {
  const products = await reader.selectFrom('products').selectAll().execute();
  const costs = indexById(await reader.selectFrom('productCosts').select(['id', 'unitCost']).execute());
  return {
    skus: products.map((product) => product.sku),
    findBySku: createLookup(products, (product) => product.sku, normalizeSku),
    findByBarcode: createLookup(products, (product) => product.barcode, normalizeBarcode),
    findByCaseBarcode: createLookup(products, (product) => product.caseBarcode, normalizeBarcode),
    findByName: createLookup(products, (product) => product.name),
    getUnitCost: (productId) => roundUnitAmount(getRequiredValue(costs, productId).unitCost),
  };
}
