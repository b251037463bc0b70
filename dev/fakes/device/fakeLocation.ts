import type { Coordinates } from '@carreta/domain/models/tracking';
import type { LocationFix, LocationService } from '@carreta/mobile/services/device/locationService';
import type { KeyValueStorage } from '@carreta/mobile/services/session/sessionManager';
import {
  isTrackingMode,
  type LocationAccess,
  type TrackingMode,
} from '@carreta/mobile/services/tracking/locationAccess';

const HEREDIA_CENTRAL_PARK = { latitude: 9.998, longitude: -84.117 };
const DRIVE_STEP_MS = 20;
const GRANTED_MODE_KEY = 'fakeDevice.grantedLocationMode';

export interface LocationControls {
  /** What the user answers to the system prompt. */
  setLocationAnswer(answer: LocationAccess): void;
  /** Changes the access as the system settings would. */
  setLocationAccess(access: LocationAccess): void;
  /** Null means no GPS signal. */
  setPosition(position: Coordinates | null): void;
  /** Delivers one fix per waypoint while updates are running. */
  driveRoute(waypoints: readonly Coordinates[]): Promise<void>;
  getLocationMode(): TrackingMode | null;
}

/** A granted permission is kept in storage, so that it survives a restart as it does on a phone. */
export function createFakeLocation(
  getTime: () => Date,
  storage: KeyValueStorage,
): { service: LocationService; controls: LocationControls } {
  let changedAccess: LocationAccess | null = null;
  let answer: LocationAccess = 'background';
  let position: Coordinates | null = HEREDIA_CENTRAL_PARK;
  let updates: { mode: TrackingMode; onFixes(fixes: LocationFix[]): Promise<void> } | null = null;

  async function getAccess(): Promise<LocationAccess> {
    const grantedMode = (await storage.getItem(GRANTED_MODE_KEY)) ?? '';
    return changedAccess ?? (isTrackingMode(grantedMode) ? grantedMode : 'requestable');
  }

  function buildFix({ latitude, longitude }: Coordinates): LocationFix {
    return { latitude, longitude, accuracyMeters: 8, timestampMs: getTime().getTime() };
  }

  return {
    service: {
      getAccess,
      async requestAccess(mode) {
        const access = await getAccess();
        if (access === 'requestable' || (access === 'foreground' && answer === 'background')) {
          changedAccess = answer === 'background' ? mode : answer;
          await storage.setItem(GRANTED_MODE_KEY, changedAccess);
        }
      },
      async getCurrentFix() {
        if (position === null) {
          throw new Error('position is null, so no fix is available');
        }
        return buildFix(position);
      },
      startUpdates: async (mode, onFixes) => void (updates = { mode, onFixes }),
      stopUpdates: async () => void (updates = null),
    },
    controls: {
      setLocationAnswer: (value) => void (answer = value),
      setLocationAccess: (value) => void (changedAccess = value),
      setPosition: (value) => void (position = value),
      getLocationMode: () => updates?.mode ?? null,
      async driveRoute(waypoints) {
        for (const waypoint of waypoints) {
          await new Promise((resolve) => setTimeout(resolve, DRIVE_STEP_MS));
          position = waypoint;
          if (isTrackingMode(await getAccess())) {
            await updates?.onFixes([buildFix(waypoint)]);
          }
        }
      },
    },
  };
}
