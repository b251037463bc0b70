import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, getStockUnits } from '@carreta/dev/testing/routeScenario';
import { expect, test } from './support/fixtures';

test('approving a closing adjusts the stock of the truck', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const { admin, seller, productId, truckId } = scenario;
  await closeBalancedRun(seller, await startScenarioRun(scenario), {
    countedQuantities: { [productId]: 18_000 },
  });
  await synchronizeSessions(seller);
  await phone.signIn(admin.email);
  await phone.openMenuEntry('SettlementList');

  await phone.pressRow('Stock differs');
  await phone.pressButton('Approve closing');
  await phone.pressButton('Approve');

  await expect(async () => {
    await synchronizeSessions(seller);
    expect(await getStockUnits(seller, truckId, productId)).toBe(18);
  }).toPass();
});

test('approves together only the closings without differences', async ({ phone, server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const { admin, seller, productId } = scenario;
  const stockDifference = { countedQuantities: { [productId]: 18_000 } };
  const cashDifference = { countedCashCents: 500_00, note: 'Tip' };
  for (const closing of [{}, {}, stockDifference, cashDifference]) {
    await closeBalancedRun(seller, await startScenarioRun(scenario), closing);
  }
  await synchronizeSessions(seller);
  await phone.signIn(admin.email);
  await phone.openMenuEntry('SettlementList');

  await phone.pressButton('Approve the 2 that match');
  await phone.confirmDialog('Approve');

  await expect(phone.getText(phone.t('reviews.settlementsToApprove', { count: 2 }))).toBeVisible();
});
