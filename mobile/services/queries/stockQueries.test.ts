import { createTestCompany, signInOnNewDevice } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import { EMPTY_STOCK_MOVE_FILTER, listStockMoves } from '@carreta/domain/queries/stockMoves';
import { expect } from 'vitest';
import { fetchStockMoves } from './stockQueries';

function listMoves(session, filter) {
  return listStockMoves(session.reader, { ...EMPTY_STOCK_MOVE_FILTER, ...filter }, 50);
}

test('links a sale move to its invoice', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(scenario.seller, scenario, 3);

  const moves = await listMoves(scenario.seller, { kind: 'sale' });

  expect(moves).toMatchObject([
    { orderId, creditNoteId: null, userName: 'Luis Mora', fromLocationName: 'Truck A' },
  ]);
});

test('links a damaged return to its credit note', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin } = scenario;
  const creditNoteId = await returnUnits(admin, await sellUnits(admin, scenario, 3), 2, 'damaged');

  expect(await listMoves(admin, { kind: 'loss' })).toMatchObject([{ orderId: null, creditNoteId }]);
});

test("lists a location's moves in either direction, newest first", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  server.clock.advanceTime(60_000);
  await sellUnits(scenario.admin, scenario, 3);

  const moves = await listMoves(scenario.admin, { locationId: scenario.truckId });

  expect(moves.map((move) => move.kind)).toEqual(['sale', 'load']);
});

test('leaves out the moves outside the date range', async ({ server }) => {
  const { admin } = await createRouteScenario(server);

  expect(await listMoves(admin, { dateRange: { startDate: '2027-01-01', endDate: '2027-01-11' } })).toEqual(
    [],
  );
});

test('leaves out the moves of products that the search does not match', async ({ server }) => {
  const { admin } = await createRouteScenario(server);

  expect(await listMoves(admin, { query: 'café' })).toEqual([]);
});

test("reads moves older than the phone's history from the server", async ({ server }) => {
  const { admin } = await createRouteScenario(server);
  server.clock.setTime('2027-03-01T15:00:00Z');
  const newDevice = await signInOnNewDevice(server, admin.email);
  const dateRange = { startDate: '2027-01-12', endDate: '2027-01-12' };

  const moves = await fetchStockMoves(
    newDevice,
    { ...EMPTY_STOCK_MOVE_FILTER, query: 'agua', kind: 'load', dateRange },
    50,
  );

  expect(moves).toMatchObject([
    { quantity: 20_000, fromLocationName: 'Main depot', toLocationName: 'Truck A' },
  ]);
});

test("returns no moves of another company's product", async ({ server }) => {
  const { productId } = await createRouteScenario(server);
  const otherAdmin = await createTestCompany(server);

  expect(await fetchStockMoves(otherAdmin, { ...EMPTY_STOCK_MOVE_FILTER, productId }, 50)).toEqual([]);
});

test("refuses a seller's search of the server's moves", async ({ server }) => {
  const { seller } = await createRouteScenario(server);

  await expect(fetchStockMoves(seller, EMPTY_STOCK_MOVE_FILTER, 50)).rejects.toMatchObject({ status: 403 });
});
