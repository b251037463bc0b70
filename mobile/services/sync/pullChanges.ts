import { readLocalWrites } from './localWrites';
import { countCommands, deleteExpiredCommands } from './outbox';
import { requestPage, type ReceivedPage } from './pageRequest';
import { hasStagedChanges, importFirstSyncPage, publishChanges, stageChanges } from './publishChanges';
import { getSyncState, updateSyncState } from '../database/syncState';
import type { LocalDatabase } from '../database/tables';
import type { Session } from '../session/session';

/** A commit rewrites most index pages. Only in the first sync does no screen wait for a long transaction. */
const FIRST_SYNC_PAGES_PER_COMMIT = 25;
/** On a slower link each page is committed, so that a terminated app need not download it again. */
const NEXT_PAGE_TIMEOUT_MS = 1_000;

type ProgressListener = (fraction: number) => void;

/** Returns true when the page completed the pull and the local data now equals the server's. */
async function storePage(database: LocalDatabase, page: ReceivedPage): Promise<boolean> {
  if (page.snapshot) {
    await database.deleteFrom('stagedChanges').execute();
    await updateSyncState(database, { stagedHistoryStartDate: page.snapshot.historyStartDate });
  }
  const { cursor, historyToken, clockOffsetMs } = page;
  await updateSyncState(database, { cursor, historyToken, clockOffsetMs });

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

/** False also when the promise rejects. */
function resolvesWithin(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(false), timeoutMs);
    promise.then(
      () => resolve(true),
      () => resolve(false),
    );
  });
}

interface StoredPages {
  isComplete: boolean;
  /** The download of the first page that is not stored yet. */
  nextPage?: Promise<ReceivedPage>;
}

/** Stores firstPage and, up to maxPageCount, the following pages for as long as they arrive promptly. */
async function storePages(
  session: Session,
  transaction: LocalDatabase,
  firstPage: ReceivedPage,
  { maxPageCount, onProgress }: { maxPageCount: number; onProgress: ProgressListener },
): Promise<StoredPages> {
  let page = firstPage;
  for (let pageCount = 1; page.hasMore; pageCount++) {
    // The next page downloads while SQLite stores this one.
    const nextPage = requestPage(session, page);
    const [hasNextPage] = await Promise.all([
      resolvesWithin(nextPage, pageCount < maxPageCount ? NEXT_PAGE_TIMEOUT_MS : 0),
      storePage(transaction, page),
    ]);
    onProgress(page.progress);
    if (!hasNextPage || pageCount === maxPageCount) {
      return { isComplete: false, nextPage };
    }
    page = await nextPage;
  }

  onProgress(page.progress);
  const isComplete = await storePage(transaction, page);
  if (isComplete) {
    await deleteExpiredCommands(transaction, page.serverTime);
    await updateSyncState(transaction, { lastSyncedAt: page.serverTime });
  }
  return { isComplete };
}

/** Returns false when another push and pull are needed: a command was made meanwhile, or a snapshot is due. */
export async function pullChanges(
  session: Session,
  onProgress: ProgressListener,
  firstPage?: ReceivedPage,
): Promise<boolean> {
  const state = await getSyncState(session.database);
  const maxPageCount = state.historyStartDate === null ? FIRST_SYNC_PAGES_PER_COMMIT : 1;
  const commitPages = (startPage: ReceivedPage): Promise<StoredPages> =>
    session.database
      .transaction()
      .execute((transaction) => storePages(session, transaction, startPage, { maxPageCount, onProgress }));

  const page = firstPage ?? (await requestPage(session, state, await readLocalWrites(session)));
  const hasEarlierPages = state.historyStartDate === null || (await hasStagedChanges(session.database));
  const isIdle = page.changes.length === 0 && !page.hasMore && !hasEarlierPages;
  let stored = await commitPages(page);
  while (stored.nextPage) {
    stored = await commitPages(await stored.nextPage);
  }
  session.dataChanges.emit(isIdle ? 'sync_status' : 'sync');
  return stored.isComplete;
}
