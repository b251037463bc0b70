import { expect, test } from 'vitest';
import { parseDecimalInput } from './decimalInput';

test.each([
  ['30.49', '30.49'],
  ['30,49', '30.49'],
  [',5', '0.5'],
  ['12.', '12'],
  ['1.000,99', '1000.99'],
  ['1,000.99', '1000.99'],
  ['1 000,99', '1000.99'],
  ['30.000', '30000'],
  ['1.250.000', '1250000'],
])('reads the amount "%s" as %s', (text, expected) => {
  expect(parseDecimalInput(text, 2).value).toBe(expected);
});

test.each(['', 'abc', '-5', '1e3', '1.2.3', '12,34.5', '1 2'])('refuses "%s"', (text) => {
  expect(parseDecimalInput(text, 2).error).toBe('invalid_number');
});

test('refuses more decimals than the field holds', () => {
  expect(parseDecimalInput('0.125', 2).error).toBe('too_many_decimals');
});

test('reads three decimals of a weight as a fraction', () => {
  expect(parseDecimalInput('1,250', 3).value).toBe('1.25');
});

test('refuses a unit price that could be thousands or a fraction', () => {
  expect(parseDecimalInput('1.250', 5).error).toBe('ambiguous_number');
});
