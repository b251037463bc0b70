import type { DeviceServices } from '@carreta/mobile/services/device/deviceServices';
import type { Runtime } from '@carreta/mobile/services/session/session';
import { createSessionManager, type KeyValueStorage } from '@carreta/mobile/services/session/sessionManager';
import { createObservable } from '@carreta/mobile/utils/emitter';
import { createFakeCamera, type CameraControls } from './fakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeLocation, type LocationControls } from './fakeLocation';
import { createFakePrinter, type PrinterControls } from './fakePrinter';
import { injectDiskFaults, type DiskFault } from './faultyDatabase';
import { FakeMapView } from './map/FakeMapView';

/** What differs between the browser preview and the screen tests. */
interface FakeDeviceHost extends Pick<DeviceServices, 'files' | 'languageCode' | 'regionCode'> {
  runtime: Runtime;
  storage: KeyValueStorage;
  pickPhoto: DeviceServices['camera']['pickPhoto'];
}

/** How a test plays the phone's surroundings. The preview exposes it as window.device. */
export interface DeviceControls extends CameraControls, LocationControls, PrinterControls {
  /** Plays an Android build without a Maps key, from the next screen on. */
  removeMap(): void;
  setConnected(isConnected: boolean): void;
  setDiskFault(fault: DiskFault): void;
  /** Ends the session's sync and tracking until the app restarts. Resolves when neither reads the database. */
  stopSync(): Promise<void>;
  pressBackButton(): void;
  openedUrls: string[];
  sharedTexts: string[];
  deletedDatabases: string[];
}

export interface FakeDevice {
  services: DeviceServices;
  controls: DeviceControls;
}

export function createFakeDevice(host: FakeDeviceHost): FakeDevice {
  const connection = createObservable(true);
  const diskFault = createObservable<DiskFault>(null);
  const backButtonListeners: (() => void)[] = [];
  const openedUrls: string[] = [];
  const sharedTexts: string[] = [];
  const deletedDatabases: string[] = [];
  const camera = createFakeCamera(host.pickPhoto);
  const printer = createFakePrinter((html, name) =>
    host.files.shareFile({ name, mimeType: 'text/html', writeContent: (write) => write(html) }),
  );
  const location = createFakeLocation(host.runtime.getTime, host.storage);
  let hasMap = true;
  const { api } = host.runtime;
  const runtime: Runtime = {
    ...host.runtime,
    async deleteDatabase(name) {
      await host.runtime.deleteDatabase(name);
      deletedDatabases.push(name);
    },
    openDatabase: async (name) => injectDiskFaults(await host.runtime.openDatabase(name), diskFault.getValue),
    api: {
      ...api,
      fetch: (url, request) =>
        connection.getValue()
          ? api.fetch(url, request)
          : Promise.reject(new TypeError('Network request failed')),
    },
  };
  const sessionManager = createSessionManager(runtime, host.storage, location.service);

  async function stopSync(): Promise<void> {
    const authState = sessionManager.authState.getValue();
    if (authState.status === 'signed_in') {
      authState.syncScheduler.stop();
      // A request after stop only waits for the running sync.
      await authState.syncScheduler.requestSync();
      await authState.routeTracker.stop();
    }
  }

  return {
    services: {
      runtime,
      sessionManager,
      settingsStorage: host.storage,
      languageCode: host.languageCode,
      regionCode: host.regionCode,
      network: { isConnected: async () => connection.getValue(), subscribe: connection.subscribe },
      haptics: { playFeedback() {} },
      backButton: {
        intercept(listener) {
          backButtonListeners.push(listener);
          return () => backButtonListeners.splice(backButtonListeners.indexOf(listener), 1);
        },
      },
      links: {
        openUrl: async (url) => void openedUrls.push(url),
        openSystemSettings: async () => void openedUrls.push('app-settings:'),
        shareText: async (text) => void sharedTexts.push(text),
      },
      files: host.files,
      camera: camera.service,
      printer: printer.service,
      location: location.service,
      get MapView() {
        return hasMap ? FakeMapView : null;
      },
      DatePicker: FakeDatePicker,
    },
    controls: {
      ...camera.controls,
      ...printer.controls,
      ...location.controls,
      removeMap: () => void (hasMap = false),
      setConnected: connection.setValue,
      setDiskFault: diskFault.setValue,
      stopSync,
      pressBackButton: () => backButtonListeners.at(-1)?.(),
      openedUrls,
      sharedTexts,
      deletedDatabases,
    },
  };
}
