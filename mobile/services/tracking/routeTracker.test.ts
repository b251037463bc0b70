import { createFakeLocation } from '@carreta/dev/fakes/device/fakeLocation';
import { createNodeRuntime } from '@carreta/dev/fakes/nodeRuntime';
import { requestCredentials, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test, type TestServer } from '@carreta/dev/testing/fixtures';
import { closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { buildWaypoints } from '@carreta/dev/testing/tracking';
import { assert, expect, onTestFinished, vi } from 'vitest';
import { saveTrackingConsent } from './trackingConsent';
import { fetchTracks } from './trackQueries';
import { deleteLocalData } from '../session/session';
import { createSessionManager, type KeyValueStorage } from '../session/sessionManager';
import { countCommands } from '../sync/outbox';

/** A signed-in seller's phone without screens, with the background permission. */
async function createSellerPhone(server: TestServer, { hasConsent = true } = {}) {
  const scenario = await createRouteScenario(server);
  const network = { isConnected: true };
  const runtime = createNodeRuntime({
    clock: server.clock,
    api: {
      ...server.api,
      fetch: (url, request) =>
        network.isConnected ? server.api.fetch(url, request) : Promise.reject(new TypeError('offline')),
    },
  });
  const storedValues = new Map<string, string>();
  const storage: KeyValueStorage = {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
    removeItem: async (key) => void storedValues.delete(key),
  };
  const { service: location, controls } = createFakeLocation(runtime.getTime, storage);
  controls.setLocationAccess('background');

  async function launchApp() {
    const sessionManager = createSessionManager(runtime, storage, location);
    await sessionManager.startSession(await requestCredentials(server, scenario.seller.email));
    const state = sessionManager.authState.getValue();
    assert(state.status === 'signed_in');
    onTestFinished(async () => {
      await state.routeTracker.stop();
      await state.syncScheduler.requestSync();
      state.syncScheduler.stop();
    });
    await state.syncScheduler.requestSync();
    return { ...state, signOut: sessionManager.signOut };
  }

  const app = await launchApp();
  if (hasConsent) {
    await saveTrackingConsent(app.session);
  }
  return {
    ...app,
    ...controls,
    admin: scenario.admin,
    network,
    location,
    launchApp,
    async startRun() {
      const routeRunId = await startScenarioRun({ ...scenario, seller: app.session });
      await expect.poll(app.routeTracker.status.getValue).not.toBe('idle');
      await app.syncScheduler.requestSync();
      // Keeps the first fix after the start, whatever error the sync's clock estimate has.
      server.clock.advanceTime(10_000);
      return routeRunId;
    },
    listPoints: () => app.session.trackDatabase.selectFrom('trackPoints').selectAll().execute(),
    /** Delivers a batch as the OS does, whether or not the app asked for it. */
    deliverFixes(fixCount: number) {
      const startTimeMs = runtime.getTime().getTime();
      server.clock.advanceTime(fixCount * 10_000);
      return app.routeTracker.recordFixes(
        buildWaypoints(fixCount).map((waypoint, index) => ({
          ...waypoint,
          accuracyMeters: 8,
          timestampMs: startTimeMs + index * 10_000,
        })),
      );
    },
  };
}

test('records nothing before a route is started', async ({ server }) => {
  const phone = await createSellerPhone(server);

  await phone.deliverFixes(3);

  expect(await phone.listPoints()).toEqual([]);
});

test('records nothing without consent, although the permission is granted', async ({ server }) => {
  const phone = await createSellerPhone(server, { hasConsent: false });
  await phone.startRun();

  await phone.deliverFixes(3);

  expect(await phone.listPoints()).toEqual([]);
});

test('records nothing after the day is closed', async ({ server }) => {
  const phone = await createSellerPhone(server);
  await closeBalancedRun(phone.session, await phone.startRun());

  await phone.deliverFixes(3);

  expect(await phone.listPoints()).toEqual([]);
});

test('records nothing after midnight on a day left open', async ({ server }) => {
  const phone = await createSellerPhone(server);
  await phone.startRun();
  server.clock.setTime('2027-01-13T06:01:00Z');

  await phone.deliverFixes(3);

  expect(await phone.listPoints()).toEqual([]);
});

test('stops location updates at the first fix after midnight', async ({ server }) => {
  const phone = await createSellerPhone(server);
  await phone.startRun();
  server.clock.setTime('2027-01-13T06:01:00Z');

  await phone.deliverFixes(1);

  expect(phone.getLocationMode()).toBeNull();
});

test('stops location updates at day closing', async ({ server }) => {
  const phone = await createSellerPhone(server);

  await closeBalancedRun(phone.session, await phone.startRun());

  await expect.poll(phone.getLocationMode).toBeNull();
});

test('stops location updates at sign-out', async ({ server }) => {
  const phone = await createSellerPhone(server);
  await phone.startRun();

  await phone.signOut();

  expect(phone.getLocationMode()).toBeNull();
});

test('resumes location updates after a restart', async ({ server }) => {
  const phone = await createSellerPhone(server);
  await phone.startRun();
  phone.syncScheduler.stop();
  await phone.routeTracker.stop();

  await phone.launchApp();

  await expect.poll(phone.getLocationMode).toBe('background');
});

test('uploads the points before a delivery of fixes resolves', async ({ server }) => {
  const phone = await createSellerPhone(server);
  const routeRunId = await phone.startRun();

  await phone.deliverFixes(3);

  const [track] = await fetchTracks(phone.admin, [routeRunId]);
  expect(track?.points).toHaveLength(3);
});

test('uploads an offline drive that is longer than one batch', async ({ server }) => {
  const phone = await createSellerPhone(server);
  phone.network.isConnected = false;
  const routeRunId = await phone.startRun();
  await phone.deliverFixes(1200);
  phone.network.isConnected = true;

  await phone.syncScheduler.requestSync();

  const [track] = await fetchTracks(phone.admin, [routeRunId]);
  expect(track?.points).toHaveLength(1200);
});

test('counts no tracking data as a pending change', async ({ server }) => {
  const phone = await createSellerPhone(server);
  await phone.startRun();
  phone.network.isConnected = false;

  await phone.deliverFixes(3);
  phone.setLocationAccess('denied');
  await phone.routeTracker.restartUpdates();

  expect(await countCommands(phone.session.database, 'pending')).toBe(0);
});

test('reports a revoked permission to the administrator', async ({ server }) => {
  const phone = await createSellerPhone(server);
  const routeRunId = await phone.startRun();
  phone.setLocationAccess('denied');

  await phone.routeTracker.restartUpdates();
  await phone.syncScheduler.requestSync();
  await synchronizeSessions(phone.admin);

  expect(await phone.admin.reader.getRow('routeRuns', routeRunId)).toMatchObject({ trackingState: 'off' });
});

test('retries location updates that the OS refused to start', async ({ server }) => {
  const phone = await createSellerPhone(server);
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  vi.spyOn(phone.location, 'startUpdates').mockRejectedValueOnce(new Error('the app is in the background'));

  await phone.startRun();

  await expect.poll(phone.getLocationMode).toBe('background');
});

test("deletes the points with the user's local data", async ({ server }) => {
  const phone = await createSellerPhone(server);
  await phone.startRun();
  await phone.deliverFixes(3);
  await phone.signOut();

  await deleteLocalData(phone.session);

  const { session } = await phone.launchApp();
  expect(await session.trackDatabase.selectFrom('trackPoints').selectAll().execute()).toEqual([]);
});
