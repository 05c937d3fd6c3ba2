// Writes the Cyrillic Uzbek catalogue from the Latin one. A word that comes out wrong is corrected
// in packages/common/src/text/cyrillicExceptions.ts, a whole message in OVERRIDES.
import { writeFileSync } from 'node:fs';

import { transliterateToCyrillic } from '@yaylov/common/text';

import { uz } from '../apps/mobile/src/i18n/locales/uz';

const OUTPUT_PATH = 'apps/mobile/src/i18n/locales/uz-Cyrl/catalogue.json';

/** By key path. Cyrillic dates have no hyphen, and abbreviations are cut at other letters. */
const OVERRIDES: Record<string, string | string[]> = {
  'common.dates.dayMonth': '{{day}} {{month}}',
  'common.dates.dayMonthYear': '{{day}} {{month}} {{year}} йил',
  'common.dates.monthsShort': 'янв фев мар апр май июн июл авг сен окт ноя дек'.split(' '),
  'common.dates.weekdaysShort': 'Як Ду Се Чо Па Жу Ша'.split(' '),
  // The plural does not fit a quarter of a small screen.
  'health.tiles.guides': 'Касаллик',
};

/** Placeholders, references to other keys, and the app's name, which is also a common noun. */
const VERBATIM_PATTERN = /({{.+?}}|\$t\(.+?\)|Yaylov)/;
const SUFFIXED_DATE_PATTERN = /{{(date|period)}}(?=[a-z])/g;

function convertMessage(message: string): string {
  return message
    .replace(SUFFIXED_DATE_PATTERN, '{{$1, beforeSuffix}}')
    .split(VERBATIM_PATTERN)
    .map((part) => (VERBATIM_PATTERN.test(part) ? part : transliterateToCyrillic(part)))
    .join('');
}

function convertNode(node: unknown, path: string[]): unknown {
  const override = OVERRIDES[path.join('.')];
  if (override) return override;
  if (typeof node === 'string') return convertMessage(node);
  if (Array.isArray(node))
    return node.map((child, index) => convertNode(child, [...path, `${index}`]));
  return Object.fromEntries(
    Object.entries(node as object).map(([key, child]) => [key, convertNode(child, [...path, key])]),
  );
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify(convertNode(uz, []), null, 2)}\n`);
