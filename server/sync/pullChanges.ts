import type { PullRequest, PullResponse } from '@carreta/domain/api/sync';
import type { Reader } from '@carreta/domain/database/store';
import { getCompany } from '@carreta/domain/queries/company';
import { addDays, getBusinessDate } from '@carreta/domain/utils/dates';
import { getCallerScope } from './callerScope';
import { readChangePage } from './changePage';
import { formatCursor, parseCursor, type Cursor, type SnapshotWindow } from './cursor';
import { bindSessionToDevice, findDevice } from './devices';
import { getCompanyHistory, verifyHistoryToken } from './history';
import { omitKnownChanges } from './omitKnownChanges';
import type { SyncContext } from './syncContext';
import { createAccessRevokedError, type Caller } from '../auth/authentication';
import { createCompanyReader } from '../database/companyScope';
import type { Connection } from '../database/serverDatabase';

const SNAPSHOT_HISTORY_DAYS = 35;

async function createSnapshotWindow(
  reader: Reader,
  now: Date,
  startVersion: number,
): Promise<SnapshotWindow> {
  const { timeZone } = await getCompany(reader);
  return { startVersion, historyStartDate: addDays(getBusinessDate(now, timeZone), -SNAPSHOT_HISTORY_DAYS) };
}

async function readPage(
  { clock, encodeRows }: SyncContext,
  connection: Connection,
  caller: Caller,
  request: PullRequest,
): Promise<PullResponse> {
  const now = clock.getTime();
  const { version: companyVersion, historyToken } = await getCompanyHistory(connection, caller.companyId);
  if (request.historyToken !== historyToken) {
    await verifyHistoryToken(connection, caller.companyId, request.historyToken);
  }
  const serverState = { historyToken, serverTime: now.toISOString() };
  const requestCursor = request.since ? parseCursor(request.since) : null;
  if (requestCursor?.version === companyVersion) {
    const cursor = formatCursor({ ...requestCursor, window: null });
    return { ...serverState, cursor, changes: [], hasMore: false, progress: 1, snapshot: null };
  }

  const reader = createCompanyReader(connection, caller.companyId);
  const { token: scopeToken, filters } = await getCallerScope(reader, caller);
  const isSameScope = requestCursor?.scopeToken === scopeToken;
  const cursor: Cursor = isSameScope
    ? requestCursor
    : { version: 0, scopeToken, window: await createSnapshotWindow(reader, now, companyVersion) };

  const { changes, lastVersion } = await readChangePage(connection, encodeRows, caller, filters, cursor);
  const hasMore = lastVersion < companyVersion;
  const nextCursor = hasMore
    ? { ...cursor, version: lastVersion }
    : { scopeToken, version: companyVersion, window: null };
  return {
    ...serverState,
    changes,
    hasMore,
    cursor: formatCursor(nextCursor),
    progress: nextCursor.version / companyVersion,
    snapshot: isSameScope ? null : cursor.window,
  };
}

/** A user who signs in again on a known device gets a session that is not yet bound to it. */
async function verifyDevice(
  connection: Connection,
  caller: Caller,
  deviceNumber: number | undefined,
): Promise<void> {
  if (deviceNumber === undefined || deviceNumber === caller.deviceNumber) {
    return;
  }
  const device = await findDevice(connection, caller.companyId, deviceNumber);
  if (device?.userId !== caller.userId) {
    return;
  }
  await bindSessionToDevice(connection, caller, deviceNumber);
  if (device.revokedAt !== null) {
    throw createAccessRevokedError();
  }
}

export async function pullChanges(
  context: SyncContext,
  caller: Caller,
  request: PullRequest,
): Promise<PullResponse> {
  await verifyDevice(context.database.connection, caller, request.deviceNumber);
  const page = await context.database.readSnapshot((connection) =>
    readPage(context, connection, caller, request),
  );
  return request.knownDigests ? omitKnownChanges(page, request.knownDigests.split(',')) : page;
}
