export type TrackingMode = 'background' | 'foreground';

/** "disabled" is the phone's location switch; "approximate" is a permission without precise location. */
export type LocationAccess = TrackingMode | 'requestable' | 'denied' | 'disabled' | 'approximate';

export interface LocationSettings {
  isServiceEnabled: boolean;
  isForegroundGranted: boolean;
  isBackgroundGranted: boolean;
  isPrecise: boolean;
  canAskAgain: boolean;
}

export function classifyLocationAccess(settings: LocationSettings): LocationAccess {
  // iOS reports every permission as denied while the service is disabled, so the service comes first.
  if (!settings.isServiceEnabled) {
    return 'disabled';
  }
  if (!settings.isForegroundGranted) {
    return settings.canAskAgain ? 'requestable' : 'denied';
  }
  if (!settings.isPrecise) {
    return 'approximate';
  }
  return settings.isBackgroundGranted ? 'background' : 'foreground';
}

export function isTrackingMode(value: string): value is TrackingMode {
  return value === 'background' || value === 'foreground';
}
