import { test } from '@carreta/dev/testing/fixtures';
import { runOnBothDatabases, tabulateRows } from '@carreta/dev/testing/reports';
import { backdateSession } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { collectCents, preorderUnits } from '@carreta/dev/testing/salesActions';
import { reversePayment } from '@carreta/mobile/services/entities/paymentService';
import { expect } from 'vitest';
import { getDayRange } from '../dateRanges';

const CREDIT_DAYS = 8;

test.for([
  { overdueDays: 0, measure: 'notDueCents' },
  { overdueDays: 1, measure: 'overdueUpTo30Cents' },
  { overdueDays: 30, measure: 'overdueUpTo30Cents' },
  { overdueDays: 31, measure: 'overdueUpTo60Cents' },
  { overdueDays: 60, measure: 'overdueUpTo60Cents' },
  { overdueDays: 90, measure: 'overdueUpTo90Cents' },
  { overdueDays: 91, measure: 'overdueOver90Cents' },
] as const)(
  'puts an invoice $overdueDays days overdue in $measure',
  async ({ overdueDays, measure }, { server }) => {
    const scenario = await createRouteScenario(server);
    await sellUnits(backdateSession(scenario.admin, CREDIT_DAYS + overdueDays), scenario, 10, 'credit');

    const { rows } = await runOnBothDatabases(scenario.admin, 'receivables');

    expect(tabulateRows(rows, 'overdueDayCount', measure)).toEqual([
      ['Pulpería La Esquina', overdueDays, 100_00],
    ]);
  },
);

test('lists what remains due on each invoice, most overdue first', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(backdateSession(scenario.admin, 10), scenario, 4, 'credit');
  await sellUnits(scenario.admin, scenario, 6, 'credit');
  await collectCents(scenario.admin, scenario, 25_00);

  const { rows } = await runOnBothDatabases(scenario.admin, 'receivables', { grouping: 'document' });

  expect(tabulateRows(rows, 'dueCents')).toEqual([
    ['F01-000001', 15_00],
    ['F01-000002', 60_00],
  ]);
});

test('ignores what happened after the balance date', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(backdateSession(scenario.admin, 5), scenario, 4, 'credit');
  await collectCents(scenario.admin, scenario, 40_00);
  await sellUnits(scenario.admin, scenario, 6, 'credit');

  const { totals } = await runOnBothDatabases(scenario.admin, 'receivables', getDayRange('2027-01-11'));

  expect(totals).toMatchObject({ dueCents: 40_00, invoiceCount: 1, customerCount: 1 });
});

test('counts a payment until the day of its reversal', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(backdateSession(scenario.admin, 5), scenario, 10, 'credit');
  const paymentId = await collectCents(backdateSession(scenario.admin, 3), scenario, 55_00);
  await reversePayment(scenario.admin, paymentId, 'Bounced');

  const { totals } = await runOnBothDatabases(scenario.admin, 'receivables', getDayRange('2027-01-11'));

  expect(totals.dueCents).toBe(45_00);
});

test('leaves out an open pre-order', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await preorderUnits(scenario.admin, scenario, 5);

  expect((await runOnBothDatabases(scenario.admin, 'receivables')).rows).toEqual([]);
});
