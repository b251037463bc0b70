import { normalizeBarcode } from './barcode';
import { normalizeSearchText } from '../utils/search';
import type { ProductFields } from '../models/product';

const SKU_PREFIX_LENGTH = 3;
const SKU_SEQUENCE_LENGTH = 3;
const FALLBACK_SKU_PREFIX = 'SKU';

type ProductCodes = Pick<ProductFields, 'name' | 'sku' | 'barcode' | 'caseBarcode'>;

export interface DuplicateCodeError {
  code: 'duplicate_code';
  field: 'sku' | 'barcode' | 'caseBarcode';
  productName: string;
}

export function isSameBarcode(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && normalizeBarcode(first) === normalizeBarcode(second);
}

/** SKUs are compared without case. Unit and case barcodes share one namespace, because a scan reads either. */
export function checkProductCodes(
  product: ProductCodes,
  otherProducts: readonly ProductCodes[],
): DuplicateCodeError | null {
  const skuOwner = otherProducts.find((other) => other.sku.toUpperCase() === product.sku.toUpperCase());
  if (skuOwner) {
    return { code: 'duplicate_code', field: 'sku', productName: skuOwner.name };
  }
  for (const field of ['barcode', 'caseBarcode'] as const) {
    const barcodeOwner = otherProducts.find(
      (other) =>
        isSameBarcode(other.barcode, product[field]) || isSameBarcode(other.caseBarcode, product[field]),
    );
    if (barcodeOwner) {
      return { code: 'duplicate_code', field, productName: barcodeOwner.name };
    }
  }
  return null;
}

/** Returns a function that generates SKUs like generateSku, each one different from the earlier ones. */
export function createSkuGenerator(existingSkus: readonly string[]): (name: string) => string {
  const usedSkus = new Set(existingSkus.map((sku) => sku.toUpperCase()));
  const lastSequences = new Map<string, number>();
  return (name) => {
    const letters = normalizeSearchText(name).replace(/[^a-z]/g, '');
    const prefix = letters.slice(0, SKU_PREFIX_LENGTH).toUpperCase() || FALLBACK_SKU_PREFIX;
    const formatSku = (sequence: number): string =>
      `${prefix}-${String(sequence).padStart(SKU_SEQUENCE_LENGTH, '0')}`;
    let sequence = (lastSequences.get(prefix) ?? 0) + 1;
    while (usedSkus.has(formatSku(sequence))) {
      sequence += 1;
    }
    lastSequences.set(prefix, sequence);
    return formatSku(sequence);
  };
}

/** The name's first letters and the lowest unused number: "Café Tarrazú" yields CAF-001. */
export function generateSku(name: string, existingSkus: readonly string[]): string {
  return createSkuGenerator(existingSkus)(name);
}
