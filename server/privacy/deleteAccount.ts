import type { Language } from '@carreta/domain/api/auth';
import type { AccountDeletion } from '@carreta/domain/api/privacy';
import { closeCompany } from './closeCompany';
import { verifyOwnPassword } from '../auth/accounts';
import type { Caller } from '../auth/authentication';
import { writeCompanyData, type CompanyTransaction } from '../database/companyTransaction';
import { HttpError } from '../http/errors';
import { buildDeletionMail } from '../mail/accountMails';
import { sendMailJob } from '../mail/sendMailJob';
import type { ServerContext } from '../serverContext';

const DELETED_USER_NAMES: Record<Language, string> = { es: 'Usuario eliminado', en: 'Deleted user' };

/** The user row stays, without name or email, because documents refer to it. */
async function anonymizeUser(
  { clock }: ServerContext,
  { connection, companyId, store }: CompanyTransaction,
  userId: string,
  language: Language,
): Promise<void> {
  await store.updateRow('users', userId, {
    name: DELETED_USER_NAMES[language],
    email: null,
    deactivatedAt: clock.getTime().toISOString(),
  });
  await connection.deleteFrom('accounts').where('userId', '=', userId).execute();
  await connection.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  await connection
    .deleteFrom('trackPoints')
    .where('companyId', '=', companyId)
    .where('sellerId', '=', userId)
    .execute();
  await connection
    .updateTable('devices')
    .set({ name: null })
    .where('companyId', '=', companyId)
    .where('userId', '=', userId)
    .execute();
}

export async function deleteAccount(
  context: ServerContext,
  caller: Caller,
  { password, closesCompany, language }: AccountDeletion,
): Promise<void> {
  const { userId, email } = await verifyOwnPassword(context.database.connection, caller.userId, password);

  await writeCompanyData(context, caller.companyId, async (transaction) => {
    const { connection, store } = transaction;
    const admins = await store
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'admin')
      .where('deactivatedAt', 'is', null)
      .execute();
    const isLastAdmin = admins.length === 1 && admins[0]?.id === userId;
    if (!isLastAdmin) {
      await anonymizeUser(context, transaction, userId, language);
    } else if (closesCompany && !caller.isRevoked) {
      await closeCompany(transaction);
    } else {
      throw new HttpError(
        409,
        'last_admin',
        'the last administrator must name another one or set closesCompany',
      );
    }
    // Other phones' sessions no longer give access. They remain so that those phones learn to erase their data.
    await connection.deleteFrom('sessions').where('tokenHash', '=', caller.tokenHash).execute();
    await context.jobQueue.enqueue(connection, sendMailJob, {
      to: email,
      ...buildDeletionMail(language, isLastAdmin),
    });
  });
}
