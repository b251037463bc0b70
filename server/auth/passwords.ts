import type { PasswordChange, PasswordReset, PasswordResetRequest } from '@carreta/domain/api/passwords';
import dayjs from 'dayjs';
import { createAccessCode } from './accessCode';
import { hashNewPassword, MAX_ACCOUNTS_PER_EMAIL, verifyOwnPassword } from './accounts';
import type { Caller } from './authentication';
import { hashToken } from './sessions';
import type { Account } from '../database/tables';
import { HttpError } from '../http/errors';
import { buildPasswordResetMail } from '../mail/accountMails';
import { sendMailJob } from '../mail/sendMailJob';
import type { ServerContext } from '../serverContext';

const RESET_VALID_MINUTES = 30;
const MAX_RESET_ATTEMPTS = 5;

async function replacePassword(
  { database }: ServerContext,
  { userId, email }: Account,
  password: string,
  keptTokenHash = '',
): Promise<void> {
  const passwordHash = await hashNewPassword(database.connection, { email, password, userId });
  await database.connection.transaction().execute(async (connection) => {
    await connection.updateTable('accounts').set({ passwordHash }).where('userId', '=', userId).execute();
    await connection.deleteFrom('passwordResets').where('userId', '=', userId).execute();
    await connection
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('tokenHash', '!=', keptTokenHash)
      .execute();
  });
}

export async function changePassword(
  context: ServerContext,
  caller: Caller,
  change: PasswordChange,
): Promise<void> {
  const account = await verifyOwnPassword(context.database.connection, caller.userId, change.currentPassword);
  await replacePassword(context, account, change.newPassword, caller.tokenHash);
}

/** Mails one code for each of the email's accounts. */
export function requestPasswordReset(
  { database, jobQueue, clock }: ServerContext,
  { email, language }: PasswordResetRequest,
): Promise<void> {
  const expiresAt = dayjs(clock.getTime()).add(RESET_VALID_MINUTES, 'minute').toISOString();
  return database.connection.transaction().execute(async (connection) => {
    const accounts = await connection
      .selectFrom('accounts')
      .innerJoin('companies', 'companies.id', 'accounts.companyId')
      .select(['accounts.userId', 'companies.name as companyName'])
      .where('accounts.email', '=', email)
      .orderBy('accounts.createdAt')
      .limit(MAX_ACCOUNTS_PER_EMAIL)
      .execute();
    for (const { userId, companyName } of accounts) {
      const code = createAccessCode();
      const reset = { codeHash: hashToken(code), attemptCount: 0, expiresAt };
      await connection
        .insertInto('passwordResets')
        .values({ userId, ...reset })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(reset))
        .execute();
      await jobQueue.enqueue(connection, sendMailJob, {
        to: email,
        ...buildPasswordResetMail(language, companyName, code, RESET_VALID_MINUTES),
      });
    }
  });
}

export async function confirmPasswordReset(
  context: ServerContext,
  { email, code, password }: PasswordReset,
): Promise<Account> {
  const { connection } = context.database;
  const accounts = connection.selectFrom('accounts').where('email', '=', email);
  // Counting the attempt before comparing keeps parallel requests within the limit.
  const resets = await connection
    .updateTable('passwordResets')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('userId', 'in', accounts.select('userId'))
    .where('attemptCount', '<', MAX_RESET_ATTEMPTS)
    .where('expiresAt', '>', context.clock.getTime().toISOString())
    .returning(['userId', 'codeHash'])
    .execute();
  const reset = resets.find(({ codeHash }) => codeHash === hashToken(code));
  if (!reset) {
    throw new HttpError(403, 'invalid_code', 'code is wrong, expired or out of attempts');
  }
  const account = await accounts.selectAll().where('userId', '=', reset.userId).executeTakeFirstOrThrow();
  await replacePassword(context, account, password);
  return account;
}
