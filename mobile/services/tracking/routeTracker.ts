import type { RouteRun } from '@carreta/domain/models/routeRun';
import type { TrackingState, TrackPoint } from '@carreta/domain/models/tracking';
import { isRunTrackedAt, selectTrackPoints } from '@carreta/domain/rules/tracking';
import { isTrackingMode, type LocationAccess } from './locationAccess';
import { findLastPoint, queuePoints, queueTrackingState } from './trackDatabase';
import { hasTrackingConsent } from './trackingConsent';
import { createObservable, type Observable } from '../../utils/emitter';
import { getSyncState } from '../database/syncState';
import type { LocationFix, LocationService } from '../device/locationService';
import { findOpenRouteRun } from '../queries/documentOrigin';
import { findProfile } from '../session/profile';
import type { Session } from '../session/session';
import type { SyncScheduler } from '../sync/syncScheduler';

const UPLOAD_INTERVAL_MS = 60_000;

/** "idle" means that no route is in progress, and "failed" that the OS refused to start location updates. */
export type TrackingStatus = LocationAccess | 'idle' | 'no_consent' | 'failed';

export function getTrackingState(status: TrackingStatus): TrackingState {
  return isTrackingMode(status) ? status : 'off';
}

export interface RouteTracker {
  status: Observable<TrackingStatus>;
  /** Null while nothing is recorded. */
  lastPoint: Observable<TrackPoint | null>;
  /** Reads the run and the permission again, and registers the location updates anew. */
  restartUpdates(): Promise<void>;
  /** Resolves when the fixes are stored and, once a minute, uploaded. */
  recordFixes(fixes: readonly LocationFix[]): Promise<void>;
  stop(): Promise<void>;
}

interface TrackedRun extends RouteRun {
  timeZone: string;
  clockOffsetMs: number;
}

async function findTrackedRun(session: Session): Promise<TrackedRun | null> {
  const run = await findOpenRouteRun(session.reader, session.userId);
  const profile = run && (await findProfile(session));
  if (!run || run.businessDate !== profile?.today) {
    return null;
  }
  const { clockOffsetMs } = await getSyncState(session.database);
  return { ...run, timeZone: profile.company.timeZone, clockOffsetMs };
}

function convertFixesToPoints(fixes: readonly LocationFix[], run: TrackedRun): TrackPoint[] {
  return fixes
    .map(({ timestampMs, ...fix }) => ({
      ...fix,
      recordedAt: new Date(timestampMs + run.clockOffsetMs).toISOString(),
    }))
    .filter((point) => isRunTrackedAt(run, point.recordedAt, run.timeZone));
}

/** Keeps location updates running exactly while the user has a route in progress. It needs no React tree. */
export function createRouteTracker(
  session: Session,
  syncScheduler: SyncScheduler,
  location: LocationService,
): RouteTracker {
  const status = createObservable<TrackingStatus>('idle');
  const lastPoint = createObservable<TrackPoint | null>(null);
  let recordedRun: TrackedRun | null = null;
  let lastUploadTimeMs = 0;
  let isStopped = false;
  let latestTask = Promise.resolve();

  /** Runs tasks one at a time. A failure is only logged, because tracking must never interrupt selling. */
  function enqueueTask(task: () => Promise<void>): Promise<void> {
    if (!isStopped) {
      latestTask = latestTask.then(task).catch((error: unknown) => console.error('tracking failed', error));
    }
    return latestTask;
  }

  async function applyStatus(requestedStatus: TrackingStatus): Promise<TrackingStatus> {
    if (!isTrackingMode(requestedStatus)) {
      await location.stopUpdates();
      return requestedStatus;
    }
    try {
      await location.startUpdates(requestedStatus, recordFixes);
      return requestedStatus;
    } catch (error) {
      console.warn(`location updates did not start in mode "${requestedStatus}"`, error);
      return 'failed';
    }
  }

  async function getPermittedStatus(): Promise<TrackingStatus> {
    return (await hasTrackingConsent(session)) ? location.getAccess() : 'no_consent';
  }

  async function updateStatus({ isRestart }: { isRestart: boolean }): Promise<void> {
    recordedRun = null;
    const run = await findTrackedRun(session);
    const requestedStatus = run ? await getPermittedStatus() : 'idle';
    const isUnchanged = requestedStatus === status.getValue() && !isRestart;
    const newStatus = isUnchanged ? requestedStatus : await applyStatus(requestedStatus);
    const trackingState = getTrackingState(newStatus);
    recordedRun = trackingState === 'off' ? null : run;
    status.setValue(newStatus);
    lastPoint.setValue(recordedRun && (await findLastPoint(session.trackDatabase, recordedRun.id)));
    if (run && (await queueTrackingState(session.trackDatabase, run.id, trackingState))) {
      void syncScheduler.requestSync();
    }
  }

  async function storeFixes(fixes: readonly LocationFix[]): Promise<void> {
    if (!recordedRun) {
      return;
    }
    const points = selectTrackPoints(convertFixesToPoints(fixes, recordedRun), lastPoint.getValue());
    const newestPoint = points.at(-1);
    if (newestPoint) {
      await queuePoints(session.trackDatabase, recordedRun.id, points);
      lastPoint.setValue(newestPoint);
    }
  }

  async function recordFixes(fixes: readonly LocationFix[]): Promise<void> {
    await enqueueTask(() => storeFixes(fixes));
    // The scheduler's timer does not fire reliably with the screen off, so the fixes drive the upload.
    const nowMs = session.runtime.getTime().getTime();
    if (Math.abs(nowMs - lastUploadTimeMs) >= UPLOAD_INTERVAL_MS) {
      lastUploadTimeMs = nowMs;
      await refreshStatus();
      await syncScheduler.requestSync();
    }
  }

  const refreshStatus = (): Promise<void> => enqueueTask(() => updateStatus({ isRestart: false }));
  const restartUpdates = (): Promise<void> => enqueueTask(() => updateStatus({ isRestart: true }));

  const unsubscribeFromData = session.dataChanges.subscribe(() => void refreshStatus());
  // The OS announces neither a revoked permission nor midnight, so each sync attempt checks for them.
  const unsubscribeFromSync = syncScheduler.activity.subscribe(({ isRunning }) => {
    if (!isRunning) {
      void refreshStatus();
    }
  });
  void restartUpdates();

  return {
    status,
    lastPoint,
    restartUpdates,
    recordFixes,
    stop() {
      unsubscribeFromData();
      unsubscribeFromSync();
      const lastTask = enqueueTask(location.stopUpdates);
      isStopped = true;
      return lastTask;
    },
  };
}
