import {
  commandEnvelopeSchema,
  MAX_COMMANDS_PER_PUSH,
  pushEndpoint,
  type PushResponse,
} from '@carreta/domain/api/sync';
import { getItemAt, getRequiredValue, groupBy } from '@carreta/domain/utils/collections';
import { readLocalWrites } from './localWrites';
import { createPageRequest, type ReceivedPage } from './pageRequest';
import { getSyncState, updateSyncState } from '../database/syncState';
import type { LocalDatabase, OutboxEntry } from '../database/tables';
import type { Session } from '../session/session';

/** Keeps a request well below the server's body limit, and short enough for a weak signal. */
const MAX_BATCH_LENGTH = 1_000_000;

type BatchEntry = Pick<OutboxEntry, 'sequence' | 'commandId' | 'envelope'>;

interface Batch {
  entries: BatchEntry[];
  isLast: boolean;
}

/** Deferred commands are sent again to learn whether the server has applied them since. */
async function readBatch(database: LocalDatabase, afterSequence: number): Promise<Batch> {
  const unsentEntries = await database
    .selectFrom('outbox')
    .select(['sequence', 'commandId', 'envelope'])
    .where('status', 'in', ['pending', 'deferred'])
    .where('sequence', '>', afterSequence)
    .orderBy('sequence')
    .limit(MAX_COMMANDS_PER_PUSH + 1)
    .execute();

  const entries: BatchEntry[] = [];
  let batchLength = 0;
  for (const entry of unsentEntries.slice(0, MAX_COMMANDS_PER_PUSH)) {
    entries.push(entry);
    batchLength += entry.envelope.length;
    if (batchLength >= MAX_BATCH_LENGTH) {
      break;
    }
  }
  return { entries, isLast: entries.length === unsentEntries.length };
}

async function storeOutcomes(
  database: LocalDatabase,
  batch: BatchEntry[],
  response: PushResponse,
  acknowledgedAt: string,
): Promise<void> {
  const outcomes = new Map(response.outcomes.map((outcome) => [outcome.commandId, outcome]));
  await updateSyncState(database, {
    deviceNumber: response.deviceNumber,
    historyToken: response.historyToken,
  });
  const answeredEntries = batch.map(({ sequence, commandId }) => ({
    sequence,
    ...getRequiredValue(outcomes, commandId),
  }));
  for (const entries of groupBy(answeredEntries, ({ status, reason }) => `${status} ${reason}`).values()) {
    const { status, reason } = getItemAt(entries, 0);
    await database
      .updateTable('outbox')
      .set({ status, reason, acknowledgedAt })
      .where(
        'sequence',
        'in',
        entries.map((entry) => entry.sequence),
      )
      .execute();
  }
}

/** The last batch also requests the first page of the pull, which is returned. */
export async function pushCommands(
  session: Session,
  initialDeviceNumber: number,
): Promise<ReceivedPage | undefined> {
  const { database, api, runtime } = session;
  let deviceNumber = initialDeviceNumber;
  let firstPage: ReceivedPage | undefined;
  let batch = await readBatch(database, 0);
  while (batch.entries.length > 0) {
    const { entries, isLast } = batch;
    const state = await getSyncState(database);
    const pageRequest = isLast
      ? createPageRequest(session, state, await readLocalWrites(session))
      : undefined;
    const response = await api.sendRequest(pushEndpoint, {
      deviceNumber,
      historyToken: state.historyToken ?? undefined,
      commands: entries.map((entry) => commandEnvelopeSchema.parse(JSON.parse(entry.envelope))),
      pull: pageRequest?.input,
    });
    firstPage = response.page && pageRequest?.receivePage(response.page);
    const acknowledgedAt = new Date(runtime.getTime().getTime() + state.clockOffsetMs).toISOString();
    await database
      .transaction()
      .execute((transaction) => storeOutcomes(transaction, entries, response, acknowledgedAt));
    session.dataChanges.emit('sync_status');

    deviceNumber = response.deviceNumber;
    batch = await readBatch(database, Math.max(...entries.map((entry) => entry.sequence)));
  }
  return firstPage && { ...firstPage, deviceNumber };
}
