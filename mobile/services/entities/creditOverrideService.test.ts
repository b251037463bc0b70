import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { buildInvoiceInput, createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { listReviewKinds } from '@carreta/dev/testing/salesActions';
import { expect } from 'vitest';
import { createCreditOverride, decideCreditOverride } from './creditOverrideService';
import { issueInvoice } from './invoiceService';

/** A credit limit of 100 and a synced override of 50, made by the given role. */
async function createOverrideScenario(server, role) {
  const scenario = await createRouteScenario(server, {
    customer: { creditLimitCents: 100_00 },
    truckUnits: 40,
  });
  const overrideId = await createCreditOverride(scenario[role], {
    customerId: scenario.customerId,
    amountCents: 50_00,
    reason: 'Holiday order',
  });
  await synchronizeSessions(scenario.seller, scenario.admin, scenario.seller);
  return { ...scenario, overrideId };
}

test('logs the invoice that used an override', async ({ server }) => {
  const scenario = await createOverrideScenario(server, 'admin');

  const orderId = await sellUnits(scenario.seller, scenario, 15, 'credit');

  expect(await scenario.seller.reader.getRow('creditOverrides', scenario.overrideId)).toMatchObject({
    status: 'used',
    orderId,
    decidedBy: scenario.admin.userId,
  });
});

test('refuses a sale beyond the override', async ({ server }) => {
  const scenario = await createOverrideScenario(server, 'admin');

  const result = await issueInvoice(scenario.seller, buildInvoiceInput(scenario, 16, 'credit'));

  expect(result.error).toEqual({ code: 'credit_limit_exceeded', availableCents: 100_00 });
});

test('uses an override only once', async ({ server }) => {
  const scenario = await createOverrideScenario(server, 'admin');
  await sellUnits(scenario.seller, scenario, 11, 'credit');

  const result = await issueInvoice(scenario.seller, buildInvoiceInput(scenario, 1, 'credit'));

  expect(result.error.code).toBe('credit_limit_exceeded');
});

test('keeps an override that a sale does not need', async ({ server }) => {
  const scenario = await createOverrideScenario(server, 'admin');

  await sellUnits(scenario.seller, scenario, 10, 'credit');

  expect((await scenario.seller.reader.getRow('creditOverrides', scenario.overrideId)).status).toBe(
    'granted',
  );
});

test('refuses a sale while its request is undecided', async ({ server }) => {
  const scenario = await createOverrideScenario(server, 'seller');

  const result = await issueInvoice(scenario.seller, buildInvoiceInput(scenario, 11, 'credit'));

  expect(result.error.code).toBe('credit_limit_exceeded');
});

test('accepts a sale on a granted request without a review item', async ({ server }) => {
  const scenario = await createOverrideScenario(server, 'seller');
  const { admin, seller, overrideId } = scenario;
  await decideCreditOverride(admin, overrideId, 'granted');
  await synchronizeSessions(admin, seller);

  await sellUnits(seller, scenario, 15, 'credit');
  await synchronizeSessions(seller, admin);

  expect(await listReviewKinds(admin)).toEqual([]);
});

test('flags an override that two offline phones used', async ({ server }) => {
  const scenario = await createOverrideScenario(server, 'admin');
  const { admin, seller } = scenario;
  await sellUnits(seller, scenario, 11, 'credit');
  await sellUnits(admin, scenario, 11, 'credit');

  await synchronizeSessions(seller, admin);

  expect(await listReviewKinds(admin)).toEqual(['credit_limit_exceeded']);
});
