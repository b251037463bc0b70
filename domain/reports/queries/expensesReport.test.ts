import { unwrapResult } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { runOnBothDatabases, tabulateRows } from '@carreta/dev/testing/reports';
import { buildExpenseInput, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { recordExpense, voidExpense } from '@carreta/mobile/services/entities/expenseService';
import { expect } from 'vitest';

test('groups expenses by category', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  await startScenarioRun(scenario);
  await recordExpense(seller, buildExpenseInput(scenario, { amountCents: 30_00, paidFrom: 'company' }));
  await recordExpense(seller, buildExpenseInput(scenario, { amountCents: 5_00 }));
  await recordExpense(seller, buildExpenseInput(scenario, { amountCents: 2_00, category: 'toll' }));

  const { rows } = await runOnBothDatabases(seller, 'expenses');

  expect(tabulateRows(rows, 'expenseCents', 'routeCashCents')).toEqual([
    ['fuel', 35_00, 5_00],
    ['toll', 2_00, 2_00],
  ]);
});

test('leaves out a voided expense', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const input = buildExpenseInput(scenario, { paidFrom: 'company' });
  await voidExpense(scenario.admin, unwrapResult(await recordExpense(scenario.admin, input)));

  expect((await runOnBothDatabases(scenario.admin, 'expenses', { grouping: 'document' })).rows).toEqual([]);
});
