import type { ServerHandle } from '@carreta/dev/fakes/nodeRuntime';
import { test as baseTest, expect } from '@playwright/test';
import { Phone } from './phone';

export { expect };

interface Fixtures {
  /** For arranging data through the helpers in dev/testing. */
  server: ServerHandle;
  phone: Phone;
  secondPhone: Phone;
}

async function providePhone({ browser, server, locale }, provide) {
  const context = await browser.newContext();
  const phone = new Phone(await context.newPage(), server, locale.slice(0, 2));
  await provide(phone);
  await context.close();
  expect(phone.consoleErrors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  server: ({}, provide) =>
    provide({ api: { baseUrl: process.env.E2E_SERVER_URL, fetch }, clock: { getTime: () => new Date() } }),
  phone: providePhone,
  secondPhone: providePhone,
});
