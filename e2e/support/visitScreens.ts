import { createCompleteScenario } from '@carreta/dev/testing/completeScenario';
import { buildScreenSamples } from '@carreta/dev/testing/screenSamples';
import { expect } from './fixtures';
import type { Phone } from './phone';

/** Signs in with the role, and calls inspectScreen on each of its registered screens once that has loaded. */
export async function visitScreens(
  phone: Phone,
  role: 'admin' | 'seller',
  inspectScreen: (name: string) => Promise<void>,
) {
  const { page } = phone;
  const scenario = await createCompleteScenario(phone.server);
  const samples = buildScreenSamples(scenario);
  await phone.signIn(scenario[role].email);

  for (const name of await page.evaluate((value) => window.screens.listScreenNames(value), role)) {
    await phone.openScreen(name, samples[name]);
    await expect(page.getByRole('progressbar', { name: phone.t('common.loading') })).toHaveCount(0);
    await inspectScreen(name);
  }
}
