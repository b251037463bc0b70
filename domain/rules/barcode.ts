import { QUANTITY_SCALE, type Quantity } from '../models/primitives';
import type { Product } from '../models/product';

/** iOS reports a 12-digit UPC-A as an EAN-13 with a leading zero, so codes are compared in that form. */
export function normalizeBarcode(barcode: string): string {
  return barcode.trim().replace(/^\d{12}$/, '0$&');
}

export interface BarcodeMatch<Item> {
  product: Item;
  /** One unit, or one case when the case barcode matched. */
  quantity: Quantity;
}

export function findProductByBarcode<Item extends Pick<Product, 'barcode' | 'caseBarcode' | 'caseSize'>>(
  products: readonly Item[],
  scannedBarcode: string,
): BarcodeMatch<Item> | null {
  const expectedBarcode = normalizeBarcode(scannedBarcode);
  const isMatch = (barcode: string | null): boolean =>
    barcode !== null && normalizeBarcode(barcode) === expectedBarcode;
  for (const product of products) {
    if (isMatch(product.barcode)) {
      return { product, quantity: QUANTITY_SCALE };
    }
    if (isMatch(product.caseBarcode)) {
      return { product, quantity: (product.caseSize ?? 1) * QUANTITY_SCALE };
    }
  }
  return null;
}
