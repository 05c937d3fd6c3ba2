// Hermes has no Intl.PluralRules, and i18next reads it during initialisation.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LOCALE, isLocale, type Locale, LOCALE_DEFINITIONS, LOCALES } from './locale';

export const i18n = createInstance();

// Catalogues are bundled, so initialisation completes synchronously.
void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LOCALES.map((locale) => [locale, LOCALE_DEFINITIONS[locale].catalogue]),
  ),
  lng: DEFAULT_LOCALE,
  fallbackLng: DEFAULT_LOCALE,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getLocale(): Locale {
  return isLocale(i18n.language) ? i18n.language : DEFAULT_LOCALE;
}
