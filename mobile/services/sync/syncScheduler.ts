import { synchronizeSession } from './synchronizeSession';
import { createObservable, type Observable } from '../../utils/emitter';
import { ApiError, NetworkError } from '../http/apiClient';
import type { Session } from '../session/session';

const SYNC_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** The server's error codes that end the session. */
const ACCESS_FAILURES = ['unauthorized', 'access_revoked', 'company_closed'] as const;
export type AccessFailure = (typeof ACCESS_FAILURES)[number];

export type SyncFailure = AccessFailure | 'offline' | 'server_error' | 'storage_error';

export interface SyncActivity {
  isRunning: boolean;
  /** The downloaded fraction of the running sync. */
  progress: number;
  /** Why the latest finished sync failed. */
  failure: SyncFailure | null;
}

export interface SyncScheduler {
  activity: Observable<SyncActivity>;
  /** Resolves after a sync that started after this call. A failure is reported through activity. */
  requestSync(): Promise<void>;
  stop(): void;
}

/** Exponential backoff, with jitter so that phones do not retry together after an outage. */
export function calculateRetryDelay(failureCount: number, randomFraction: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + randomFraction)) / 2;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof NetworkError) {
    return 'offline';
  }
  if (error instanceof ApiError) {
    return ACCESS_FAILURES.find((code) => code === error.code) ?? 'server_error';
  }
  console.error('sync failed', error);
  return 'storage_error';
}

/** Syncs after each command and periodically, one sync at a time. */
export function createSyncScheduler(session: Session): SyncScheduler {
  const activity = createObservable<SyncActivity>({ isRunning: false, progress: 0, failure: null });
  let latestRun = Promise.resolve();
  let hasQueuedRun = false;
  let isStopped = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportProgress(progress: number): void {
    activity.setValue({ ...activity.getValue(), isRunning: true, progress });
  }

  function finishRun(failure: SyncFailure | null): void {
    failureCount = failure === null ? 0 : failureCount + 1;
    const delayMs = failure === null ? SYNC_INTERVAL_MS : calculateRetryDelay(failureCount, Math.random());
    timer = setTimeout(() => void requestSync(), delayMs);
    activity.setValue({ isRunning: false, progress: 0, failure });
  }

  async function runSync(): Promise<void> {
    hasQueuedRun = false;
    clearTimeout(timer);
    if (isStopped) {
      return;
    }
    reportProgress(0);
    const [result] = await Promise.allSettled([synchronizeSession(session, reportProgress)]);
    // After stop the database is closed, and the error that this causes means nothing.
    if (!isStopped) {
      finishRun(result.status === 'rejected' ? classifyFailure(result.reason) : null);
    }
  }

  function requestSync(): Promise<void> {
    if (!hasQueuedRun) {
      hasQueuedRun = true;
      latestRun = latestRun.then(runSync);
    }
    return latestRun;
  }

  const unsubscribe = session.dataChanges.subscribe((source) => {
    if (source === 'command') {
      void requestSync();
    }
  });

  return {
    activity,
    requestSync,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
