import { expect, test } from 'vitest';
import { readValues } from './readValues';
import { createTextCell } from '../tables/sheet';

const COSTA_RICA = { country: 'CR', currency: 'CRC', defaultTaxPercent: '13' };

/** Returns the canonical value or the issue code of each text. */
function readColumn(field, texts, { company = COSTA_RICA, options = {} } = {}) {
  const rows = texts.map((text, rowNumber) => ({ rowNumber, cells: [createTextCell(text)] }));
  const { valueRows, cellIssues } = readValues(rows, [{ field }], { company, options });
  return [...valueRows, ...cellIssues]
    .sort((first, second) => first.rowNumber - second.rowNumber)
    .map((row) => row.code ?? row.values[field]);
}

test.for([
  ['price', '30.49', '30.49'],
  ['price', '30,49', '30.49'],
  ['price', '₡ 1,000.99', '1000.99'],
  ['price', '¢1.250.000', '1250000'],
  ['price', '442,4778761', '442.47788'],
  ['price', '1.250', 'ambiguous_number'],
  ['price', '$12', 'wrong_currency'],
  ['price', '12 a 15', 'invalid_number'],
  ['price', '1.5E+3', 'scientific_notation'],
  ['price', 'NaN', 'invalid_number'],
  ['price', '#¡REF!', 'formula_error'],
  ['unitCost', '₡ -', '0'],
  ['amount', '(500)', 'negative_number'],
  ['amount', '500-', 'negative_number'],
  ['amount', '1000,005', 'too_many_decimals'],
  ['creditDays', '30 días', '30'],
  ['creditDays', '400', 'out_of_range'],
  ['taxPercent', '13%', '13'],
  ['taxPercent', '0.13', '13'],
  ['taxPercent', '0,5', '0.5'],
  ['taxPercent', 'Exento', '0'],
  ['taxPercent', '0.13%', 'invalid_tax_rate'],
  ['barcode', '="096619663712"', '096619663712'],
  ['barcode', '7.441E+12', 'scientific_notation'],
  ['barcode', '96619663712', 'missing_leading_zero'],
  ['sku', '12E3', '12E3'],
  ['taxId', '01-1234-0567', '112340567'],
  ['unit', 'KILOS', 'kg'],
  ['name', 'CafÃ©', 'damaged_text'],
  ['dueDate', '03/04/2027', '2027-04-03'],
  ['dueDate', '3-4-27 0:00', '2027-04-03'],
  ['dueDate', '2027-04-03', '2027-04-03'],
  ['dueDate', '15 de setiembre de 2026', '2026-09-15'],
  ['dueDate', 'Apr 3, 2027', '2027-04-03'],
  ['dueDate', '46388', '2027-01-01'],
  ['dueDate', '31/02/2027', 'invalid_date'],
])('reads %s "%s" as %s', ([field, text, expected]) => {
  expect(readColumn(field, [text])).toEqual([expected]);
});

test('reads 1.250 as thousands beside a decimal comma', () => {
  expect(readColumn('price', ['1.250', '30,49'])).toEqual(['1250', '30.49']);
});

test('reads 1.250 as a fraction beside a decimal point', () => {
  expect(readColumn('price', ['1.250', '30.49'])).toEqual(['1.25', '30.49']);
});

test('refuses 1.250 in a column with both decimal marks', () => {
  expect(readColumn('price', ['1.250', '30.49', '2,5'])).toEqual(['ambiguous_number', '30.49', '2.5']);
});

test('applies the decimalMark option only to ambiguous values', () => {
  expect(readColumn('price', ['1.250', '30.49', '2,5'], { options: { decimalMark: 'comma' } })).toEqual([
    '1250',
    '30.49',
    '2.5',
  ]);
});

test('reads a column month first when one of its dates proves it', () => {
  expect(readColumn('dueDate', ['03/04/2027', '12/31/2026'])).toEqual(['2027-03-04', '2026-12-31']);
});

test('refuses an ambiguous date in a column with both orders', () => {
  expect(readColumn('dueDate', ['03/04/2027', '12/31/2026', '31/12/2026'])[0]).toBe('ambiguous_date');
});

test('refuses a tax fraction that is not a known rate', () => {
  const company = { country: 'ES', currency: 'EUR', defaultTaxPercent: '21' };

  expect(readColumn('taxPercent', ['0,21', '0,1'], { company })).toEqual(['21', 'ambiguous_tax_rate']);
});
