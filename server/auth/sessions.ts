import { createHash, randomBytes } from 'node:crypto';
import type { Credentials } from '@carreta/domain/api/auth';
import type { Account } from '../database/tables';
import type { ServerContext } from '../serverContext';

/** A token has 256 random bits, so a fast hash protects it at rest. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function createSession(
  { database, clock }: ServerContext,
  account: Pick<Account, 'userId' | 'companyId' | 'email'>,
): Promise<Credentials> {
  const { userId, companyId, email } = account;
  const token = randomBytes(32).toString('base64url');
  await database.connection
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, companyId, lastUsedAt: clock.getTime().toISOString() })
    .execute();
  return { token, userId, email };
}

export async function deleteSession({ database }: ServerContext, tokenHash: string): Promise<void> {
  await database.connection.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
