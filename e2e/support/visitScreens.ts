import { buildScreenSamples } from '@carreta/dev/testing/screenSamples';
import type { Role } from '@carreta/domain/models/user';
import type { Phone } from './phone';
import { SCREEN_STATES, type ScreenState } from './screenStates';

/** Signs in with the role, and calls inspectScreen on each of its registered screens once it shows the state. */
export async function visitScreens(
  phone: Phone,
  role: Role,
  state: ScreenState,
  inspectScreen: (name: string) => Promise<void>,
) {
  const { createScenario, injectFault, includesScreen = () => true, expectState } = SCREEN_STATES[state];
  const scenario = await createScenario(phone.server);
  const samples = buildScreenSamples(scenario);
  await phone.signIn(scenario[role].email);
  await injectFault?.(phone);

  const names = await phone.page.evaluate((value) => window.screens.listScreenNames(value), role);
  for (const name of names.filter(includesScreen)) {
    await phone.openScreen(name, samples[name]);
    await expectState(phone, name);
    await inspectScreen(name);
  }
}
