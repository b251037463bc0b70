import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#065D7A';

const config: ExpoConfig = {
  name: 'Carreta',
  slug: 'carreta',
  scheme: 'carreta',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  ios: { bundleIdentifier: 'cr.carreta.app' },
  android: {
    package: 'cr.carreta.app',
    // A restored database would reuse document numbers that were already printed.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    './plugins/withBackupExclusion.js',
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
