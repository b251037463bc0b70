import { buildProductFields } from '@carreta/dev/testing/builders';
import { expect, test } from 'vitest';
import { buildProductFormValues, createProductFormSchema } from './productFormSchema';
import { getFormatters } from '../../utils/formatters';

const formatters = getFormatters({
  language: 'es',
  country: 'CR',
  currency: 'CRC',
  timeZone: 'America/Costa_Rica',
  today: '2027-01-12',
});

function parseForm(overrides, company = { country: 'CR', defaultTaxPercent: '13' }) {
  const values = {
    ...buildProductFormValues(null, undefined, company, formatters),
    name: 'Queso',
    price: '450',
    ...overrides,
  };
  return createProductFormSchema(values.unit).safeParse(values);
}

test('defaults to the general IVA rate in Costa Rica', () => {
  expect(parseForm({}).data).toMatchObject({ taxPercent: '13', taxRateCode: '08', factoryTaxCode: null });
});

test('stores IVA collected at the factory as exempt with a factory code', () => {
  expect(parseForm({ ivaRateId: 'factory' }).data).toMatchObject({
    taxPercent: '0',
    taxRateCode: '10',
    factoryTaxCode: '02',
  });
});

test('stores a plain percentage outside Costa Rica', () => {
  expect(parseForm({}, { country: 'MX', defaultTaxPercent: '16' }).data).toMatchObject({
    taxPercent: '16',
    taxRateCode: null,
  });
});

test('stores five decimals for a price typed with tax', () => {
  expect(parseForm({ price: '442,48', priceWithTax: '500', isTaxInclusive: true }).data.price).toBe(
    '442.47788',
  );
});

test('stores a price typed before tax unchanged', () => {
  expect(parseForm({ price: '442,48', priceWithTax: '500', isTaxInclusive: false }).data.price).toBe(
    '442.48',
  );
});

test.each([
  ['rounded when it was typed with tax', '442.47788', { price: '442,48', isTaxInclusive: true }],
  ['in full when it was typed before tax', '12.3456', { price: '12,3456', isTaxInclusive: false }],
])('shows a stored price %s', (_description, price, expectedValues) => {
  const product = { ...buildProductFields({ price, taxPercent: '13', taxRateCode: '08' }), unitCost: '4' };

  expect(buildProductFormValues(product, undefined, { country: 'CR' }, formatters)).toMatchObject(
    expectedValues,
  );
});

test('accepts a fractional minimum for a weighed product', () => {
  expect(parseForm({ unit: 'kg', minimumQuantity: '2,5' }).data.minimumQuantity).toBe(2_500);
});

test.each([
  ['a fractional minimum for a counted product', { minimumQuantity: '2,5' }, 'minimumQuantity'],
  ['a CABYS code of 12 digits', { cabys: '244100000010' }, 'cabys'],
  ['a case of one unit', { caseSize: '1' }, 'caseSize'],
  ['a case barcode without a case size', { caseBarcode: '17441000000014' }, 'caseSize'],
  [
    'a case barcode equal to the unit barcode',
    { barcode: '744', caseBarcode: '744', caseSize: '6' },
    'caseBarcode',
  ],
  ['a negative price', { price: '-1' }, 'price'],
])('refuses %s', (_description, overrides, expectedField) => {
  expect(parseForm(overrides).error.issues).toMatchObject([{ path: [expectedField] }]);
});
