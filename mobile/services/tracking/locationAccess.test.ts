import { expect, test } from 'vitest';
import { classifyLocationAccess } from './locationAccess';

const FULL_ACCESS = {
  isServiceEnabled: true,
  isForegroundGranted: true,
  isBackgroundGranted: true,
  isPrecise: true,
  canAskAgain: true,
};

test.each([
  [{}, 'background'],
  [{ isBackgroundGranted: false }, 'foreground'],
  [{ isPrecise: false }, 'approximate'],
  [{ isForegroundGranted: false }, 'requestable'],
  [{ isForegroundGranted: false, canAskAgain: false }, 'denied'],
  [{ isForegroundGranted: false, isServiceEnabled: false }, 'disabled'],
])('classifies full access with %o as %s', (overrides, expected) => {
  expect(classifyLocationAccess({ ...FULL_ACCESS, ...overrides })).toBe(expected);
});
