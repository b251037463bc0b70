import { App } from '@carreta/mobile/app/App';
import { render, screen } from '@testing-library/react-native';
import { createFakeDevice, type DeviceControls } from '../../fakes/device/fakeDevice';
import { createNodeRuntime, type ServerHandle } from '../../fakes/nodeRuntime';
import { requestCredentials } from '../accounts';

/** Renders the whole app in English, signed in, and waits for its first sync. */
export async function renderApp(server: ServerHandle, email: string): Promise<DeviceControls> {
  const storedValues = new Map<string, string>();
  const { services, controls } = createFakeDevice({
    runtime: createNodeRuntime(server),
    storage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
      removeItem: async (key) => void storedValues.delete(key),
    },
    files: { shareFile: async () => {}, pickFile: async () => null },
    pickPhoto: async () => null,
    languageCode: 'en',
    regionCode: 'CR',
  });
  const { sessionManager } = services;
  await sessionManager.restoreSession();
  await sessionManager.startSession(await requestCredentials(server, email));
  const authState = sessionManager.authState.getValue();
  if (authState.status !== 'signed_in') {
    throw new Error(`expected authState.status "signed_in", received "${authState.status}"`);
  }
  await authState.syncScheduler.requestSync();

  await render(<App services={services} />);
  await screen.findByLabelText('More');
  return controls;
}
