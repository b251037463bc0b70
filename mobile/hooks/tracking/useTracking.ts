import type { TrackingState, TrackPoint } from '@carreta/domain/models/tracking';
import { useServices } from '../../context/ServicesContext';
import { useActiveSession } from '../../context/SessionContext';
import { getTrackingState, type TrackingStatus } from '../../services/tracking/routeTracker';
import { hasTrackingConsent, saveTrackingConsent } from '../../services/tracking/trackingConsent';
import { listLocalPoints } from '../../services/tracking/trackQueries';
import { useLocalQuery } from '../core/useLocalQuery';
import { useObservable } from '../core/useObservable';

export function useTrackingStatus(): { status: TrackingStatus; state: TrackingState } {
  const status = useObservable(useActiveSession().routeTracker.status);
  return { status, state: getTrackingState(status) };
}

export function useLastPoint(): TrackPoint | null {
  return useObservable(useActiveSession().routeTracker.lastPoint);
}

export function useLocalPoints(routeRunId: string | undefined): TrackPoint[] {
  const query = useLocalQuery(['trackPoints', routeRunId, useLastPoint()?.recordedAt], async (session) =>
    routeRunId === undefined ? [] : listLocalPoints(session, routeRunId),
  );
  return query.data ?? [];
}

interface TrackingActions {
  isDisclosureDue(): Promise<boolean>;
  /** Records the user's consent and shows the system prompts. */
  enableTracking(): Promise<void>;
}

export function useTrackingActions(): TrackingActions {
  const { location } = useServices();
  const { session, routeTracker } = useActiveSession();
  return {
    isDisclosureDue: async () =>
      !(await hasTrackingConsent(session)) || (await location.getAccess()) === 'requestable',
    async enableTracking() {
      await saveTrackingConsent(session);
      await location.requestAccess('background');
      await routeTracker.restartUpdates();
    },
  };
}
