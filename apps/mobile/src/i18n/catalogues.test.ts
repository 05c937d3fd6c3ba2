import { DEFAULT_LOCALE, LOCALE_DEFINITIONS, LOCALES } from './locale';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

function flattenMessages(node, path = '') {
  if (typeof node === 'string') return [{ key: path, text: node }];
  return Object.entries(node).flatMap(([name, child]) => flattenMessages(child, `${path}.${name}`));
}

function listMessages(locale) {
  return flattenMessages(LOCALE_DEFINITIONS[locale].catalogue);
}

/** Each key without its plural suffix, alone and with each placeholder that it uses. */
function listSignatures(locale) {
  const signatures = listMessages(locale).flatMap(({ key, text }) => {
    const baseKey = key.replace(PLURAL_SUFFIX_PATTERN, '');
    return [baseKey, ...(text.match(/{{\w+/g) ?? []).map((name) => `${baseKey} ${name}`)];
  });
  return [...new Set(signatures)].sort();
}

test.each(LOCALES.filter((locale) => locale !== DEFAULT_LOCALE))(
  '%s has the keys and placeholders of the default catalogue',
  (locale) => {
    expect(listSignatures(locale)).toEqual(listSignatures(DEFAULT_LOCALE));
  },
);

test.each(LOCALES)('%s has every plural form of its language', (locale) => {
  const keys = listMessages(locale).map(({ key }) => key);
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();

  const expectedKeys = keys
    .filter((key) => key.endsWith('_one'))
    .flatMap((key) => pluralCategories.map((form) => key.replace(/one$/, form)));

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('Uzbek uses U+02BB after o and g, and U+02BC elsewhere', () => {
  const misspelled = listMessages('uz').filter(({ text }) => /['‘’`]|[og]ʼ|[^og]ʻ/i.test(text));

  expect(misspelled).toEqual([]);
});

test('no Cyrillic Uzbek word has a Latin letter after a Cyrillic one', () => {
  const misspelled = listMessages('uz-Cyrl').filter(({ text }) => /[а-яёўқғҳ][a-zʻʼ]/i.test(text));

  expect(misspelled).toEqual([]);
});
