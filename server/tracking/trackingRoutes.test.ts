import { addTestUser, createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test, type TestServer } from '@carreta/dev/testing/fixtures';
import { closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { buildWaypoints, uploadWaypoints } from '@carreta/dev/testing/tracking';
import {
  getTrackEndpoint,
  listPositionsEndpoint,
  reportTrackingStateEndpoint,
  uploadTrackPointsEndpoint,
} from '@carreta/domain/api/tracking';
import type { Session } from '@carreta/mobile/services/session/session';
import { expect } from 'vitest';
import { deleteExpiredTrackPointsJob } from './deleteExpiredTrackPointsJob';

const DAY_MS = 24 * 60 * 60 * 1000;
const TODAY = { date: '2027-01-12' };

/** An open run with three points. */
async function createTrackedRun(server: TestServer) {
  const scenario = await createRouteScenario(server);
  const routeRunId = await startScenarioRun(scenario);
  await synchronizeSessions(scenario.seller, scenario.admin);
  await uploadWaypoints(scenario.seller, routeRunId, buildWaypoints(3));
  return { ...scenario, routeRunId };
}

async function countPoints({ api }: Session, routeRunId: string) {
  return (await api.sendRequest(getTrackEndpoint, { routeRunId })).points.length;
}

test('stores a repeated batch once', async ({ server }) => {
  const { admin, seller, routeRunId } = await createTrackedRun(server);

  await uploadWaypoints(seller, routeRunId, buildWaypoints(3));

  expect(await countPoints(admin, routeRunId)).toBe(3);
});

test('refuses a batch of 501 points', async ({ server }) => {
  const { seller, routeRunId } = await createTrackedRun(server);

  await expect(uploadWaypoints(seller, routeRunId, buildWaypoints(501))).rejects.toMatchObject({
    status: 400,
  });
});

test("refuses points for another user's run", async ({ server }) => {
  const { admin, routeRunId } = await createTrackedRun(server);

  await expect(uploadWaypoints(admin, routeRunId, buildWaypoints(1))).rejects.toMatchObject({ status: 404 });
});

test("refuses a tracking state for another user's run", async ({ server }) => {
  const { admin, routeRunId } = await createTrackedRun(server);

  const request = admin.api.sendRequest(reportTrackingStateEndpoint, { routeRunId, trackingState: 'off' });

  await expect(request).rejects.toMatchObject({ status: 404 });
});

test('ignores a point recorded after the closing', async ({ server }) => {
  const { admin, seller, routeRunId } = await createTrackedRun(server);
  await closeBalancedRun(seller, routeRunId);
  await synchronizeSessions(seller);
  const point = { latitude: 10, longitude: -84, accuracyMeters: 8, recordedAt: '2027-01-12T16:00:00.000Z' };

  await seller.api.sendRequest(uploadTrackPointsEndpoint, { routeRunId, points: [point] });

  expect(await countPoints(admin, routeRunId)).toBe(3);
});

test('lets a seller read their own track', async ({ server }) => {
  const { seller, routeRunId } = await createTrackedRun(server);

  expect(await countPoints(seller, routeRunId)).toBe(3);
});

test("refuses a seller a colleague's track", async ({ server }) => {
  const { admin, routeRunId } = await createTrackedRun(server);

  await expect(countPoints(await addTestUser(server, admin), routeRunId)).rejects.toMatchObject({
    status: 404,
  });
});

test("hides a track from another company's administrator", async ({ server }) => {
  const { routeRunId } = await createTrackedRun(server);

  await expect(countPoints(await createTestCompany(server), routeRunId)).rejects.toMatchObject({
    status: 404,
  });
});

test("lists the last point of the company's own run", async ({ server }) => {
  await createTrackedRun(server);
  const { admin, truckId } = await createTrackedRun(server);

  const { positions } = await admin.api.sendRequest(listPositionsEndpoint, TODAY);

  expect(positions).toMatchObject([{ truckId, latitude: 10.002 }]);
});

test('refuses a seller the list of positions', async ({ server }) => {
  const { seller } = await createTrackedRun(server);

  await expect(seller.api.sendRequest(listPositionsEndpoint, TODAY)).rejects.toMatchObject({ status: 403 });
});

test.for([
  { dayCount: 89, pointCount: 3 },
  { dayCount: 91, pointCount: 0 },
])('keeps $pointCount points after $dayCount days', async ({ dayCount, pointCount }, { server }) => {
  const { routeRunId } = await createTrackedRun(server);
  const points = server.context.database.connection
    .selectFrom('trackPoints')
    .selectAll()
    .where('routeRunId', '=', routeRunId);
  server.clock.advanceTime(dayCount * DAY_MS);

  await deleteExpiredTrackPointsJob.run(server.context, {});

  expect(await points.execute()).toHaveLength(pointCount);
});
