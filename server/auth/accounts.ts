import { hash, verify } from '@node-rs/argon2';
import type { Connection } from '../database/serverDatabase';
import type { Account } from '../database/tables';
import { HttpError } from '../http/errors';

/** Bounds the hashing that one request can cause. The oldest accounts count, so new ones cannot displace them. */
const MAX_ACCOUNTS_PER_EMAIL = 10;

/** Argon2id with the library's defaults: 19 MiB of memory and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export async function findAccount(
  connection: Connection,
  email: string,
  password: string,
): Promise<Account | null> {
  const accounts = await connection
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email)
    .orderBy('createdAt')
    .limit(MAX_ACCOUNTS_PER_EMAIL)
    .execute();
  if (accounts.length === 0) {
    // An unknown email takes as long as a wrong password.
    await hashPassword(password);
  }
  for (const account of accounts) {
    if (await verify(account.passwordHash, password)) {
      return account;
    }
  }
  return null;
}

/**
 * Hashes the password of a new account. Only an email and password that already sign in are refused,
 * so the response tells nobody else that the email has an account.
 */
export async function hashNewAccountPassword(
  connection: Connection,
  email: string,
  password: string,
): Promise<string> {
  if (await findAccount(connection, email, password)) {
    throw new HttpError(409, 'account_exists', 'email and password already identify an account');
  }
  return hashPassword(password);
}
