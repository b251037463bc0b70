import { randomUUID } from 'node:crypto';
import { DEFAULT_MAX_DISCOUNT_PERCENT, type Role } from '@carreta/domain/models/user';
import type { CompanyTransaction } from '../database/companyTransaction';
import type { Account } from '../database/tables';
import type { ServerContext } from '../serverContext';

interface NewUser {
  /** Random by default. */
  userId?: string;
  name: string;
  email: string;
  role: Role;
  passwordHash: string;
}

export async function createUser(
  { clock }: ServerContext,
  { companyId, connection, store }: CompanyTransaction,
  { userId = randomUUID(), name, email, role, passwordHash }: NewUser,
): Promise<Account> {
  const account = {
    userId,
    companyId,
    email,
    passwordHash,
    createdAt: clock.getTime().toISOString(),
  };
  await connection.insertInto('accounts').values(account).execute();
  await store.insertRows('users', [
    {
      id: account.userId,
      name,
      email,
      role,
      maxDiscountPercent: DEFAULT_MAX_DISCOUNT_PERCENT,
      deactivatedAt: null,
      fieldTimestamps: '{}',
    },
  ]);
  return account;
}
