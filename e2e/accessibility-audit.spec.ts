import { expect, test } from '@playwright/test';

import { auditScreen } from './support/accessibility/auditScreen';
import { SMALL_PHONE } from './support/openDevice';

const TARGET_STYLE = 'width: 48px; height: 48px';
const TEXT_STYLE = 'font: 20px/20px monospace; overflow-wrap: break-word';

/** Each page has one fault, which proves that the audit's check for it can fail. */
const FAULTY_PAGES = [
  ['a control without a label', `<button style="${TARGET_STYLE}"></button>`, 'button-name'],
  ['low contrast', '<p style="color: #aaa">Sigir</p>', 'color-contrast'],
  ['a small target', '<div role="button" style="height: 47px">Saqlash</div>', '×47'],
  ['a catalogue key', '<p>fields.tag</p>', 'raw key'],
  ['an undefined value', '<p>undefined kg</p>', 'raw key'],
  ['text wider than the screen', '<p style="width: 400px">Sigir</p>', 'overflowing'],
  [
    'a word that breaks only when enlarged',
    `<p style="${TEXT_STYLE}; width: 70px">Sigir</p>`,
    'broken inside a word at font scale 1.3',
  ],
  [
    'text that is clipped only when enlarged',
    `<div style="max-height: 20px; overflow: hidden"><div style="${TEXT_STYLE}">Sigir</div></div>`,
    'clipped vertically at font scale 1.3',
  ],
] as const;

test.use({ viewport: SMALL_PHONE });

for (const [fault, html, expectedProblem] of FAULTY_PAGES) {
  test(`the audit reports ${fault}`, async ({ page }) => {
    await page.setContent(html);

    expect(await auditScreen(page)).toContainEqual(expect.stringContaining(expectedProblem));
  });
}
