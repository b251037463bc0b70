import type { Coordinates } from '@carreta/domain/models/tracking';
import { MAX_ACCURACY_METERS } from '@carreta/domain/rules/tracking';
import { isTrackingMode } from './locationAccess';
import type { LocationFix, LocationService } from '../device/locationService';

const FIX_TIMEOUT_MS = 20_000;

export type PositionWarning = 'no_access' | 'no_signal' | 'inaccurate';

/** expo-location has no timeout option, and a fix may never arrive indoors. */
function waitForFix(location: LocationService): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    location
      .getCurrentFix()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Asks for foreground access if needed. An inaccurate position is returned with its warning. */
export async function findDevicePosition(
  location: LocationService,
): Promise<{ position: Coordinates | null; warning: PositionWarning | null }> {
  await location.requestAccess('foreground');
  if (!isTrackingMode(await location.getAccess())) {
    return { position: null, warning: 'no_access' };
  }
  const fix = await waitForFix(location);
  if (!fix) {
    return { position: null, warning: 'no_signal' };
  }
  return { position: fix, warning: fix.accuracyMeters > MAX_ACCURACY_METERS ? 'inaccurate' : null };
}
