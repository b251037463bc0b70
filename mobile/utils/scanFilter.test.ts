import { expect, test } from 'vitest';
import { createScanFilter } from './scanFilter';

test('counts a barcode once while it stays in view', () => {
  const acceptScan = createScanFilter();

  expect([0, 500, 1_000, 1_500].map((timeMs) => acceptScan('7441', timeMs))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('counts a barcode again after it was out of view', () => {
  const acceptScan = createScanFilter();

  expect([0, 1_000].map((timeMs) => acceptScan('7441', timeMs))).toEqual([true, true]);
});

test('counts two barcodes in the same picture once each', () => {
  const acceptScan = createScanFilter();

  expect(['a', 'b', 'a', 'b'].map((barcode, index) => acceptScan(barcode, index * 50))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
