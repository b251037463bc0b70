import { createHmac } from 'node:crypto';
import dayjs from 'dayjs';
import { HttpError } from './errors';
import type { ServerContext } from '../serverContext';

const WINDOW_MINUTES = 15;

/** Keys contain emails and IP addresses, which the table must not reveal. */
function hashKey({ encryptionKey }: ServerContext, key: string): string {
  return createHmac('sha256', encryptionKey).update(key).digest('base64url');
}

/** Counts an attempt in the database, so that the limit holds across instances. Throws 429 beyond maxCount. */
export async function countAttempt(context: ServerContext, key: string, maxCount: number): Promise<void> {
  const { connection } = context.database;
  const now = dayjs(context.clock.getTime());
  const keyHash = hashKey(context, key);
  await connection
    .deleteFrom('rateLimits')
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '<=', now.toISOString())
    .execute();
  const { attemptCount } = await connection
    .insertInto('rateLimits')
    .values({ keyHash, attemptCount: 1, expiresAt: now.add(WINDOW_MINUTES, 'minute').toISOString() })
    .onConflict((conflict) =>
      conflict
        .column('keyHash')
        .doUpdateSet((eb) => ({ attemptCount: eb('rateLimits.attemptCount', '+', 1) })),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  if (attemptCount > maxCount) {
    throw new HttpError(429, 'rate_limited', `more than ${maxCount} attempts in ${WINDOW_MINUTES} minutes`);
  }
}

export async function refundAttempt(context: ServerContext, key: string): Promise<void> {
  await context.database.connection
    .updateTable('rateLimits')
    .set((eb) => ({ attemptCount: eb('attemptCount', '-', 1) }))
    .where('keyHash', '=', hashKey(context, key))
    .execute();
}
