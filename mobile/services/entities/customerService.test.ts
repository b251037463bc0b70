import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildCustomerFields } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { buildEnvelope, pushEnvelopes, pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { expect } from 'vitest';
import { listCustomers } from '../queries/customerQueries';
import { createCustomer, updateCustomer } from './customerService';

const filter = { status: 'active', routeId: null, today: '2027-01-12' };

test('merges offline edits of different fields', async ({ server }) => {
  const { admin, seller, customerId } = await createRouteScenario(server);
  await updateCustomer(admin, customerId, { address: 'Beside the park' });
  await updateCustomer(seller, customerId, { phone: '8888 0000' });

  await synchronizeSessions(admin, seller, admin);

  expect(await admin.reader.getRow('customers', customerId)).toMatchObject({
    address: 'Beside the park',
    phone: '8888 0000',
  });
});

test('keeps the later edit of a field when the earlier one syncs last', async ({ server }) => {
  const { admin, seller, customerId } = await createRouteScenario(server);
  await updateCustomer(seller, customerId, { phone: '1111 1111' });
  server.clock.advanceTime(60_000);
  await updateCustomer(admin, customerId, { phone: '2222 2222' });

  await synchronizeSessions(admin, seller);

  expect((await seller.reader.getRow('customers', customerId)).phone).toBe('2222 2222');
});

test('does not let an edit dated in the future block later edits', async ({ server }) => {
  const { admin, seller, customerId } = await createRouteScenario(server);
  const envelope = await buildEnvelope(seller, 'updateCustomer', {
    id: customerId,
    changes: { phone: '1111 1111' },
  });
  await pushEnvelopes(seller, [{ ...envelope, occurredAt: '2030-01-01T00:00:00.000Z' }]);
  server.clock.advanceTime(60_000);

  await updateCustomer(admin, customerId, { phone: '2222 2222' });
  await synchronizeSessions(admin);

  expect((await admin.reader.getRow('customers', customerId)).phone).toBe('2222 2222');
});

test("rejects a seller's change of the credit limit", async ({ server }) => {
  const { seller, customerId } = await createRouteScenario(server);

  const outcome = await pushRawCommand(seller, 'updateCustomer', {
    id: customerId,
    changes: { creditLimitCents: 9999_00 },
  });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test("rejects a seller's new customer with credit", async ({ server }) => {
  const { seller, routeId } = await createRouteScenario(server);
  const fields = buildCustomerFields({ creditLimitCents: 100_00 });

  const outcome = await pushRawCommand(seller, 'createCustomer', { id: 'new', fields, routeId });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test("rejects a seller's edit of a customer outside their routes", async ({ server }) => {
  const { admin, seller } = await createRouteScenario(server);
  const id = await createCustomer(admin, buildCustomerFields(), null);
  await synchronizeSessions(admin);

  const outcome = await pushRawCommand(seller, 'updateCustomer', { id, changes: { phone: '1' } });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test('finds a customer regardless of case, accents or word order', async ({ server }) => {
  const { admin } = await createRouteScenario(server);

  const customers = await listCustomers(admin, { ...filter, query: 'ESQUINA pulperia' }, 10);

  expect(customers).toMatchObject([{ name: 'Pulpería La Esquina' }]);
});

test('treats a percent sign in a search as text', async ({ server }) => {
  const { admin } = await createRouteScenario(server);

  expect(await listCustomers(admin, { ...filter, query: '%' }, 10)).toEqual([]);
});
