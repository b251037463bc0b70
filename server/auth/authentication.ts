import type { Endpoint } from '@carreta/domain/api/endpoint';
import type { Role } from '@carreta/domain/models/user';
import dayjs from 'dayjs';
import { hashToken } from './sessions';
import { HttpError } from '../http/errors';
import type { ServerContext } from '../serverContext';

export const SESSION_IDLE_TIMEOUT_DAYS = 60;
/** lastUsedAt is written at most this often, so that most requests only read. */
const LAST_USE_RESOLUTION_MINUTES = 10;

/** The authenticated sender of a request. Its companyId scopes every query. */
export interface Caller {
  tokenHash: string;
  userId: string;
  companyId: string;
  role: Role;
  deviceNumber: number | null;
  /** The user is deactivated or the session's device is revoked. */
  isRevoked: boolean;
}

async function findCaller({ database, clock }: ServerContext, token: string): Promise<Caller | null> {
  const now = dayjs(clock.getTime());
  const tokenHash = hashToken(token);
  const session = await database.connection
    .selectFrom('sessions')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'sessions.userId').onRef('users.companyId', '=', 'sessions.companyId'),
    )
    .leftJoin('devices', (join) =>
      join
        .onRef('devices.companyId', '=', 'sessions.companyId')
        .onRef('devices.deviceNumber', '=', 'sessions.deviceNumber'),
    )
    .select([
      'sessions.userId',
      'sessions.companyId',
      'sessions.deviceNumber',
      'lastUsedAt',
      'role',
      'deactivatedAt',
      'revokedAt',
    ])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!session || now.diff(session.lastUsedAt, 'day') >= SESSION_IDLE_TIMEOUT_DAYS) {
    return null;
  }

  const { role, lastUsedAt, deactivatedAt, revokedAt, ...identity } = session;
  if (role === null) {
    throw new HttpError(410, 'company_closed', 'the company was closed and its data deleted');
  }
  if (now.diff(lastUsedAt, 'minute') >= LAST_USE_RESOLUTION_MINUTES) {
    await database.connection
      .updateTable('sessions')
      .set({ lastUsedAt: now.toISOString() })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { ...identity, role, tokenHash, isRevoked: deactivatedAt !== null || revokedAt !== null };
}

export function createAccessRevokedError(): HttpError {
  return new HttpError(403, 'access_revoked', 'the user is deactivated or the device is revoked');
}

export async function authenticateRequest(
  context: ServerContext,
  authorizationHeader: string | undefined,
  access: Endpoint['access'],
): Promise<Caller> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  const caller = token === undefined ? null : await findCaller(context, token);
  if (!caller) {
    throw new HttpError(401, 'unauthorized', 'the bearer token is missing, unknown or expired');
  }
  if (caller.isRevoked && access !== 'session') {
    throw createAccessRevokedError();
  }
  if (access === 'admin' && caller.role !== 'admin') {
    throw new HttpError(403, 'forbidden', `role "${caller.role}" may not call this route`);
  }
  return caller;
}
