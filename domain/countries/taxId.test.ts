import { expect, test } from 'vitest';
import { isValidTaxId, normalizeTaxId } from './taxId';

test.each([
  ['physical', '1-0234-0567', true],
  ['physical', '012340567', false],
  ['legal', '3-101-a00001', true],
  ['legal', '310112345', false],
  ['dimex', '155812345678', true],
  ['nite', '31201', false],
])('judges the Costa Rican %s ID %s as valid: %s', (type, text, expected) => {
  expect(isValidTaxId('CR', type, normalizeTaxId(text))).toBe(expected);
});

test("does not apply Costa Rica's lengths in another country", () => {
  expect(isValidTaxId('MX', 'physical', 'GODE561231GR8')).toBe(true);
});
