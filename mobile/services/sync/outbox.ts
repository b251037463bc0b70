import type { Instant } from '@carreta/domain/models/primitives';
import dayjs from 'dayjs';
import { updateSyncState } from '../database/syncState';
import type { LocalDatabase, OutboxEntry } from '../database/tables';
import type { Session } from '../session/session';

/** A server backup older than this cannot be brought up to date from the phones. */
const ACKNOWLEDGED_RETENTION_DAYS = 30;

export type UnsyncedChange = Omit<OutboxEntry, 'commandId' | 'envelope' | 'acknowledgedAt'> & { id: string };

/** The commands that the server has not applied: pending, deferred and rejected. */
export function listUnsyncedChanges({ database }: Session): Promise<UnsyncedChange[]> {
  return database
    .selectFrom('outbox')
    .select([
      'sequence',
      'commandId as id',
      'status',
      'reason',
      'subject',
      'number',
      'name',
      'amountCents',
      'occurredAt',
    ])
    .where('status', 'in', ['pending', 'deferred', 'rejected'])
    .orderBy('sequence')
    .execute();
}

export async function countCommands(database: LocalDatabase, status: OutboxEntry['status']): Promise<number> {
  const { count } = await database
    .selectFrom('outbox')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('status', '=', status)
    .executeTakeFirstOrThrow();
  return count;
}

export async function dismissRejectedChange(session: Session, sequence: number): Promise<void> {
  await session.database
    .deleteFrom('outbox')
    .where('sequence', '=', sequence)
    .where('status', '=', 'rejected')
    .execute();
  session.dataChanges.emit('sync');
}

/** After a server restore: queues every acknowledged command again and forgets the server's lost state. */
export function requeueAcknowledgedCommands(database: LocalDatabase): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('outbox')
      .set({ status: 'pending', reason: null, acknowledgedAt: null })
      .where('status', 'in', ['applied', 'flagged', 'deferred'])
      .execute();
    await updateSyncState(transaction, { historyToken: null, cursor: null });
  });
}

export async function deleteExpiredCommands(database: LocalDatabase, now: Instant): Promise<void> {
  await database
    .deleteFrom('outbox')
    .where('status', 'in', ['applied', 'flagged'])
    .where('acknowledgedAt', '<', dayjs(now).subtract(ACKNOWLEDGED_RETENTION_DAYS, 'day').toISOString())
    .execute();
}
