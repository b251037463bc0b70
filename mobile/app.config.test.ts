import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import englishPermissions from './locales/en/permissions.json';
import spanishPermissions from './locales/es/permissions.json';

type Attributes = Record<string, string>;

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: __dirname,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GOOGLE_MAPS_ANDROID_API_KEY: '' },
  encoding: 'utf8',
});
const config = JSON.parse(output);
const { android, ios } = config._internal.modResults;
const permissions: Attributes[] = android.manifest.manifest['uses-permission'].map(
  (element: { $: Attributes }) => element.$,
);

function listPermissionNames(isIncluded: (permission: Attributes) => boolean) {
  return permissions
    .filter(isIncluded)
    .map((permission) => permission['android:name']?.replace('android.permission.', ''))
    .sort();
}

test('declares exactly the Android permissions that the app uses', () => {
  expect(listPermissionNames((permission) => permission['tools:node'] !== 'remove')).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('blocks the unused Android permissions that libraries add', () => {
  expect(listPermissionNames((permission) => permission['tools:node'] === 'remove')).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

test('caps only the storage permission by Android version', () => {
  expect(permissions.filter((permission) => 'android:maxSdkVersion' in permission)).toMatchObject([
    { 'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE', 'android:maxSdkVersion': '28' },
  ]);
});

test('has no uses-permission-sdk-23 element, where Bluetooth plugins cap location', () => {
  expect(android.manifest.manifest['uses-permission-sdk-23']).toBeUndefined();
});

test('gives iOS no purpose strings but its own', () => {
  const purposes = Object.entries(ios.infoPlist).filter(
    // expo-dev-launcher removes its local network string from release builds.
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(Object.fromEntries(purposes)).toEqual(englishPermissions.ios);
});

test('translates every purpose string into Spanish', () => {
  expect(Object.keys(spanishPermissions.ios)).toEqual(Object.keys(englishPermissions.ios));
});

test('declares the iOS background modes of its tasks', () => {
  expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'location', 'processing']);
});

test('tells the app that Android has no Maps key', () => {
  expect(config.extra.hasAndroidMapsKey).toBe(false);
});
