import type { AccessChange } from '@carreta/domain/api/team';
import type { Reader } from '@carreta/domain/database/store';
import { writeCompanyData } from '../database/companyTransaction';
import { HttpError } from '../http/errors';
import type { ServerContext } from '../serverContext';

/** Call it after a change, inside the same transaction, which the error rolls back. */
async function requireActiveAdmin(reader: Reader): Promise<void> {
  const admin = await reader
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('deactivatedAt', 'is', null)
    .executeTakeFirst();
  if (!admin) {
    throw new HttpError(409, 'last_admin', 'a company must keep one active administrator');
  }
}

export function changeAccess(
  context: ServerContext,
  companyId: string,
  { userId, role, isActive }: AccessChange,
): Promise<void> {
  return writeCompanyData(context, companyId, async ({ store }) => {
    const user = await store.findRow('users', userId);
    // A user without an email has deleted their account.
    if (!user?.email) {
      throw new HttpError(404, 'not_found', `no user has id "${userId}"`);
    }
    const staysActive = isActive ?? user.deactivatedAt === null;
    const deactivatedAt = staysActive ? null : (user.deactivatedAt ?? context.clock.getTime().toISOString());
    await store.updateRow('users', userId, { role, deactivatedAt });
    await requireActiveAdmin(store);
  });
}
