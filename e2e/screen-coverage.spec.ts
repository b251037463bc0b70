import { expect, test } from './support/fixtures';
import {
  NEW_COMPANY_TEXT_KEYS,
  SIGNED_OUT_FORMS,
  STATIC_SCREENS,
  UNUSED_ENTITY_TEXT_KEYS,
} from './support/screenExpectations';

test.beforeEach(async ({ phone }) => {
  await phone.launchApp();
  await expect(phone.getButton('Sign in')).toBeVisible();
});

test('the screenshots cover every signed-in screen', async ({ phone }) => {
  const coveredNames = [
    ...STATIC_SCREENS,
    ...Object.keys(NEW_COMPANY_TEXT_KEYS),
    ...Object.keys(UNUSED_ENTITY_TEXT_KEYS),
  ];

  const names = await phone.page.evaluate(() => ['seller', 'admin'].flatMap(window.screens.listScreenNames));

  expect(coveredNames.sort()).toEqual(names.sort());
});

test('the screenshots cover every signed-out screen', async ({ phone }) => {
  const names = await phone.page.evaluate(() => window.screens.listStackScreenNames());

  expect(Object.keys(SIGNED_OUT_FORMS)).toEqual(names);
});
