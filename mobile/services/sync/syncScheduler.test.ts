import { expect, test } from 'vitest';
import { calculateRetryDelay } from './syncScheduler';

test('doubles the retry delay with each failure', () => {
  expect([1, 2, 3].map((failureCount) => calculateRetryDelay(failureCount, 1))).toEqual([
    2_000, 4_000, 8_000,
  ]);
});

test('caps the retry delay at five minutes', () => {
  expect(calculateRetryDelay(40, 1)).toBe(300_000);
});

test('shortens the retry delay by up to half at random', () => {
  expect(calculateRetryDelay(3, 0)).toBe(4_000);
});
