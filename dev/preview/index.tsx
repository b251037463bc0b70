import { createFakeDevice } from '@carreta/dev/fakes/device/fakeDevice';
import { screenControls } from '@carreta/dev/testing/screens/screenControls';
import { App } from '@carreta/mobile/app/App';
import { cacheStatements } from '@carreta/mobile/services/database/statementCache';
import { registerRootComponent } from 'expo';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { browserFiles } from './browserFiles';
import { drawSamplePhoto } from './drawSamplePhoto';

// The browser's SQLite has room for six files, journals included, so the track queues stay in memory.
const isTrackDatabase = (name: string): boolean => name.startsWith('carreta-tracks-');

async function calculateSha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

const { services, controls } = createFakeDevice({
  runtime: {
    // The end-to-end tests serve the exported preview from the API's own origin.
    api: {
      baseUrl: process.env.EXPO_PUBLIC_API_URL ?? location.origin,
      fetch: (url, request) => fetch(url, request),
    },
    deviceName: 'Browser preview',
    getTime: () => new Date(),
    createId: () => crypto.randomUUID(),
    calculateSha256,
    openDatabase: async (name) =>
      cacheStatements(
        isTrackDatabase(name)
          ? await openDatabaseAsync(':memory:', { useNewConnection: true })
          : await openDatabaseAsync(name),
      ),
    deleteDatabase: (name) => (isTrackDatabase(name) ? Promise.resolve() : deleteDatabaseAsync(name)),
  },
  storage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  files: browserFiles,
  pickPhoto: drawSamplePhoto,
  languageCode: navigator.language.slice(0, 2),
  regionCode: new Intl.Locale(navigator.language).region ?? null,
});

// A browser scrolls an overflow-hidden sheet container to an autofocused field while the sheet slides in.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>[role="dialog"] > div { overflow: clip !important }</style>',
);

addEventListener('online', () => controls.setConnected(true));
addEventListener('offline', () => controls.setConnected(false));
Object.assign(window, { device: controls, screens: screenControls });

function Preview(): ReactElement {
  return (
    <View style={styles.phone}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, width: '100%', maxWidth: 430, marginHorizontal: 'auto', overflow: 'hidden' },
});

registerRootComponent(Preview);
