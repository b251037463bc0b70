import type { PullResponse } from '@carreta/domain/api/sync';
import { readLocalWrites } from './localWrites';
import { countCommands, deleteExpiredCommands } from './outbox';
import { requestPage, type ReceivedPage } from './pageRequest';
import { importFirstSyncPage, publishChanges, stageChanges } from './publishChanges';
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

  if ((await getSyncState(database)).historyStartDate === null) {
    await importFirstSyncPage(database, page);
    return !page.hasMore;
  }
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
  return true;
}

function commitPage({ database }: Session, page: ReceivedPage): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    await updateSyncState(transaction, { clockOffsetMs: page.clockOffsetMs });
    const isComplete = await storePage(transaction, page);
    if (isComplete) {
      await deleteExpiredCommands(transaction, page.serverTime);
      await updateSyncState(transaction, { lastSyncedAt: page.serverTime });
    }
    return isComplete;
  });
}

/** Returns false when another push and pull are needed: a command was made meanwhile, or a snapshot is due. */
export async function pullChanges(
  session: Session,
  onProgress: (fraction: number) => void,
  firstPage?: ReceivedPage,
): Promise<boolean> {
  let page =
    firstPage ??
    (await requestPage(session, await getSyncState(session.database), await readLocalWrites(session)));
  onProgress(page.progress);
  while (page.hasMore) {
    // The next page downloads while SQLite stores this one.
    [page] = await Promise.all([requestPage(session, page), commitPage(session, page)]);
    onProgress(page.progress);
  }
  const isComplete = await commitPage(session, page);
  session.dataChanges.emit('sync');
  return isComplete;
}
