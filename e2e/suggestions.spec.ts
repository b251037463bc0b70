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
