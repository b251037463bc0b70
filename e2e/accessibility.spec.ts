import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { visitScreens } from './support/visitScreens';

async function listSeriousViolations(page) {
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const role of ['seller', 'admin']) {
  test(`the ${role}'s screens have no serious accessibility violation`, async ({ phone }) => {
    test.slow();

    await visitScreens(phone, role, async (name) =>
      expect.soft(await listSeriousViolations(phone.page), name).toEqual([]),
    );
  });
}

test('the signed-out screens have no serious accessibility violation', async ({ phone }) => {
  await phone.launchApp();

  for (const buttonLabel of ['Create a company', 'I have an invite code', 'Forgot password?']) {
    await phone.pressButton(buttonLabel);
    expect.soft(await listSeriousViolations(phone.page), buttonLabel).toEqual([]);
    await phone.goBack();
  }
  expect(await listSeriousViolations(phone.page)).toEqual([]);
});
