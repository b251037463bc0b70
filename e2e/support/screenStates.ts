import { createCompleteScenario } from '@carreta/dev/testing/completeScenario';
import { expect } from './fixtures';
import type { Phone } from './phone';
import {
  NEW_COMPANY_TEXT_KEYS,
  ONLINE_SCREENS,
  SERVER_SCREENS,
  STATIC_SCREENS,
  UNUSED_ENTITY_TEXT_KEYS,
} from './screenExpectations';
import {
  createLongValueScenario,
  createNewCompanyScenario,
  createUnusedEntityScenario,
  loadDemoScenario,
} from './screenScenarios';

const FAILURE_KEYS = [
  'errors.crash.title',
  'errors.load.unexpected.title',
  'errors.load.server.title',
  'errors.load.notFound.title',
];

async function expectText(phone: Phone, name: string, key: string) {
  await expect.soft(phone.getText(phone.t(key)), name).toBeVisible();
}

async function expectContent(phone: Phone, name: string) {
  await expect.soft(phone.getSkeletons(), name).toHaveCount(0);
  const failureTitles = new RegExp(`^(${FAILURE_KEYS.map((key) => phone.t(key)).join('|')})$`);
  await expect.soft(phone.getText(failureTitles), name).toBeHidden();
  await expect.soft(phone.page.getByRole('heading').first(), name).toBeVisible();
}

/** A screen that has no data yet must not claim that a count or an amount is zero. */
async function expectNoZero(phone: Phone, name: string) {
  await expect.soft(phone.getText(/(^|[\s₡])0\b/), name).toBeHidden();
}

async function expectEmpty(phone: Phone, name: string) {
  await expect.soft(phone.getSkeletons(), name).toHaveCount(0);
  await expectText(phone, name, NEW_COMPANY_TEXT_KEYS[name] ?? UNUSED_ENTITY_TEXT_KEYS[name]);
}

async function expectLoading(phone: Phone, name: string) {
  await expect.soft(phone.getSkeletons().first(), name).toBeVisible();
  await expectNoZero(phone, name);
}

async function expectError(phone: Phone, name: string) {
  await expectText(
    phone,
    name,
    `errors.load.${SERVER_SCREENS.includes(name) ? 'server' : 'unexpected'}.title`,
  );
  await expect.soft(phone.getButton(phone.t('common.retry')), name).toBeVisible();
  await expectNoZero(phone, name);
}

async function expectOffline(phone: Phone, name: string) {
  await expectContent(phone, name);
  await expect
    .soft(phone.getText(phone.t('errors.load.offline.title')), name)
    .toBeVisible({ visible: ONLINE_SCREENS.includes(name) });
}

function exceptForStaticScreens(expectState: typeof expectContent): typeof expectContent {
  return (phone, name) =>
    STATIC_SCREENS.includes(name) ? expectContent(phone, name) : expectState(phone, name);
}

/** Leaves the home tab first, because an open screen keeps its query results cached. */
async function injectDiskFault(phone: Phone, fault: 'stalled' | 'unreadable') {
  await phone.page.evaluate(() => window.device.stopSync());
  await phone.openScreen('ChangePassword');
  await phone.page.evaluate((value) => window.device.setDiskFault(value), fault);
}

/** How each state is arranged, and what a screen in it must show. */
export const SCREEN_STATES = {
  filled: { createScenario: loadDemoScenario, expectState: expectContent },
  long: { createScenario: createLongValueScenario, expectState: expectContent },
  empty: {
    createScenario: createNewCompanyScenario,
    includesScreen: (name: string) => !(name in UNUSED_ENTITY_TEXT_KEYS),
    expectState: exceptForStaticScreens(expectEmpty),
  },
  'empty-entity': {
    createScenario: createUnusedEntityScenario,
    includesScreen: (name: string) => name in UNUSED_ENTITY_TEXT_KEYS,
    expectState: expectEmpty,
  },
  loading: {
    createScenario: createCompleteScenario,
    async injectFault(phone: Phone) {
      await phone.page.route('**/devices', () => {});
      await injectDiskFault(phone, 'stalled');
    },
    expectState: exceptForStaticScreens(expectLoading),
  },
  error: {
    createScenario: createCompleteScenario,
    async injectFault(phone: Phone) {
      await phone.page.route('**/devices', (route) => route.fulfill({ status: 500, json: {} }));
      await injectDiskFault(phone, 'unreadable');
    },
    expectState: exceptForStaticScreens(expectError),
  },
  offline: {
    createScenario: loadDemoScenario,
    injectFault: (phone: Phone) => phone.setConnected(false),
    expectState: expectOffline,
  },
};

export type ScreenState = keyof typeof SCREEN_STATES;
