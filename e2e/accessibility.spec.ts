import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { SIGNED_OUT_FORMS } from './support/screenExpectations';
import { visitScreens } from './support/visitScreens';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const state of ['long', 'empty', 'empty-entity', 'error']) {
  for (const role of ['seller', 'admin']) {
    test(`the ${role}'s screens have no serious accessibility violation in the state "${state}"`, async ({
      phone,
    }) => {
      test.slow();

      await visitScreens(phone, role, state, async (name) =>
        expect.soft(await listSeriousViolations(phone.page), name).toEqual([]),
      );
    });
  }
}

test('the signed-out screens have no serious accessibility violation', async ({ phone }) => {
  await phone.launchApp();
  await expect(phone.getButton('Sign in')).toBeVisible();

  for (const name of Object.keys(SIGNED_OUT_FORMS)) {
    await phone.openScreen(name, { email: '' });
    expect.soft(await listSeriousViolations(phone.page), name).toEqual([]);
  }
});
