import { hash, verify } from '@node-rs/argon2';
import type { Connection } from '../database/serverDatabase';
import type { Account } from '../database/tables';
import { HttpError } from '../http/errors';

/** Bounds the hashing that one request can cause. The oldest accounts count, so new ones cannot displace them. */
export const MAX_ACCOUNTS_PER_EMAIL = 10;

/** Argon2id with the library's defaults: 19 MiB of memory and two passes. */
function hashPassword(password: string): Promise<string> {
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

/** Confirms a sensitive action of a signed-in user. */
export async function verifyOwnPassword(
  connection: Connection,
  userId: string,
  password: string,
): Promise<Account> {
  const account = await connection
    .selectFrom('accounts')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (!(await verify(account.passwordHash, password))) {
    throw new HttpError(403, 'wrong_password', 'password does not match the account');
  }
  return account;
}

/**
 * Hashes the password of a new account, or the new password of userId's. Only an email and password that
 * already open another account are refused, so the response tells nobody else that the email has one.
 */
export async function hashNewPassword(
  connection: Connection,
  { email, password, userId }: { email: string; password: string; userId?: string },
): Promise<string> {
  const account = await findAccount(connection, email, password);
  if (account && account.userId !== userId) {
    throw new HttpError(409, 'account_exists', 'email and password already identify an account');
  }
  return hashPassword(password);
}
