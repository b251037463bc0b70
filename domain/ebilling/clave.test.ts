import { expect, test } from 'vitest';
import { buildClave, getConsecutivo } from './clave';

const PARTS = {
  issuedAt: '2027-01-12T15:00:00.000Z',
  issuerTaxId: '3101123456',
  terminalNumber: 3,
  type: 'ticket',
  sequence: 503,
  isOnline: true,
  securityCode: '1234567',
} as const;

test('builds the 50 characters of a clave', () => {
  expect(buildClave(PARTS)).toBe('50612012700310112345600100003040000000503101234567');
});

test('dates an evening sale by the day in Costa Rica', () => {
  expect(buildClave({ ...PARTS, issuedAt: '2027-02-01T00:30:00.000Z' }).slice(3, 9)).toBe('310127');
});

test('marks an offline sale with situation 3', () => {
  expect(buildClave({ ...PARTS, isOnline: false }).charAt(41)).toBe('3');
});

test('reads the consecutivo from a clave', () => {
  expect(getConsecutivo(buildClave(PARTS))).toBe('00100003040000000503');
});
