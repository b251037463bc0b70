import { join } from 'node:path';
import type { ServerHandle } from '@carreta/dev/fakes/nodeRuntime';
import { expect, type Page } from '@playwright/test';
import type { Phone } from './phone';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const STABLE_FRAME_COUNT = 5;
/** A spinner changes the document in every frame. */
const MAX_FRAME_COUNT = 40;

const STANDARD_SIZE = { width: 390, height: 844 };
const SMALL_SIZE = { width: 320, height: 640 };

/** Each language is seen at both sizes and in both appearances. The last variant is the one a test runs in. */
const VARIANTS = {
  en: [
    { colorScheme: 'dark', size: SMALL_SIZE },
    { colorScheme: 'light', size: STANDARD_SIZE },
  ],
  es: [
    { colorScheme: 'light', size: SMALL_SIZE },
    { colorScheme: 'dark', size: STANDARD_SIZE },
  ],
} as const;

/** Measured layouts, lists and sheets take several renders to reach their final position. */
function waitForStableLayout(page: Page) {
  return page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      for (let index = 0; index < maxFrameCount && unchangedFrameCount < stableFrameCount; index++) {
        await new Promise(requestAnimationFrame);
        unchangedFrameCount++;
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

/** Writes screenshots/<name>.<language>-<appearance>-<width>.png for each variant of the phone's language. */
export async function writeScreenshots({ page, language }: Phone, name: string) {
  for (const { colorScheme, size } of VARIANTS[language]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await waitForStableLayout(page);
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${name}.${language}-${colorScheme}-${size.width}.png`),
    });
  }
}

/** Captures one step of a flow once its data has loaded. */
export async function captureScreen(phone: Phone, name: string) {
  await expect(phone.getSkeletons()).toHaveCount(0);
  await writeScreenshots(phone, `flows/${name}`);
}

/** Seeds the demo company on first use. All screenshot tests share it. */
export async function requestDemoCompany(server: ServerHandle) {
  await fetch(`${server.api.baseUrl}/dev/seed`, { method: 'POST' });
}

export async function signInToDemoCompany(phone: Phone, email: string) {
  await requestDemoCompany(phone.server);
  await phone.signIn(email);
}
