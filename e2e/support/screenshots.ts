import { join } from 'node:path';

import type { ViewportSize } from '@playwright/test';

import { LOCALES } from '../../apps/mobile/src/i18n/locale';
import { ROOT_DIRECTORY } from '../../dev/harness/prerequisites';
import { auditScreen } from './accessibility/auditScreen';
import type { Device } from './Device';
import { expect, test } from './fixtures';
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

async function writeScreenshot({ page, locale }: Device, name: string): Promise<void> {
  const width = String(page.viewportSize()?.width);
  const path = join(ROOT_DIRECTORY, 'screenshots', locale, width, `${name}.png`);
  await page.screenshot({ path, caret: 'hide' });
}

async function resizeViewport({ page }: Device, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** A screen caught between two layouts is audited again, so only lasting problems are listed. */
async function findLastingProblems({ page }: Device): Promise<string[]> {
  if ((await auditScreen(page)).length === 0) return [];
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return auditScreen(page);
}

/**
 * Audits the current screen on the small phone. In the `screenshots` project it also writes
 * screenshots/<locale>/<width>/<name>.png for both phone sizes.
 * Waits for skeletons to disappear unless `name` ends in `-loading`.
 */
export async function captureScreen(phone: Device, name: string): Promise<void> {
  const isWritingImages = test.info().project.name === 'screenshots';
  await resizeViewport(phone, SMALL_PHONE);
  if (!name.endsWith('-loading')) {
    const skeletons = phone.getByRole('progressbar', phone.t('states.loading'), true);
    await expect.soft(skeletons, `Skeletons on ${name}`).toHaveCount(0);
  }
  if (isWritingImages) await writeScreenshot(phone, name);
  expect.soft(await findLastingProblems(phone), `Accessibility of ${name}`).toEqual([]);
  if (!isWritingImages) return;
  await resizeViewport(phone, LARGE_PHONE);
  await writeScreenshot(phone, name);
}
