import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { i18n } from './instance';
import { DEFAULT_LOCALE, isLocale, type Locale } from './locale';

const STORAGE_KEY = 'locale';

function getDeviceLocale(): Locale {
  const candidates = getLocales().flatMap(({ languageCode, languageScriptCode }) => [
    `${languageCode}-${languageScriptCode}`,
    languageCode,
  ]);
  return candidates.find(isLocale) ?? DEFAULT_LOCALE;
}

/** Resolves to null when no locale was chosen on this phone, or the choice is unreadable. */
export async function readStoredLocale(): Promise<Locale | null> {
  const storedLocale = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  return isLocale(storedLocale) ? storedLocale : null;
}

/** Applies the stored locale, or the phone's language when none is stored or readable. */
export async function restoreLocale(): Promise<void> {
  await i18n.changeLanguage((await readStoredLocale()) ?? getDeviceLocale());
}

/** Re-renders every screen in `locale` and stores it for the next start. */
export async function changeLocale(locale: Locale): Promise<void> {
  await i18n.changeLanguage(locale);
  await AsyncStorage.setItem(STORAGE_KEY, locale);
}
