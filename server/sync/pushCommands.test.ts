import { createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import {
  buildEnvelope,
  listPendingEnvelopes,
  pushEnvelopes,
  pushRawCommand,
} from '@carreta/dev/testing/rawCommands';
import { createRouteScenario, getStockUnits, sellUnits } from '@carreta/dev/testing/routeScenario';
import { pushEndpoint } from '@carreta/domain/api/sync';
import { expect } from 'vitest';

const fields = { name: 'Drinks', archivedAt: null };

test('applies a command once when its push is sent three times', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 10 });
  const { admin, seller, truckId, productId } = scenario;
  await sellUnits(seller, scenario, 3);
  const envelopes = await listPendingEnvelopes(seller);

  await Promise.all([1, 2, 3].map(() => pushEnvelopes(seller, envelopes)));

  await synchronizeSessions(admin);
  expect(await getStockUnits(admin, truckId, productId)).toBe(7);
});

test('applies a command once when one push repeats it', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 10 });
  const { admin, seller, truckId, productId } = scenario;
  await sellUnits(seller, scenario, 3);
  const [envelope] = await listPendingEnvelopes(seller);

  await pushEnvelopes(seller, [envelope, envelope]);

  await synchronizeSessions(admin);
  expect(await getStockUnits(admin, truckId, productId)).toBe(7);
});

test('applies a command once when a later one of its push fails', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 10 });
  const { admin, seller, truckId, productId } = scenario;
  await sellUnits(seller, scenario, 3);
  const [envelope] = await listPendingEnvelopes(seller);

  await pushEnvelopes(seller, [envelope, await buildEnvelope(seller, 'issueInvoice', {})]);

  await synchronizeSessions(admin);
  expect(await getStockUnits(admin, truckId, productId)).toBe(7);
});

test("sends no page in response to a deactivated user's push", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  await sellUnits(seller, scenario, 1);
  const commands = await listPendingEnvelopes(seller);
  await server.context.database.connection
    .updateTable('users')
    .set({ deactivatedAt: commands[0].occurredAt })
    .where('id', '=', seller.userId)
    .execute();

  const response = await seller.api.sendRequest(pushEndpoint, {
    deviceNumber: commands[0].deviceNumber,
    commands,
    pull: {},
  });

  expect(response.page).toBeUndefined();
});

test('rejects a malformed payload', async ({ server }) => {
  const admin = await createTestCompany(server);

  expect(await pushRawCommand(admin, 'createCategory', { id: 5 })).toMatchObject({
    status: 'rejected',
    reason: 'malformed',
  });
});

test('rejects an unknown command type', async ({ server }) => {
  const admin = await createTestCompany(server);

  expect(await pushRawCommand(admin, 'constructor', {})).toMatchObject({
    status: 'rejected',
    reason: 'malformed',
  });
});

test("rejects a reference to another company's row", async ({ server }) => {
  const { customerId } = await createRouteScenario(server);
  const otherAdmin = await createTestCompany(server);

  const outcome = await pushRawCommand(otherAdmin, 'updateCustomer', {
    id: customerId,
    changes: { name: 'Mine' },
  });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test('defers a command whose reference has not arrived', async ({ server }) => {
  const admin = await createTestCompany(server);

  const outcome = await pushRawCommand(admin, 'updateCategory', {
    id: 'missing',
    changes: { name: 'Snacks' },
  });

  expect(outcome).toMatchObject({ status: 'deferred', reason: 'unknown_reference' });
});

test('applies a deferred command when its reference arrives', async ({ server }) => {
  const admin = await createTestCompany(server);
  await pushRawCommand(admin, 'updateCategory', { id: 'late', changes: { name: 'Snacks' } });

  await pushRawCommand(admin, 'createCategory', { id: 'late', fields });

  await synchronizeSessions(admin);
  expect((await admin.reader.getRow('categories', 'late')).name).toBe('Snacks');
});

test('accepts text that PostgreSQL cannot store verbatim', async ({ server }) => {
  const admin = await createTestCompany(server);

  const outcome = await pushRawCommand(admin, 'createCategory', {
    id: 'text',
    fields: { ...fields, name: 'A\0B \ud83d' },
  });

  expect(outcome.status).toBe('applied');
});

test('issues a new device number to a phone that reuses a sequence number', async ({ server }) => {
  const admin = await createTestCompany(server);
  const original = await buildEnvelope(admin, 'createCategory', { id: 'before-restore', fields });
  await pushEnvelopes(admin, [original]);
  const afterRestore = await buildEnvelope(admin, 'createCategory', { id: 'after-restore', fields });

  const response = await pushEnvelopes(admin, [{ ...afterRestore, sequence: original.sequence }]);

  expect(response).toMatchObject({ deviceNumber: 2, outcomes: [{ status: 'applied' }] });
});

test('flags an invoice whose amounts do not follow from its prices', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 3, 'credit');
  const [envelope] = await listPendingEnvelopes(scenario.seller);
  envelope.payload.lines[0].totalCents = 1;

  await pushEnvelopes(scenario.seller, [envelope]);

  await synchronizeSessions(scenario.admin);
  expect(await scenario.admin.reader.selectFrom('reviewItems').select('kind').execute()).toEqual([
    { kind: 'arithmetic_mismatch' },
  ]);
});
