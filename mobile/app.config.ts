import type { ExpoConfig } from 'expo/config';
import englishPermissions from './locales/en/permissions.json';

const BRAND_COLOR = '#065D7A';

// Without a key, Android shows lists in place of maps. iOS uses Apple Maps, which needs none.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Carreta',
  slug: 'carreta',
  scheme: 'carreta',
  version: '1.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: { en: './locales/en/permissions.json', es: './locales/es/permissions.json' },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  ios: { bundleIdentifier: 'cr.carreta.app', infoPlist: { ...englishPermissions.ios } },
  android: {
    package: 'cr.carreta.app',
    // A restored database would reuse document numbers that were already printed.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // The plugins below add camera and location. react-native-ble-manager's plugin is left out, because it
    // can cap the location permissions at Android 11; the library's manifest covers older Bluetooth.
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.BLUETOOTH_SCAN',
      // For the notification that shows while a route is tracked.
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs without declaring it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withBackupExclusion.js',
    './plugins/withLegacyCameraStorage.js',
    'expo-background-task',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default config;
