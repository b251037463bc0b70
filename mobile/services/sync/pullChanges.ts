import { pullEndpoint, type PullResponse } from '@carreta/domain/api/sync';
import { countCommands, deleteExpiredCommands } from './outbox';
import { publishChanges, stageChanges } from './publishChanges';
import { getSyncState, updateSyncState } from '../database/syncState';
import type { LocalDatabase } from '../database/tables';
import type { Session } from '../session/session';

/** Returns true when the page completed the pull and the local data now equals the server's. */
async function storePage(database: LocalDatabase, page: PullResponse): Promise<boolean> {
  if (page.snapshot) {
    await database.deleteFrom('stagedChanges').execute();
    await updateSyncState(database, { stagedHistoryStartDate: page.snapshot.historyStartDate });
  }
  await updateSyncState(database, { cursor: page.cursor, historyToken: page.historyToken });

  // Server rows would overwrite the effects of a command that the server has not seen.
  if (page.hasMore || (await countCommands(database, 'pending')) > 0) {
    await stageChanges(database, page.changes);
    return false;
  }
  await publishChanges(database, page.changes);
  if (await database.selectFrom('unconfirmedRows').select('id').limit(1).executeTakeFirst()) {
    // The server rejected a command or applied it to other rows, which only a snapshot can undo here.
    await updateSyncState(database, { cursor: null });
    return false;
  }
  await deleteExpiredCommands(database, page.serverTime);
  await updateSyncState(database, { lastSyncedAt: page.serverTime });
  return true;
}

/**
 * The server read its clock between the request's start and end. An offset that agrees with that is kept,
 * so that network delay does not move the corrected time back and forth.
 */
function correctClockOffset(
  offsetMs: number,
  serverTime: number,
  startTime: number,
  endTime: number,
): number {
  return Math.min(Math.max(offsetMs, serverTime - endTime), serverTime - startTime);
}

/** Returns false when another push and pull are needed: a command was made meanwhile, or a snapshot is due. */
export async function pullChanges(
  session: Session,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  const { database, api, runtime } = session;
  let page: PullResponse;
  let isComplete: boolean;
  do {
    const state = await getSyncState(database);
    const startTime = runtime.getTime().getTime();
    page = await api.sendRequest(pullEndpoint, {
      since: state.cursor ?? undefined,
      historyToken: state.historyToken ?? undefined,
      deviceNumber: state.deviceNumber ?? undefined,
    });
    const clockOffsetMs = correctClockOffset(
      state.clockOffsetMs,
      Date.parse(page.serverTime),
      startTime,
      runtime.getTime().getTime(),
    );
    onProgress(page.progress);
    isComplete = await database.transaction().execute(async (transaction) => {
      await updateSyncState(transaction, { clockOffsetMs });
      return storePage(transaction, page);
    });
  } while (page.hasMore);

  session.dataChanges.emit('sync');
  return isComplete;
}
