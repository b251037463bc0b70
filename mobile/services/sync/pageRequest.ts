import {
  pullEndpoint,
  type PullRequest,
  type PullResponse,
  type TableChanges,
} from '@carreta/domain/api/sync';
import { getRequiredValue } from '@carreta/domain/utils/collections';
import type { SyncState } from '../database/tables';
import type { Session } from '../session/session';

type PullState = Pick<SyncState, 'cursor' | 'historyToken' | 'deviceNumber' | 'clockOffsetMs'>;
type LocalWrites = ReadonlyMap<string, TableChanges>;

/** A page, and the state from which to request the next one. */
export type ReceivedPage = PullResponse & PullState;

interface PageRequest {
  input: Pick<PullRequest, 'since' | 'knownDigests'>;
  receivePage(page: PullResponse): ReceivedPage;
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

/** For a request that starts now, either as a pull or as part of a push. */
export function createPageRequest(
  { runtime }: Session,
  state: PullState,
  localWrites: LocalWrites,
): PageRequest {
  const startTime = runtime.getTime().getTime();
  return {
    input: {
      since: state.cursor ?? undefined,
      knownDigests: localWrites.size === 0 ? undefined : [...localWrites.keys()].join(),
    },
    receivePage(page) {
      const endTime = runtime.getTime().getTime();
      const omittedChanges = (page.omittedDigests ?? []).map((digest) =>
        getRequiredValue(localWrites, digest),
      );
      return {
        ...page,
        changes: [...page.changes, ...omittedChanges],
        deviceNumber: state.deviceNumber,
        clockOffsetMs: correctClockOffset(
          state.clockOffsetMs,
          Date.parse(page.serverTime),
          startTime,
          endTime,
        ),
      };
    },
  };
}

export async function requestPage(
  session: Session,
  state: PullState,
  localWrites: LocalWrites = new Map(),
): Promise<ReceivedPage> {
  const { input, receivePage } = createPageRequest(session, state, localWrites);
  const page = await session.api.sendRequest(pullEndpoint, {
    ...input,
    historyToken: state.historyToken ?? undefined,
    deviceNumber: state.deviceNumber ?? undefined,
  });
  return receivePage(page);
}
