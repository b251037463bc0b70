import { expect, test } from 'vitest';
import { checkProductCodes, generateSku } from './productCodes';

const water = {
  name: 'Agua Volcán 1 L',
  sku: 'AG-1',
  barcode: '012345678905',
  caseBarcode: '17441000000014',
};
const coffee = { name: 'Café Tarrazú', sku: 'CF-250', barcode: null, caseBarcode: null };

test('names the product that has the same SKU in another case', () => {
  expect(checkProductCodes({ ...coffee, sku: 'ag-1' }, [water])).toEqual({
    code: 'duplicate_code',
    field: 'sku',
    productName: 'Agua Volcán 1 L',
  });
});

test('treats a UPC-A with a leading zero as the same barcode', () => {
  expect(checkProductCodes({ ...coffee, barcode: '0012345678905' }, [water])?.field).toBe('barcode');
});

test("refuses a case barcode that is another product's unit barcode", () => {
  expect(checkProductCodes({ ...coffee, caseBarcode: '012345678905' }, [water])?.field).toBe('caseBarcode');
});

test('accepts two products without barcodes', () => {
  expect(checkProductCodes({ ...coffee, sku: 'CF-500' }, [coffee])).toBeNull();
});

test('generates a SKU from the first letters without accents', () => {
  expect(generateSku('Néctar de mango', [])).toBe('NEC-001');
});

test('skips the generated SKUs that are in use', () => {
  expect(generateSku('Café', ['CAF-001', 'caf-002'])).toBe('CAF-003');
});

test('generates a SKU for a name without letters', () => {
  expect(generateSku('1820', [])).toBe('SKU-001');
});
