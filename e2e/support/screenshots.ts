import { join } from 'node:path';

import { LOCALES } from '../../apps/mobile/src/i18n/locale';
import { ROOT_DIRECTORY } from '../../dev/harness/prerequisites';
import type { Device } from './Device';
import { test } from './fixtures';
import { LARGE_PHONE, SMALL_PHONE } from './openDevice';

/** Lets lists and sheets lay themselves out again after a resize. */
const LAYOUT_DELAY_MS = 300;

/** Declares the tests of `declareTests` once per locale, tagged `@uz`, `@ru` and so on. */
export function describeInEachLocale(declareTests: () => void): void {
  for (const locale of LOCALES) {
    test.describe(locale, { tag: `@${locale}` }, () => {
      test.use({ appLocale: locale });
      declareTests();
    });
  }
}

/** Writes screenshots/<locale>/<width>/<name>.png for both phone sizes. */
export async function captureScreen({ page, locale }: Device, name: string): Promise<void> {
  for (const viewport of [SMALL_PHONE, LARGE_PHONE]) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const path = join(ROOT_DIRECTORY, 'screenshots', locale, String(viewport.width), `${name}.png`);
    await page.screenshot({ path, caret: 'hide' });
  }
}
