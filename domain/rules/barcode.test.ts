import { expect, test } from 'vitest';
import { findProductByBarcode } from './barcode';

const product = { barcode: '096619663712', caseBarcode: '17441000000014', caseSize: 24 };

test('finds a UPC-A product by the same code with a leading zero', () => {
  expect(findProductByBarcode([product], '0096619663712')).toEqual({ product, quantity: 1_000 });
});

test('counts a case barcode as a whole case', () => {
  expect(findProductByBarcode([product], '17441000000014')).toEqual({ product, quantity: 24_000 });
});

test('finds nothing for an unknown barcode', () => {
  expect(findProductByBarcode([product], '7441000000017')).toBeNull();
});
