import { createHmac, randomUUID } from 'node:crypto';
import type { Invite, InviteRedemption, NewInvite } from '@carreta/domain/api/team';
import type { Reader } from '@carreta/domain/database/store';
import { getCompany } from '@carreta/domain/queries/company';
import dayjs from 'dayjs';
import { createAccessCode } from '../auth/accessCode';
import { hashNewPassword } from '../auth/accounts';
import { createUser } from '../auth/createUser';
import { lockCompany, writeCompanyData } from '../database/companyTransaction';
import type { Account } from '../database/tables';
import { HttpError } from '../http/errors';
import { buildInviteMail } from '../mail/accountMails';
import { sendMailJob } from '../mail/sendMailJob';
import type { ServerContext } from '../serverContext';

const INVITE_VALID_DAYS = 7;

export function listInvites({ database, clock }: ServerContext, companyId: string): Promise<Invite[]> {
  return database.connection
    .selectFrom('invites')
    .select(['id', 'email', 'role', 'code', 'expiresAt'])
    .where('companyId', '=', companyId)
    .where('expiresAt', '>', clock.getTime().toISOString())
    .orderBy('expiresAt', 'desc')
    .execute();
}

export function createInvite(
  context: ServerContext,
  companyId: string,
  { email, role, language }: NewInvite,
): Promise<Invite> {
  const expiresAt = dayjs(context.clock.getTime()).add(INVITE_VALID_DAYS, 'day').toISOString();
  const invite = { id: randomUUID(), email, role, code: createAccessCode(), expiresAt };
  return writeCompanyData(context, companyId, async ({ connection, store }) => {
    if (await store.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) {
      throw new HttpError(409, 'already_member', 'email belongs to a user of this company');
    }
    await connection
      .insertInto('invites')
      .values({ ...invite, companyId })
      .onConflict((conflict) => conflict.columns(['email', 'companyId']).doUpdateSet(invite))
      .execute();
    const { name } = await getCompany(store);
    await context.jobQueue.enqueue(connection, sendMailJob, {
      to: email,
      ...buildInviteMail(language, name, invite.code, INVITE_VALID_DAYS),
    });
    return invite;
  });
}

export async function revokeInvite(
  { database }: ServerContext,
  companyId: string,
  id: string,
): Promise<void> {
  await database.connection
    .deleteFrom('invites')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
}

/**
 * A restore loses the users who joined after the backup. With their former id their phone opens its database
 * again, and the commands that name them apply. The server does not store the secret.
 */
async function deriveUserId(
  reader: Reader,
  { email, installationSecret }: InviteRedemption,
): Promise<string | undefined> {
  if (installationSecret === undefined) {
    return undefined;
  }
  const { id: companyId } = await getCompany(reader);
  const userId = createHmac('sha256', installationSecret)
    .update(`${companyId} ${email}`)
    .digest('hex')
    .slice(0, 32);
  // A deleted account keeps its id.
  return (await reader.findRow('users', userId)) ? undefined : userId;
}

/** A refused redemption rolls back, so the invite stays usable. */
export function redeemInvite(context: ServerContext, redemption: InviteRedemption): Promise<Account> {
  const { code, email, name, password } = redemption;
  return context.database.connection.transaction().execute(async (connection) => {
    const invite = await connection
      .deleteFrom('invites')
      .where('email', '=', email)
      .where('code', '=', code)
      .where('expiresAt', '>', context.clock.getTime().toISOString())
      .returning(['companyId', 'role'])
      .executeTakeFirst();
    if (!invite) {
      throw new HttpError(403, 'invalid_code', 'code and email match no open invite');
    }
    const passwordHash = await hashNewPassword(connection, { email, password });
    return lockCompany(context, { connection, companyId: invite.companyId }, async (transaction) => {
      const userId = await deriveUserId(transaction.store, redemption);
      return createUser(context, transaction, { userId, name, email, role: invite.role, passwordHash });
    });
  });
}
