import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { LOCALE_DEFINITIONS } from '../../../apps/mobile/src/i18n/locale';
import { MAX_TAB_FONT_SCALE, sizes } from '../../../apps/mobile/src/theme';
import { findLayoutProblems } from './findLayoutProblems';

const FONT_SCALES = [1, 1.3];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** These rules concern a web page or a hardware keyboard, not a phone screen. */
const BROWSER_ONLY_RULES = [
  'aria-hidden-focus',
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
];
/** It requires the visible text verbatim in the label, and both languages inflect it. */
const VERBATIM_LABEL_RULE = 'label-content-name-mismatch';
const CONTROL_SELECTOR =
  'input, textarea, [role="button"], [role="link"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]';
const KEY_PREFIXES = Object.entries(LOCALE_DEFINITIONS.ru.catalogue).flatMap(
  ([namespace, texts]) => [namespace, ...Object.keys(texts)],
);
const RAW_TEXT_PATTERNS = [
  /\b(undefined|null|NaN|Infinity|Invalid Date)\b|\[object /,
  // An interpolation placeholder, a catalogue key and a server code.
  /\{\{/,
  new RegExp(`(^|\\s)(${KEY_PREFIXES.join('|')})[.:][a-zA-Z]`),
  /\b[a-z]+(_[a-z]+)+\b/,
];

async function findAxeProblems(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page on every run to merge frames; the app has none.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules([...BROWSER_ONLY_RULES, VERBATIM_LABEL_RULE])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} in ${node.html}`),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `Target "${ariaLabel ?? textContent}" is ${offsetWidth}×${offsetHeight}`,
        ),
    sizes.touchTarget,
  );
}

async function findRawTexts(page: Page): Promise<string[]> {
  const texts = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel ?? ''),
  ]);
  return texts
    .filter((text) => RAW_TEXT_PATTERNS.some((pattern) => pattern.test(text)))
    .map((text) => `"${text}" contains a raw key or value`);
}

/** Lists the accessibility problems of the current screen at the current viewport size. */
export async function auditScreen(page: Page): Promise<string[]> {
  const problems = await Promise.all([
    findSmallTargets(page),
    findRawTexts(page),
    ...FONT_SCALES.map((fontScale) =>
      page.evaluate(findLayoutProblems, { fontScale, maxTabFontScale: MAX_TAB_FONT_SCALE }),
    ),
    findAxeProblems(page),
  ]);
  return [...new Set(problems.flat())];
}
