import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { changeLocale, getLocale, i18n, restoreLocale } from '.';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

beforeEach(() => AsyncStorage.clear());

test.each([
  [['en', 'ru'], 'ru'],
  [['en'], 'uz'],
])('a phone set to %j starts in %s', async (languageCodes, expected) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  await restoreLocale();

  expect(getLocale()).toBe(expected);
});

test("a chosen language overrides the phone's at the next start", async () => {
  getLocales.mockReturnValue([{ languageCode: 'uz' }]);
  await changeLocale('ru');
  await i18n.changeLanguage('uz');

  await restoreLocale();

  expect(getLocale()).toBe('ru');
});

test('a phone set to Cyrillic Uzbek starts in that script', async () => {
  getLocales.mockReturnValue([{ languageCode: 'uz', languageScriptCode: 'Cyrl' }]);

  await restoreLocale();

  expect(getLocale()).toBe('uz-Cyrl');
});
