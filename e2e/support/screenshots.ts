import { join } from 'node:path';
import type { Phone } from './phone';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 350;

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

/** Writes screenshots/<name>.<language>-<appearance>-<width>.png for each variant of the phone's language. */
export async function captureScreen({ page, language }: Phone, name: string) {
  for (const { colorScheme, size } of VARIANTS[language]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${name}.${language}-${colorScheme}-${size.width}.png`),
    });
  }
}

/** Seeds the demo company on first use. All screenshot tests share it. */
export async function signInToDemoCompany(phone: Phone, email: string) {
  await fetch(`${phone.server.api.baseUrl}/dev/seed`, { method: 'POST' });
  await phone.signIn(email);
}
