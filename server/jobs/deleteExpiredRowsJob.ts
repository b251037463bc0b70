import dayjs from 'dayjs';
import { z } from 'zod';
import { defineJob } from './jobQueue';
import { SESSION_IDLE_TIMEOUT_DAYS } from '../auth/authentication';

/** A phone that presents an older token merely resends its commands and takes a snapshot. */
const HISTORY_TOKEN_RETENTION_DAYS = 60;

export const deleteExpiredRowsJob = defineJob({
  name: 'delete_expired_rows',
  schedule: '10 9 * * *',
  payloadSchema: z.unknown(),
  async run({ database: { connection }, clock }) {
    const now = dayjs(clock.getTime());
    for (const table of ['importPages', 'invites', 'passwordResets', 'rateLimits'] as const) {
      await connection.deleteFrom(table).where('expiresAt', '<', now.toISOString()).execute();
    }
    await connection
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', now.subtract(SESSION_IDLE_TIMEOUT_DAYS, 'day').toISOString())
      .execute();
    await connection
      .deleteFrom('historyTokens')
      .where('createdAt', '<', now.subtract(HISTORY_TOKEN_RETENTION_DAYS, 'day').toISOString())
      .where('token', 'not in', connection.selectFrom('companyCounters').select('historyToken'))
      .execute();
  },
});
