import { randomInt } from 'node:crypto';
import { ACCESS_CODE_LENGTH } from '@carreta/domain/api/auth';

/** Without the look-alikes 0 and O, and 1, I and L. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function createAccessCode(): string {
  return Array.from({ length: ACCESS_CODE_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join(
    '',
  );
}
