import {
  commandEnvelopeSchema,
  MAX_COMMANDS_PER_PUSH,
  pushEndpoint,
  type PushResponse,
} from '@carreta/domain/api/sync';
import { getRequiredValue } from '@carreta/domain/utils/collections';
import { getSyncState, updateSyncState } from '../database/syncState';
import type { LocalDatabase, OutboxEntry } from '../database/tables';
import type { Session } from '../session/session';

/** Keeps a request well below the server's body limit, and short enough for a weak signal. */
const MAX_BATCH_LENGTH = 1_000_000;

type BatchEntry = Pick<OutboxEntry, 'sequence' | 'commandId' | 'envelope'>;

/** Deferred commands are sent again to learn whether the server has applied them since. */
async function readBatch(database: LocalDatabase, afterSequence: number): Promise<BatchEntry[]> {
  const entries = await database
    .selectFrom('outbox')
    .select(['sequence', 'commandId', 'envelope'])
    .where('status', 'in', ['pending', 'deferred'])
    .where('sequence', '>', afterSequence)
    .orderBy('sequence')
    .limit(MAX_COMMANDS_PER_PUSH)
    .execute();

  const batch: BatchEntry[] = [];
  let batchLength = 0;
  for (const entry of entries) {
    batch.push(entry);
    batchLength += entry.envelope.length;
    if (batchLength >= MAX_BATCH_LENGTH) {
      break;
    }
  }
  return batch;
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
  for (const entry of batch) {
    const { status, reason } = getRequiredValue(outcomes, entry.commandId);
    await database
      .updateTable('outbox')
      .set({ status, reason, acknowledgedAt })
      .where('sequence', '=', entry.sequence)
      .execute();
  }
}

export async function pushCommands(session: Session, initialDeviceNumber: number): Promise<void> {
  const { database, api, runtime } = session;
  let deviceNumber = initialDeviceNumber;
  let batch = await readBatch(database, 0);
  while (batch.length > 0) {
    const { historyToken, clockOffsetMs } = await getSyncState(database);
    const response = await api.sendRequest(pushEndpoint, {
      deviceNumber,
      historyToken: historyToken ?? undefined,
      commands: batch.map((entry) => commandEnvelopeSchema.parse(JSON.parse(entry.envelope))),
    });
    const acknowledgedAt = new Date(runtime.getTime().getTime() + clockOffsetMs).toISOString();
    await database
      .transaction()
      .execute((transaction) => storeOutcomes(transaction, batch, response, acknowledgedAt));
    session.dataChanges.emit('sync');

    deviceNumber = response.deviceNumber;
    batch = await readBatch(database, Math.max(...batch.map((entry) => entry.sequence)));
  }
}
