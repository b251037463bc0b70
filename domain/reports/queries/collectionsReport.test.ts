import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { runOnBothDatabases, tabulateRows } from '@carreta/dev/testing/reports';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { collectCents, returnUnits } from '@carreta/dev/testing/salesActions';
import { refundCreditNote } from '@carreta/mobile/services/entities/creditNoteService';
import { reversePayment } from '@carreta/mobile/services/entities/paymentService';
import { expect } from 'vitest';

test('groups payments by method', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.admin, scenario, 3);
  await sellUnits(scenario.admin, scenario, 9, 'credit');
  await collectCents(scenario.admin, scenario, 45_00);

  const { rows } = await runOnBothDatabases(scenario.admin, 'collections');

  expect(tabulateRows(rows, 'paidAtSaleCents', 'paidOnAccountCents')).toEqual([
    ['transfer', 0, 45_00],
    ['cash', 30_00, 0],
  ]);
});

test('credits a payment to the seller who collected it', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 9, 'credit');
  await synchronizeSessions(scenario.seller, scenario.admin);
  await collectCents(scenario.admin, scenario, 45_00);

  const { rows } = await runOnBothDatabases(scenario.admin, 'collections', { grouping: 'seller' });

  expect(tabulateRows(rows, 'collectedCents')).toEqual([['Ana Rojas', 45_00]]);
});

test('subtracts refunds', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const creditNoteId = await returnUnits(scenario.admin, await sellUnits(scenario.admin, scenario, 5), 2);
  await refundCreditNote(scenario.admin, { creditNoteId });

  const { totals } = await runOnBothDatabases(scenario.admin, 'collections');

  expect(totals).toMatchObject({ refundedCents: 20_00, collectedCents: 30_00 });
});

test('leaves out a reversed payment', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.admin, scenario, 9, 'credit');
  await reversePayment(scenario.admin, await collectCents(scenario.admin, scenario, 55_00), 'Bounced');
  await collectCents(scenario.admin, scenario, 35_00);

  const { rows } = await runOnBothDatabases(scenario.admin, 'collections', { grouping: 'document' });

  expect(tabulateRows(rows, 'collectedCents')).toEqual([['R01-000002', 35_00]]);
});
