import { expect, test } from 'vitest';
import { groupDigits } from './groupDigits';

test('groups the digits before the decimal mark', () => {
  expect(groupDigits('1250000,5')).toBe('1\u00a0250\u00a0000,5');
});

test('leaves separators that the user typed', () => {
  expect(groupDigits('30.000')).toBe('30.000');
});
