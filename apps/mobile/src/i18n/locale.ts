import type { ProfileResponse } from '@yaylov/api-client';

import { transliterateToCyrillic } from '../text';
import { ru } from './locales/ru';
import { uz } from './locales/uz';
import uzCyrillic from './locales/uz-Cyrl/catalogue.json';

/** A language as the server and the reference data know it. */
export type Language = 'uz' | 'ru';

/** One entry per catalogue. `nativeName` is never translated, so a user can always find their own. */
export const LOCALE_DEFINITIONS = {
  uz: { language: 'uz', nativeName: 'Oʻzbekcha', catalogue: uz },
  'uz-Cyrl': { language: 'uz', nativeName: 'Ўзбекча (кирилл)', catalogue: uzCyrillic },
  ru: { language: 'ru', nativeName: 'Русский', catalogue: ru },
} as const satisfies Record<string, { language: Language; nativeName: string; catalogue: object }>;

export type Locale = keyof typeof LOCALE_DEFINITIONS;

export const LOCALES = Object.keys(LOCALE_DEFINITIONS) as Locale[];
export const DEFAULT_LOCALE: Locale = 'uz';

export function isLocale(value: unknown): value is Locale {
  return LOCALES.some((locale) => locale === value);
}

export function getLanguage(locale: Locale): Language {
  return LOCALE_DEFINITIONS[locale].language;
}

/** A locale as the server stores it. */
export type ProfileLanguage = Pick<ProfileResponse, 'language' | 'uzbekScript'>;

export function getProfileLanguage(locale: Locale): ProfileLanguage {
  return {
    language: getLanguage(locale),
    uzbekScript: locale === 'uz-Cyrl' ? 'cyrillic' : 'latin',
  };
}

export function getProfileLocale({ language, uzbekScript }: ProfileLanguage): Locale {
  return language === 'uz' && uzbekScript === 'cyrillic' ? 'uz-Cyrl' : language;
}

export type LocalizedFields<Field extends string> = Partial<
  Record<`${Field}Uz` | `${Field}Ru`, string | null>
>;

/**
 * Reads `<field>Uz` or `<field>Ru` of `item`; a missing translation falls back to the other.
 * Uzbek text is transliterated for the Cyrillic locale, so `item` must not hold users' own text.
 */
export function pickLocalizedText<Field extends string>(
  item: LocalizedFields<NoInfer<Field>>,
  field: Field,
  locale: Locale,
): string {
  const latinText: string = item[`${field}Uz`] ?? '';
  const uzbekText = locale === 'uz-Cyrl' ? transliterateToCyrillic(latinText) : latinText;
  const russianText: string | null | undefined = item[`${field}Ru`];
  const candidates =
    getLanguage(locale) === 'ru' ? [russianText, uzbekText] : [uzbekText, russianText];
  return candidates.find((text) => text?.trim()) ?? '';
}
