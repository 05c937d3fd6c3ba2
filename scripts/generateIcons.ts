/** Renders apps/mobile/assets/mark.svg as the app icon, the adaptive, splash and notification icons. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { colors } from '../apps/mobile/src/theme';
import { findChromium, ROOT_DIRECTORY } from '../dev/harness/prerequisites';

const ASSETS_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile/assets');
const IMAGE_SIZE = 1024;

// Android masks the adaptive icon and the splash image with a circle, so their marks are smaller.
const IMAGES = [
  { fileName: 'icon.png', markPercent: 82, background: colors.primary },
  { fileName: 'adaptive-icon.png', markPercent: 56, background: colors.transparent },
  { fileName: 'splash-icon.png', markPercent: 90, background: colors.transparent },
  // Android draws only the silhouette of a notification icon, and expects it in white.
  {
    fileName: 'notification-icon.png',
    markPercent: 100,
    background: colors.transparent,
    filter: 'brightness(0) invert(1)',
  },
];

async function generateIcons(): Promise<void> {
  const mark = readFileSync(join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, markPercent, background, filter = 'none' } of IMAGES) {
    await page.setContent(`
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
        svg { width: ${markPercent}%; height: ${markPercent}%; filter: ${filter} }
      </style>${mark}`);
    await page.screenshot({ path: join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
