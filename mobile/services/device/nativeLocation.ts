import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import type { LocationFix, LocationService } from './locationService';
import { createTranslator } from '../../locales/createTranslator';
import { lightColors } from '../../styles/colors';
import { loadPreferences, resolveLanguage } from '../preferences';
import { classifyLocationAccess } from '../tracking/locationAccess';

export const LOCATION_TASK_NAME = 'carreta-location';
const ANDROID_13_API_LEVEL = 33;

// Fixes arrive more often than points are kept: selectTrackPoints applies the 60 s and 100 m thresholds.
const UPDATE_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 5_000, distanceInterval: 0 };
const BACKGROUND_BATCH_INTERVAL_MS = 15_000;

let foregroundSubscription: Location.LocationSubscription | null = null;

export function convertLocationToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const { latitude, longitude, accuracy } = coords;
  return { latitude, longitude, accuracyMeters: accuracy ?? Infinity, timestampMs: timestamp };
}

async function startBackgroundUpdates(): Promise<void> {
  // Android refuses to start a foreground service from the background, where a restored task runs already.
  if (
    AppState.currentState !== 'active' &&
    (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
  ) {
    return;
  }
  const { t } = createTranslator(
    resolveLanguage(await loadPreferences(AsyncStorage), getLocales()[0].languageCode),
  );
  await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
    ...UPDATE_OPTIONS,
    deferredUpdatesInterval: BACKGROUND_BATCH_INTERVAL_MS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // The native default is true, and iOS does not resume paused updates until the app is opened.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('tracking.notification.title'),
      notificationBody: t('tracking.notification.body'),
      notificationColor: lightColors.heroStart,
    },
  });
}

async function stopBackgroundUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

function stopForegroundUpdates(): void {
  foregroundSubscription?.remove();
  foregroundSubscription = null;
}

export const nativeLocation: LocationService = {
  async getAccess() {
    const { granted, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
    return classifyLocationAccess({
      isServiceEnabled: await Location.hasServicesEnabledAsync(),
      isForegroundGranted: granted,
      isBackgroundGranted: (await Location.getBackgroundPermissionsAsync()).granted,
      isPrecise: android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced',
      canAskAgain,
    });
  },

  async requestAccess(mode) {
    // Both platforms offer background access only after foreground access is granted.
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted || mode === 'foreground') {
      return;
    }
    // Without this permission the service runs, but Android hides its notification.
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL) {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
    await Location.requestBackgroundPermissionsAsync();
  },

  getCurrentFix: async () =>
    convertLocationToFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),

  async startUpdates(mode, onFixes) {
    stopForegroundUpdates();
    if (mode === 'background') {
      await startBackgroundUpdates();
      return;
    }
    await stopBackgroundUpdates();
    foregroundSubscription = await Location.watchPositionAsync(
      { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => void onFixes([convertLocationToFix(location)]),
    );
  },

  async stopUpdates() {
    stopForegroundUpdates();
    await stopBackgroundUpdates();
  },
};
