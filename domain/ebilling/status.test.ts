import { expect, test } from 'vitest';
import { findCertificateWarning, isOverdue } from './status';

const TUESDAY = '2027-01-12T15:00:00.000Z';
const FRIDAY = '2027-01-15T15:00:00.000Z';

test.each([
  ['queued', TUESDAY, '2027-01-13T14:59:00Z', false],
  ['queued', TUESDAY, '2027-01-13T15:01:00Z', true],
  ['queued', FRIDAY, '2027-01-18T14:59:00Z', false],
  ['queued', FRIDAY, '2027-01-18T15:01:00Z', true],
  ['sent', TUESDAY, '2027-01-18T15:01:00Z', false],
] as const)('a %s document of %s is overdue at %s: %s', (status, issuedAt, now, expected) => {
  expect(isOverdue({ status, issuedAt }, new Date(now))).toBe(expected);
});

test.each([
  ['2027-02-12T15:00:00.000Z', null],
  ['2027-02-11T15:00:00.000Z', { remainingDays: 30 }],
  ['2027-01-01T15:00:00.000Z', { remainingDays: 0 }],
])('a certificate that expires at %s has the warning %o', (expiresAt, expected) => {
  expect(findCertificateWarning(expiresAt, new Date(TUESDAY))).toEqual(expected);
});
