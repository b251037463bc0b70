import { test } from '@carreta/dev/testing/fixtures';
import { runOnBothDatabases } from '@carreta/dev/testing/reports';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import { voidCreditNote } from '@carreta/mobile/services/entities/creditNoteService';
import { cancelInvoiceByCreditNote } from '@carreta/mobile/services/entities/returnService';
import { expect } from 'vitest';

test('splits returned goods by condition', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(scenario.admin, scenario, 10);
  await returnUnits(scenario.admin, orderId, 3);
  await returnUnits(scenario.admin, orderId, 2, 'damaged');

  const { totals } = await runOnBothDatabases(scenario.admin, 'returns');

  expect(totals).toEqual({
    creditNoteCount: 2,
    productQuantity: 5000,
    damagedQuantity: 2000,
    returnedCents: 50_00,
    resaleableCents: 30_00,
    damagedCents: 20_00,
  });
});

test('leaves out a voided credit note', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const creditNoteId = await returnUnits(scenario.admin, await sellUnits(scenario.admin, scenario, 10), 3);
  await voidCreditNote(scenario.admin, creditNoteId, 'Wrong invoice');

  expect((await runOnBothDatabases(scenario.admin, 'returns')).rows).toEqual([]);
});

test('leaves out the cancellation of an invoice', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await cancelInvoiceByCreditNote(
    scenario.admin,
    await sellUnits(scenario.admin, scenario, 10),
    'Wrong customer',
  );

  expect((await runOnBothDatabases(scenario.admin, 'returns')).rows).toEqual([]);
});
