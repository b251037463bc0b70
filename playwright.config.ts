import { findChromium } from '@carreta/dev/tools/findChromium';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Costa_Rica',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots-en', testDir: 'e2e/screenshots', timeout: 600_000, use: { locale: 'en-CR' } },
    { name: 'screenshots-es', testDir: 'e2e/screenshots', timeout: 600_000, use: { locale: 'es-CR' } },
  ],
});
