import type { Connection } from '../database/serverDatabase';
import { HttpError } from '../http/errors';

export function getCompanyHistory(
  connection: Connection,
  companyId: string,
): Promise<{ version: number; historyToken: string }> {
  return connection
    .selectFrom('companyCounters')
    .select(['version', 'historyToken'])
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
}

/** Answers 409 when the phone has seen a state that this database never had, as after a restore. */
export async function verifyHistoryToken(
  connection: Connection,
  companyId: string,
  token: string | undefined,
): Promise<void> {
  if (token === undefined) {
    return;
  }
  const knownToken = await connection
    .selectFrom('historyTokens')
    .select('token')
    .where('companyId', '=', companyId)
    .where('token', '=', token)
    .executeTakeFirst();
  if (!knownToken) {
    throw new HttpError(
      409,
      'history_mismatch',
      `historyToken "${token}" is unknown; resend acknowledged commands`,
    );
  }
}
