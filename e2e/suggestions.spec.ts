import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { backdateSession, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect, test } from './support/fixtures';
import { createSuggestionScenario } from './support/suggestionScenario';

async function orderStops(phone, server) {
  await phone.signIn((await createSuggestionScenario(server)).admin.email);
  await phone.setConnected(false);
  await phone.openMenuEntry('RouteList');
  await phone.pressRow('Heredia Centro');
  await phone.pressButton('Edit');
  await phone.pressButton('Order by distance');
}

test('ordering by distance uncrosses a route', async ({ phone, server }) => {
  await orderStops(phone, server);
  await expect(phone.getText('5.3 km → 4.4 km')).toBeVisible();

  await phone.pressButton('Save route');

  await expect(phone.getButton('Add or reorder')).toBeVisible();
  await expect(phone.getRow('Soda El Parque')).toContainText('3Soda El Parque');
});

test('undo restores the order of the stops', async ({ phone, server }) => {
  await orderStops(phone, server);

  await phone.pressButton('Undo');

  await phone.pressButton('Save route');
  await expect(phone.getButton('Add or reorder')).toBeVisible();
  await expect(phone.getRow('Soda El Parque')).toContainText('2Soda El Parque');
});

test('an edited load suggestion prints as a pick list', async ({ phone, server }) => {
  await phone.signIn((await createSuggestionScenario(server)).admin.email);
  await phone.setConnected(false);
  await phone.openTab('Inventory');
  await phone.pressButton('Load');
  await phone.pressRow('Fill in the load');
  await phone.pressButton('Add Agua Volcán 600 ml');

  await phone.pressButton('Pick list');
  await phone.pressButton('Print');

  await expect
    .poll(() => phone.page.evaluate(() => window.device.printJobs))
    .toEqual([expect.stringMatching(/Agua Volcán 600 ml.*11 units/)]);
});

/** Signs the seller in on Today's route, offline. The customer bought 12 units a week ago. */
async function openRouteWithHistory(phone, server, truckUnits) {
  const scenario = await createRouteScenario(server, { truckUnits });
  await sellUnits(backdateSession(scenario.seller, 7), scenario, 12);
  await startScenarioRun(scenario);
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.seller.email);
  await phone.setConnected(false);
}

test("a repeat cash sale takes 4 taps from Today's route", async ({ phone, server }) => {
  await openRouteWithHistory(phone, server, 40);
  let tapCount = 0;
  await phone.page.exposeFunction('countTap', () => tapCount++);
  await phone.page.evaluate(() => document.addEventListener('pointerdown', () => window.countTap(), true));

  await phone.pressButton('Start visit');
  await phone.pressButton('Invoice the usual · ₡120.00');
  await phone.pressButton('Continue');
  await phone.pressButton('Save invoice');

  await expect(phone.getText('Paid in cash')).toBeVisible();
  await expect(phone.getText('12 × ₡10.00')).toBeVisible();
  expect(tapCount).toBe(4);
});

test("the usual order stops at the truck's stock", async ({ phone, server }) => {
  await openRouteWithHistory(phone, server, 20);

  await phone.pressButton('Start visit');

  await expect(phone.getText('Usually 12; not enough on the truck')).toBeVisible();
  await expect(phone.getButton('Invoice the usual · ₡80.00')).toBeVisible();
});

for (const [choice, total] of [
  ['Continue that invoice', '₡10.00'],
  ['Replace it with the usual', '₡120.00'],
]) {
  test(`"${choice}" resolves a saved draft to ${total}`, async ({ phone, server }) => {
    await openRouteWithHistory(phone, server, 40);
    await phone.pressButton('Start visit');
    await phone.pressButton('New invoice');
    await phone.pressButton('Add Agua Volcán 600 ml');
    await phone.goBack();

    await phone.pressButton(/^Invoice the usual/);
    await phone.pressButton(choice);

    await expect(phone.getText(total)).toBeVisible();
  });
}
