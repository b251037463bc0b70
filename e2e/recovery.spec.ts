import { createTestCompany } from '@carreta/dev/testing/accounts';
import { expect, test } from './support/fixtures';

test('the app reopens after a render error', async ({ phone, server }) => {
  await phone.signIn((await createTestCompany(server)).email);
  // Without its parameters the screen throws while rendering.
  await phone.page.evaluate(() => window.screens.openScreen('CustomerDetail'));
  await expect(phone.getText('Something went wrong')).toBeVisible();
  expect(phone.consoleErrors.splice(0)).toEqual([expect.stringContaining('customerId')]);

  await phone.pressButton('Reopen Carreta');

  await expect(phone.page.getByRole('tablist')).toBeVisible();
});
