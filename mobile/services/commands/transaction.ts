import type { CommandEnvelope } from '@carreta/domain/api/sync';
import type { Command } from '@carreta/domain/commands/command';
import { createCachingStore } from '@carreta/domain/database/cachingStore';
import { ROWS_PER_STATEMENT, type Reader, type Store } from '@carreta/domain/database/store';
import type { Company } from '@carreta/domain/models/company';
import type { BusinessDate, Instant } from '@carreta/domain/models/primitives';
import type { User } from '@carreta/domain/models/user';
import { getCompany } from '@carreta/domain/queries/company';
import { splitIntoChunks } from '@carreta/domain/utils/collections';
import { getBusinessDate } from '@carreta/domain/utils/dates';
import { incrementCounter } from './counters';
import { trackWrites } from './trackWrites';
import { createLocalStore } from '../database/localDatabase';
import { getSyncState } from '../database/syncState';
import type { ChangeSummary, LocalDatabase, UnconfirmedRow } from '../database/tables';
import type { Session } from '../session/session';

/**
 * One user action's SQLite transaction. Inside it, query through its reader and database:
 * the session's would wait for the transaction to end.
 */
export interface Transaction {
  database: LocalDatabase;
  reader: Reader;
  /** Only submitCommand writes through it, because any other write would not reach the server. */
  store: Store;
  user: User;
  company: Company;
  deviceNumber: number;
  /** Device time corrected by the last known offset from the server's clock. */
  occurredAt: Instant;
  businessDate: BusinessDate;
  createId(): string;
}

export async function runTransaction<Value>(
  session: Session,
  run: (transaction: Transaction) => Promise<Value>,
): Promise<Value> {
  const value = await session.database.transaction().execute(async (database) => {
    const { deviceNumber, historyStartDate, clockOffsetMs } = await getSyncState(database);
    if (deviceNumber === null || historyStartDate === null) {
      throw new Error('syncState.historyStartDate is null: commands need a completed first sync');
    }
    const store = createCachingStore(createLocalStore(database));
    const company = await getCompany(store);
    const time = new Date(session.runtime.getTime().getTime() + clockOffsetMs);
    return run({
      database,
      reader: store,
      store,
      user: await store.getRow('users', session.userId),
      company,
      deviceNumber,
      occurredAt: time.toISOString(),
      businessDate: getBusinessDate(time, company.timeZone),
      createId: () => session.runtime.createId(),
    });
  });
  session.dataChanges.emit('command');
  return value;
}

/** Only the server creates review items, because it alone sees every phone's commands. */
function ignoreFlag(): void {}

/** Applies a command to the local data and appends it to the outbox. */
export async function submitCommand<Payload>(
  transaction: Transaction,
  command: Command<Payload>,
  payload: NoInfer<Payload>,
  summary: ChangeSummary,
): Promise<void> {
  const { database, user, deviceNumber, occurredAt, businessDate } = transaction;
  const commandId = transaction.createId();
  const writtenRows: UnconfirmedRow[] = [];
  const store = trackWrites(transaction.store, writtenRows);
  await command.execute(
    {
      side: 'phone',
      store,
      user,
      commandId,
      occurredAt,
      businessDate,
      editedAt: occurredAt,
      flagForReview: ignoreFlag,
    },
    payload,
  );
  for (const rows of splitIntoChunks(writtenRows, ROWS_PER_STATEMENT)) {
    await database.insertInto('unconfirmedRows').values(rows).execute();
  }

  const sequence = await incrementCounter(database, 'command');
  const envelope: CommandEnvelope = {
    commandId,
    deviceNumber,
    sequence,
    type: command.type,
    occurredAt,
    businessDate,
    payload,
  };
  await database
    .insertInto('outbox')
    .values({
      ...summary,
      sequence,
      commandId,
      envelope: JSON.stringify(envelope),
      status: 'pending',
      occurredAt,
    })
    .execute();
}
