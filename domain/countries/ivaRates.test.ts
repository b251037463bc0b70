import { expect, test } from 'vitest';
import { getIvaRateId } from './ivaRates';

test.each([
  ['10', null, 'exempt'],
  ['10', '02', 'factory'],
  ['01', null, 'zeroWithCredit'],
  ['11', null, 'zeroWithoutCredit'],
])('maps rate code %s with factory code %s to %s', (taxRateCode, factoryTaxCode, expectedId) => {
  expect(getIvaRateId({ taxPercent: '0', taxRateCode, factoryTaxCode })).toBe(expectedId);
});

test('matches a rate without a code by its percentage', () => {
  expect(getIvaRateId({ taxPercent: '1.00', taxRateCode: null, factoryTaxCode: null })).toBe('reduced1');
});
