import { join } from 'node:path';
import { WHEEL_SVG } from '@carreta/mobile/assets/wheel';
import { lightColors } from '@carreta/mobile/styles/colors';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';

const ICONS = [
  { fileName: 'icon.png', size: 1024, wheelPercent: 74, background: lightColors.heroStart },
  // Android crops an adaptive icon to its central 61%.
  { fileName: 'adaptive-icon.png', size: 1024, wheelPercent: 52, background: 'none' },
  { fileName: 'splash-icon.png', size: 512, wheelPercent: 100, background: 'none' },
];

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, wheelPercent, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { width: ${wheelPercent}% }
    </style>${WHEEL_SVG}`);
    await page.screenshot({ path: join(__dirname, '../../mobile/assets', fileName), omitBackground: true });
  }
  await browser.close();
}

void main();
