import type { Coordinates } from '@carreta/domain/models/tracking';
import type { LocationAccess, TrackingMode } from '../tracking/locationAccess';

export interface LocationFix extends Coordinates {
  accuracyMeters: number;
  /** On the device's clock. */
  timestampMs: number;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompts that the mode needs, as far as the OS still allows them. */
  requestAccess(mode: TrackingMode): Promise<void>;
  /** Rejects when no position is available. */
  getCurrentFix(): Promise<LocationFix>;
  /** Replaces running updates. Background updates outlive the process, so their task finds the tracker itself. */
  startUpdates(mode: TrackingMode, onFixes: (fixes: LocationFix[]) => Promise<void>): Promise<void>;
  stopUpdates(): Promise<void>;
}
